import { findMatchedTeam, getConditionResults } from '../alerts/conditionResults.js';
import { loadEvaluatedMatch } from '../alerts/evaluatedMatches.js';
import { compileRule, getCooldownEnd, isRuleMet } from '../alerts/evaluator.js';
import type { EvaluatedMatch } from '../alerts/measures.js';
import { listActiveAlerts, type ActiveAlert } from '../alerts/queries.js';
import { SnapshotReader } from '../alerts/snapshotReader.js';
import type { Transaction } from '../database/database.js';
import type { MatchChange } from '../feed/matchUpdate.js';
import { isInPlay, type StoredMatch } from '../matches/storedMatch.js';
import type { MatchTime } from '../timeline/matchClock.js';
import {
  findHalfTimeIndex,
  findSnapshotIndex,
  findStat,
  getLastIndex,
  getMatchTime,
} from '../timeline/timeline.js';
import { recordTriggers, type NewTrigger } from './recordTriggers.js';

interface MetAlert {
  alert: ActiveAlert;
  reader: SnapshotReader;
}

/** The update that brings full time still counts as in play. */
function canTrigger({ previous, current }: MatchChange): boolean {
  const wasInPlay = previous !== undefined && isInPlay(previous.match.status);
  return isInPlay(current.match.status) || (wasInPlay && current.match.status === 'finished');
}

function findMetAlerts(alerts: ActiveAlert[], match: EvaluatedMatch, bringsHalfTime: boolean): MetAlert[] {
  const newestReader = new SnapshotReader(match, getLastIndex(match.timeline));
  const halfTimeIndex = bringsHalfTime ? findHalfTimeIndex(match.timeline) : -1;
  const halfTimeReader = halfTimeIndex >= 0 ? new SnapshotReader(match, halfTimeIndex) : undefined;
  return alerts.flatMap(alert => {
    const reader = alert.rule.halfTimeOnly ? halfTimeReader : newestReader;
    return reader && isRuleMet(compileRule(alert.rule), reader) ? [{ alert, reader }] : [];
  });
}

async function dropCoolingAlerts(
  transaction: Transaction,
  matchId: string,
  metAlerts: MetAlert[],
): Promise<MetAlert[]> {
  const { rows } = await transaction.query<MatchTime & { alertId: string; cooldownMin: number }>(
    `select distinct on (alert_id)
            alert_id as "alertId", minute, added_minute as "addedMinute", cooldown_min as "cooldownMin"
       from triggers where match_id = $1 and alert_id = any($2)
      order by alert_id, minute desc, added_minute desc`,
    [matchId, metAlerts.map(({ alert }) => alert.id)],
  );
  const lastTriggers = new Map(rows.map(row => [row.alertId, row]));
  return metAlerts.filter(({ alert, reader }) => {
    const lastTrigger = lastTriggers.get(alert.id);
    if (!lastTrigger) return true;
    const { timeline } = reader.match;
    const triggerMinute =
      timeline.playingMinutes[findSnapshotIndex(timeline, lastTrigger)] ?? lastTrigger.minute;
    // An edit can lengthen a running cooldown but never shorten it.
    const cooldownMin = Math.max(lastTrigger.cooldownMin, alert.rule.cooldownMin);
    return (timeline.playingMinutes[reader.index] ?? 0) >= getCooldownEnd(triggerMinute, cooldownMin);
  });
}

function createTrigger({ alert, reader }: MetAlert, match: StoredMatch): NewTrigger {
  const { rule } = alert;
  const { timeline } = reader.match;
  const compiledRule = compileRule(rule);
  return {
    alertId: alert.id,
    userId: alert.userId,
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
export async function fireAlerts(transaction: Transaction, change: MatchChange, now: Date): Promise<void> {
  const { match, timeline } = change.current;
  if (!timeline || !canTrigger(change)) return;
  const alerts = await listActiveAlerts(transaction, match.leagueId);
  if (alerts.length === 0) return;

  const bringsHalfTime = match.hasReachedHalfTime && !change.previous?.match.hasReachedHalfTime;
  const metAlerts = findMetAlerts(
    alerts,
    await loadEvaluatedMatch(transaction, match, timeline),
    bringsHalfTime,
  );
  if (metAlerts.length === 0) return;

  const firingAlerts = await dropCoolingAlerts(transaction, match.id, metAlerts);
  await recordTriggers(
    transaction,
    match.id,
    firingAlerts.map(metAlert => createTrigger(metAlert, match)),
    now,
  );
}
