import { runInTransaction, type Database } from '../database/database.js';
import { ApiError, getIssueFields, QuotaExceededError, ValidationError } from '../http/errors.js';
import { lockUserTier, TIER_LIMITS, type Tier } from '../usage/tiers.js';
import { canActivateAlert } from './activeLimit.js';
import {
  countAlerts,
  getAlert,
  getAlertFields,
  insertAlert,
  updateAlert,
  type AlertFields,
  type AlertLookup,
} from './queries.js';
import { MAX_NAME_LENGTH, ruleInputSchema, type Alert, type AlertChanges } from './schemas.js';

const MAX_STORED_ALERT_COUNT = 500;
const COPY_SUFFIX = ' (copy)';

function describeActiveLimit(tier: Tier): string {
  return `Your plan allows ${TIER_LIMITS[tier].activeAlerts} active alerts.`;
}

function getCopyName(name: string): string {
  // Shortening by grapheme keeps an emoji or an accented letter whole.
  let baseName = '';
  for (const { segment } of new Intl.Segmenter().segment(name)) {
    if (baseName.length + segment.length + COPY_SUFFIX.length > MAX_NAME_LENGTH) break;
    baseName += segment;
  }
  return `${baseName.trimEnd()}${COPY_SUFFIX}`;
}

/** At the tier's limit the alert is saved inactive, with a notice. */
export function createAlert(
  database: Database,
  userId: string,
  fields: AlertFields,
  now: Date,
): Promise<Alert> {
  return runInTransaction(database, async transaction => {
    const tier = await lockUserTier(transaction, userId);
    if ((await countAlerts(transaction, userId)) >= MAX_STORED_ALERT_COUNT) {
      const message = `You can keep up to ${MAX_STORED_ALERT_COUNT} alerts. Delete one to make room.`;
      throw new ApiError(409, 'too_many_alerts', message);
    }
    const active = fields.active && (await canActivateAlert(transaction, userId, tier));
    const alertId = await insertAlert(transaction, userId, { ...fields, active }, now);
    const alert = await getAlert(transaction, { alertId, userId }, now);
    return active === fields.active
      ? alert
      : { ...alert, notice: `Saved switched off. ${describeActiveLimit(tier)}` };
  });
}

export async function copyAlert(database: Database, lookup: AlertLookup, now: Date): Promise<Alert> {
  const { name, rule } = await getAlertFields(database, lookup);
  return createAlert(database, lookup.userId, { name: getCopyName(name), rule, active: false }, now);
}

export function changeAlert(
  database: Database,
  lookup: AlertLookup,
  changes: AlertChanges,
  now: Date,
): Promise<Alert> {
  return runInTransaction(database, async transaction => {
    const tier = await lockUserTier(transaction, lookup.userId);
    const stored = await getAlertFields(transaction, lookup);
    const { name = stored.name, active = stored.active, ...ruleChanges } = changes;
    const { data: rule, error } = ruleInputSchema.safeParse({ ...stored.rule, ...ruleChanges });
    if (error) throw new ValidationError(getIssueFields(error));
    if (active && !stored.active && !(await canActivateAlert(transaction, lookup.userId, tier))) {
      throw new QuotaExceededError('activeAlerts', describeActiveLimit(tier));
    }
    await updateAlert(transaction, lookup, { name, rule, active }, now);
    return getAlert(transaction, lookup, now);
  });
}
