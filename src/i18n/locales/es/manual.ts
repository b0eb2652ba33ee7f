export const manual = {
  title: 'Visita no programada',
  introduction: 'Empiece una visita que no está en su agenda.',
  client: 'Cliente',
  chooseClient: 'Elija un cliente',
  clientRequired: 'Elija un cliente.',
  service: 'Servicio',
  chooseService: 'Elija un servicio',
  serviceRequired: 'Elija un servicio.',
  noService: {
    title: 'No hay servicios aprobados para hoy',
    body: 'Pida a su agencia que apruebe un servicio para este cliente.',
  },
  noClients: {
    title: 'Todavía no tiene clientes',
    body: 'Su agencia debe asignarle un cliente antes de que pueda empezar una visita.',
  },
  turnedOff: {
    title: 'Las visitas no programadas están desactivadas',
    body: 'Su agencia no las permite por ahora. Pida que pongan esta visita en su agenda.',
  },
};
