import { loadEvaluatedMatch } from '../alerts/evaluatedMatches.js';
import { compileRule, isRuleMet } from '../alerts/evaluator.js';
import type { AlertRule } from '../alerts/schemas.js';
import { SnapshotReader } from '../alerts/snapshotReader.js';
import type { Transaction } from '../database/database.js';
import type { MatchChange } from '../feed/matchUpdate.js';
import { computeWinProbability } from '../predictions/model/winProbability.js';
import { findPreMatchPrediction } from '../predictions/preMatchQueries.js';
import type { MatchTime } from '../timeline/matchClock.js';
import {
  findSnapshotIndex,
  getLastIndex,
  readValue,
  TEAM_SIDES,
  UNKNOWN,
  type Timeline,
} from '../timeline/timeline.js';

const CANCELLABLE_STATS = ['goals', 'red'] as const;

/** Returns `previous` without the goals and red cards that `current` cancels, or undefined when it cancels none. */
function removeCancelledEvents(previous: Timeline, current: Timeline): Timeline | undefined {
  let corrected: Timeline | undefined;
  for (const name of CANCELLABLE_STATS) {
    for (const side of TEAM_SIDES) {
      const values = previous.stats[name][side];
      const previousCount = values.findLast(value => value !== UNKNOWN) ?? 0;
      const currentCount = readValue(current.stats[name][side], getLastIndex(current));
      if (!(currentCount < previousCount)) continue;
      const { stats } = corrected ?? previous;
      const series = { ...stats[name], [side]: values.map(value => Math.min(value, currentCount)) };
      corrected = { ...previous, stats: { ...stats, [name]: series } };
    }
  }
  return corrected;
}

/** Marks the triggers that would not have fired without a goal or red card that the change cancels. */
export async function retractTriggers(
  transaction: Transaction,
  { previous, current }: MatchChange,
  now: Date,
): Promise<void> {
  if (!previous?.timeline || !current.timeline) return;
  const correctedTimeline = removeCancelledEvents(previous.timeline, current.timeline);
  if (!correctedTimeline) return;
  const preMatch = await findPreMatchPrediction(transaction, current.match.id);
  if (preMatch)
    correctedTimeline.stats.winProbability = computeWinProbability(preMatch.forecast, correctedTimeline);

  const { rows: triggers } = await transaction.query<MatchTime & { id: string; rule: AlertRule }>(
    `select id, minute, added_minute as "addedMinute", snapshot -> 'rule' as rule
       from triggers where match_id = $1 and retracted_at is null`,
    [current.match.id],
  );
  const originalMatch = await loadEvaluatedMatch(transaction, current.match, previous.timeline);
  const correctedMatch = { ...originalMatch, timeline: correctedTimeline };
  const reader = new SnapshotReader(originalMatch, 0);

  const retractedTriggers = triggers.filter(trigger => {
    const rule = compileRule(trigger.rule);
    const index = findSnapshotIndex(correctedTimeline, trigger);
    reader.moveTo(originalMatch, index);
    if (!isRuleMet(rule, reader)) return false;
    reader.moveTo(correctedMatch, index);
    return !isRuleMet(rule, reader);
  });
  await transaction.query('update triggers set retracted_at = $2 where id = any($1)', [
    retractedTriggers.map(trigger => trigger.id),
    now,
  ]);
}
