import type { AlertRule } from '@data/api/generated/types.gen';
import { METRIC_ICONS } from './metricIcons';

export const ALERT_TEMPLATES = [
  {
    id: 'latePressure',
    icon: METRIC_ICONS.pressure,
    rule: { conditions: [{ metric: 'pressure', side: 'either', op: 'gte', value: 70 }], minuteFrom: 60 },
  },
  {
    id: 'favouriteInTrouble',
    icon: 'trending-down',
    rule: {
      conditions: [{ metric: 'goals', side: 'underdog', op: 'gte', value: 1, relativeToOpponent: true }],
      minuteFrom: 70,
    },
  },
  {
    id: 'cornerRush',
    icon: METRIC_ICONS.corners,
    rule: { conditions: [{ metric: 'corners', side: 'either', op: 'gte', value: 3, windowMin: 10 }] },
  },
  {
    id: 'heatedFirstHalf',
    icon: METRIC_ICONS.cards,
    rule: { conditions: [{ metric: 'cards', side: 'total', op: 'gte', value: 4 }], minuteTo: 45 },
  },
] as const satisfies { id: string; icon: string; rule: Partial<AlertRule> }[];
