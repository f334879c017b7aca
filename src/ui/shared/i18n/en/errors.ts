export const errors = {
  timeout: 'That took too long. Try again.',
  network: 'Can’t reach Pitchwire. Check your connection and try again.',
  guruBusy: 'Guru is busy, try again',
  retryIn: '{{message}} Try again in {{countdown}}.',
  server: 'Something went wrong on our side. Try again in a moment.',
  unexpected: 'Something went wrong. Try again.',
} as const;
