import type { Transaction } from '../database/database.js';
import {
  findStoredMatches,
  saveStoredMatches,
  STORED_MATCH_SELECT_LIST,
  type StoredMatch,
} from '../matches/storedMatch.js';
import { deleteTimelines, findTimelines, saveTimelines } from '../timeline/queries.js';
import type { Timeline } from '../timeline/timeline.js';
import type { MatchChange, MatchState, MatchUpdate } from './matchUpdate.js';
import { mergeFeedMatch } from './mergeFeedMatch.js';
import { mergeResultRecord } from './mergeResultRecord.js';
import { saveParticipants } from './participants.js';
import { deleteEarlierPlay } from './replayedMatches.js';

/** Serializes the writers of each match until the transaction ends, whether or not its row exists yet. */
export async function lockMatches(transaction: Transaction, matchIds: string[]): Promise<void> {
  await transaction.query(
    'select pg_advisory_xact_lock(hashtextextended(id, 0)) from unnest($1::text[]) as id',
    [matchIds.toSorted()],
  );
}

/**
 * Finds the same fixture under another id: results files have no ids of their own, and often no kickoff time.
 * It locks the row, which `lockMatches` has not covered.
 */
async function findCounterparts(
  transaction: Transaction,
  updates: MatchUpdate[],
): Promise<Map<string, StoredMatch>> {
  if (updates.length === 0) return new Map();
  const fixtures = updates.map(({ source, record }) => ({
    id: record.id,
    source,
    league: record.league.id,
    home: record.home.id,
    away: record.away.id,
    kickoff: new Date(record.kickoff),
  }));
  const { rows } = await transaction.query<StoredMatch & { updateId: string }>(
    `select input.id as "updateId", counterpart.*
       from jsonb_to_recordset($1) as input (id text, source text, league text, home text, away text, kickoff timestamptz),
            lateral (select ${STORED_MATCH_SELECT_LIST} from matches
                      where (league_id, home_id, away_id) = (input.league, input.home, input.away)
                        and kickoff between input.kickoff - interval '36 hours' and input.kickoff + interval '36 hours'
                        and 'resultsFile' in (source, input.source)
                      order by abs(extract(epoch from kickoff - input.kickoff)) limit 1
                        for no key update) as counterpart`,
    [JSON.stringify(fixtures)],
  );
  return new Map(rows.map(({ updateId, ...match }) => [updateId, match]));
}

async function loadStates(
  transaction: Transaction,
  updates: MatchUpdate[],
): Promise<Map<string, MatchState>> {
  const storedMatches = await findStoredMatches(
    transaction,
    updates.map(update => update.record.id),
  );
  const storedById = new Map(storedMatches.map(match => [match.id, match]));
  const counterparts = await findCounterparts(
    transaction,
    updates.filter(update => !storedById.has(update.record.id)),
  );
  const entries = [...storedById, ...counterparts];
  const timelines = await findTimelines(
    transaction,
    entries.map(([, match]) => match.id),
  );
  return new Map(
    entries.map(([updateId, match]) => [updateId, { match, timeline: timelines.get(match.id) }]),
  );
}

function mergeUpdate(
  update: MatchUpdate,
  previous: MatchState | undefined,
  now: Date,
): MatchState | undefined {
  return update.source === 'feed'
    ? mergeFeedMatch(update.record, previous, now)
    : mergeResultRecord(update.record, previous, now);
}

/** Locks the matches and applies the updates in order, in memory. An update that changes nothing is left out. */
export async function computeMatchChanges(
  transaction: Transaction,
  updates: MatchUpdate[],
  now: Date,
): Promise<MatchChange[]> {
  await lockMatches(
    transaction,
    updates.map(update => update.record.id),
  );
  const states = await loadStates(transaction, updates);
  const changes: MatchChange[] = [];
  for (const update of updates) {
    const previous = states.get(update.record.id);
    const current = mergeUpdate(update, previous, now);
    if (!current) continue;
    states.set(update.record.id, current);
    changes.push({ update, previous, current });
  }
  return changes;
}

/** A match that a results file created takes the feed's id when the feed delivers it. */
async function adoptFeedIds(transaction: Transaction, changes: MatchChange[]): Promise<void> {
  const renames = changes.flatMap(({ previous, current }) =>
    previous && previous.match.id !== current.match.id
      ? [{ from: previous.match.id, to: current.match.id }]
      : [],
  );
  if (renames.length === 0) return;
  await transaction.query(
    'update matches set id = rename."to" from jsonb_to_recordset($1) as rename ("from" text, "to" text) where id = rename."from"',
    [JSON.stringify(renames)],
  );
}

function getLastChangePerMatch(changes: MatchChange[]): MatchChange[] {
  return [...new Map(changes.map(change => [change.current.match.id, change])).values()];
}

/** Stores the matches with their leagues and teams, but not their timelines. */
export async function saveChangedMatches(transaction: Transaction, changes: MatchChange[]): Promise<void> {
  if (changes.length === 0) return;
  await saveParticipants(
    transaction,
    changes.map(change => change.update),
  );
  await adoptFeedIds(transaction, changes);
  await deleteEarlierPlay(transaction, changes);
  await saveStoredMatches(
    transaction,
    getLastChangePerMatch(changes).map(change => change.current.match),
  );
}

export async function saveChangedTimelines(transaction: Transaction, changes: MatchChange[]): Promise<void> {
  const changedTimelines = new Map<string, Timeline>();
  const clearedMatchIds: string[] = [];
  for (const { previous, current } of changes) {
    if (current.timeline === previous?.timeline) continue;
    if (current.timeline) {
      changedTimelines.set(current.match.id, current.timeline);
    } else {
      changedTimelines.delete(current.match.id);
      clearedMatchIds.push(current.match.id);
    }
  }
  await deleteTimelines(transaction, clearedMatchIds);
  await saveTimelines(transaction, changedTimelines);
}
