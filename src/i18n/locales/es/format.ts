export const format = {
  weekdays: 'Domingo Lunes Martes Miércoles Jueves Viernes Sábado',
  shortWeekdays: 'Dom Lun Mar Mié Jue Vie Sáb',
  months:
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  shortMonths: 'ene feb mar abr may jun jul ago sep oct nov dic',
  am: 'a.m.',
  pm: 'p.m.',
  date: '{{day}} {{month}}',
  longDate: '{{day}} de {{month}}',
  dateRange: '{{firstDay}} – {{lastDay}} {{month}}',
  today: 'Hoy',
  tomorrow: 'Mañana',
  yesterday: 'Ayer',
  lastUpdated: 'Actualizado: {{time}}',
  duration: '{{hours}} h {{minutes}} min',
  minutes: '{{minutes}} min',
};
