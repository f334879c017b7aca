import { randomBytes } from 'node:crypto';
import { readTimelineFile } from '../src/feed/readTimelineFile.js';
import type { FeedMatch } from '../src/feed/schemas.js';
import type { Services } from '../src/services.js';
import { ingestUpdates, type Feed } from './feed.js';
import { listLiveUpdates } from './liveUpdates.js';

/** About one round of a league. */
const MATCHES_PER_KICKOFF = 10;
const KICKOFF_INTERVAL_MS = 30 * 60_000;
const MAX_MATCH_DURATION_MS = 240 * 60_000;

async function readPlayedMatches(path: string): Promise<FeedMatch[]> {
  const matches: FeedMatch[] = [];
  for await (const row of readTimelineFile(path)) {
    if ('skipReason' in row) console.warn(`${path}: line ${row.lineNumber} skipped: ${row.skipReason}`);
    else if (row.record.status === 'finished' && row.record.snapshots?.length) matches.push(row.record);
  }
  if (matches.length === 0) throw new Error(`${path} has no finished match with snapshots`);
  return matches;
}

/** Gives each match a new id, and a kickoff at or after `start`. */
function rescheduleMatches(matches: FeedMatch[], start: Date, speed: number): FeedMatch[] {
  const runId = randomBytes(3).toString('hex');
  return matches.map((match, index) => {
    const offsetMs = (Math.floor(index / MATCHES_PER_KICKOFF) * KICKOFF_INTERVAL_MS) / speed;
    return {
      ...match,
      id: `replay-${runId}-${index + 1}`,
      // Keeps the replayed results out of the original season's table.
      season: `Replay ${runId}`,
      kickoff: new Date(start.getTime() + offsetMs).toISOString(),
    };
  });
}

function announceMatch(
  { id, league, season, round, home, away, kickoff, market }: FeedMatch,
  time: Date,
): FeedMatch {
  return {
    id,
    league,
    season,
    round,
    home,
    away,
    kickoff,
    market,
    status: 'scheduled',
    updatedAt: time.toISOString(),
  };
}

/** Plays a timeline file's matches as live ones, in file order, from the feed's first tick. */
export async function createReplayFeed(services: Services, path: string, speed: number): Promise<Feed> {
  const playedMatches = await readPlayedMatches(path);
  let matches: FeedMatch[] | undefined;
  let syncedUntil = new Date(0);

  async function advanceTo(now: Date): Promise<void> {
    matches ??= rescheduleMatches(playedMatches, now, speed);
    // Each match is announced one kickoff interval ahead, so an interrupted replay leaves few unplayed fixtures.
    const leadTimeMs = KICKOFF_INTERVAL_MS / speed;
    const updates = matches.flatMap(match => {
      const kickoffTime = Date.parse(match.kickoff);
      const announcementTime = new Date(kickoffTime - leadTimeMs);
      const hasEnded = kickoffTime + MAX_MATCH_DURATION_MS / speed < syncedUntil.getTime();
      if (announcementTime > now || hasEnded) return [];
      return [announceMatch(match, announcementTime), ...listLiveUpdates(match, speed)];
    });
    await ingestUpdates(services, updates, syncedUntil, now);
    syncedUntil = now;
  }

  return { description: `replaying ${playedMatches.length} matches at ${speed}x speed`, advanceTo };
}
