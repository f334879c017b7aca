import type { Queryable } from '../database/database.js';
import type { SideStats, TeamSide } from '../timeline/timeline.js';
import type { Market } from './market.js';
import type { MatchEvent, MatchStatus, Score } from './schemas.js';

/** One row of `matches`. */
export interface StoredMatch {
  id: string;
  source: 'feed' | 'resultsFile';
  leagueId: string;
  season: string;
  round: string | null;
  homeId: string;
  awayId: string;
  kickoff: Date;
  status: MatchStatus;
  minute: number | null;
  addedMinute: number | null;
  homeScore: number;
  awayScore: number;
  halfTimeScore: Score | null;
  hasReachedHalfTime: boolean;
  market: Market | null;
  /** The newest snapshot's stats, or a results file's full-time stats. */
  totals: Record<TeamSide, SideStats>;
  /** Null when the source has never sent a list. */
  events: MatchEvent[] | null;
  updatedAt: Date;
  receivedAt: Date;
}

const COLUMNS: Record<keyof StoredMatch, [name: string, type: string]> = {
  id: ['id', 'text'],
  source: ['source', 'text'],
  leagueId: ['league_id', 'text'],
  season: ['season', 'text'],
  round: ['round', 'text'],
  homeId: ['home_id', 'text'],
  awayId: ['away_id', 'text'],
  kickoff: ['kickoff', 'timestamptz'],
  status: ['status', 'text'],
  minute: ['minute', 'smallint'],
  addedMinute: ['added_minute', 'smallint'],
  homeScore: ['home_score', 'smallint'],
  awayScore: ['away_score', 'smallint'],
  halfTimeScore: ['half_time_score', 'jsonb'],
  hasReachedHalfTime: ['has_reached_half_time', 'boolean'],
  market: ['market', 'jsonb'],
  totals: ['totals', 'jsonb'],
  events: ['events', 'jsonb'],
  updatedAt: ['updated_at', 'timestamptz'],
  receivedAt: ['received_at', 'timestamptz'],
};

function joinColumns(
  format: (field: string, name: string, type: string) => string,
  omittedFields: string[] = [],
): string {
  return Object.entries(COLUMNS)
    .filter(([field]) => !omittedFields.includes(field))
    .map(([field, [name, type]]) => format(field, name, type))
    .join(', ');
}

const formatSelectItem = (field: string, name: string) => `matches.${name} as "${field}"`;

/** The select list that reads a StoredMatch from `matches`. */
export const STORED_MATCH_SELECT_LIST = joinColumns(formatSelectItem);
/** The events and totals are most of a row, and lists do not show them. */
export const SELECT_LIST_WITHOUT_DETAILS = joinColumns(formatSelectItem, ['events', 'totals']);

const UPSERT_MATCHES_SQL = `
  insert into matches (${joinColumns((_, name) => name)})
  select * from jsonb_to_recordset($1) as input (${joinColumns((field, _, type) => `"${field}" ${type}`)})
  on conflict (id) do update set ${joinColumns((_, name) => `${name} = excluded.${name}`)}`;

export function isInPlay(status: MatchStatus): boolean {
  return status === 'live' || status === 'ht';
}

export function hasStarted(status: MatchStatus): boolean {
  return status !== 'scheduled' && status !== 'postponed';
}

export async function findStoredMatches(database: Queryable, matchIds: string[]): Promise<StoredMatch[]> {
  const { rows } = await database.query<StoredMatch>(
    {
      name: 'find-stored-matches',
      text: `select ${STORED_MATCH_SELECT_LIST} from matches where id = any($1)`,
    },
    [matchIds],
  );
  return rows;
}

export async function saveStoredMatches(database: Queryable, matches: StoredMatch[]): Promise<void> {
  await database.query({ name: 'upsert-matches', text: UPSERT_MATCHES_SQL }, [JSON.stringify(matches)]);
}
