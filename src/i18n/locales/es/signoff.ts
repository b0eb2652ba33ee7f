export const signoff = {
  title: 'Firma diaria',
  notSigned: 'Hoy no ha firmado',
  signOff: 'Firmar',
  signOffFor: 'Firmar por {{client}}',
  signedAt: 'Firmado: {{time}}',
  delivery: {
    signed: 'Su agencia ya la tiene.',
    pending: 'Guardada en este teléfono. Se enviará cuando tenga señal.',
  },
  rejected: 'Su firma no fue aceptada',
  pastDay: {signed: 'Firmado', pending: 'Por enviar', rejected: 'No aceptada', unsigned: 'Faltó'},
  statement: 'Al confirmar, le dice a su agencia que hoy cuidó a {{client}}.',
  confirm: 'Confirmar firma',
  skipLocation: 'Firmar sin ubicación',
  withLocation: {title: 'Ubicación encontrada', body: 'Se guarda con su firma.'},
  withoutLocation: {title: 'Sin ubicación', body: 'Aún puede firmar.'},
  saveFailed: 'Su firma no se guardó. Libere espacio en el teléfono e intente de nuevo.',
  empty: {
    title: 'No vive con ningún cliente',
    body: 'Cuando su agencia indique que vive con un cliente, firmará aquí una vez al día.',
  },
};
