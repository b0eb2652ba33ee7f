export const common = {
  appName: 'Doorstep',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  dismiss: 'Entendido',
  tryAgain: 'Intentar de nuevo',
  loading: 'Cargando',
  settings: 'Ajustes',
  clockIn: 'Marcar entrada',
  clockOut: 'Marcar salida',
  clockOutFirst: 'Primero marque la salida con {{client}}.',
  clientUnavailable: 'Datos del cliente no disponibles',
  callAgency: 'Llamar a la agencia',
  callFailed: 'Este teléfono no puede hacer la llamada. El número es {{phoneNumber}}.',
  loadFailedTitle: 'No pudimos cargar esto',
  loadFailedBody:
    'Revise su señal e intente de nuevo. Las horas guardadas en este teléfono están seguras.',
};
