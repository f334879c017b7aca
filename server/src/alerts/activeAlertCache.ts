import { getOnlyRow, type Queryable } from '../database/database.js';
import { compileRule, type CompiledRule } from './evaluator.js';
import type { AlertRule } from './schemas.js';

/** An edit replaces the object, so its identity stands for one version of the alert. */
export interface ActiveAlert {
  id: string;
  rule: AlertRule;
  compiledRule: CompiledRule;
}

interface AlertRow {
  id: string;
  rule: AlertRule;
  active: boolean;
}

/** No league has an empty id. */
const ALL_LEAGUES_KEY = '';

// Timestamps and sequences are assigned before the commit, so polling by them misses concurrent edits.
// The upper bound skips rows restored from another server, whose ids can be ahead of this one's.
const CHANGED_SINCE_SNAPSHOT_SQL = `
  change_xid >= pg_snapshot_xmax($1) and change_xid < pg_snapshot_xmax(pg_current_snapshot())
  or change_xid = any(array(select pg_snapshot_xip($1)))`;

async function getCurrentSnapshot(database: Queryable): Promise<string> {
  return getOnlyRow(await database.query<{ snapshot: string }>('select pg_current_snapshot() as snapshot'))
    .snapshot;
}

function listIndexKeys({ leagueIds }: AlertRule): string[] {
  return leagueIds.length > 0 ? leagueIds : [ALL_LEAGUES_KEY];
}

/**
 * The active alerts, compiled and indexed by league. A deleted row leaves nothing to poll, so its alert stays
 * until it is next met: `recordTriggers` then finds no row, and the caller removes it.
 */
export class ActiveAlertCache {
  private readonly alertsById = new Map<string, ActiveAlert>();
  private readonly alertsByLeagueId = new Map<string, Set<ActiveAlert>>();
  /** The PostgreSQL snapshot up to which changes have been applied. */
  private snapshot: string | undefined;
  private lastRefresh: Promise<unknown> = Promise.resolve();

  /** Applies every change that any process committed before the call. Refreshes run one at a time. */
  refresh(database: Queryable): Promise<void> {
    const refresh = this.lastRefresh.then(() => this.applyChanges(database));
    this.lastRefresh = refresh.catch(() => undefined);
    return refresh;
  }

  filterLeagueAlerts(leagueId: string, predicate: (alert: ActiveAlert) => boolean): ActiveAlert[] {
    const alerts: ActiveAlert[] = [];
    for (const key of [ALL_LEAGUES_KEY, leagueId]) {
      for (const alert of this.alertsByLeagueId.get(key) ?? []) if (predicate(alert)) alerts.push(alert);
    }
    return alerts;
  }

  removeAlert(alertId: string): void {
    const alert = this.alertsById.get(alertId);
    if (!alert) return;
    this.alertsById.delete(alertId);
    for (const key of listIndexKeys(alert.rule)) {
      const leagueAlerts = this.alertsByLeagueId.get(key);
      leagueAlerts?.delete(alert);
      if (leagueAlerts?.size === 0) this.alertsByLeagueId.delete(key);
    }
  }

  private addAlert({ id, rule }: AlertRow): void {
    const alert = { id, rule, compiledRule: compileRule(rule) };
    this.alertsById.set(id, alert);
    for (const key of listIndexKeys(rule)) {
      this.alertsByLeagueId.set(key, (this.alertsByLeagueId.get(key) ?? new Set<ActiveAlert>()).add(alert));
    }
  }

  private async applyChanges(database: Queryable): Promise<void> {
    // The snapshot is taken first, so a change that commits between the two queries is read twice, never missed.
    const snapshot = await getCurrentSnapshot(database);
    const { rows } = await (this.snapshot === undefined
      ? database.query<AlertRow>('select id, rule, active from alerts where active')
      : database.query<AlertRow>(`select id, rule, active from alerts where ${CHANGED_SINCE_SNAPSHOT_SQL}`, [
          this.snapshot,
        ]));
    for (const row of rows) {
      this.removeAlert(row.id);
      if (row.active) this.addAlert(row);
    }
    this.snapshot = snapshot;
  }
}
