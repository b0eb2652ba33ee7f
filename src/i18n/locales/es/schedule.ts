export const schedule = {
  morningGreeting: 'Buenos días, {{name}}',
  afternoonGreeting: 'Buenas tardes, {{name}}',
  eveningGreeting: 'Buenas noches, {{name}}',
  emptyTitle: 'No tiene visitas programadas esta semana.',
  emptyBody: 'Las visitas nuevas de su agencia aparecerán aquí. Deslice hacia abajo para revisar.',
  startUnscheduled: 'Empezar visita no programada',
  startsIn: 'Próxima · en {{duration}}',
  currentVisit: 'Visita actual',
  dueNow: 'Próxima · ahora',
  pendingBody_one: 'Guardado en este teléfono. Abra Doorstep cuando tenga señal para enviarlo.',
  pendingBody_other: 'Guardados en este teléfono. Abra Doorstep cuando tenga señal para enviarlos.',
};
