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

/** The transactions whose changes a PostgreSQL snapshot does not see. */
interface UnseenTransactions {
  firstUnassignedXid: string;
  runningXids: string[];
}

async function getUnseenTransactions(database: Queryable): Promise<UnseenTransactions> {
  return getOnlyRow(
    await database.query<UnseenTransactions>({
      name: 'get-unseen-transactions',
      text: `select pg_snapshot_xmax(snapshot) as "firstUnassignedXid",
                    array(select pg_snapshot_xip(snapshot)::text) as "runningXids"
               from pg_current_snapshot() as snapshot`,
    }),
  );
}

// Timestamps and sequences are assigned before the commit, so polling by them misses concurrent edits.
// The upper bound skips rows restored from another server, whose transaction ids can be ahead of this one's.
const SELECT_CHANGED_ALERTS_SQL = `
  select id, rule, active from alerts
   where change_xid >= $1 and change_xid < pg_snapshot_xmax(pg_current_snapshot()) or change_xid = any($2)`;

/** Without `unseen`, every active alert is new. */
async function listChangedAlerts(
  database: Queryable,
  unseen: UnseenTransactions | undefined,
): Promise<AlertRow[]> {
  const { rows } = await (unseen
    ? database.query<AlertRow>(SELECT_CHANGED_ALERTS_SQL, [unseen.firstUnassignedXid, unseen.runningXids])
    : database.query<AlertRow>('select id, rule, active from alerts where active'));
  return rows;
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
  /** Keyed by rule, so that a pass over a league reads one object per alert. */
  private readonly alertsByLeagueId = new Map<string, Map<CompiledRule, ActiveAlert>>();
  private unseenTransactions: UnseenTransactions | undefined;
  private lastRefresh: Promise<unknown> = Promise.resolve();

  /** Applies every change that any process committed before the call. Refreshes run one at a time. */
  refresh(database: Queryable): Promise<void> {
    const refresh = this.lastRefresh.then(() => this.applyChanges(database));
    this.lastRefresh = refresh.catch(() => undefined);
    return refresh;
  }

  filterLeagueAlerts(leagueId: string, predicate: (rule: CompiledRule) => boolean): ActiveAlert[] {
    const alerts: ActiveAlert[] = [];
    for (const key of [ALL_LEAGUES_KEY, leagueId]) {
      this.alertsByLeagueId.get(key)?.forEach((alert, rule) => {
        if (predicate(rule)) alerts.push(alert);
      });
    }
    return alerts;
  }

  removeAlert(alertId: string): void {
    const alert = this.alertsById.get(alertId);
    if (!alert) return;
    this.alertsById.delete(alertId);
    for (const key of listIndexKeys(alert.rule)) {
      const leagueAlerts = this.alertsByLeagueId.get(key);
      leagueAlerts?.delete(alert.compiledRule);
      if (leagueAlerts?.size === 0) this.alertsByLeagueId.delete(key);
    }
  }

  private addAlert({ id, rule }: AlertRow): void {
    const alert = { id, rule, compiledRule: compileRule(rule) };
    this.alertsById.set(id, alert);
    for (const key of listIndexKeys(rule)) {
      const leagueAlerts = this.alertsByLeagueId.get(key) ?? new Map<CompiledRule, ActiveAlert>();
      this.alertsByLeagueId.set(key, leagueAlerts.set(alert.compiledRule, alert));
    }
  }

  private async applyChanges(database: Queryable): Promise<void> {
    // In this order, a change that commits between the two queries is read twice, never missed.
    const unseenTransactions = await getUnseenTransactions(database);
    for (const row of await listChangedAlerts(database, this.unseenTransactions)) {
      this.removeAlert(row.id);
      if (row.active) this.addAlert(row);
    }
    this.unseenTransactions = unseenTransactions;
  }
}
