export const app = {
  tabs: {
    Matches: 'Matches',
    Summary: 'Summary',
    Alerts: 'Alerts',
    Leagues: 'Leagues',
    Account: 'Account',
  },
  crash: {
    title: 'Something went wrong',
    message: 'That screen stopped working. Your saved alerts are safe and still watching every match.',
    restart: 'Back to Pitchwire',
  },
} as const;
