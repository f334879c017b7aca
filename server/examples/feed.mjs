// Plays a short match into a running server, as a feed would. See docs/feed.md.
import { setTimeout } from 'node:timers/promises';

const { API_URL = 'http://127.0.0.1:3000', INGEST_TOKEN } = process.env;
const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 5;
const UPDATE_INTERVAL_MS = 1000;

const kickoff = new Date();
const fixture = {
  id: `example-${kickoff.getTime()}`,
  league: { id: 'example-league', name: 'Example League', country: 'England' },
  season: String(kickoff.getUTCFullYear()),
  home: { id: 'example-home', name: 'Harbour Town' },
  away: { id: 'example-away', name: 'Valley Rovers' },
  kickoff: kickoff.toISOString(),
};

// A real feed reads these from its provider, at least once a minute. Stats are totals since kickoff.
const providerUpdates = [
  { status: 'live', minute: 1, home: { goals: 0, corners: 0 }, away: { goals: 0, corners: 0 } },
  { status: 'live', minute: 23, home: { goals: 1, corners: 3 }, away: { goals: 0, corners: 1 } },
  { status: 'ht', minute: 45, home: { goals: 1, corners: 4 }, away: { goals: 0, corners: 2 } },
  { status: 'live', minute: 71, home: { goals: 1, corners: 6 }, away: { goals: 1, corners: 5 } },
  { status: 'finished', minute: 90, home: { goals: 2, corners: 9 }, away: { goals: 1, corners: 5 } },
];

/** A repeated update changes nothing, so every network failure and 5xx response is retried. */
async function postMatches(matches) {
  for (let attempt = 1; ; attempt++) {
    const response = await fetch(new URL('/ingest/matches', API_URL), {
      method: 'POST',
      headers: { authorization: `Bearer ${INGEST_TOKEN}`, 'content-type': 'application/json' },
      body: JSON.stringify({ matches }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(error => console.warn(`The request to API_URL=${API_URL} failed: ${error.message}`));

    if (response?.ok) return response.json();
    if (response?.status < 500) throw new Error(`status=${response.status}: ${await response.text()}`);
    if (attempt === MAX_ATTEMPT_COUNT) throw new Error(`API_URL=${API_URL} failed ${attempt} attempts`);
    await setTimeout(2 ** attempt * 500);
  }
}

if (!INGEST_TOKEN) throw new Error('INGEST_TOKEN is required');

for (const { status, ...snapshot } of providerUpdates) {
  const match = { ...fixture, status, updatedAt: new Date().toISOString(), snapshots: [snapshot] };
  const result = await postMatches([match]);
  console.log(`${match.id} ${status} ${snapshot.minute}'`, JSON.stringify(result));
  await setTimeout(UPDATE_INTERVAL_MS);
}
