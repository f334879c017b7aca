import type { Metric } from '../../alerts/metrics.js';

interface MetricTraits {
  /** The metric in an alert's name. */
  label: string;
  /** "Over 5" is 6 or more for a count and 5 or more for a level. */
  scale: 'count' | 'level';
  /** The side to use when the prompt names none. */
  defaultSide: 'total' | 'either';
  /** Thresholds for "lots of" and "few", over a whole match on the default side. */
  high: number;
  low: number;
}

const COUNT = { scale: 'count', defaultSide: 'total' } as const;
const LEVEL = { scale: 'level', defaultSide: 'either' } as const;

export const TRAITS_BY_METRIC: Record<Metric, MetricTraits> = {
  goals: { ...COUNT, label: 'goals', high: 4, low: 1 },
  shotsOn: { ...COUNT, label: 'shots on target', high: 10, low: 2 },
  shots: { ...COUNT, label: 'shots', high: 22, low: 8 },
  attacks: { ...COUNT, label: 'attacks', high: 170, low: 80 },
  dangerousAttacks: { ...COUNT, label: 'dangerous attacks', high: 90, low: 35 },
  corners: { ...COUNT, label: 'corners', high: 10, low: 3 },
  cards: { ...COUNT, label: 'cards', high: 5, low: 1 },
  redCards: { ...COUNT, label: 'red card', high: 2, low: 0 },
  fouls: { ...COUNT, label: 'fouls', high: 25, low: 10 },
  saves: { ...COUNT, label: 'saves', high: 8, low: 2 },
  formPoints: { scale: 'count', defaultSide: 'either', label: 'form', high: 10, low: 4 },
  pressure: { ...LEVEL, label: 'pressure', high: 70, low: 30 },
  momentum: { ...LEVEL, label: 'momentum', high: 50, low: 10 },
  possession: { ...LEVEL, label: 'possession', high: 65, low: 35 },
  winProbability: { ...LEVEL, label: 'win chance', high: 70, low: 30 },
};
