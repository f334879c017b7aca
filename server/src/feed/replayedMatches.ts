import type { Transaction } from '../database/database.js';
import type { MatchStatus } from '../matches/schemas.js';
import { isInPlay, type StoredMatch } from '../matches/storedMatch.js';
import type { MatchChange } from './matchUpdate.js';
import type { FeedMatch } from './schemas.js';

const MINUTE_MS = 60_000;

function isStopped(status: MatchStatus): boolean {
  return status === 'postponed' || status === 'abandoned';
}

/** True when `update` starts a postponed or abandoned match again, and false when it resumes or corrects it. */
export function isReplay(update: FeedMatch, stored: StoredMatch): boolean {
  if (!isStopped(stored.status)) return false;
  const stoppedMinute = stored.minute ?? 0;
  const stoppedAtMs = stored.kickoff.getTime() + stoppedMinute * MINUTE_MS;
  if (update.status === 'scheduled' || Date.parse(update.kickoff) > stoppedAtMs) return true;
  const minutes = update.snapshots?.map(snapshot => snapshot.minute) ?? [];
  return isInPlay(update.status) && minutes.length > 0 && Math.max(...minutes) < stoppedMinute;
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
