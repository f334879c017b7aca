import { getPlayerName, isOwnGoal } from '../language/eventDetails.js';
import { describeMinute, formatPercent, formatScore, spellNumber } from '../language/phrases.js';
import type { MatchEvent } from '../matches/schemas.js';
import { findLeader, getOpponent } from '../timeline/sides.js';
import type { TeamSide } from '../timeline/timeline.js';
import type { MatchFacts } from './matchFacts.js';

/** One way to tell a match. Each wording is used at most once per summary. */
export interface StoryCandidate {
  kind: string;
  /** Orders the stories; roughly 0 to 100. */
  interest: number;
  wordings: [title: string, text: string][];
}

export type StoryFinder = (facts: MatchFacts) => StoryCandidate | undefined;

/** The side given less than this before kickoff, and less than its opponent, is an outsider. */
const MAX_OUTSIDER_PROBABILITY = 0.25;

/** The match as seen by `side`, with that side's goals first in `score`. */
export function getSideView({ match, score }: MatchFacts, side: TeamSide) {
  const opponentSide = getOpponent(side);
  return {
    team: match[side],
    opponent: match[opponentSide],
    score: formatScore(score[side], score[opponentSide]),
    lead: score[side] - score[opponentSide],
  };
}

/** The leader's view of the match and its pre-match probability, when it was the outsider. */
export function findLeadingOutsider(facts: MatchFacts) {
  const { score, preMatch } = facts;
  const side = findLeader(score);
  if (!side || !preMatch || preMatch[side] >= Math.min(MAX_OUTSIDER_PROBABILITY, preMatch[getOpponent(side)]))
    return undefined;
  return { ...getSideView(facts, side), probability: preMatch[side], chance: formatPercent(preMatch[side]) };
}

/** The side that is level or ahead after trailing, with the largest deficit that it had. */
export function findComeback({ goals, score }: MatchFacts) {
  const side = findLeader(score) ?? goals.at(-1)?.side;
  let lead = 0;
  const deficit = -Math.min(0, ...goals.map(goal => (lead += goal.side === side ? 1 : -1)));
  return side && deficit > 0 ? { side, deficit } : undefined;
}

/** "H. Kane’s goal in the 53rd minute". */
export function describeGoal(goal: MatchEvent): string {
  const scorer = getPlayerName(goal);
  if (isOwnGoal(goal)) return `an own goal ${describeMinute(goal)}`;
  return `${scorer ? `${scorer}’s` : 'a'} goal ${describeMinute(goal)}`;
}

export function describeDeficit(goalCount: number): string {
  return goalCount === 1 ? 'a goal' : `${spellNumber(goalCount)} goals`;
}
