export const clock = {
  title: {in: 'Marcar entrada', out: 'Marcar salida'},
  confirm: {in: 'Confirmar entrada', out: 'Confirmar salida'},
  saved: {in: 'Entrada marcada: {{time}}', out: 'Salida marcada: {{time}}'},
  saveFailed:
    'Su hora no se guardó. Intente de nuevo. Si sigue fallando, libere espacio en el teléfono y avise a su agencia.',
  answerAbove: 'Primero complete las respuestas de arriba.',
  privacy: 'Doorstep nunca le sigue entre visitas.',
  asking: {
    title: 'Permita la ubicación para seguir',
    body: 'Doorstep lee su ubicación una sola vez, para mostrar a su agencia que estuvo en la casa.',
  },
  locating: {
    title: 'Buscando su ubicación',
    body: 'Puede tardar hasta 20 segundos. Es más rápido cerca de una puerta o una ventana.',
  },
  retaken: {
    title: 'Todavía no se guardó',
    body: 'Esta pantalla estuvo abierta un rato y revisamos su ubicación otra vez. Confirme de nuevo.',
  },
  fix: {
    atHome: 'Está en la casa',
    away: 'Está a {{distance}} de la casa',
    uncertain: 'No sabemos con seguridad dónde está',
    found: 'Ubicación encontrada',
    distance: 'A {{distance}}',
    goodSignal: 'Buena señal: precisión de {{accuracy}}',
    weakSignal: 'Señal débil: precisión de solo {{accuracy}}',
    mock: 'Otra aplicación está cambiando la ubicación de este teléfono.',
    homeNotOnFile: 'Su agencia no tiene esta casa en el mapa, así que revisará esta visita.',
    clientUnavailable: 'La distancia a la casa se revisará cuando se envíe su hora.',
    tellAgency: {
      in: 'Aún puede marcar la entrada. Diga a su agencia por qué.',
      out: 'Aún puede marcar la salida. Diga a su agencia por qué.',
    },
  },
  willBeReviewed: {
    in: 'Intente de nuevo, o marque la entrada ahora y su agencia la revisará.',
    out: 'Intente de nuevo, o marque la salida ahora y su agencia la revisará.',
  },
  problem: {
    denied: {
      title: 'Doorstep no puede usar su ubicación',
      body: 'Su agencia la necesita para confirmar que la visita fue en la casa del cliente. Solo se lee cuando usted marca o firma.',
    },
    approximate_only: {
      title: 'La ubicación precisa está apagada',
      body: 'Una ubicación aproximada no muestra que está en la casa. Active la ubicación precisa para Doorstep.',
    },
    services_off: {
      title: 'La ubicación del teléfono está apagada',
      body: 'Actívela para que su agencia pueda confirmar que la visita fue en la casa del cliente.',
    },
    timeout: {
      title: 'No encontramos su ubicación',
      body: 'Acérquese a una puerta o una ventana e intente de nuevo.',
    },
  },
  withoutLocation: {
    in: 'Aún puede marcar la entrada. Quedará como “ubicación no disponible” y su agencia la revisará.',
    out: 'Aún puede marcar la salida. Quedará como “ubicación no disponible” y su agencia la revisará.',
  },
  openSettings: 'Abrir Ajustes',
  settingsFailed: 'Abra los Ajustes del teléfono y permita la ubicación para Doorstep.',
  locationReason: 'Motivo',
  timeReason: 'Motivo de la hora',
  chooseReason: 'Elija un motivo',
  outsideWindow: {
    title: 'Esta no es la hora programada',
    body: 'La visita es el {{day}}, {{times}}. Aún puede marcar la entrada. Diga a su agencia por qué.',
  },
  duration: {
    too_short: 'Esta visita dura menos de 1 minuto',
    too_long: 'Esta visita dura más de 24 horas',
    body: 'Su entrada: {{time}}',
    confirmation: 'Sí, quiero marcar la salida ahora',
  },
  late: {
    title: 'Fin programado: {{time}}',
    body: 'Si terminó antes y olvidó marcar la salida, avise a su agencia.',
    forgot: 'Olvidé marcar la salida',
  },
  note: {required: '¿Qué pasó?', optional: '¿A qué hora terminó?'},
  error: {
    reason_required: 'Elija un motivo.',
    note_required: 'Escriba unas palabras para su agencia.',
    note_too_long: 'Use {{maxLength}} caracteres o menos.',
    confirmation_required: 'Toque la casilla para marcar la salida.',
  },
  discard: {
    title: '¿Salir sin guardar?',
    body: 'Su hora y su nota todavía no se han guardado.',
    stay: 'Seguir escribiendo',
    leave: 'Salir',
  },
  otherVisit: 'su otro cliente',
  oneOpenVisit: 'Solo puede tener una visita abierta a la vez.',
  goToOpenVisit: 'Ir a esa visita',
  blocked: {
    visit_not_found: 'Esta visita ya no está en su agenda',
    visit_cancelled: 'Su agencia canceló esta visita',
    visit_changed: 'Esta visita cambió',
    unscheduled_not_allowed: 'Su agencia desactivó las visitas no programadas',
    client_not_assigned: 'Este cliente ya no está asignado a usted',
    authorization_invalid: 'Este servicio no está aprobado para hoy',
  },
  blockedNextStep: 'No se guardó nada ahora. Si trabajó, diga sus horas a su agencia.',
};
