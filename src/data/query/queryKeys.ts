/** Every query key. The first element decides whether a query is stored for offline use: see offlineCache.ts. */
export const queryKeys = {
  account: ['account'],
  plans: ['plans'],
  storePrices: ['storePrices'],
  unfinishedTransactions: ['unfinishedTransactions'],
  signInProviders: ['signInProviders'],

  matches: (date: string, timeZone: string) => ['matches', date, timeZone],
  matchStats: (matchId: string) => ['matchStats', matchId],

  alerts: ['alerts'],

  leagues: ['leagues'],
} as const;
