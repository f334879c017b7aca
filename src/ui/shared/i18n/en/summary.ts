export const summary = {
  title: 'Summary',
  loadFailed: 'The summary didn’t load',
  overview: 'Guru’s overview',
  writtenAt: 'Written at {{time}}',
  counts: {
    live: 'live',
    upcoming: 'to come',
    finished: 'finished',
    goals_one: 'goal',
    goals_other: 'goals',
  },
  sections: { live: 'Live now', upcoming: 'Still to come', finished: 'Results' },
  showMore_one: 'Show {{count}} more match',
  showMore_other: 'Show {{count}} more matches',
  browseMatches: 'Browse other days',
} as const;
