import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { callApi } from './api';

const MINUTE_MS = 60_000;
/** The default of a dev server that is reused through API_URL. */
const DEV_SERVER_INGEST_TOKEN = 'development-ingest-token';

/** A scheduled Arsenal v Chelsea with a new id, kicking off now. */
export function buildMatch(overrides = {}) {
  return {
    id: randomUUID(),
    league: { id: 'eng-1', name: 'Premier League', country: 'England' },
    season: '2026',
    home: { id: 'arsenal', name: 'Arsenal' },
    away: { id: 'chelsea', name: 'Chelsea' },
    kickoff: new Date().toISOString(),
    status: 'scheduled',
    ...overrides,
  };
}

interface LiveMatchOptions {
  minute?: number;
  homeStats?: Record<string, number>;
  awayStats?: Record<string, number>;
  [matchField: string]: unknown;
}

/** A live match at `minute`, with `homeStats` and `awayStats` such as `{ goals: 1, corners: 5 }`. */
export function buildLiveMatch({
  minute = 65,
  homeStats = {},
  awayStats = {},
  ...overrides
}: LiveMatchOptions = {}) {
  const home = { goals: 0, ...homeStats };
  const away = { goals: 0, ...awayStats };
  return buildMatch({
    status: 'live',
    kickoff: new Date(Date.now() - minute * MINUTE_MS).toISOString(),
    homeScore: home.goals,
    awayScore: away.goals,
    snapshots: [{ minute, home, away }],
    ...overrides,
  });
}

/** Sends `matches` to the ingest route, with the current time as the default `updatedAt`. */
export async function postFeedUpdate(...matches: object[]) {
  const updatedAt = new Date().toISOString();
  const { rejectedMatches } = await callApi('POST', '/ingest/matches', {
    token: process.env.INGEST_TOKEN ?? DEV_SERVER_INGEST_TOKEN,
    body: { matches: matches.map(match => ({ updatedAt, ...match })) },
  });
  expect(rejectedMatches).toEqual([]);
}
