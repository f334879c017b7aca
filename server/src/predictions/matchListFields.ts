import type { Market } from '../matches/market.js';
import { compareWithMarket } from './marketComparison.js';
import { getLikeliestOutcome, toProbabilityFields, type OutcomeProbabilities } from './model/outcomes.js';
import type { PredictionSummary } from './schemas.js';

export interface PredictionColumns {
  preMatchProbabilities: OutcomeProbabilities | null;
  liveProbabilities: OutcomeProbabilities | null;
}

/** The select list that reads PredictionColumns in a query of `matches`. */
export const PREDICTION_SELECT_LIST = `
  (select json_build_object('home', p_home, 'draw', p_draw, 'away', p_away)
     from pre_match_predictions where match_id = matches.id) as "preMatchProbabilities",
  case when matches.status in ('live', 'ht') then
    (select json_build_object('home', content -> 'pHome', 'draw', content -> 'pDraw', 'away', content -> 'pAway')
       from live_predictions where match_id = matches.id and user_id is null
      order by sequence_number desc limit 1)
  end as "liveProbabilities"`;

function toSummary(kind: PredictionSummary['kind'], probabilities: OutcomeProbabilities): PredictionSummary {
  return {
    kind,
    ...toProbabilityFields(probabilities),
    likeliestOutcome: getLikeliestOutcome(probabilities),
  };
}

export function getPredictionFields({
  market,
  preMatchProbabilities,
  liveProbabilities,
}: PredictionColumns & { market: Market | null }) {
  const preMatchPrediction = preMatchProbabilities && toSummary('pre', preMatchProbabilities);
  return {
    prediction: liveProbabilities ? toSummary('live', liveProbabilities) : preMatchPrediction,
    marketComparison: preMatchProbabilities && market && compareWithMarket(preMatchProbabilities, market),
  };
}
