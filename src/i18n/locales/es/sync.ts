export const sync = {
  pending_one: '{{count}} pendiente',
  pending_other: '{{count}} pendientes',
  waitingToSend: 'Por enviar',
  syncNow: 'Enviar ahora',
  syncing: 'Enviando…',
  failedTitle: 'No pudimos conectar con su agencia',
  failedBody:
    'Sus horas están seguras en este teléfono. Doorstep sigue intentando mientras esté abierto.',
  refreshFailed: 'No se pudo actualizar. Revise su señal.',
  sendingBody: 'Guardado en este teléfono. Enviando ahora.',
  incompleteTitle: 'Faltan visitas anteriores',
  incompleteBody: 'No se pudieron cargar, así que puede que aquí no vea todas sus horas.',
  invalidTitle_one: 'No se pudo mostrar {{count}} registro',
  invalidTitle_other: 'No se pudieron mostrar {{count}} registros',
  invalidBody: 'Hay un error en los registros de su agencia. Pregúntele si falta alguna visita.',
  unreadableTitle_one: 'No se puede leer {{count}} hora guardada',
  unreadableTitle_other: 'No se pueden leer {{count}} horas guardadas',
  unreadableBody:
    'No se borró nada, pero Doorstep no puede enviar lo que no puede leer. Actualice la aplicación y revise sus horas recientes con su agencia.',
};
