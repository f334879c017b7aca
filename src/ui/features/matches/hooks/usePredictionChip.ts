import { useTranslation } from 'react-i18next';
import type { Match } from '@data/api/generated/types.gen';
import { FULL_TIME_MINUTE } from '@domain/matchAxis';
import { getScoreOutcome, toOutcomePercents } from '@domain/predictions';

export type PredictionState = 'open' | 'value' | 'right' | 'wrong';

export interface PredictionChipContent {
  state: PredictionState;
  code: string;
  percent: string;
  spokenLabel: string;
}

function selectPrediction(match: Match, alwaysShowsValue: boolean) {
  const { prediction, marketComparison, status } = match;
  if (!prediction) return undefined;
  const percents = toOutcomePercents(prediction);
  if (marketComparison?.valueOutcome && (alwaysShowsValue || status === 'scheduled')) {
    const { valueOutcome: outcome, valueEdgePoints } = marketComparison;
    // A live match carries only its live prediction, and value is about the pre-match one.
    const percent =
      prediction.kind === 'pre'
        ? percents[outcome]
        : toOutcomePercents(marketComparison)[outcome] + (valueEdgePoints ?? 0);
    return { state: 'value', outcome, percent } as const;
  }
  const outcome = prediction.likeliestOutcome;
  const percent = percents[outcome];
  // Predictions cover regulation time, which a score after extra time does not reveal.
  const isSettled = status === 'finished' && (match.minute ?? 0) <= FULL_TIME_MINUTE;
  if (!isSettled) return { state: 'open', outcome, percent } as const;
  return { state: outcome === getScoreOutcome(match) ? 'right' : 'wrong', outcome, percent } as const;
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
  const percent = `${prediction.percent}%`;
  const { state } = prediction;
  return { state, code, percent, spokenLabel: t(`matches.prediction.${state}`, { outcome: name, percent }) };
}
