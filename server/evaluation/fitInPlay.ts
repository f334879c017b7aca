import { parseArgs } from 'node:util';
import { runCommand } from '../src/commands/runCommand.js';
import type { Forecast } from '../src/predictions/model/forecast.js';
import {
  getLiveDistribution,
  getLiveProbabilities,
  projectLiveTotals,
} from '../src/predictions/model/inPlay.js';
import {
  findRegulationEndIndex,
  getCards,
  readMatchState,
  type MatchState,
} from '../src/predictions/model/matchState.js';
import { getOutcome, getSum, type SidePair } from '../src/predictions/model/outcomes.js';
import type { InPlayParameters } from '../src/predictions/model/parameters.js';
import { writeParameters } from './predictions/commandLine.js';
import { createRange, getInitialValues, minimizeLoss } from './predictions/minimize.js';
import { getLogLoss, getMean } from './predictions/scores.js';
import { readTimelineMatches, type TimelineMatch } from './predictions/timelineMatches.js';

const PARAMETERS_URL = new URL('../src/predictions/model/inPlayParameters.json', import.meta.url);
const HELD_OUT_PARAMETERS_URL = new URL('./predictions/heldOutParameters.json', import.meta.url);
const SWEEP_COUNT = 12;
/** Neighbouring snapshots are nearly identical. */
const SAMPLE_INTERVAL_MINUTES = 3;
/** Shrinks the weights of the correlated live stats towards 0. */
const RIDGE_PENALTY = 0.002;

const RATE_RANGES = {
  goalsSlope: createRange(0.2, 0, 0.6),
  stoppageWeight: createRange(1, 0.5, 1.5),
  levelScoringShift: createRange(0, -0.4, 0.4),
  leadScoringShift: createRange(0, -0.4, 0.4),
  leadWeight: createRange(0, -0.2, 0.2),
  redCardWeight: createRange(0.4, 0, 1),
  shotsWeight: createRange(0.2, 0, 1.5),
  dangerousAttacksWeight: createRange(0.2, 0, 1.5),
  possessionWeight: createRange(0.2, 0, 1.5),
  pressureWeight: createRange(0, 0, 0.5),
};
const DRAW_RANGES = { lateDrawWeight: createRange(1.1, 0.8, 1.5) };
const TOTAL_RANGES = {
  cornersSlope: createRange(0.1, -0.3, 0.5),
  cornersPaceWeight: createRange(0.01, 0, 0.1),
  cardsSlope: createRange(0.6, 0, 0.95),
  cardsPaceWeight: createRange(0.01, 0, 0.2),
};

interface Sample {
  forecast: Forecast;
  state: MatchState;
  finalState: MatchState;
}

function listSamples({ timeline, forecast, result }: TimelineMatch): Sample[] {
  const lastIndex = findRegulationEndIndex(timeline);
  const finalState = result && readMatchState(timeline, lastIndex, result.goals);
  if (!finalState) return [];
  return Array.from({ length: lastIndex + 1 }, (_, index) => readMatchState(timeline, index))
    .filter(state => state !== null)
    .filter(state => state.addedMinute === 0 && state.minute % SAMPLE_INTERVAL_MINUTES === 0)
    .map(state => ({ forecast, state, finalState }));
}

/** The Poisson negative log likelihood of the goals that followed, without its constant. */
function getRateLoss({ forecast, state, finalState }: Sample, parameters: InPlayParameters): number {
  const { rates } = getLiveDistribution(forecast, state, parameters);
  const getSideLoss = (side: keyof SidePair) =>
    rates[side] - (finalState.score[side] - state.score[side]) * Math.log(rates[side]);
  return getSideLoss('home') + getSideLoss('away');
}

function getOutcomeLoss({ forecast, state, finalState }: Sample, parameters: InPlayParameters): number {
  const probabilities = getLiveProbabilities(forecast, state, parameters);
  return getLogLoss({ probabilities, outcome: getOutcome(finalState.score) });
}

function getTotalsLoss({ forecast, state, finalState }: Sample, parameters: InPlayParameters): number {
  const { corners, cards } = projectLiveTotals(forecast, state, parameters);
  const getSquaredError = (projected: number, actual: SidePair | null) =>
    actual ? (projected - getSum(actual)) ** 2 : 0;
  return getSquaredError(corners, finalState.corners) + getSquaredError(cards, getCards(finalState));
}

function getPenalty({
  shotsWeight,
  dangerousAttacksWeight,
  possessionWeight,
  pressureWeight,
}: InPlayParameters) {
  return (
    RIDGE_PENALTY * Math.hypot(shotsWeight, dangerousAttacksWeight, possessionWeight, pressureWeight) ** 2
  );
}

function fitParameters(matches: TimelineMatch[]): InPlayParameters {
  const samples = matches.flatMap(listSamples);
  const stages = [
    { ranges: RATE_RANGES, getSampleLoss: getRateLoss },
    { ranges: DRAW_RANGES, getSampleLoss: getOutcomeLoss },
    { ranges: TOTAL_RANGES, getSampleLoss: getTotalsLoss },
  ];
  let parameters = getInitialValues({ ...RATE_RANGES, ...DRAW_RANGES, ...TOTAL_RANGES });
  for (const { ranges, getSampleLoss } of stages) {
    const getLoss = (candidate: InPlayParameters) =>
      getMean(samples, sample => getSampleLoss(sample, candidate)) + getPenalty(candidate);
    parameters = minimizeLoss(parameters, ranges, getLoss, SWEEP_COUNT);
  }
  return parameters;
}

await runCommand(async () => {
  const matches = await readTimelineMatches(parseArgs({ allowPositionals: true }).positionals);
  const leagueIds = [...new Set(matches.map(match => match.leagueId))].sort();
  if (leagueIds.length < 2) throw new Error('Expected timelines of at least 2 leagues, to hold each one out');
  await writeParameters(PARAMETERS_URL, fitParameters(matches));
  const heldOutEntries = leagueIds.map(
    leagueId => [leagueId, fitParameters(matches.filter(match => match.leagueId !== leagueId))] as const,
  );
  await writeParameters(HELD_OUT_PARAMETERS_URL, Object.fromEntries(heldOutEntries));
});
