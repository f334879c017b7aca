interface FeedEvent {
  minute: number;
  addedMinute: number;
  type: 'goal' | 'card' | 'sub' | 'var';
  side: 'home' | 'away';
  detail: string;
}

interface Score {
  home: number;
  away: number;
}

export type EventKind =
  | 'goal'
  | 'penaltyGoal'
  | 'ownGoal'
  | 'yellowCard'
  | 'secondYellowCard'
  | 'redCard'
  | 'substitution'
  | 'videoReview';

export interface DescribedEvent extends Omit<FeedEvent, 'detail'> {
  kind: EventKind;
  /** The player, or the feed's whole `detail` when it has no known form. */
  subject: string;
  replacedPlayer?: string;
  scoreAfter?: Score;
}

const DETAIL_FORMATS: { type: FeedEvent['type']; pattern: RegExp; kind: EventKind }[] = [
  { type: 'goal', pattern: /^(.*?) ?\(penalty\)$/i, kind: 'penaltyGoal' },
  { type: 'goal', pattern: /^(.*?) ?\(own goal\)$/i, kind: 'ownGoal' },
  { type: 'card', pattern: /^second yellow(?: card)?:? ?(.*)$/i, kind: 'secondYellowCard' },
  { type: 'card', pattern: /^red(?: card)?\b:? ?(.*)$/i, kind: 'redCard' },
  { type: 'card', pattern: /^yellow(?: card)?\b:? ?(.*)$/i, kind: 'yellowCard' },
  { type: 'sub', pattern: /^(.+?) for (.+)$/, kind: 'substitution' },
];

const DEFAULT_KINDS = { goal: 'goal', card: 'yellowCard', sub: 'substitution', var: 'videoReview' } as const;

function describeEvent({ detail, ...event }: FeedEvent): DescribedEvent {
  for (const { type, pattern, kind } of DETAIL_FORMATS) {
    const groups = type === event.type ? pattern.exec(detail) : null;
    if (groups) return { ...event, kind, subject: groups[1] ?? '', replacedPlayer: groups[2] };
  }
  return { ...event, kind: DEFAULT_KINDS[event.type], subject: detail };
}

/**
 * Reads each event's `detail`. `events` are oldest first. The score never comes from counting events,
 * so goals get `scoreAfter` only when they add up to `currentScore`.
 */
export function describeEvents(events: readonly FeedEvent[], currentScore: Score): DescribedEvent[] {
  const score = { home: 0, away: 0 };
  const eventsWithScores = events.map(event => {
    if (event.type !== 'goal') return describeEvent(event);
    score[event.side] += 1;
    return { ...describeEvent(event), scoreAfter: { ...score } };
  });
  const isComplete = score.home === currentScore.home && score.away === currentScore.away;
  return isComplete ? eventsWithScores : events.map(describeEvent);
}
