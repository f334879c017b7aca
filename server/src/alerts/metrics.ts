import type { StatName } from '../timeline/timeline.js';

export const METRIC_NAMES = [
  'goals',
  'shotsOn',
  'shots',
  'attacks',
  'dangerousAttacks',
  'corners',
  'cards',
  'redCards',
  'fouls',
  'saves',
  'pressure',
  'momentum',
  'possession',
  'winProbability',
  'formPoints',
] as const;
export type Metric = (typeof METRIC_NAMES)[number];

interface MetricDefinition {
  /** A count accumulates from 0, an intensity and a percentage are levels, and form is fixed at kickoff. */
  kind: 'count' | 'intensity' | 'percentage' | 'form';
  /** The metric is the sum of these stats. */
  stats: [] | [StatName] | [StatName, StatName];
  label: string;
}

export const METRICS: Record<Metric, MetricDefinition> = {
  goals: { kind: 'count', stats: ['goals'], label: 'goals' },
  shotsOn: { kind: 'count', stats: ['shotsOn'], label: 'shots on target' },
  shots: { kind: 'count', stats: ['shotsOn', 'shotsOff'], label: 'shots' },
  attacks: { kind: 'count', stats: ['attacks'], label: 'attacks' },
  dangerousAttacks: { kind: 'count', stats: ['dangerousAttacks'], label: 'dangerous attacks' },
  corners: { kind: 'count', stats: ['corners'], label: 'corners' },
  cards: { kind: 'count', stats: ['yellow', 'red'], label: 'cards' },
  redCards: { kind: 'count', stats: ['red'], label: 'red cards' },
  fouls: { kind: 'count', stats: ['fouls'], label: 'fouls' },
  saves: { kind: 'count', stats: ['saves'], label: 'saves' },
  pressure: { kind: 'intensity', stats: ['pressure'], label: 'pressure' },
  momentum: { kind: 'intensity', stats: ['momentum'], label: 'momentum' },
  possession: { kind: 'percentage', stats: ['possession'], label: 'possession' },
  winProbability: { kind: 'percentage', stats: ['winProbability'], label: 'win probability' },
  formPoints: { kind: 'form', stats: [], label: 'form points' },
};
