/** In the order that the builder lists them. */
export const KIND_BY_METRIC = {
  goals: 'count',
  shotsOn: 'count',
  shots: 'count',
  corners: 'count',
  pressure: 'intensity',
  momentum: 'intensity',
  possession: 'percentage',
  attacks: 'count',
  dangerousAttacks: 'count',
  cards: 'count',
  redCards: 'count',
  fouls: 'count',
  saves: 'count',
  winProbability: 'percentage',
  formPoints: 'form',
} as const;

type Metric = keyof typeof KIND_BY_METRIC;

export const MAX_NAME_LENGTH = 60;
export const MAX_CONDITION_COUNT = 6;
export const MAX_WINDOW_MIN = 30;
export const LAST_MINUTE = 120;
export const MIN_COOLDOWN_MIN = 5;
export const ONCE_PER_MATCH_COOLDOWN_MIN = 90;

const MAX_COUNT = 1000;
const MAX_LEVEL = 100;

interface Measurement {
  metric: Metric;
  op: string;
  relativeToOpponent?: boolean;
}

/** Two teams' percentages always add up to the same figure, so their total says nothing. */
export function allowsTotal(metric: Metric): boolean {
  return KIND_BY_METRIC[metric] !== 'percentage';
}

export function allowsRise(metric: Metric): boolean {
  return KIND_BY_METRIC[metric] !== 'form';
}

export function allowsWindow({ metric, op }: Measurement): boolean {
  const kind = KIND_BY_METRIC[metric];
  return kind === 'percentage' ? op === 'deltaGte' : kind !== 'form';
}

/** Momentum spans -100 to 100, so a rise or a lead in it can reach 200. */
export function getMaxValue({ metric, op, relativeToOpponent }: Measurement): number {
  if (metric === 'momentum' && (op === 'deltaGte' || relativeToOpponent)) return 2 * MAX_LEVEL;
  return ['count', 'form'].includes(KIND_BY_METRIC[metric]) ? MAX_COUNT : MAX_LEVEL;
}
