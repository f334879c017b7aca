import { filterTerms, mergeSpans, type Meaning, type Term } from '../terms.js';

export interface RuleMatch {
  terms: Term[];
  /** The values of the first and second number or ordinal in `terms`; NaN when absent. */
  value: number;
  secondValue: number;
  previous: Term | undefined;
  following: Term[];
}

/** Returns what replaces the matched terms, or null to leave them. */
type Rewrite = (match: RuleMatch) => Meaning[] | null;

interface PatternElement {
  kinds: string[];
  isOptional: boolean;
}

export interface Rule {
  elements: PatternElement[];
  rewrite: Rewrite;
}

/** `pattern` is a sequence of term kinds: "a|b" matches either kind and a trailing "?" makes it optional. */
export function defineRule(pattern: string, rewrite: Rewrite): Rule {
  const elements = pattern
    .split(' ')
    .map(element => ({ kinds: element.replace('?', '').split('|'), isOptional: element.endsWith('?') }));
  return { elements, rewrite };
}

/** Returns the index after the longest match of `elements` at `index`. */
function findMatchEnd(
  [element, ...rest]: PatternElement[],
  terms: Term[],
  index: number,
): number | undefined {
  if (!element) return index;
  const isMatch = element.kinds.includes(terms[index]?.kind ?? '');
  const matchEnd = isMatch ? findMatchEnd(rest, terms, index + 1) : undefined;
  return matchEnd ?? (element.isOptional ? findMatchEnd(rest, terms, index) : undefined);
}

function applyRule(input: Term[], rule: Rule): Term[] {
  const terms = [...input];
  for (let index = 0; index < terms.length; index++) {
    const end = findMatchEnd(rule.elements, terms, index);
    if (end === undefined) continue;
    const matched = terms.slice(index, end);
    const [value = NaN, secondValue = NaN] = filterTerms(matched, 'number', 'ordinal').map(
      term => term.value,
    );
    const meanings = rule.rewrite({
      terms: matched,
      value,
      secondValue,
      previous: terms[index - 1],
      following: terms.slice(end),
    });
    if (!meanings) continue;
    // A term that the rewrite passes through keeps its own span.
    const span = mergeSpans(matched);
    terms.splice(index, matched.length, ...meanings.map(meaning => ({ ...span, ...meaning })));
    index += meanings.length - 1;
  }
  return terms;
}

/** Applies each rule once over the whole of `terms`, in order. */
export function applyRules(terms: Term[], rules: Rule[]): Term[] {
  return rules.reduce(applyRule, terms);
}
