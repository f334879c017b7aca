import { expect } from 'vitest';

const NO_STATS = {
  goals: 0,
  shotsOn: 0,
  shotsOff: 0,
  attacks: 0,
  dangerousAttacks: 0,
  corners: 0,
  yellow: 0,
  red: 0,
  fouls: 0,
  saves: 0,
  possession: 50,
};

/** `time` is a minute, or stoppage time such as '45+3'. Counts default to 0; pass undefined for an unknown stat. */
export function createSnapshot(time: number | string, home = {}, away = {}) {
  const [minute, addedMinute = 0] = String(time).split('+').map(Number);
  return { minute, addedMinute, home: { ...NO_STATS, ...home }, away: { ...NO_STATS, ...away } };
}

export function createFeedMatch(overrides = {}) {
  return {
    id: 'match-1',
    league: { id: 'eng-1', name: 'Premier League', country: 'England' },
    season: '2025/26',
    home: { id: 'arsenal', name: 'Arsenal' },
    away: { id: 'chelsea', name: 'Chelsea' },
    kickoff: '2026-03-14T15:00:00Z',
    status: 'live',
    updatedAt: '2026-03-14T15:00:00Z',
    ...overrides,
  };
}

export function postFeedMatches({ app, ingestToken }, matches) {
  const headers = { authorization: `Bearer ${ingestToken}` };
  return app.inject({ method: 'POST', url: '/ingest/matches', headers, payload: { matches } });
}

/** Advances the clock by one second and ingests an update with that timestamp. Returns the update. */
export async function sendUpdate(context, overrides = {}) {
  context.clock.advanceSeconds(1);
  const match = createFeedMatch({ updatedAt: context.clock.now().toISOString(), ...overrides });
  const response = await postFeedMatches(context, [match]);
  expect(response.json()).toMatchObject({ acceptedCount: 1, rejectedMatches: [] });
  return match;
}

export function sendSnapshot(context, time: number | string, home = {}, away = {}) {
  return sendUpdate(context, { snapshots: [createSnapshot(time, home, away)] });
}
