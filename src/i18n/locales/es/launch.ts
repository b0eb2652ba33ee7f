export const launch = {
  crashTitle: 'Algo salió mal',
  crashBody: 'Sus entradas y salidas guardadas están seguras en este teléfono.',
  storageTitle: 'Doorstep no puede abrir sus horas guardadas',
  storageBody:
    'No se borró nada. Desbloquee su teléfono e intente de nuevo. Si no funciona, reinicie el teléfono. No borre la aplicación.',
};
