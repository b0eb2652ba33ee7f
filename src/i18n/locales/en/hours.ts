export const hours = {
  title: 'Hours',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  currentWeek: 'This payroll week',
  weeksAgo_one: 'Last payroll week',
  weeksAgo_other: '{{count}} weeks ago',
  verified: '{{duration}} verified',
  pending: '{{duration}} pending',
  inReview: '{{duration}} in review',
  empty: 'No hours this week. A visit counts once you clock out.',
};
