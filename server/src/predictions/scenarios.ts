import { compareMatchTimes, type MatchTime } from '../timeline/matchClock.js';
import type { TeamSide } from '../timeline/timeline.js';
import { getEffect, type Effect } from './factors.js';
import type { Forecast } from './model/forecast.js';
import { getLiveProbabilities } from './model/inPlay.js';
import { KICKOFF_STATE, type MatchState } from './model/matchState.js';
import { OUTCOMES, type OutcomeProbabilities, type SidePair } from './model/outcomes.js';

export interface Scenario {
  goalFor?: TeamSide;
  redCardFor?: TeamSide;
  /** The clock runs on to this time with no other change. An earlier time is ignored. */
  time?: MatchTime;
}

export interface PredictionChange extends Effect {
  cause: 'time' | 'score' | 'redCards' | 'stats';
  /** The change in each outcome's probability. The changes of all causes add up to the whole change. */
  changes: OutcomeProbabilities;
}

function incrementSide(pair: SidePair, side: TeamSide | undefined): SidePair {
  return side ? { ...pair, [side]: pair[side] + 1 } : pair;
}

/** The probabilities if `scenario` happened. `state` is null before kickoff. */
export function predictScenario(forecast: Forecast, state: MatchState | null, scenario: Scenario) {
  const start = state ?? KICKOFF_STATE;
  const time = scenario.time && compareMatchTimes(scenario.time, start) > 0 ? scenario.time : start;
  return getLiveProbabilities(forecast, {
    ...start,
    minute: time.minute,
    addedMinute: time.addedMinute,
    score: incrementSide(start.score, scenario.goalFor),
    redCards: incrementSide(start.redCards ?? { home: 0, away: 0 }, scenario.redCardFor),
  });
}

/** Splits the move between two predictions by cause, largest first. `from` is null for the pre-match one. */
export function explainChange(
  forecast: Forecast,
  from: MatchState | null,
  to: MatchState,
): PredictionChange[] {
  const steps: [PredictionChange['cause'], Partial<MatchState>][] = [
    ['time', { minute: to.minute, addedMinute: to.addedMinute }],
    ['score', { score: to.score }],
    ['redCards', { redCards: to.redCards }],
    ['stats', to],
  ];
  let state = from ?? KICKOFF_STATE;
  return steps
    .map(([cause, update]) => {
      const before = getLiveProbabilities(forecast, state);
      state = { ...state, ...update };
      const after = getLiveProbabilities(forecast, state);
      const changes = { ...after };
      for (const outcome of OUTCOMES) changes[outcome] -= before[outcome];
      return { cause, changes, ...getEffect(before, after) };
    })
    .sort((a, b) => b.effectPoints - a.effectPoints);
}
