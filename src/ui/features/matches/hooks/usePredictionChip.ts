import { useTranslation } from 'react-i18next';
import type { Match } from '@data/api/generated/types.gen';
import { getOutcomeProbability, type Outcome } from '@domain/matchFilters';
import { formatPercent } from '@ui/shared/format/numbers';

export type PredictionState = 'open' | 'value' | 'right' | 'wrong';

export interface PredictionChipContent {
  state: PredictionState;
  code: string;
  percent: string;
  spokenLabel: string;
}

function getResult({ homeScore, awayScore }: Match): Outcome {
  if (homeScore === awayScore) return 'draw';
  return homeScore > awayScore ? 'home' : 'away';
}

function selectPrediction(match: Match, alwaysShowsValue: boolean) {
  const { prediction, marketComparison, status } = match;
  if (!prediction) return undefined;
  if (marketComparison?.valueOutcome && (alwaysShowsValue || status === 'scheduled')) {
    const { valueOutcome: outcome, valueEdgePoints } = marketComparison;
    // A live match carries only its live prediction, and value is about the pre-match one.
    const probability =
      prediction.kind === 'pre'
        ? getOutcomeProbability(prediction, outcome)
        : getOutcomeProbability(marketComparison, outcome) + (valueEdgePoints ?? 0) / 100;
    return { state: 'value', outcome, probability } as const;
  }
  const outcome = prediction.likeliestOutcome;
  const probability = getOutcomeProbability(prediction, outcome);
  if (status !== 'finished') return { state: 'open', outcome, probability } as const;
  return { state: outcome === getResult(match) ? 'right' : 'wrong', outcome, probability } as const;
}

/** A value outcome is shown until kickoff, or throughout with `alwaysShowsValue`. */
export function usePredictionChip(
  match: Match,
  alwaysShowsValue: boolean,
): PredictionChipContent | undefined {
  const { t } = useTranslation();
  const prediction = selectPrediction(match, alwaysShowsValue);
  if (!prediction) return undefined;
  const draw = { code: t('matches.prediction.draw'), name: t('matches.prediction.draw') };
  const { code, name } = { home: match.homeTeam, draw, away: match.awayTeam }[prediction.outcome];
  const percent = formatPercent(prediction.probability);
  const { state } = prediction;
  return { state, code, percent, spokenLabel: t(`matches.prediction.${state}`, { outcome: name, percent }) };
}
