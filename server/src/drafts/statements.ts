import { findTerm, isKind, type Term, type TermKind, type TermOfKind } from './terms.js';

export type Connector = 'start' | 'and' | 'or' | 'but' | 'with' | 'when' | 'comma' | 'none';

/** The terms that say one thing about a match, such as "the away team has 3 shots in 5 minutes". */
export interface Statement {
  connector: Connector;
  terms: Term[];
}

const CONNECTOR_BY_KIND: Partial<Record<TermKind, Connector>> = {
  and: 'and',
  or: 'or',
  but: 'but',
  with: 'with',
  when: 'when',
  comma: 'comma',
  dash: 'comma',
  stop: 'when',
};

function hasContent(terms: Term[]): boolean {
  return findTerm(terms, 'metric', 'amount', 'standing', 'scoreline', 'score', 'concede') !== undefined;
}

export function isVague(term: Term | undefined): boolean {
  return isKind(term, 'amount') && !('value' in term.amount);
}

function isComplete(terms: Term[]): boolean {
  return hasScoreState(terms) || Boolean(findTerm(terms, 'metric', 'score') && findTerm(terms, 'amount'));
}

function hasScoreState(terms: Term[]): boolean {
  return findTerm(terms, 'standing', 'scoreline') !== undefined;
}

function startsAtMetric(current: Term[], term: TermOfKind<'metric'>, following: Term[]): boolean {
  const metric = findTerm(current, 'metric');
  const hasOwnAmount = isKind(following[0], 'amount');
  if (metric) return metric.metric !== term.metric || (hasOwnAmount && isComplete(current));
  const isAfterMinuteRange = findTerm(current, 'amount')?.amount.comparator === 'between' && hasOwnAmount;
  return hasScoreState(current) || isAfterMinuteRange;
}

function startsAtSubject(current: Term[], following: Term[]): boolean {
  if (isKind(current.at(-1), 'for', 'to', 'by', 'from', 'than', 'against')) return false;
  if (!hasContent(current) || !hasContent(following)) return false;
  // "corners home 5+"
  const awaitsAmount =
    !findTerm(current, 'amount', 'subject') && findTerm(current, 'metric')?.metric !== 'redCards';
  if (awaitsAmount && !hasScoreState(current) && isKind(following[0], 'amount')) return false;
  const repeatsSlot = (['metric', 'amount'] as const).some(
    kind => findTerm(current, kind) && findTerm(following, kind),
  );
  return (
    isComplete(current) ||
    repeatsSlot ||
    hasScoreState(following) ||
    findTerm(current, 'subject') !== undefined
  );
}

/** Decides where one statement ends when no connector says so, as in "home DA 50+ away DA under 20". */
function startsStatement(current: Term[], term: Term, following: Term[]): boolean {
  const amount = findTerm(current, 'amount');
  switch (term.kind) {
    case 'metric':
      return startsAtMetric(current, term, following);
    case 'subject':
      return startsAtSubject(current, following);
    case 'amount':
      return hasScoreState(current) || (amount !== undefined && !isVague(amount) && !isVague(term));
    case 'standing':
    case 'scoreline':
      return findTerm(current, 'metric', 'amount', term.kind) !== undefined;
    case 'window':
      return hasScoreState(current);
    case 'has':
    case 'negation':
    case 'concede':
    case 'total':
    case 'match':
      return isComplete(current) && hasContent(following);
    default:
      return false;
  }
}

function splitClause(clause: Statement): Statement[] {
  let current: Statement = { connector: clause.connector, terms: [] };
  const statements = [current];
  clause.terms.forEach((term, index) => {
    if (startsStatement(current.terms, term, clause.terms.slice(index + 1))) {
      current = { connector: 'none', terms: [] };
      statements.push(current);
    }
    current.terms.push(term);
  });
  return statements;
}

/** In ", or" and "but with" the word that says most about the logic and the subject wins. */
const CONNECTOR_PRECEDENCE: Connector[] = ['start', 'or', 'with', 'and', 'but', 'when', 'comma'];

function splitAtConnectors(terms: Term[]): Statement[] {
  let current: Statement = { connector: 'start', terms: [] };
  const clauses = [current];
  for (const term of terms) {
    const connector = CONNECTOR_BY_KIND[term.kind];
    if (!connector) {
      current.terms.push(term);
    } else if (current.terms.length > 0) {
      current = { connector, terms: [] };
      clauses.push(current);
    } else if (CONNECTOR_PRECEDENCE.indexOf(connector) < CONNECTOR_PRECEDENCE.indexOf(current.connector)) {
      current.connector = connector;
    }
  }
  return clauses.filter(clause => clause.terms.length > 0);
}

export function splitStatements(terms: Term[]): Statement[] {
  return splitAtConnectors(terms).flatMap(splitClause);
}
