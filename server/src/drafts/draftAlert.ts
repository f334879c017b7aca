import { alertDraftSchema, ruleInputSchema, type AlertDraft } from '../alerts/schemas.js';
import { assembleRule } from './assembleRule.js';
import { hasScoreState, hasStat, readClaim, type Claim } from './claims.js';
import { deferToDeadline } from './deadlines.js';
import { completeClaims } from './ellipsis.js';
import {
  AMOUNT_RULES,
  HALF_NUMBER_RULE,
  POSTFIX_COMPARATOR_RULE,
  SCORELINE_RULES,
} from './grammar/amountRules.js';
import { COOLDOWN_RULES } from './grammar/cooldownRules.js';
import { LEAGUE_RULES } from './grammar/leagueRules.js';
import { LEAD_RULES, MARGIN_RULES, STANDING_RULES } from './grammar/marginRules.js';
import { RISE_RULES } from './grammar/riseRules.js';
import { applyRules } from './grammar/rules.js';
import { SUBJECT_RULES } from './grammar/subjectRules.js';
import { BARE_TIME_RULES, EXPLICIT_TIME_RULES, FINAL_MINUTES_RULE } from './grammar/timeRules.js';
import { getLeagueLexicon, type NamedLeague } from './lexicon.js';
import { nameDraft } from './nameDraft.js';
import { readTerms } from './readTerms.js';
import { findOneSidedSettings, isAlertWide, mergeSettings, readLeagueIds } from './settings.js';
import { splitStatements } from './statements.js';
import { resolveSubjects } from './subjects.js';
import { filterTerms, mergeSpans, type Span, type TermOfKind } from './terms.js';

export interface DraftResult {
  draft: AlertDraft | null;
  unsupportedPhrases: string[];
}

/** The order matters: each group takes the numbers and words that a later group would misread. */
const GRAMMAR = [
  HALF_NUMBER_RULE,
  POSTFIX_COMPARATOR_RULE,
  ...LEAGUE_RULES,
  ...COOLDOWN_RULES,
  ...SCORELINE_RULES,
  ...EXPLICIT_TIME_RULES,
  ...LEAD_RULES,
  ...SUBJECT_RULES,
  ...RISE_RULES,
  ...MARGIN_RULES,
  ...BARE_TIME_RULES,
  ...AMOUNT_RULES,
  ...STANDING_RULES,
  FINAL_MINUTES_RULE,
];

const MIN_IMPLICIT_MINUTE = 15;

/** A number that no stat claims is a match minute: "0-0 at 70", "level, 75+", "60-80". */
function readImplicitMinutes(claim: Claim): TermOfKind<'setting'> | undefined {
  const { amount, span } = claim;
  const isAlone =
    !claim.metric &&
    !claim.subject &&
    !claim.comparison &&
    !claim.isUnsupported &&
    claim.windowMin === undefined;
  if (!amount || !isAlone || claim.unreadSpans.length > 0 || claim.connector === 'or') return undefined;
  if (amount.comparator === 'between') {
    return { kind: 'setting', settings: { minuteFrom: amount.value, minuteTo: amount.upperValue }, ...span };
  }
  const isOpenEnded = amount.comparator === 'unspecified' || amount.comparator === 'atLeast';
  return isOpenEnded && amount.value >= MIN_IMPLICIT_MINUTE
    ? { kind: 'setting', settings: { minuteFrom: amount.value }, ...span }
    : undefined;
}

/** A negation, team or window that no stat or score goes with. */
function isDangling(claim: Claim, index: number, claims: Claim[]): boolean {
  if (hasStat(claim) || hasScoreState(claim)) return false;
  const introducesNext = claims.slice(index + 1).some(next => hasStat(next) || hasScoreState(next));
  return (
    claim.isNegated ||
    claim.subject === 'unsupported' ||
    (!introducesNext &&
      (claim.windowMin !== undefined || (claim.subject !== undefined && claim.subject !== 'same')))
  );
}

/** Quotes `spans` from the prompt, joining those that overlap or have only a space between them. */
function quoteSpans(prompt: string, spans: Span[]): string[] {
  const joinedSpans: Span[] = [];
  for (const span of spans.toSorted((a, b) => a.start - b.start)) {
    const previous = joinedSpans.at(-1);
    if (previous && span.start <= previous.end + 1) joinedSpans.splice(-1, 1, mergeSpans([previous, span]));
    else joinedSpans.push(span);
  }
  return [...new Set(joinedSpans.map(({ start, end }) => prompt.slice(start, end)))];
}

/** Reads a description of an alert. Every part of `prompt` that the draft does not express is listed. */
export function draftAlert(prompt: string, leagues: NamedLeague[]): DraftResult {
  const terms = applyRules(readTerms(prompt, getLeagueLexicon(leagues)), GRAMMAR);
  const statements = splitStatements(terms.filter((term, index) => !isAlertWide(term, index, terms)));
  const allClaims = completeClaims(statements.map(statement => readClaim(statement, prompt)));
  const claims = allClaims.filter(claim => !readImplicitMinutes(claim));

  const implicitMinutes = allClaims.flatMap(claim => readImplicitMinutes(claim) ?? []);
  const { settings, unreadSpans: unreadSettings } = mergeSettings([
    ...filterTerms(terms, 'setting'),
    ...implicitMinutes,
  ]);
  const { unreadSpans: unreadClaims, ...ruleFields } = assembleRule(resolveSubjects(claims), settings.logic);
  const unsupportedPhrases = quoteSpans(prompt, [
    ...unreadSettings,
    ...unreadClaims,
    ...findOneSidedSettings(terms),
    ...claims.flatMap(claim => claim.unreadSpans),
    ...claims.filter(isDangling).map(claim => claim.span),
  ]);

  const statedRule = ruleInputSchema.safeParse({
    ...settings,
    ...ruleFields,
    leagueIds: readLeagueIds(terms, leagues),
  }).data;
  if (!statedRule)
    return { draft: null, unsupportedPhrases: unsupportedPhrases.length > 0 ? unsupportedPhrases : [prompt] };
  const rule = deferToDeadline(statedRule);
  return { draft: alertDraftSchema.parse({ name: nameDraft(rule), ...rule }), unsupportedPhrases };
}
