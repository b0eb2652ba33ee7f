export const sync = {
  pending_one: '{{count}} pending',
  pending_other: '{{count}} pending',
  waitingToSend: 'Waiting to send',
  syncNow: 'Sync now',
  syncing: 'Syncing…',
  failedTitle: 'We could not reach your agency',
  failedBody: 'Your times are safe on this phone. Doorstep keeps trying while it is open.',
  refreshFailed: 'Could not update. Check your signal.',
  sendingBody: 'Saved on this phone. Sending now.',
  incompleteTitle: 'Earlier visits are missing',
  incompleteBody: 'They could not be loaded, so what you see here may not be all of your time.',
  invalidTitle_one: '{{count}} record could not be shown',
  invalidTitle_other: '{{count}} records could not be shown',
  invalidBody:
    'Something is wrong in your agency’s records. Ask your agency if a visit is missing.',
  unreadableTitle_one: '{{count}} saved time cannot be read',
  unreadableTitle_other: '{{count}} saved times cannot be read',
  unreadableBody:
    'Nothing was erased, but Doorstep cannot send what it cannot read. Update the app, and check your recent times with your agency.',
};
