import { expect } from 'vitest';
import { importMatches } from '../../src/feed/importMatches.js';
import { feedMatchSchema } from '../../src/feed/schemas.js';
import { createFeedMatch, sendSnapshot } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

export const UPCOMING = { status: 'scheduled', kickoff: '2026-03-14T18:00:00Z' };

/** A finished Arsenal v Chelsea on that day of February 2026. */
export function createPastMatch(day: number, homeScore: number, awayScore: number, overrides = {}) {
  const kickoff = new Date(Date.UTC(2026, 1, day, 15)).toISOString();
  return { id: `past-${day}`, status: 'finished', kickoff, homeScore, awayScore, ...overrides };
}

export async function buildPredictionsApp(tier = 'striker') {
  const context = await buildTestApp();
  const user = await createUser(context, { tier });
  return {
    context,
    user,
    async getPredictions(matchId = 'match-1', viewer = user) {
      const response = await viewer.request('GET', `/matches/${matchId}/predictions`);
      expect(response.statusCode, response.body).toBe(200);
      return response.json();
    },
    regenerate: (matchId = 'match-1') => user.request('POST', `/matches/${matchId}/regenerate`),
    async importHistory(...matches) {
      const updates = matches.map(match => ({
        source: 'feed',
        record: feedMatchSchema.parse(createFeedMatch(match)),
      }));
      await importMatches(context.database, updates, context.clock.now());
      await context.runJobs();
    },
  };
}

export async function startMatch(tier?: string) {
  const app = await buildPredictionsApp(tier);
  await sendSnapshot(app.context, 1);
  return app;
}
