export const hours = {
  title: 'Horas',
  previousWeek: 'Semana anterior',
  nextWeek: 'Semana siguiente',
  currentWeek: 'Esta semana de pago',
  weeksAgo_one: 'Semana de pago pasada',
  weeksAgo_other: 'Hace {{count}} semanas',
  verified: '{{duration}} verificadas',
  pending: '{{duration}} pendientes',
  inReview: '{{duration}} en revisión',
  empty: 'No hay horas esta semana. Una visita cuenta cuando marca la salida.',
};
