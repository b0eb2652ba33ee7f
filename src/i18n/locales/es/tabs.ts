export const tabs = {schedule: 'Agenda', history: 'Historial', hours: 'Horas', signoff: 'Firma'};
