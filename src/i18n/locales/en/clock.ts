export const clock = {
  title: {in: 'Clock in', out: 'Clock out'},
  confirm: {in: 'Confirm clock in', out: 'Confirm clock out'},
  saved: {in: 'Clocked in at {{time}}', out: 'Clocked out at {{time}}'},
  saveFailed:
    'Your time was not saved. Try again. If it keeps failing, free up space on this phone and tell your agency.',
  answerAbove: 'Finish the answers above first.',
  privacy: 'Doorstep never tracks you between visits.',
  asking: {
    title: 'Allow location to continue',
    body: 'Doorstep reads your location once, to show your agency that you were at the home.',
  },
  locating: {
    title: 'Finding your location',
    body: 'This can take up to 20 seconds. It is quicker near a door or a window.',
  },
  retaken: {
    title: 'Not saved yet',
    body: 'This screen was open for a while, so we checked your location again. Please confirm again.',
  },
  fix: {
    atHome: 'You are at the home',
    away: 'You are {{distance}} from the home',
    uncertain: 'We cannot be sure where you are',
    found: 'Location found',
    distance: '{{distance}} away',
    goodSignal: 'Good signal: accurate to {{accuracy}}',
    weakSignal: 'Weak signal: only accurate to {{accuracy}}',
    mock: 'Another app is setting this phone’s location.',
    homeNotOnFile: 'Your agency has no map location for this home, so it will review this visit.',
    clientUnavailable: 'The distance to the home will be checked when your time is sent.',
    tellAgency: {
      in: 'You can still clock in. Tell your agency why.',
      out: 'You can still clock out. Tell your agency why.',
    },
  },
  willBeReviewed: {
    in: 'Try again, or clock in now and your agency will review it.',
    out: 'Try again, or clock out now and your agency will review it.',
  },
  problem: {
    denied: {
      title: 'Doorstep cannot use your location',
      body: 'Your agency needs it to confirm that the visit was at the client’s home. It is read only when you clock or sign off.',
    },
    approximate_only: {
      title: 'Precise location is off',
      body: 'An approximate location cannot show that you are at the home. Turn on precise location for Doorstep.',
    },
    services_off: {
      title: 'Location is off on this phone',
      body: 'Turn it on, so that your agency can confirm that the visit was at the client’s home.',
    },
    timeout: {
      title: 'We could not find your location',
      body: 'Move near a door or a window and try again.',
    },
  },
  withoutLocation: {
    in: 'You can still clock in. It will be flagged “location unavailable” for your agency to review.',
    out: 'You can still clock out. It will be flagged “location unavailable” for your agency to review.',
  },
  openSettings: 'Open Settings',
  settingsFailed: 'Open your phone’s Settings and allow location for Doorstep.',
  locationReason: 'Reason',
  timeReason: 'Reason for the time',
  chooseReason: 'Choose a reason',
  outsideWindow: {
    title: 'This is not the scheduled time',
    body: 'The visit is set for {{day}}, {{times}}. You can still clock in. Tell your agency why.',
  },
  duration: {
    too_short: 'This visit is under 1 minute',
    too_long: 'This visit is over 24 hours',
    body: 'Your clock-in: {{time}}',
    confirmation: 'Yes, I want to clock out now',
  },
  late: {
    title: 'Scheduled end: {{time}}',
    body: 'If you finished earlier and forgot to clock out, let your agency know.',
    forgot: 'I forgot to clock out',
  },
  note: {required: 'What happened?', optional: 'When did you finish?'},
  error: {
    reason_required: 'Choose a reason.',
    note_required: 'Write a few words for your agency.',
    note_too_long: 'Shorten this to {{maxLength}} characters or fewer.',
    confirmation_required: 'Check the box to clock out.',
  },
  discard: {
    title: 'Leave without saving?',
    body: 'Your time and your note are not saved yet.',
    stay: 'Keep editing',
    leave: 'Leave',
  },
  otherVisit: 'your other visit',
  oneOpenVisit: 'You can be clocked in to only one visit at a time.',
  goToOpenVisit: 'Go to that visit',
  blocked: {
    visit_not_found: 'This visit is no longer on your schedule',
    visit_cancelled: 'Your agency cancelled this visit',
    visit_changed: 'This visit has changed',
    unscheduled_not_allowed: 'Your agency has turned off unscheduled visits',
    client_not_assigned: 'This client is no longer assigned to you',
    authorization_invalid: 'This service is not approved for today',
  },
  blockedNextStep: 'Nothing was saved just now. If you worked, tell your agency your times.',
};
