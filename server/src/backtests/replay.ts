import { getConditionResults } from '../alerts/conditionResults.js';
import { loadEvaluatedMatch } from '../alerts/evaluatedMatches.js';
import { compileRule, isLeagueInScope, isRuleMet, isScoreStateMet } from '../alerts/evaluator.js';
import type { EvaluatedMatch } from '../alerts/measures.js';
import type { AlertDraft } from '../alerts/schemas.js';
import { SnapshotReader } from '../alerts/snapshotReader.js';
import { getConditionLabel, getSummary } from '../alerts/summary.js';
import type { Queryable } from '../database/database.js';
import { getMatchRecord } from '../matches/queries.js';
import { findTimeline } from '../timeline/queries.js';
import { findStat, getMatchTime } from '../timeline/timeline.js';
import { findTriggerIndexes, getEvaluatedRange } from './findTriggers.js';
import type { Replay, ReplayMinute } from './schemas.js';

function listReplayMinutes(
  draft: AlertDraft,
  match: EvaluatedMatch,
  hasReachedHalfTime: boolean,
): ReplayMinute[] {
  const rule = compileRule(draft);
  const { timeline } = match;
  const isEvaluated = hasReachedHalfTime || !rule.halfTimeOnly;
  const { startIndex, endIndex } = getEvaluatedRange(rule, timeline);
  const triggerIndexes = findTriggerIndexes(rule, match);
  return Array.from(timeline.minutes, (_, index) => {
    const reader = new SnapshotReader(match, index);
    const isInRange = isEvaluated && index >= startIndex && index < endIndex;
    return {
      ...getMatchTime(timeline, index),
      homeScore: findStat(timeline, 'goals', 'home', index),
      awayScore: findStat(timeline, 'goals', 'away', index),
      isInRange,
      isScoreStateMet: isScoreStateMet(rule, reader),
      isMet: isInRange && isRuleMet(rule, reader),
      isTrigger: isInRange && triggerIndexes.includes(index),
      results: getConditionResults(rule, reader),
    };
  });
}

/** Each condition of `draft` at each snapshot of a match. */
export async function buildReplay(
  database: Queryable,
  matchId: string,
  draft: AlertDraft,
  now: Date,
): Promise<Replay> {
  const { match, storedMatch } = await getMatchRecord(database, matchId, now);
  const timeline = await findTimeline(database, matchId);
  const evaluatedMatch = timeline && (await loadEvaluatedMatch(database, storedMatch, timeline));
  return {
    match,
    draft,
    summary: getSummary(draft),
    conditionLabels: draft.conditions.map(getConditionLabel),
    isLeagueInScope: isLeagueInScope(draft, match.leagueId),
    minutes: evaluatedMatch ? listReplayMinutes(draft, evaluatedMatch, storedMatch.hasReachedHalfTime) : [],
  };
}
