import { sendUpdate } from './feed.js';

const DAY_MS = 86_400_000;
let matchCount = 0;

/** Ingests results such as 'arsenal 2-1 chelsea', each a day after the previous one, all before the test's date. */
export async function sendResults(context, results: string[], overrides = {}) {
  for (const result of results) {
    const [, homeId, homeScore, awayScore, awayId] = /^(\w+) (\d+)-(\d+) (\w+)$/.exec(result);
    matchCount++;
    await sendUpdate(context, {
      id: `result-${matchCount}`,
      home: { id: homeId, name: homeId },
      away: { id: awayId, name: awayId },
      homeScore: Number(homeScore),
      awayScore: Number(awayScore),
      status: 'finished',
      kickoff: new Date(Date.parse('2025-01-01T15:00:00Z') + matchCount * DAY_MS).toISOString(),
      ...overrides,
    });
  }
}
