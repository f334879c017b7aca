import type { Match, Prediction } from '@data/api/generated/types.gen';

/** What every section of a prediction card needs to show its figures and explain them. */
export interface PredictionProps {
  match: Match;
  prediction: Prediction;
  onAskGuru: (question: string) => void;
}
