export const schedule = {
  morningGreeting: 'Good morning, {{name}}',
  afternoonGreeting: 'Good afternoon, {{name}}',
  eveningGreeting: 'Good evening, {{name}}',
  emptyTitle: 'No visits scheduled this week.',
  emptyBody: 'New visits from your agency will show here. Pull down to check.',
  startUnscheduled: 'Start unscheduled visit',
  startsIn: 'Next visit · in {{duration}}',
  currentVisit: 'Current visit',
  dueNow: 'Next visit · now',
  pendingBody_one: 'Saved on this phone. Open Doorstep when you have signal to send it.',
  pendingBody_other: 'Saved on this phone. Open Doorstep when you have signal to send them.',
};
