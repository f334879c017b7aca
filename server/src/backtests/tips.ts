import { isDeepStrictEqual } from 'node:util';
import type { AlertDraft, AlertRule } from '../alerts/schemas.js';
import type { League } from '../matches/schemas.js';
import type { OutcomeName } from '../triggers/outcomes.js';
import type { ScannedMatch } from './baseline.js';
import { applyEdit, createRemovalEdit, selectUsefulEdits, type Edit } from './edits.js';
import { findFrequencyFix } from './frequencyFix.js';
import { findImprovements } from './improvements.js';
import { MatchSet, type Trial } from './matchSet.js';
import { MIN_TRIGGER_COUNT } from './outcomeStatistics.js';
import type { BacktestResult, Refinement, TipFigures } from './schemas.js';

/** Shares of scanned matches in which the alert triggered. */
const RARE_SHARE = 0.01;
const NEARLY_ALWAYS_SHARE = 0.9;
const MIN_MATCH_COUNT = 10;
/** Finding a useful frequency takes many trials but no large sample. */
const FREQUENCY_MATCH_COUNT = 300;

export interface TipInput {
  draft: AlertDraft;
  /** The draft's rule with the backtest's league scope. */
  rule: AlertRule;
  /** Oldest first. */
  matches: ScannedMatch[];
  triggeredMatchShare: number;
  leagues: Map<string, League>;
}

interface Suggestion extends Pick<Refinement, 'kind' | 'title' | 'outcome'> {
  edits: Edit[];
}

async function suggestFrequencyFix(
  { rule, triggeredMatchShare }: TipInput,
  earlier: MatchSet,
): Promise<Suggestion[]> {
  if (triggeredMatchShare >= RARE_SHARE && triggeredMatchShare < NEARLY_ALWAYS_SHARE) return [];
  const kind = triggeredMatchShare < RARE_SHARE ? 'loosen' : 'tighten';
  const edits = await findFrequencyFix(
    rule,
    new MatchSet(earlier.matches.slice(-FREQUENCY_MATCH_COUNT)),
    kind,
  );
  const title =
    kind === 'loosen' ? 'Loosen it so that it fires' : 'It fires in nearly every match: narrow it';
  return edits.length > 0 ? [{ kind, title, outcome: 'goal', edits }] : [];
}

/** The removals that leave the rule's triggers on `matchSet` exactly as they are. */
async function filterRedundantRemovals(
  rule: AlertRule,
  removals: Edit[],
  matchSet: MatchSet,
): Promise<Edit[]> {
  if (removals.length === 0) return [];
  const originalTrial = await matchSet.runTrial(rule);
  if (originalTrial.triggerCount < MIN_TRIGGER_COUNT) return [];
  const editTrials = await matchSet.runEditTrials(rule, removals);
  return editTrials.filter(({ trial }) => haveSameTriggers(originalTrial, trial)).map(({ edit }) => edit);
}

async function suggestSimplification(
  rule: AlertRule,
  earlier: MatchSet,
  later: MatchSet,
): Promise<Suggestion[]> {
  const removals = selectUsefulEdits(
    rule,
    rule.conditions.map(condition => createRemovalEdit(rule, condition)),
  );
  const [edit] = await filterRedundantRemovals(
    rule,
    await filterRedundantRemovals(rule, removals, earlier),
    later,
  );
  return edit
    ? [{ kind: 'simplify', title: `${edit.title}: it changes nothing`, outcome: 'goal', edits: [edit] }]
    : [];
}

function haveSameTriggers(first: Trial, second: Trial): boolean {
  return first.triggerCount === second.triggerCount && isDeepStrictEqual(first.triggers, second.triggers);
}

function getTipFigures(trial: Trial, outcome: OutcomeName): TipFigures {
  const { triggerCount, rate, baselineRate } = trial.estimateLift(outcome);
  return {
    triggerCount: trial.triggerCount,
    triggeredMatchShare: trial.triggeredMatchShare,
    outcomeRate: triggerCount > 0 ? rate : null,
    baselineRate: triggerCount > 0 ? baselineRate : null,
  };
}

function formatPercent(share: number | null): string {
  return `${Math.round((share ?? 0) * 100)}%`;
}

function describeRefinement({
  kind,
  title,
  description,
  outcome,
  checkedMatchCount,
  before,
  after,
}: Refinement): string {
  const introduction = `${title}. ${description}. On ${checkedMatchCount} later matches`;
  if (kind === 'simplify') return `${introduction} the triggers were the same.`;
  if (kind === 'improve') {
    const rates = `${formatPercent(after.outcomeRate)} of triggers, against ${formatPercent(before.outcomeRate)} before`;
    return `${introduction} a ${outcome} followed ${rates}.`;
  }
  const shares = `${formatPercent(after.triggeredMatchShare)}, against ${formatPercent(before.triggeredMatchShare)} before`;
  return `${introduction} it fired in ${shares}.`;
}

/** Tips are chosen on the earlier half of the matches; their figures come from the later half. */
export async function buildTips(input: TipInput): Promise<Pick<BacktestResult, 'refinements' | 'tips'>> {
  const { draft, rule, matches, leagues } = input;
  if (matches.length < MIN_MATCH_COUNT) {
    return {
      refinements: [],
      tips: ['Too few matches to test changes. Try a longer range or more leagues.'],
    };
  }
  const splitIndex = Math.floor(matches.length / 2);
  const earlier = new MatchSet(matches.slice(0, splitIndex));
  const later = new MatchSet(matches.slice(splitIndex));
  const originalTrial = await later.runTrial(rule);

  const improvements = await findImprovements(rule, { earlier, later }, originalTrial, leagues);
  const suggestions: Suggestion[] = [
    ...(await suggestFrequencyFix(input, earlier)),
    ...improvements.map(({ edit, outcome }) => ({
      kind: 'improve' as const,
      title: edit.title,
      outcome,
      edits: [edit],
    })),
    ...(await suggestSimplification(rule, earlier, later)),
  ];

  const refinements: Refinement[] = [];
  for (const { edits, ...suggestion } of suggestions) {
    const editedTrial = await later.runTrial(edits.reduce(applyEdit, rule));
    refinements.push({
      ...suggestion,
      description: edits.map(edit => edit.description).join('. '),
      draft: edits.reduce(applyEdit, draft),
      checkedMatchCount: later.matches.length,
      before: getTipFigures(originalTrial, suggestion.outcome),
      after: getTipFigures(editedTrial, suggestion.outcome),
    });
  }
  if (refinements.length > 0) return { refinements, tips: refinements.map(describeRefinement) };

  const explanation =
    originalTrial.triggerCount < MIN_TRIGGER_COUNT
      ? 'Too few triggers to tell a real improvement from chance. Try a longer range or more leagues.'
      : 'No small change did better on later matches than the alert as it is.';
  return { refinements, tips: [explanation] };
}
