/** Every query key. The first element decides whether a query is stored for offline use: see offlineCache.ts. */
export const queryKeys = {
  account: ['account'],
  plans: ['plans'],
  storePrices: ['storePrices'],
  unfinishedTransactions: ['unfinishedTransactions'],
  deviceRegistration: ['deviceRegistration'],
  signInProviders: ['signInProviders'],

  allMatches: ['matches'],
  // Without the time zone, so that a traveller's cached lists stay available offline.
  matches: (date: string) => ['matches', date],
  matchStats: (matchId: string) => ['matchStats', matchId],
  matchTriggers: (matchId: string) => ['matchTriggers', matchId],
  triggerGroup: (matchId: string, triggerId: string | undefined) => ['matchTriggers', matchId, triggerId],
  matchFilters: ['matchFilters'],
  matchPredictions: (matchId: string) => ['matchPredictions', matchId],
  guruRecord: ['guruRecord'],

  alerts: ['alerts'],
  alertPreview: (rule: object | undefined) => ['alertPreview', rule],
  allTriggers: ['triggers'],
  recentTriggers: ['triggers', 'recent'],
  triggers: (alertId: string | undefined) => ['triggers', 'pages', alertId],
  pushPermission: ['pushPermission'],

  backtest: (backtestId: string | undefined) => ['backtest', backtestId],
  backtestDataRange: (timeZone: string) => ['backtestDataRange', timeZone],
  allReplays: ['replay'],
  replay: (matchId: string, source: object) => ['replay', matchId, source],

  leagues: ['leagues'],
  standings: (leagueId: string | undefined) => ['standings', leagueId],
  headToHead: (matchId: string, venue: string) => ['headToHead', matchId, venue],

  chat: (matchId: string) => ['chat', matchId],
  unsentQuestion: (matchId: string) => ['unsentQuestion', matchId],
  summary: (timeZone: string, followedLeagueIds: string[] | undefined) => [
    'summary',
    timeZone,
    followedLeagueIds,
  ],
} as const;
