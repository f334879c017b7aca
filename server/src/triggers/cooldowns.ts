import { LRUCache } from 'lru-cache';
import type { ActiveAlert } from '../alerts/alertIndex.js';
import { getCooldownEnd } from '../alerts/evaluator.js';
import type { Queryable } from '../database/database.js';
import type { StoredMatch } from '../matches/storedMatch.js';
import type { MatchTime } from '../timeline/matchClock.js';
import { findSnapshotIndex, type Timeline } from '../timeline/timeline.js';

/** For one match, the playing minute before which each alert cannot fire again. */
export type CooldownEnds = Map<ActiveAlert, number>;

interface CacheEntry {
  kickoffMs: number;
  minute: number;
  cooldownEnds: CooldownEnds;
}

const MAX_MATCH_COUNT = 3000;
/** Longer than a half-time break. */
const IDLE_TIMEOUT_MS = 20 * 60_000;

/**
 * The cooldowns that this process has read. A later trigger only extends a cooldown, so an entry is enough to skip
 * an alert; only the `triggers` table can allow one to fire.
 */
export class CooldownCache {
  private readonly entriesByMatchId = new LRUCache<string, CacheEntry>({
    max: MAX_MATCH_COUNT,
    ttl: IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
  });

  /** Starts empty after a new kickoff or an earlier minute: another process may have stored the match's replay. */
  getCooldownEnds(match: StoredMatch): CooldownEnds {
    const kickoffMs = match.kickoff.getTime();
    const minute = match.minute ?? 0;
    const entry = this.entriesByMatchId.get(match.id);
    const isCurrent = entry?.kickoffMs === kickoffMs && entry.minute <= minute;
    const cooldownEnds = isCurrent ? entry.cooldownEnds : new Map<ActiveAlert, number>();
    this.entriesByMatchId.set(match.id, { kickoffMs, minute, cooldownEnds });
    return cooldownEnds;
  }

  removeMatch(matchId: string): void {
    this.entriesByMatchId.delete(matchId);
  }
}

/** Reads the cooldowns of those `alerts` that have fired in the match. */
export async function loadCooldownEnds(
  database: Queryable,
  matchId: string,
  timeline: Timeline,
  alerts: ActiveAlert[],
): Promise<CooldownEnds> {
  const { rows } = await database.query<MatchTime & { alertId: string; cooldownMin: number }>(
    {
      name: 'find-last-triggers',
      text: `select distinct on (alert_id)
            alert_id as "alertId", minute, added_minute as "addedMinute", cooldown_min as "cooldownMin"
       from triggers where match_id = $1 and alert_id = any($2)
      order by alert_id, minute desc, added_minute desc`,
    },
    [matchId, alerts.map(alert => alert.id)],
  );
  const lastTriggers = new Map(rows.map(row => [row.alertId, row]));
  const cooldownEnds: CooldownEnds = new Map();
  for (const alert of alerts) {
    const lastTrigger = lastTriggers.get(alert.id);
    if (!lastTrigger) continue;
    const triggerMinute =
      timeline.playingMinutes[findSnapshotIndex(timeline, lastTrigger)] ?? lastTrigger.minute;
    // An edit can lengthen a running cooldown but never shorten it.
    const cooldownMin = Math.max(lastTrigger.cooldownMin, alert.rule.cooldownMin);
    cooldownEnds.set(alert, getCooldownEnd(triggerMinute, cooldownMin));
  }
  return cooldownEnds;
}
