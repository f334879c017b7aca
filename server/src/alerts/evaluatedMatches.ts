import { getOnlyRow, type Queryable } from '../database/database.js';
import { findFavourite, type Market } from '../matches/market.js';
import type { StoredMatch } from '../matches/storedMatch.js';
import { unpackTimeline } from '../timeline/packing.js';
import { getPackedTimelineSql } from '../timeline/queries.js';
import type { StatName, Timeline } from '../timeline/timeline.js';
import { listRuleStats } from './evaluator.js';
import type { EvaluatedMatch } from './measures.js';
import type { AlertRule } from './schemas.js';

export interface EvaluatedMatchRow {
  leagueId: string;
  market: Market | null;
  packedTimeline: Buffer;
  homeFormPoints?: number | null;
  awayFormPoints?: number | null;
}

const FORM_SELECT_LIST = `
  get_form_points(matches.league_id, matches.home_id, matches.kickoff) as "homeFormPoints",
  get_form_points(matches.league_id, matches.away_id, matches.kickoff) as "awayFormPoints"`;

/** Reads from `matches` joined with `match_timelines` only what `rule` needs, and `extraStats`. */
export function createMatchSelection(rule: AlertRule, extraStats: StatName[] = []) {
  const statNames = [...new Set([...listRuleStats(rule), ...extraStats])];
  const selectList = `matches.league_id as "leagueId", matches.market,
    ${getPackedTimelineSql(statNames)} as "packedTimeline"`;
  const needsForm = rule.conditions.some(condition => condition.metric === 'formPoints');
  return {
    selectList: needsForm ? `${selectList}, ${FORM_SELECT_LIST}` : selectList,
    toEvaluatedMatch: (row: EvaluatedMatchRow): EvaluatedMatch => ({
      leagueId: row.leagueId,
      favourite: findFavourite(row.market),
      formPoints: { home: row.homeFormPoints ?? null, away: row.awayFormPoints ?? null },
      timeline: unpackTimeline(row.packedTimeline, statNames),
    }),
  };
}

export type MatchSelection = ReturnType<typeof createMatchSelection>;

/** For a stored match whose timeline is already in memory. */
export async function loadEvaluatedMatch(
  database: Queryable,
  match: StoredMatch,
  timeline: Timeline,
): Promise<EvaluatedMatch> {
  const form = getOnlyRow(
    await database.query<{ homeFormPoints: number | null; awayFormPoints: number | null }>(
      { name: 'get-form-points', text: `select ${FORM_SELECT_LIST} from matches where id = $1` },
      [match.id],
    ),
  );
  return {
    leagueId: match.leagueId,
    favourite: findFavourite(match.market),
    formPoints: { home: form.homeFormPoints, away: form.awayFormPoints },
    timeline,
  };
}
