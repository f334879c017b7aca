import { OUTCOMES, type Outcome, type OutcomeProbabilities } from '../../src/predictions/model/outcomes.js';

export interface ScoredPrediction {
  probabilities: OutcomeProbabilities;
  outcome: Outcome;
}

const BIN_COUNT = 10;
const MIN_PROBABILITY = 1e-12;

export function getMean<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0) / items.length;
}

/** The ranked probability score's distance between two distributions, divided by 2. */
export function getRankedDistance(a: OutcomeProbabilities, b: OutcomeProbabilities): number {
  return ((a.home - b.home) ** 2 + (a.away - b.away) ** 2) / 2;
}

export function getRankedProbabilityScore({ probabilities, outcome }: ScoredPrediction): number {
  const actual = {
    home: Number(outcome === 'home'),
    draw: Number(outcome === 'draw'),
    away: Number(outcome === 'away'),
  };
  return getRankedDistance(probabilities, actual);
}

export function getLogLoss({ probabilities, outcome }: ScoredPrediction): number {
  return -Math.log(Math.max(probabilities[outcome], MIN_PROBABILITY));
}

/** Expected calibration error over 10 equal-width bins, with the three outcomes pooled. */
export function getCalibrationError(predictions: readonly ScoredPrediction[]): number {
  const errorByBin = new Map<number, number>();
  for (const { probabilities, outcome } of predictions) {
    for (const candidate of OUTCOMES) {
      const probability = probabilities[candidate];
      const bin = Math.min(BIN_COUNT - 1, Math.floor(probability * BIN_COUNT));
      errorByBin.set(bin, (errorByBin.get(bin) ?? 0) + probability - Number(candidate === outcome));
    }
  }
  const totalError = [...errorByBin.values()].reduce((sum, error) => sum + Math.abs(error), 0);
  return totalError / (predictions.length * OUTCOMES.length);
}

export function formatScores(label: string, predictions: readonly ScoredPrediction[]): string {
  if (predictions.length === 0) return `${label}: nothing to score`;
  return [
    `${label}: n ${predictions.length}`,
    `RPS ${getMean(predictions, getRankedProbabilityScore).toFixed(5)}`,
    `log loss ${getMean(predictions, getLogLoss).toFixed(4)}`,
    `calibration error ${getCalibrationError(predictions).toFixed(4)}`,
  ].join(', ');
}
