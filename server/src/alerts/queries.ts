import { getOnlyRow, type Queryable } from '../database/database.js';
import { NotFoundError } from '../http/errors.js';
import type { Alert, AlertRule } from './schemas.js';
import { getSummary } from './summary.js';

export interface AlertFields {
  name: string;
  rule: AlertRule;
  active: boolean;
}

export interface AlertLookup {
  alertId: string;
  userId: string;
}

interface AlertRow extends AlertFields, Pick<Alert, 'id' | 'userId' | 'lastTrigger' | 'recentTriggerCount'> {
  createdAt: Date;
  updatedAt: Date;
}

function createNotFoundError({ alertId }: AlertLookup): NotFoundError {
  return new NotFoundError(`No alert with id=${alertId}`);
}

function toAlert({ rule, lastTrigger, createdAt, updatedAt, ...fields }: AlertRow): Alert {
  return {
    ...fields,
    ...rule,
    summary: getSummary(rule),
    lastTrigger: lastTrigger && { ...lastTrigger, createdAt: new Date(lastTrigger.createdAt).toISOString() },
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  };
}

/** The user's alerts, newest first; with `alertId`, only that one. */
export async function listAlerts(
  database: Queryable,
  userId: string,
  now: Date,
  alertId?: string,
): Promise<Alert[]> {
  const { rows } = await database.query<AlertRow>(
    `select id, user_id as "userId", name, rule, active, created_at as "createdAt", updated_at as "updatedAt",
            (select json_build_object('id', triggers.id, 'matchId', match_id, 'home', home.name, 'away', away.name,
                                      'createdAt', triggers.created_at)
               from triggers
               join matches on matches.id = match_id
               join teams as home on home.id = home_id
               join teams as away on away.id = away_id
              where alert_id = alerts.id
              order by triggers.sequence_number desc limit 1) as "lastTrigger",
            (select count(*)::integer from triggers
              where alert_id = alerts.id and triggers.created_at > $2::timestamptz - interval '24 hours'
            ) as "recentTriggerCount"
       from alerts
      where user_id = $1 and ($3::uuid is null or id = $3)
      order by sequence_number desc`,
    [userId, now, alertId],
  );
  return rows.map(toAlert);
}

export async function getAlert(database: Queryable, lookup: AlertLookup, now: Date): Promise<Alert> {
  const [alert] = await listAlerts(database, lookup.userId, now, lookup.alertId);
  if (!alert) throw createNotFoundError(lookup);
  return alert;
}

export async function getAlertFields(database: Queryable, lookup: AlertLookup): Promise<AlertFields> {
  const { rows } = await database.query<AlertFields>(
    'select name, rule, active from alerts where id = $1 and user_id = $2',
    [lookup.alertId, lookup.userId],
  );
  const [fields] = rows;
  if (!fields) throw createNotFoundError(lookup);
  return fields;
}

export async function countAlerts(database: Queryable, userId: string): Promise<number> {
  const result = await database.query<{ count: number }>(
    'select count(*)::integer from alerts where user_id = $1',
    [userId],
  );
  return getOnlyRow(result).count;
}

export async function insertAlert(
  database: Queryable,
  userId: string,
  { name, rule, active }: AlertFields,
  now: Date,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    `insert into alerts (user_id, name, rule, active, created_at, updated_at)
     values ($1, $2, $3, $4, $5, $5) returning id`,
    [userId, name, rule, active, now],
  );
  return getOnlyRow(result).id;
}

export async function updateAlert(
  database: Queryable,
  { alertId, userId }: AlertLookup,
  { name, rule, active }: AlertFields,
  now: Date,
): Promise<void> {
  await database.query(
    'update alerts set name = $3, rule = $4, active = $5, updated_at = $6 where id = $1 and user_id = $2',
    [alertId, userId, name, rule, active, now],
  );
}

export async function deleteAlert(database: Queryable, lookup: AlertLookup): Promise<void> {
  const { rowCount } = await database.query('delete from alerts where id = $1 and user_id = $2', [
    lookup.alertId,
    lookup.userId,
  ]);
  if (rowCount === 0) throw createNotFoundError(lookup);
}
