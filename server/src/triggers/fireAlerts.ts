import type { ActiveAlert } from '../alerts/activeAlertCache.js';
import { findMatchedTeam, getConditionResults } from '../alerts/conditionResults.js';
import { loadEvaluatedMatch } from '../alerts/evaluatedMatches.js';
import { isRuleMet, type CompiledRule } from '../alerts/evaluator.js';
import type { EvaluatedMatch } from '../alerts/measures.js';
import { SnapshotReader } from '../alerts/snapshotReader.js';
import type { Caches } from '../caches.js';
import type { Transaction } from '../database/database.js';
import type { MatchChange } from '../feed/matchUpdate.js';
import { isInPlay, type StoredMatch } from '../matches/storedMatch.js';
import { findHalfTimeIndex, findStat, getLastIndex, getMatchTime } from '../timeline/timeline.js';
import { loadCooldownEnds } from './cooldowns.js';
import { recordTriggers, type NewTrigger } from './recordTriggers.js';

/** The update that brings full time still counts as in play. */
function canTrigger({ previous, current }: MatchChange): boolean {
  const wasInPlay = previous !== undefined && isInPlay(previous.match.status);
  return isInPlay(current.match.status) || (wasInPlay && current.match.status === 'finished');
}

/** Returns a function that gives the snapshot at which this change evaluates a rule, if it does. */
function createReaderLookup(match: EvaluatedMatch, { previous, current }: MatchChange) {
  const bringsHalfTime = current.match.hasReachedHalfTime && !previous?.match.hasReachedHalfTime;
  const halfTimeIndex = bringsHalfTime ? findHalfTimeIndex(match.timeline) : -1;
  const halfTimeReader = halfTimeIndex >= 0 ? new SnapshotReader(match, halfTimeIndex) : undefined;
  const newestReader = new SnapshotReader(match, getLastIndex(match.timeline));
  return (rule: CompiledRule) => (rule.halfTimeOnly ? halfTimeReader : newestReader);
}

function createTrigger(
  { id, rule, compiledRule }: ActiveAlert,
  reader: SnapshotReader,
  match: StoredMatch,
): NewTrigger {
  const { timeline } = reader.match;
  return {
    alertId: id,
    ...getMatchTime(timeline, reader.index),
    cooldownMin: rule.cooldownMin,
    snapshot: {
      homeScore: findStat(timeline, 'goals', 'home', reader.index) ?? match.homeScore,
      awayScore: findStat(timeline, 'goals', 'away', reader.index) ?? match.awayScore,
      side: findMatchedTeam(compiledRule, reader),
      rule,
      results: getConditionResults(compiledRule, reader),
    },
  };
}

/** Records a trigger for each active alert that the change meets. The caller holds the match's lock. */
export async function fireAlerts(
  transaction: Transaction,
  { activeAlertCache, cooldownCache }: Caches,
  change: MatchChange,
  now: Date,
): Promise<void> {
  const { match, timeline } = change.current;
  if (!timeline || !canTrigger(change)) return;
  const findReader = createReaderLookup(await loadEvaluatedMatch(transaction, match, timeline), change);
  const cooldownEnds = cooldownCache.getCooldownEnds(match.id);
  const isCooldownOver = (alert: ActiveAlert) => {
    const playingMinute = timeline.playingMinutes[findReader(alert.compiledRule)?.index ?? 0] ?? 0;
    return playingMinute >= (cooldownEnds.get(alert) ?? 0);
  };

  const metAlerts = activeAlertCache.filterLeagueAlerts(match.leagueId, rule => {
    const reader = findReader(rule);
    return reader !== undefined && isRuleMet(rule, reader);
  });
  const candidates = metAlerts.filter(isCooldownOver);
  if (candidates.length === 0) return;

  for (const [alert, cooldownEnd] of await loadCooldownEnds(transaction, match.id, timeline, candidates)) {
    cooldownEnds.set(alert, cooldownEnd);
  }
  const triggers = candidates.filter(isCooldownOver).flatMap(alert => {
    const reader = findReader(alert.compiledRule);
    return reader ? createTrigger(alert, reader, match) : [];
  });
  const { deletedAlertIds } = await recordTriggers(transaction, match.id, triggers, now);
  for (const alertId of deletedAlertIds) activeAlertCache.removeAlert(alertId);
}
