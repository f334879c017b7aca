import { getSummary } from '../alerts/summary.js';
import { formatMatchTime, type MatchTime } from '../timeline/matchClock.js';
import type { TeamSide } from '../timeline/timeline.js';
import type { TriggerSnapshot } from '../triggers/schemas.js';

export interface PushTrigger extends MatchTime {
  id: string;
  alertName: string;
  snapshot: TriggerSnapshot;
}

/** Keeps the payload under the gateways' limit of 4,096 bytes. */
const MAX_LISTED_TRIGGER_COUNT = 3;

export function composePushText(
  teamNames: Record<TeamSide, string>,
  triggers: [PushTrigger, ...PushTrigger[]],
): { title: string; body: string } {
  const [firstTrigger] = triggers;
  const { homeScore, awayScore } = firstTrigger.snapshot;
  const lines = triggers.slice(0, MAX_LISTED_TRIGGER_COUNT).map(({ alertName, snapshot: { side, rule } }) => {
    const team = side ? ` (${teamNames[side]})` : '';
    return `${alertName}${team}: ${getSummary(rule)}`;
  });
  if (triggers.length > lines.length) lines.push(`and ${triggers.length - lines.length} more`);
  return {
    title: `${teamNames.home} ${homeScore}–${awayScore} ${teamNames.away} · ${formatMatchTime(firstTrigger)}`,
    body: lines.join('\n'),
  };
}
