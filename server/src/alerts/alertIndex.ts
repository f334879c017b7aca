import { TEAM_SIDES } from '../timeline/timeline.js';
import { isConditionMet, isRuleMet, type CompiledCondition, type CompiledRule } from './evaluator.js';
import type { AlertRule } from './schemas.js';
import type { SnapshotReader } from './snapshotReader.js';

/** An edit replaces the object, so its identity stands for one version of the alert. */
export interface ActiveAlert {
  id: string;
  rule: AlertRule;
  compiledRule: CompiledRule;
}

/** Keyed by rule, so that a pass over a group reads one object per alert. */
type AlertGroup = Map<CompiledRule, ActiveAlert>;
type GroupsByRequiredCondition = Map<CompiledCondition | undefined, AlertGroup>;

/** No league has an empty id. */
const ALL_LEAGUES_KEY = '';

function listLeagueKeys({ leagueIds }: AlertRule): string[] {
  return leagueIds.length > 0 ? leagueIds : [ALL_LEAGUES_KEY];
}

function getOrCreateMap<Key, InnerKey, Value>(maps: Map<Key, Map<InnerKey, Value>>, key: Key) {
  const map = maps.get(key) ?? new Map<InnerKey, Value>();
  maps.set(key, map);
  return map;
}

/** Alerts by league, then by the condition that they require, so that one unmet condition skips a whole group. */
export class AlertIndex {
  private readonly groupsByLeagueKey = new Map<string, GroupsByRequiredCondition>();

  addAlert(alert: ActiveAlert): void {
    for (const leagueKey of listLeagueKeys(alert.rule)) {
      const groups = getOrCreateMap(this.groupsByLeagueKey, leagueKey);
      getOrCreateMap(groups, alert.compiledRule.requiredCondition).set(alert.compiledRule, alert);
    }
  }

  removeAlert({ rule, compiledRule }: ActiveAlert): void {
    for (const leagueKey of listLeagueKeys(rule)) {
      const groups = this.groupsByLeagueKey.get(leagueKey);
      const group = groups?.get(compiledRule.requiredCondition);
      group?.delete(compiledRule);
      if (group?.size === 0) groups?.delete(compiledRule.requiredCondition);
      if (groups?.size === 0) this.groupsByLeagueKey.delete(leagueKey);
    }
  }

  listMetAlerts(reader: SnapshotReader): ActiveAlert[] {
    const alerts: ActiveAlert[] = [];
    for (const leagueKey of [ALL_LEAGUES_KEY, reader.match.leagueId]) {
      this.groupsByLeagueKey.get(leagueKey)?.forEach((group, condition) => {
        if (condition && !TEAM_SIDES.some(team => isConditionMet(condition, reader, team))) return;
        group.forEach((alert, rule) => {
          if (isRuleMet(rule, reader)) alerts.push(alert);
        });
      });
    }
    return alerts;
  }
}
