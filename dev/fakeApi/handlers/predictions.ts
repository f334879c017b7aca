import type {
  GetGuruRecordData,
  GetGuruRecordResponse,
  GetMatchPredictionsData,
  GetMatchPredictionsResponse,
  GuruRecord,
  MatchPredictions,
  Prediction,
  ProbabilityPoint,
  RecordBin,
  RegeneratePredictionData,
  RegeneratePredictionResponse,
  Regeneration,
} from '@data/api/generated/types.gen';
import { type Handler, respondWith } from '../fakeApi';

/** Before Arsenal v Man City. */
function buildPreMatchPrediction(): Prediction {
  return {
    id: '6f1c0c1e-8f0a-4a57-9f43-2f6f1d6a0b01',
    matchId: 'match-1',
    kind: 'pre',
    cause: 'fixture',
    createdAt: '2027-01-15T12:00:00.000Z',
    pHome: 0.44,
    pDraw: 0.27,
    pAway: 0.29,
    likeliestOutcome: 'home',
    projScore: '2-1',
    xGoals: 2.8,
    xCorners: 10.4,
    xCards: 4.1,
    confidence: 'med',
    confidenceReason: 'One result is ahead, but one goal changes a lot.',
    rationale: 'Guru rates a win for Arsenal as the likeliest result, at 44%.',
    factors: [
      {
        key: 'homeAdvantage',
        title: 'Home advantage',
        detail: 'Arsenal are at home',
        side: 'home',
        effectPoints: 8,
      },
    ],
    minute: null,
    addedMinute: null,
    current: null,
  };
}

/** At 1–1 in the 66th minute. */
export function buildLivePrediction(fields: Partial<Prediction> = {}): Prediction {
  return {
    ...buildPreMatchPrediction(),
    kind: 'live',
    cause: 'regeneration',
    pHome: 0.45,
    pDraw: 0.41,
    pAway: 0.14,
    xGoals: 3.1,
    xCorners: 13.8,
    xCards: 4.6,
    rationale:
      'At 1–1 with about 28 minutes left, Guru rates a win for Arsenal as the likeliest result, at 45%.',
    factors: [
      { key: 'pressure', title: 'Pressure', detail: '78 against 34', side: 'home', effectPoints: 9 },
      { key: 'shots', title: 'Shots', detail: '13 against 7', side: 'home', effectPoints: 5 },
      {
        key: 'strength',
        title: 'Team strength',
        detail: 'Man City rated higher',
        side: 'away',
        effectPoints: 3,
      },
      { key: 'form', title: 'Form', detail: '10 points against 9', side: null, effectPoints: 0 },
    ],
    minute: 66,
    addedMinute: 0,
    current: { homeScore: 1, awayScore: 1, corners: 10, cards: 3 },
    ...fields,
  };
}

function buildPoint(
  minute: number,
  homeScore: number,
  awayScore: number,
  pHome: number,
  pAway: number,
): ProbabilityPoint {
  const pDraw = 1 - pHome - pAway;
  return { minute, addedMinute: 0, playingMinute: minute, homeScore, awayScore, pHome, pDraw, pAway };
}

export function buildRegeneration(fields: Partial<Regeneration> = {}): Regeneration {
  return {
    state: 'available',
    limit: 5,
    usedCount: 2,
    availableAt: null,
    retryAfterSeconds: null,
    ...fields,
  };
}

function buildMatchPredictions(fields: Partial<MatchPredictions> = {}): MatchPredictions {
  return {
    pre: buildPreMatchPrediction(),
    live: buildLivePrediction(),
    history: [
      buildPoint(0, 0, 0, 0.44, 0.29),
      buildPoint(8, 0, 0, 0.46, 0.27),
      buildPoint(22, 0, 0, 0.4, 0.3),
      buildPoint(23, 0, 1, 0.18, 0.56),
      buildPoint(45, 0, 1, 0.14, 0.59),
      buildPoint(53, 0, 1, 0.16, 0.54),
      buildPoint(54, 1, 1, 0.39, 0.24),
      buildPoint(66, 1, 1, 0.45, 0.14),
    ],
    marketComparison: {
      pHome: 0.38,
      pDraw: 0.28,
      pAway: 0.34,
      agrees: true,
      valueOutcome: 'home',
      valueEdgePoints: 6,
    },
    regeneration: buildRegeneration(),
    ...fields,
  };
}

function buildBins(counts: number[]): RecordBin[] {
  return counts.map((count, index) => {
    const midpoint = count > 0 ? (index + 0.5) / 10 : null;
    return { from: index / 10, to: (index + 1) / 10, count, meanProbability: midpoint, hitRate: midpoint };
  });
}

function buildGuruRecord(fields: Partial<GuruRecord> = {}): GuruRecord {
  return {
    guru: {
      matchCount: 1000,
      correctRate: 0.52,
      bins: buildBins([60, 400, 1200, 580, 360, 220, 110, 58, 12, 0]),
    },
    market: {
      matchCount: 900,
      correctRate: 0.53,
      bins: buildBins([70, 380, 1050, 500, 320, 200, 110, 50, 20, 0]),
    },
    value: { count: 240, guruProbability: 0.41, marketProbability: 0.34, hitRate: 0.35 },
    backfilledCount: 0,
    firstKickoff: '2026-08-15T14:00:00.000Z',
    lastKickoff: '2027-01-09T15:00:00.000Z',
    ...fields,
  };
}

export const EMPTY_FORECASTER_RECORD = {
  matchCount: 0,
  correctRate: null,
  bins: buildBins(Array(10).fill(0)),
};

export function respondWithPredictions(fields?: Partial<MatchPredictions>): Handler {
  return respondWith<GetMatchPredictionsData, GetMatchPredictionsResponse>(
    'GET',
    '/matches/{id}/predictions',
    () => buildMatchPredictions(fields),
  );
}

export function respondToRegenerate(fields?: Partial<MatchPredictions>): Handler {
  return respondWith<RegeneratePredictionData, RegeneratePredictionResponse>(
    'POST',
    '/matches/{id}/regenerate',
    () => buildMatchPredictions(fields),
  );
}

export function respondWithGuruRecord(fields?: Partial<GuruRecord>): Handler {
  return respondWith<GetGuruRecordData, GetGuruRecordResponse>('GET', '/predictions/record', () =>
    buildGuruRecord(fields),
  );
}
