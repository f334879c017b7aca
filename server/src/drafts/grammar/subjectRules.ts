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
  if (isKind(next, 'metric')) {
    return !isKind(afterNext, 'by') && (next.metric !== 'goals' || isKind(afterNext, 'number', 'comparator'));
  }
  if (!isKind(next, 'number')) return true;
  const metric = isKind(afterNext, 'plus', 'percent') ? third : afterNext;
  return isKind(metric, 'metric') && metric.metric !== 'goals';
}

export const SUBJECT_RULES: Rule[] = [
  // "home or away", "the favourite and the underdog"
  defineRule('subject team? and|or subject team?', ({ terms, previous, following }) => {
    const isPair = ['away,home', 'favourite,underdog'].includes(listSubjects(terms));
    const endsStatement =
      isKind(previous, 'to', 'than', 'for', 'metric') && isKind(following[0], 'has', 'number', 'metric');
    return isPair && !endsStatement ? toSubject(findTerm(terms, 'or') ? 'either' : 'both') : null;
  }),
  // "the losing team", "the losing keeper"
  defineRule('winning|losing|behind team|keeper', match => [
    ...readStandingSubject(match),
    ...filterTerms(match.terms, 'keeper'),
  ]),
  defineRule('subject team', ({ terms }) => terms.slice(0, 1)),
  // "the team at home"
  defineRule('team subject', ({ terms }) => terms.slice(1)),
  // "a team that is behind", "the team with the lead"
  defineRule('team|subject with? winning|losing|ahead|behind', match => {
    const isAnyTeam = ['', 'either'].includes(listSubjects(match.terms));
    return isAnyTeam && endsStanding(match) ? readStandingSubject(match) : null;
  }),
  // "the losing favourite"
  defineRule('winning|losing subject', ({ terms, previous, following }) =>
    isKind(previous, 'subject') || isKind(following[0], 'by', 'scoreline') ? null : terms.toReversed(),
  ),
  // "an in-form home team"
  defineRule('has many|few metric subject', ({ terms, previous }) =>
    findTerm(terms, 'metric')?.metric === 'formPoints' && !isKind(previous, 'subject', 'team')
      ? [...terms.slice(-1), ...terms.slice(0, -1)]
      : null,
  ),
  // "Either" opens a list of alternatives, or else means "either team".
  defineRule('either subject', ({ terms }) => terms.slice(1)),
  defineRule('either', ({ following }) =>
    findTerm(following, 'or') && !isKind(following[0], 'has', 'keeper', 'team') ? [] : toSubject('either'),
  ),
  defineRule('team', ({ previous }) =>
    isKind(previous, 'total', 'subject', 'unknown') ? [] : toSubject('either'),
  ),
  // "the home team they", "a team the underdog"
  defineRule('subject subject', ({ terms }) => {
    const [first, second] = filterTerms(terms, 'subject');
    if (!first || !second) return null;
    if ([first.subject, 'pronoun', 'same'].includes(second.subject)) return [first];
    return first.subject === 'either' || first.subject === 'pronoun' ? [second] : null;
  }),
  // In "pressure and momentum both above 60", "both" is the two stats.
  defineRule('and metric subject', ({ terms, previous }) =>
    listSubjects(terms) === 'both' && isKind(previous, 'metric') ? terms.slice(0, 2) : null,
  ),
  // "has neither a shot nor a corner"
  defineRule('has subject metric', ({ terms }) =>
    listSubjects(terms) === 'neither' ? [{ kind: 'has' }, { kind: 'negation' }, ...terms.slice(2)] : null,
  ),
  // "Home goalless" is one team's goals; "goalless" alone is the score.
  defineRule('subject? goalless', ({ terms }) => {
    const subject = findTerm(terms, 'subject');
    if (!subject || subject.subject === 'both') return [{ kind: 'scoreline', goals: [0, 0] }];
    return [subject, { kind: 'negation' }, { kind: 'score' }];
  }),
  // "the away team is up to 5 corners"
  defineRule('subject upTo', ({ terms }) => [...terms.slice(0, 1), { kind: 'has' }]),
];
