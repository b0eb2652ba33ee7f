export const history = {
  title: 'History',
  emptyTitle: 'No completed visits yet.',
  emptyBody: 'After you clock out, the visit shows here for {{dayCount}} days.',
  noDuration: 'No time recorded',
};
