import { filterTerms, isKind, type Meaning } from '../terms.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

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
  defineRule('only? in|for|from|at? league match? only?', ({ terms }) => filterTerms(terms, 'league')),
  // The "and" or "or" in a list of leagues says nothing about the conditions' logic.
  defineRule('league comma? and|or|comma|plus', ({ terms, following }) =>
    isKind(following[0], 'league') ? terms.slice(0, 1) : null,
  ),
  defineRule('negation league', ({ terms }) => [{ kind: 'except' }, ...terms.slice(1)]),
];
