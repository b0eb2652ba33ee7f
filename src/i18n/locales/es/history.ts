export const history = {
  title: 'Historial',
  emptyTitle: 'Todavía no hay visitas terminadas.',
  emptyBody: 'Después de marcar la salida, la visita aparece aquí por {{dayCount}} días.',
  noDuration: 'Sin tiempo registrado',
};
