export const launch = {
  crashTitle: 'Something went wrong',
  crashBody: 'Your saved clock-ins and clock-outs are safe on this phone.',
  storageTitle: 'Doorstep cannot open its saved times',
  storageBody:
    'Nothing was erased. Unlock your phone and try again. If that does not help, restart the phone. Do not remove the app.',
};
