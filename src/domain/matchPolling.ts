export const POLL_INTERVAL_MS = 30_000;

const EARLY_POLL_MS = 60_000;
const LATE_KICKOFF_LIMIT_MS = 3 * 60 * 60_000;

interface PolledMatch {
  group: string;
  status: string;
  kickoff: string;
}

function isKickoffDue({ status, kickoff }: PolledMatch, now: number): boolean {
  const msSinceKickoff = now - Date.parse(kickoff);
  return status === 'scheduled' && msSinceKickoff >= -EARLY_POLL_MS && msSinceKickoff < LATE_KICKOFF_LIMIT_MS;
}

/** Polls while a match is live or due to kick off, and not at all otherwise. */
export function getPollInterval(matches: readonly PolledMatch[], now: number): number | false {
  return matches.some(match => match.group === 'live' || isKickoffDue(match, now)) && POLL_INTERVAL_MS;
}
