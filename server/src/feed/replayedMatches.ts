import type { Transaction } from '../database/database.js';
import type { MatchStatus } from '../matches/schemas.js';
import { isInPlay, type StoredMatch } from '../matches/storedMatch.js';
import type { MatchChange } from './matchUpdate.js';
import type { FeedMatch } from './schemas.js';

/** A smaller move of the kickoff is a correction, such as of its time zone. */
const MIN_REPLAY_DELAY_MS = 12 * 3_600_000;

function isStopped(status: MatchStatus): boolean {
  return status === 'postponed' || status === 'abandoned';
}

/** True when `update` starts a postponed or abandoned match again, and false when it resumes or corrects it. */
export function isReplay(update: FeedMatch, stored: StoredMatch): boolean {
  if (!isStopped(stored.status)) return false;
  if (update.status === 'scheduled') return true;
  const hasNewKickoff = Date.parse(update.kickoff) - stored.kickoff.getTime() > MIN_REPLAY_DELAY_MS;
  const minutes = update.snapshots?.map(snapshot => snapshot.minute) ?? [];
  if (!isInPlay(update.status) || minutes.length === 0 || stored.minute === null) return hasNewKickoff;
  // With the same kickoff, a minute shortly before the stop is a delayed update or a corrected clock.
  return Math.max(...minutes) < (hasNewKickoff ? stored.minute : stored.minute / 2);
}

/** Deletes the live predictions, pushes and triggers of a replayed match. The triggers hold its cooldowns. */
export async function deleteEarlierPlay(transaction: Transaction, changes: MatchChange[]): Promise<void> {
  const matchIds = changes
    .filter(
      ({ update, previous }) =>
        update.source === 'feed' && previous && isReplay(update.record, previous.match),
    )
    .map(({ current }) => current.match.id);
  if (matchIds.length === 0) return;
  await transaction.query('delete from live_predictions where match_id = any($1)', [matchIds]);
  await transaction.query('delete from triggers where match_id = any($1)', [matchIds]);
  await transaction.query('delete from pushes where match_id = any($1)', [matchIds]);
}
