export const signoff = {
  title: 'Daily Sign-off',
  notSigned: 'Not signed off today',
  signOff: 'Sign off',
  signOffFor: 'Sign off for {{client}}',
  signedAt: 'Signed off at {{time}}',
  delivery: {
    signed: 'Your agency has it.',
    pending: 'Saved on this phone. It will be sent when you have signal.',
  },
  rejected: 'Your sign-off was not accepted',
  pastDay: {signed: 'Signed', pending: 'Pending', rejected: 'Not accepted', unsigned: 'Missed'},
  statement: 'By confirming, you tell your agency that you cared for {{client}} today.',
  confirm: 'Confirm sign-off',
  skipLocation: 'Sign off without location',
  withLocation: {title: 'Location found', body: 'It is saved with your sign-off.'},
  withoutLocation: {title: 'No location', body: 'You can still sign off.'},
  saveFailed: 'Your sign-off was not saved. Free up space on this phone and try again.',
  empty: {
    title: 'No live-in clients',
    body: 'When your agency lists you as a client’s live-in caregiver, you sign off here once a day.',
  },
};
