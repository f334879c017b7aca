import { ONCE_PER_MATCH_COOLDOWN_MIN } from '../../alerts/schemas.js';
import { filterTerms, findTerm, type Meaning } from '../terms.js';
import { isMinute, toSetting } from './minutes.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

function readCooldown({ value }: RuleMatch): Meaning[] {
  return toSetting({ cooldownMin: value });
}

export const COOLDOWN_RULES: Rule[] = [
  // "at most once every 15 minutes"
  defineRule('negation? repeat? comparator|only? when? every number minutes? comparator?', match =>
    isMinute(match) ? readCooldown(match) : null,
  ),
  // "wait 10 minutes between alerts", "20 minute cooldown"
  defineRule('cooldown|with? comparator? number minutes margin|spell? cooldown', readCooldown),
  // "cooldown: 10"
  defineRule(
    'with? cooldown spell? colon|for|to|at? comparator? number minutes? cooldown|margin?',
    readCooldown,
  ),
  // "don't repeat for 30 minutes"
  defineRule('negation? repeat for|in|inside|after|before? comparator? number minutes?', readCooldown),
  defineRule('with? number cooldown', readCooldown),
  defineRule('repeat setting', ({ terms }) => filterTerms(terms, 'setting')),
  // "max once a game"
  defineRule('comparator setting', ({ terms }) =>
    findTerm(terms, 'setting')?.settings.cooldownMin === undefined ? null : terms.slice(1),
  ),
  defineRule('negation repeat', () =>
    toSetting({ cooldownMin: ONCE_PER_MATCH_COOLDOWN_MIN }, { isApproximate: true }),
  ),
];
