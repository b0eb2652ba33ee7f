export const settings = {
  language: 'Idioma',
  appearance: 'Apariencia',
  sameAsPhone: 'Igual que el teléfono',
  light: 'Clara',
  dark: 'Oscura',
  location: 'Su ubicación',
  locationSummary: 'Solo se lee al marcar entrada, marcar salida o firmar',
  locationDetail:
    'Le muestra a su agencia que usted estuvo en la casa del cliente. Doorstep nunca le sigue el resto del tiempo.',
  version: 'Doorstep {{version}}',
  signOut: 'Cerrar sesión',
  staySignedIn: 'No cerrar sesión',
  signOutAnyway: 'Cerrar sesión igual',
  confirmSignOut: 'Sí, cerrar sesión',
  warningTitle: 'Antes de cerrar sesión',
  pendingWarning_one: 'Falta enviar {{count}} registro guardado',
  pendingWarning_other: 'Falta enviar {{count}} registros guardados',
  pendingWarningBody: 'Envíe primero, para que su agencia reciba sus horas.',
  openVisitWarning: 'Todavía tiene una visita en curso con {{client}}',
  openVisitWarningBody: 'Marque primero la salida, para que la visita termine a la hora correcta.',
  confirmationTitle: '¿De verdad quiere salir?',
  pendingConfirmation:
    'Lo que no se envió queda en este teléfono. Su agencia no lo recibirá hasta que usted vuelva a iniciar sesión aquí.',
  openVisitConfirmation:
    'Su visita sigue en curso hasta que vuelva a iniciar sesión y marque la salida.',
  readyTitle: '¿Cerrar sesión?',
  readyBody: 'Todo está enviado. Necesitará su contraseña y señal para volver a entrar.',
};
