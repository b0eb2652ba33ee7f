export const tabs = {schedule: 'Schedule', history: 'History', hours: 'Hours', signoff: 'Sign-off'};
