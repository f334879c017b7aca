import { parseArgs } from 'node:util';
import { runCommand } from '../src/commands/runCommand.js';
import type { PreMatchParameters } from '../src/predictions/model/parameters.js';
import { DAY_MS } from '../src/predictions/model/ratings.js';
import { parseDayOption, writeParameters } from './predictions/commandLine.js';
import { forecastDataset, readDataset, type DatasetMatch } from './predictions/dataset.js';
import { createRange, getInitialValues, minimizeLoss } from './predictions/minimize.js';
import { formatPreMatchReport, getTotalErrors, scoreForecasts } from './predictions/preMatchScores.js';
import { getMean, getRankedDistance, getRankedProbabilityScore } from './predictions/scores.js';

const PARAMETERS_URL = new URL('../src/predictions/model/preMatchParameters.json', import.meta.url);
const SWEEP_COUNT = 10;
/** The first months only train the ratings. */
const WARM_UP_MS = 120 * DAY_MS;
/** A match's closing prices are a far less noisy target than its result, so they carry most of the loss. */
const RESULT_LOSS_WEIGHT = 0.2;
/** Feeds without prices, or without prices and stats, use the same parameters. */
const SPARSE_FEED_LOSS_WEIGHT = 0.15;

const RESULT_RANGES = {
  matchDrift: createRange(0.018, 0.002, 0.04),
  seasonDrift: createRange(0.03, 0, 0.12),
  initialDeviation: createRange(0.2, 0.05, 0.4),
  newcomerDeviation: createRange(0.12, 0.03, 0.3),
  newcomerStrength: createRange(-0.17, -0.3, 0),
  newcomerRate: createRange(0.15, 0, 0.5),
  strengthAverageRate: createRange(0.09, 0.02, 0.3),
  marketNoise: createRange(0.055, 0.01, 0.12),
  performanceNoise: createRange(0.3, 0.1, 0.6),
  goalsOnlyNoise: createRange(0.55, 0.2, 1.2),
  pricedNoiseScale: createRange(1, 0.4, 1.5),
  goalsWeight: createRange(0.5, 0.1, 1),
  shotsOnWeight: createRange(0.33, 0, 0.8),
  shotsWeight: createRange(0.33, 0, 0.8),
  redCardGoals: createRange(0.25, 0, 0.8),
  strengthScale: createRange(1.04, 0.9, 1.2),
  formWeight: createRange(0, 0, 0.005),
  headToHeadWeight: createRange(0, 0, 0.01),
  drawWeight: createRange(1.1, 1, 1.25),
  scoringDrift: createRange(0.01, 0.001, 0.03),
  initialScoringDeviation: createRange(0.08, 0.02, 0.2),
  scoringCarryOver: createRange(0.6, 0.2, 1),
  marketScoringNoise: createRange(0.055, 0.02, 0.2),
  performanceScoringNoise: createRange(0.45, 0.15, 1),
  scoringShotsWeight: createRange(0.6, 0, 1),
};

const TOTAL_RANGES = {
  leagueAverageRate: createRange(0.004, 0.001, 0.02),
  cornersRate: createRange(0.015, 0, 0.05),
  otherVenueCornersRate: createRange(0.01, 0, 0.05),
  cornersPerShot: createRange(0.05, 0, 0.3),
  cornersCarryOver: createRange(0.8, 0, 1),
  cornersPerImbalance: createRange(0, -2, 2),
  cornersPerGoal: createRange(0, -1.5, 1.5),
  cardsRate: createRange(0.015, 0, 0.05),
  foulsRate: createRange(0.01, 0, 0.06),
  cardsCarryOver: createRange(0.8, 0, 1),
  cardsPerImbalance: createRange(0, -2, 2),
  cardsPerGoal: createRange(0, -1.5, 1.5),
};

function overrideResults(matches: DatasetMatch[], overrides: object): DatasetMatch[] {
  return matches.map(match => ({ ...match, result: match.result && { ...match.result, ...overrides } }));
}

function fitParameters(matches: DatasetMatch[]): PreMatchParameters {
  const firstScoredMs = (matches[0]?.kickoffMs ?? 0) + WARM_UP_MS;
  const scoreMatches = (dataset: DatasetMatch[], parameters: PreMatchParameters) =>
    scoreForecasts(forecastDataset(dataset, match => match.kickoffMs >= firstScoredMs, parameters));

  const getResultLoss = (dataset: DatasetMatch[], parameters: PreMatchParameters) =>
    getMean(scoreMatches(dataset, parameters), scored => {
      const marketDistance = getRankedDistance(
        scored.probabilities,
        scored.marketProbabilities ?? scored.probabilities,
      );
      return (
        RESULT_LOSS_WEIGHT * getRankedProbabilityScore(scored) + (1 - RESULT_LOSS_WEIGHT) * marketDistance
      );
    });
  const unpriced = overrideResults(matches, { marketLogRates: null });
  const goalsOnly = overrideResults(unpriced, { shots: null, shotsOn: null, redCards: null });
  const getCombinedLoss = (parameters: PreMatchParameters) =>
    getResultLoss(matches, parameters) +
    SPARSE_FEED_LOSS_WEIGHT * (getResultLoss(unpriced, parameters) + getResultLoss(goalsOnly, parameters));

  const getTotalsLoss = (parameters: PreMatchParameters) => {
    const { corners, cards } = getTotalErrors(scoreMatches(matches, parameters));
    return Math.log(getMean(corners, Math.abs) * getMean(cards, Math.abs));
  };

  const initial = getInitialValues({ ...RESULT_RANGES, ...TOTAL_RANGES });
  const resultFit = minimizeLoss(initial, RESULT_RANGES, getCombinedLoss, SWEEP_COUNT);
  const parameters = minimizeLoss(resultFit, TOTAL_RANGES, getTotalsLoss, SWEEP_COUNT);
  console.log(`On the fitted matches:\n${formatPreMatchReport(scoreMatches(matches, parameters))}`);
  return parameters;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { before: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.before) throw new Error('Usage: fit:pre-match -- --before DAY CSV...');
  const beforeMs = parseDayOption('before', values.before).toMillis();
  const matches = (await readDataset(positionals)).filter(match => match.kickoffMs < beforeMs);
  if (matches.length === 0) throw new Error(`No match kicks off before ${values.before}`);
  await writeParameters(PARAMETERS_URL, fitParameters(matches));
});
