import type { Metric } from '@data/api/generated/types.gen';
import type { IconName } from '@ui/shared/components/Icon';

export const METRIC_ICONS: Record<Metric, IconName> = {
  goals: 'soccer',
  shotsOn: 'bullseye-arrow',
  shots: 'shoe-cleat',
  corners: 'flag-triangle',
  pressure: 'gauge',
  momentum: 'chart-line-variant',
  possession: 'chart-donut',
  attacks: 'arrow-right-bold-outline',
  dangerousAttacks: 'fire',
  cards: 'cards',
  redCards: 'card',
  fouls: 'whistle-outline',
  saves: 'hand-back-right-outline',
  winProbability: 'percent-outline',
  formPoints: 'trending-up',
};
