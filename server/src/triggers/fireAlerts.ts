import type { ActiveAlertCache } from '../alerts/activeAlertCache.js';
import type { ActiveAlert } from '../alerts/alertIndex.js';
import { findMatchedTeam, getConditionResults } from '../alerts/conditionResults.js';
import { loadEvaluatedMatch } from '../alerts/evaluatedMatches.js';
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

interface MetAlert {
  alert: ActiveAlert;
  /** The snapshot that meets it. */
  reader: SnapshotReader;
}

/** Half-time alerts are evaluated once, by the change that brings half-time; the others on the newest snapshot. */
function listMetAlerts(
  cache: ActiveAlertCache,
  match: EvaluatedMatch,
  { previous, current }: MatchChange,
): MetAlert[] {
  const reader = new SnapshotReader(match, getLastIndex(match.timeline));
  const metAlerts = cache.listMetAlerts(reader).map(alert => ({ alert, reader }));

  const bringsHalfTime = current.match.hasReachedHalfTime && !previous?.match.hasReachedHalfTime;
  const halfTimeIndex = findHalfTimeIndex(match.timeline);
  if (!bringsHalfTime || halfTimeIndex < 0) return metAlerts;
  const halfTimeReader = new SnapshotReader(match, halfTimeIndex);
  return metAlerts.concat(
    cache.listMetHalfTimeAlerts(halfTimeReader).map(alert => ({ alert, reader: halfTimeReader })),
  );
}

function createTrigger({ alert, reader }: MetAlert, match: StoredMatch): NewTrigger {
  const { id, rule, compiledRule } = alert;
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
  const evaluatedMatch = await loadEvaluatedMatch(transaction, match, timeline);
  const cooldownEnds = cooldownCache.getCooldownEnds(match);
  const isCooldownOver = ({ alert, reader }: MetAlert) =>
    (timeline.playingMinutes[reader.index] ?? 0) >= (cooldownEnds.get(alert) ?? 0);

  const candidates = listMetAlerts(activeAlertCache, evaluatedMatch, change).filter(isCooldownOver);
  if (candidates.length === 0) return;

  const alerts = candidates.map(({ alert }) => alert);
  for (const [alert, cooldownEnd] of await loadCooldownEnds(transaction, match.id, timeline, alerts)) {
    cooldownEnds.set(alert, cooldownEnd);
  }
  const triggers = candidates.filter(isCooldownOver).map(candidate => createTrigger(candidate, match));
  const { deletedAlertIds } = await recordTriggers(transaction, match.id, triggers, now);
  for (const alertId of deletedAlertIds) activeAlertCache.removeAlert(alertId);
}
