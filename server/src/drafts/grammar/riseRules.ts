import { filterTerms, findTerm, isKind, type Meaning } from '../terms.js';
import { NUMBER, readAmount, toAmountTerm } from './amountRules.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

const RISE: Meaning = { kind: 'comparison', comparison: 'rise' };
/** A condition can measure a rise but not a fall. */
const FALL: Meaning[] = [{ kind: 'unsupported' }];

function isFollowedByWindow({ following: [next, afterNext] }: RuleMatch): boolean {
  return isKind(next, 'window') || (isKind(next, 'in') && isKind(afterNext, 'number'));
}

function readRise({ terms }: RuleMatch): Meaning[] {
  return [...filterTerms(terms, 'metric'), readAmount(terms), RISE];
}

function readRiseWithWindow(match: RuleMatch): Meaning[] | null {
  return isFollowedByWindow(match) ? readRise(match) : null;
}

export const RISE_RULES: Rule[] = [
  // "Rises to 70", "climbs above 70" and "drops to 30" state a level, not a change.
  defineRule('rise up? to|past|upTo', () => []),
  defineRule('fall down? to', () => [{ kind: 'comparator', comparator: 'atMost' }]),
  defineRule('rise|fall comparator', ({ terms, following }) => {
    const isChange =
      findTerm(terms, 'comparator')?.comparator === 'atLeast' || findTerm(following.slice(0, 3), 'window');
    return isChange ? null : terms.slice(1);
  }),
  defineRule('rise|fall from number percent? to number', () => [{ kind: 'unsupported' }]),
  defineRule(`fall by? ${NUMBER}`, () => FALL),
  defineRule(`${NUMBER} metric? fall`, () => FALL),
  defineRule(`metric down by? ${NUMBER}`, match => (isFollowedByWindow(match) ? FALL : null)),
  defineRule('fall', () => FALL),

  // "jumps by 20"
  defineRule('rise up? by? comparator? plus? number plus? percent? points? postfixComparator?', readRise),
  // "a 30 point jump in"
  defineRule(`${NUMBER} metric? rise in?`, readRise),
  // "Pressure up 20" is a rise, but "5 corners up 2" is two statements.
  defineRule(`metric has? up by? ${NUMBER}`, match =>
    isKind(match.previous, 'number') ? readRiseWithWindow(match) : readRise(match),
  ),
  // Without a window, "up by 3 corners" is a lead.
  defineRule(`up by? ${NUMBER} metric?`, readRiseWithWindow),
  // "pressure +25 in 10 minutes"
  defineRule('metric plus number percent? points?', readRiseWithWindow),
  // "a momentum swing"
  defineRule('rise in?', () => [toAmountTerm({ comparator: 'high' }), RISE]),
];
