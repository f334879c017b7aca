import { findTerm, isKind, type Meaning, type Settings, type Term } from '../terms.js';
import type { RuleMatch } from './rules.js';

/** A bare number below this is more likely a count ("after 3 goals") than a minute ("after 70 pressure 80+"). */
export const MIN_BARE_MINUTE = 10;

/** An approximate setting, such as "late", yields to an exact one. */
export function toSetting(settings: Settings, { isApproximate = false } = {}): Meaning[] {
  return [{ kind: 'setting', settings, isApproximate }];
}

export function hasMinuteUnit({ terms }: RuleMatch): boolean {
  return findTerm(terms, 'minutes') !== undefined;
}

/** True when a number followed by `following` belongs to a stat, as in "after 3 goals" or "from 40%". */
export function isStatAmount(value: number, [next, afterNext]: Term[]): boolean {
  if (isKind(next, 'percent', 'points')) return true;
  const metricHasOwnAmount = isKind(afterNext, 'number', 'comparator', 'rise', 'up');
  return isKind(next, 'metric') && (value < MIN_BARE_MINUTE || !metricHasOwnAmount);
}

export function isMinute(match: RuleMatch): boolean {
  return hasMinuteUnit(match) || !isStatAmount(match.value, match.following);
}
