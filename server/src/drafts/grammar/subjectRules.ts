import { filterTerms, findTerm, isKind, type Meaning, type Subject, type Term } from '../terms.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

function toSubject(subject: Subject): Meaning[] {
  return [{ kind: 'subject', subject }];
}

function listSubjects(terms: Term[]): string {
  return filterTerms(terms, 'subject')
    .map(term => term.subject)
    .sort()
    .join();
}

function readStandingSubject({ terms }: RuleMatch): Meaning[] {
  return toSubject(findTerm(terms, 'losing', 'behind', 'down') ? 'trailing' : 'leading');
}

/** False for "team is up by 2" and "team is losing 2-0", where the word starts a margin or a scoreline. */
function endsStanding({ following: [next, afterNext, third] }: RuleMatch): boolean {
  if (isKind(next, 'by', 'scoreline')) return false;
  if (isKind(next, 'metric'))
    return !isKind(afterNext, 'by') && (next.metric !== 'goals' || isKind(afterNext, 'number', 'comparator'));
  if (!isKind(next, 'number')) return true;
  const metric = isKind(afterNext, 'plus', 'percent') ? third : afterNext;
  return isKind(metric, 'metric') && metric.metric !== 'goals';
}

export const SUBJECT_RULES: Rule[] = [
  defineRule('subject and|or subject team|keeper?', ({ terms, previous }) => {
    const isPair = ['away,home', 'favourite,underdog'].includes(listSubjects(terms));
    if (!isPair || isKind(previous, 'to', 'than')) return null;
    return toSubject(findTerm(terms, 'or') ? 'either' : 'both');
  }),
  defineRule('winning|losing|behind team|keeper', readStandingSubject),
  defineRule('subject team|keeper team|keeper?', ({ terms }) => terms.slice(0, 1)),
  defineRule('team subject', ({ terms, following }) =>
    isKind(following[0], 'team') ? null : terms.slice(1),
  ),
  defineRule('team|subject winning|losing|ahead|behind', match => {
    const isAnyTeam = ['', 'either'].includes(listSubjects(match.terms));
    return isAnyTeam && endsStanding(match) ? readStandingSubject(match) : null;
  }),
  defineRule('either subject', ({ terms }) => terms.slice(1)),
  defineRule('either', ({ following }) => {
    const opensAlternatives = findTerm(following, 'or') && !isKind(following[0], 'has', 'keeper', 'team');
    return opensAlternatives ? [] : toSubject('either');
  }),
  defineRule('subject keeper|team', ({ terms }) => terms.slice(0, 1)),
  defineRule('team|keeper', ({ terms, previous }) =>
    isKind(previous, 'total') || isKind(terms[0], 'keeper')
      ? terms.filter(term => term.kind === 'keeper')
      : toSubject('either'),
  ),
  defineRule('subject subject', ({ terms }) => {
    const [first, second] = filterTerms(terms, 'subject');
    if (!first || !second) return null;
    if (first.subject === second.subject || second.subject === 'pronoun' || second.subject === 'same')
      return [first];
    return first.subject === 'either' ? [second] : null;
  }),
];

function mergeLeagues({ terms }: RuleMatch): Meaning[] {
  const leagueIds = filterTerms(terms, 'league', 'country').flatMap(term => term.leagueIds);
  return [{ kind: 'league', leagueIds }];
}

export const LEAGUE_RULES: Rule[] = [
  defineRule('country league', ({ terms }) => terms.slice(1)),
  defineRule('league in country', ({ terms }) => terms.slice(0, 1)),
  defineRule('country', mergeLeagues),
  // "Bundesliga 2" is not the Bundesliga.
  defineRule('league number', ({ value, following }) =>
    value === 2 && (following.length === 0 || isKind(following[0], 'comma', 'colon', 'match', 'only'))
      ? [{ kind: 'unknown' }]
      : null,
  ),
  defineRule('only? in|for|from|at? league match? only?', ({ terms, following }) => {
    const keepsOnly = isKind(terms.at(-1), 'only') && isKind(following[0], 'number');
    return [...filterTerms(terms, 'league'), ...(keepsOnly ? terms.slice(-1) : [])];
  }),
  // The "and" or "or" in a list of leagues says nothing about the conditions' logic.
  defineRule('league comma? and|or|comma|plus', ({ terms, following }) =>
    isKind(following[0], 'league') ? terms.slice(0, 1) : null,
  ),
  defineRule('negation league', ({ terms }) => [{ kind: 'except' }, ...terms.slice(1)]),
];
