import type { Metric } from '../alerts/metrics.js';
import type { AlertRule, Condition } from '../alerts/schemas.js';
import type { Keyword } from './vocabulary/keywords.js';

/** Character offsets in the prompt; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export type Side = Condition['side'];
export type TeamSide = Exclude<Side, 'total'>;

/** Who a statement is about. `pronoun` and `opponent` refer to the previous statement's subject. */
export type Subject = TeamSide | 'both' | 'neither' | 'same' | 'pronoun' | 'opponent' | 'unsupported';

export type Comparator = 'atLeast' | 'moreThan' | 'atMost' | 'lessThan' | 'exactly';

export type Amount =
  | { comparator: Comparator | 'unspecified'; value: number }
  | { comparator: 'between'; value: number; upperValue: number }
  | { comparator: 'high' | 'low' };

/** What an amount is measured against: the opponent (`ahead`, `behind`) or an earlier minute (`rise`). */
export type Comparison = 'ahead' | 'behind' | 'rise';

export type Standing = 'ahead' | 'behind' | 'level';

export type Settings = Partial<
  Pick<AlertRule, 'minuteFrom' | 'minuteTo' | 'cooldownMin' | 'halfTimeOnly' | 'logic'>
>;

export type Meaning =
  | { kind: Keyword | 'unknown' | 'unsupported' }
  | { kind: 'number' | 'ordinal' | 'window'; value: number }
  | { kind: 'metric'; metric: Metric; isApproximate?: boolean }
  | { kind: 'subject'; subject: Subject }
  | { kind: 'comparator' | 'postfixComparator'; comparator: Comparator }
  | { kind: 'amount'; amount: Amount }
  | { kind: 'comparison'; comparison: Comparison }
  | { kind: 'standing'; standing: Standing }
  | { kind: 'scoreline'; goals: [number, number] }
  | { kind: 'league' | 'country'; leagueIds: string[] }
  | { kind: 'setting'; settings: Settings; isApproximate?: boolean };

/** A run of the prompt's characters and what it means. */
export type Term = Meaning & Span;
export type TermKind = Term['kind'];
export type TermOfKind<Kind extends TermKind> = Term & { kind: Kind };

export function isKind<Kind extends TermKind>(
  term: Term | undefined,
  ...kinds: Kind[]
): term is TermOfKind<Kind> {
  return kinds.some(kind => term?.kind === kind);
}

export function findTerm<Kind extends TermKind>(terms: Term[], ...kinds: Kind[]) {
  return terms.find(term => isKind(term, ...kinds));
}

export function filterTerms<Kind extends TermKind>(terms: Term[], ...kinds: Kind[]) {
  return terms.filter(term => isKind(term, ...kinds));
}

export function mergeSpans(spans: Span[]): Span {
  return { start: Math.min(...spans.map(span => span.start)), end: Math.max(...spans.map(span => span.end)) };
}
