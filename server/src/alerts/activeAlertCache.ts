import { getOnlyRow, type Queryable } from '../database/database.js';
import { AlertIndex, type ActiveAlert } from './alertIndex.js';
import { compileRule } from './evaluator.js';
import type { AlertRule } from './schemas.js';
import type { SnapshotReader } from './snapshotReader.js';

interface AlertRow {
  id: string;
  rule: AlertRule;
  active: boolean;
}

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

/**
 * The active alerts, compiled and indexed. A deleted row leaves nothing to poll, so its alert stays
 * until it is next met: `recordTriggers` then finds no row, and the caller removes it.
 */
export class ActiveAlertCache {
  private readonly alertsById = new Map<string, ActiveAlert>();
  private readonly inPlayIndex = new AlertIndex();
  private readonly halfTimeIndex = new AlertIndex();
  private unseenTransactions: UnseenTransactions | undefined;
  private lastRefresh: Promise<unknown> = Promise.resolve();

  /** Applies every change that any process committed before the call. Refreshes run one at a time. */
  refresh(database: Queryable): Promise<void> {
    const refresh = this.lastRefresh.then(() => this.applyChanges(database));
    this.lastRefresh = refresh.catch(() => undefined);
    return refresh;
  }

  /** The alerts that the reader's snapshot meets, without the half-time ones. */
  listMetAlerts(reader: SnapshotReader): ActiveAlert[] {
    return this.inPlayIndex.listMetAlerts(reader);
  }

  listMetHalfTimeAlerts(reader: SnapshotReader): ActiveAlert[] {
    return this.halfTimeIndex.listMetAlerts(reader);
  }

  removeAlert(alertId: string): void {
    const alert = this.alertsById.get(alertId);
    if (!alert) return;
    this.alertsById.delete(alertId);
    this.getIndex(alert.rule).removeAlert(alert);
  }

  private addAlert({ id, rule }: AlertRow): void {
    const alert = { id, rule, compiledRule: compileRule(rule) };
    this.alertsById.set(id, alert);
    this.getIndex(rule).addAlert(alert);
  }

  private getIndex({ halfTimeOnly }: AlertRule): AlertIndex {
    return halfTimeOnly ? this.halfTimeIndex : this.inPlayIndex;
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
