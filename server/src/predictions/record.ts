import type { Market } from '../matches/market.js';
import { compareWithMarket } from './marketComparison.js';
import {
  fromProbabilityFields,
  getLikeliestOutcome,
  OUTCOMES,
  type Outcome,
  type OutcomeProbabilities,
  type ProbabilityFields,
} from './model/outcomes.js';
import type { ForecasterRecord, GuruRecord } from './schemas.js';

const BIN_COUNT = 10;

/** A finished match with its stored pre-match prediction. */
export interface RecordEntry extends ProbabilityFields {
  market: Market | null;
  outcome: Outcome;
  kickoffMs: number;
  isBackfilled: boolean;
}

interface OutcomeTally {
  count: number;
  probabilitySum: number;
  hitCount: number;
}

interface ForecasterTally {
  likeliest: OutcomeTally;
  bins: OutcomeTally[];
}

/** Sums only, so that the tallies of several leagues can be added. */
export interface RecordTally {
  guru: ForecasterTally;
  market: ForecasterTally;
  /** The value outcomes, at Guru's probability and at the market's. */
  guruValue: OutcomeTally;
  marketValue: OutcomeTally;
  backfilledCount: number;
  firstKickoffMs: number | null;
  lastKickoffMs: number | null;
}

function createOutcomeTally(): OutcomeTally {
  return { count: 0, probabilitySum: 0, hitCount: 0 };
}

function createForecasterTally(): ForecasterTally {
  return { likeliest: createOutcomeTally(), bins: Array.from({ length: BIN_COUNT }, createOutcomeTally) };
}

function addOutcome(tally: OutcomeTally, probability: number, isHit: boolean): void {
  tally.count += 1;
  tally.probabilitySum += probability;
  tally.hitCount += Number(isHit);
}

function addPrediction(tally: ForecasterTally, probabilities: OutcomeProbabilities, actual: Outcome): void {
  const likeliest = getLikeliestOutcome(probabilities);
  addOutcome(tally.likeliest, probabilities[likeliest], likeliest === actual);
  for (const outcome of OUTCOMES) {
    const bin = tally.bins[Math.min(Math.floor(probabilities[outcome] * BIN_COUNT), BIN_COUNT - 1)];
    if (bin) addOutcome(bin, probabilities[outcome], outcome === actual);
  }
}

export function tallyRecord(entries: RecordEntry[]): RecordTally {
  const kickoffTimes = entries.map(entry => entry.kickoffMs).sort((a, b) => a - b);
  const tally: RecordTally = {
    guru: createForecasterTally(),
    market: createForecasterTally(),
    guruValue: createOutcomeTally(),
    marketValue: createOutcomeTally(),
    backfilledCount: entries.filter(entry => entry.isBackfilled).length,
    firstKickoffMs: kickoffTimes.at(0) ?? null,
    lastKickoffMs: kickoffTimes.at(-1) ?? null,
  };
  for (const entry of entries) {
    const guru = fromProbabilityFields(entry);
    addPrediction(tally.guru, guru, entry.outcome);
    if (!entry.market) continue;
    const { valueOutcome, ...comparison } = compareWithMarket(guru, entry.market);
    const market = fromProbabilityFields(comparison);
    addPrediction(tally.market, market, entry.outcome);
    if (!valueOutcome) continue;
    addOutcome(tally.guruValue, guru[valueOutcome], valueOutcome === entry.outcome);
    addOutcome(tally.marketValue, market[valueOutcome], valueOutcome === entry.outcome);
  }
  return tally;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function summarizeOutcomes(tallies: OutcomeTally[]) {
  const count = sumValues(tallies.map(tally => tally.count));
  const getMean = (field: keyof OutcomeTally) =>
    count > 0 ? sumValues(tallies.map(tally => tally[field])) / count : null;
  return { count, meanProbability: getMean('probabilitySum'), hitRate: getMean('hitCount') };
}

function summarizeForecaster(tallies: ForecasterTally[]): ForecasterRecord {
  const { count, hitRate } = summarizeOutcomes(tallies.map(tally => tally.likeliest));
  const bins = Array.from({ length: BIN_COUNT }, (_, index) => ({
    from: index / BIN_COUNT,
    to: (index + 1) / BIN_COUNT,
    ...summarizeOutcomes(tallies.flatMap(tally => tally.bins[index] ?? [])),
  }));
  return { matchCount: count, correctRate: hitRate, bins };
}

export function summarizeRecord(tallies: RecordTally[]): GuruRecord {
  const guruValue = summarizeOutcomes(tallies.map(tally => tally.guruValue));
  const kickoffs = tallies
    .flatMap(tally => [tally.firstKickoffMs, tally.lastKickoffMs])
    .flatMap(timeMs => (timeMs === null ? [] : new Date(timeMs).toISOString()))
    .sort();
  return {
    guru: summarizeForecaster(tallies.map(tally => tally.guru)),
    market: summarizeForecaster(tallies.map(tally => tally.market)),
    value: {
      count: guruValue.count,
      guruProbability: guruValue.meanProbability,
      marketProbability: summarizeOutcomes(tallies.map(tally => tally.marketValue)).meanProbability,
      hitRate: guruValue.hitRate,
    },
    backfilledCount: sumValues(tallies.map(tally => tally.backfilledCount)),
    firstKickoff: kickoffs.at(0) ?? null,
    lastKickoff: kickoffs.at(-1) ?? null,
  };
}
