import type { Queryable } from '../database/database.js';
import { getLiveCutoff } from '../matches/freshness.js';
import { IS_LIVE_SQL } from '../matches/queries.js';
import type { MatchStatus } from '../matches/schemas.js';
import { getLastIndex } from '../timeline/timeline.js';
import { createMatchSelection, type EvaluatedMatchRow } from './evaluatedMatches.js';
import { compileRule, isLeagueInScope, isRuleMet } from './evaluator.js';
import type { AlertRule } from './schemas.js';
import { SnapshotReader } from './snapshotReader.js';

/** The ids of the live matches that meet `rule` at their newest snapshot. */
export async function findMatchingLiveMatchIds(
  database: Queryable,
  rule: AlertRule,
  now: Date,
): Promise<string[]> {
  const { selectList, toEvaluatedMatch } = createMatchSelection(rule);
  const { rows } = await database.query<EvaluatedMatchRow & { id: string; status: MatchStatus }>(
    `select matches.id, matches.status, ${selectList}
       from matches join match_timelines on match_id = matches.id
      where ${IS_LIVE_SQL}`,
    [getLiveCutoff(now)],
  );
  const compiledRule = compileRule(rule);
  return rows
    .filter(row => isLeagueInScope(rule, row.leagueId) && (!rule.halfTimeOnly || row.status === 'ht'))
    .filter(row => {
      const match = toEvaluatedMatch(row);
      return isRuleMet(compiledRule, new SnapshotReader(match, getLastIndex(match.timeline)));
    })
    .map(row => row.id);
}
