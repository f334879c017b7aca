import type { Database } from '../database/database.js';
import { getDayRange, getLocalDay } from '../matches/days.js';
import { listDayMatches } from '../matches/queries.js';
import { type DaySnapshot, rateMatch } from './composeSummary.js';
import { loadMatchFacts } from './matchFacts.js';

const REGENERATION_INTERVAL_MS = 60_000;

async function loadDaySnapshot(
  database: Database,
  date: string,
  timeZone: string,
  now: Date,
): Promise<DaySnapshot> {
  const matches = await listDayMatches(database, date, timeZone, now);
  const facts = await loadMatchFacts(database, matches, timeZone);
  return { date, createdAt: now, matches: facts.map(rateMatch) };
}

/** Returns a function that reads the day's matches at most once a minute, also under concurrent requests. */
export function createDaySnapshotCache(database: Database) {
  const entries = new Map<string, { expiresAtMs: number; snapshot: Promise<DaySnapshot> }>();

  return function getDaySnapshot(timeZone: string, now: Date): Promise<DaySnapshot> {
    for (const [key, { expiresAtMs }] of entries) if (expiresAtMs <= now.getTime()) entries.delete(key);

    // Zones whose day covers the same instants share an entry.
    const date = getLocalDay(now, timeZone);
    const key = JSON.stringify([date, getDayRange(date, date, timeZone)]);
    const cachedSnapshot = entries.get(key)?.snapshot;
    if (cachedSnapshot) return cachedSnapshot;

    const snapshot = loadDaySnapshot(database, date, timeZone, now);
    entries.set(key, { expiresAtMs: now.getTime() + REGENERATION_INTERVAL_MS, snapshot });
    snapshot.catch(() => entries.delete(key));
    return snapshot;
  };
}
