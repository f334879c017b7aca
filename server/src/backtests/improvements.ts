import type { AlertRule } from '../alerts/schemas.js';
import type { League } from '../matches/schemas.js';
import { OUTCOME_NAMES, type OutcomeName } from '../triggers/outcomes.js';
import { createPerOutcome } from './baseline.js';
import { applyEdit, createLeagueEdit, listSmallEdits, selectUsefulEdits, type Edit } from './edits.js';
import type { MatchSet, Trial } from './matchSet.js';
import { compareLifts, MIN_TRIGGER_COUNT, type LiftEstimate } from './outcomeStatistics.js';

const MIN_GAIN = 0.02;
/** An edit must keep this share of the triggers, or it is another alert. */
const MIN_KEPT_SHARE = 0.1;
const MIN_CHOOSING_Z_SCORE = 1.5;
/** At most 4 edits are checked, each one-sided at 1.5%, so at most 6% of backtests claim a gain that is noise. */
const CANDIDATE_COUNTS: Record<OutcomeName, number> = { goal: 2, corner: 1, card: 1 };
const MIN_CHECKING_Z_SCORE = 2.17;

export interface Improvement {
  edit: Edit;
  outcome: OutcomeName;
}

/** Returns 0 for an edit whose gain or sample is too small to matter. */
function scoreEdit(original: LiftEstimate, edited: LiftEstimate): number {
  const minTriggerCount = Math.max(MIN_TRIGGER_COUNT, MIN_KEPT_SHARE * original.triggerCount);
  if (original.triggerCount < MIN_TRIGGER_COUNT || edited.triggerCount < minTriggerCount) return 0;
  const { gain, zScore } = compareLifts(original, edited);
  return gain >= MIN_GAIN ? zScore : 0;
}

/** Keeps the leagues whose triggers did better than the alert's average. */
function listLeagueEdits(
  { matches }: MatchSet,
  estimate: LiftEstimate,
  leagues: Map<string, League>,
): Edit[] {
  const excessByLeagueId = new Map<string, number>();
  matches.forEach(({ leagueId }, index) => {
    excessByLeagueId.set(
      leagueId,
      (excessByLeagueId.get(leagueId) ?? 0) + (estimate.matchErrors[index] ?? 0),
    );
  });
  const betterLeagues = [...leagues.values()].filter(league => (excessByLeagueId.get(league.id) ?? 0) > 0);
  return betterLeagues.length > 0 && excessByLeagueId.size > 1 ? [createLeagueEdit(betterLeagues)] : [];
}

async function chooseCandidates(
  rule: AlertRule,
  earlier: MatchSet,
  leagues: Map<string, League>,
): Promise<Improvement[]> {
  const originalTrial = await earlier.runTrial(rule);
  if (originalTrial.triggerCount < MIN_TRIGGER_COUNT) return [];
  const originals = createPerOutcome(outcome => originalTrial.estimateLift(outcome));
  const leagueEdits = OUTCOME_NAMES.flatMap(outcome => listLeagueEdits(earlier, originals[outcome], leagues));

  const scoredEdits: (Improvement & { score: number })[] = [];
  const edits = [...listSmallEdits(rule), ...selectUsefulEdits(rule, leagueEdits)];
  for (const { edit, trial } of await earlier.runEditTrials(rule, edits)) {
    for (const outcome of OUTCOME_NAMES) {
      const score = scoreEdit(originals[outcome], trial.estimateLift(outcome));
      if (score >= MIN_CHOOSING_Z_SCORE) scoredEdits.push({ edit, outcome, score });
    }
  }
  scoredEdits.sort((first, second) => second.score - first.score);
  return OUTCOME_NAMES.flatMap(outcome =>
    keepFirstPerTarget(scoredEdits.filter(scored => scored.outcome === outcome)).slice(
      0,
      CANDIDATE_COUNTS[outcome],
    ),
  );
}

function keepFirstPerTarget(improvements: Improvement[]): Improvement[] {
  return improvements.filter(
    ({ edit }, index) => improvements.findIndex(other => other.edit.target === edit.target) === index,
  );
}

/** Chooses edits on the earlier matches, and keeps those whose gain over the baseline holds on the later ones. */
export async function findImprovements(
  rule: AlertRule,
  { earlier, later }: Record<'earlier' | 'later', MatchSet>,
  originalLaterTrial: Trial,
  leagues: Map<string, League>,
): Promise<Improvement[]> {
  const improvements: Improvement[] = [];
  for (const candidate of await chooseCandidates(rule, earlier, leagues)) {
    const trial = await later.runTrial(applyEdit(rule, candidate.edit));
    const score = scoreEdit(
      originalLaterTrial.estimateLift(candidate.outcome),
      trial.estimateLift(candidate.outcome),
    );
    if (score >= MIN_CHECKING_Z_SCORE) improvements.push(candidate);
  }
  return keepFirstPerTarget(improvements);
}
