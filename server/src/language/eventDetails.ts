import type { MatchEvent } from '../matches/schemas.js';

export function isRedCard({ type, detail }: MatchEvent): boolean {
  return type === 'card' && /^(red|second yellow)\b/i.test(detail);
}

export function isOwnGoal({ type, detail }: MatchEvent): boolean {
  return type === 'goal' && /own goal/i.test(detail);
}

export function isPenalty({ type, detail }: MatchEvent): boolean {
  return type === 'goal' && /\(pen|^penalty$/i.test(detail);
}

/** Reads the name from "Yellow card: W. Morgan" or "H. Kane (penalty)". Empty when the feed gives none. */
export function getPlayerName({ detail }: MatchEvent): string {
  return detail
    .replace(/^(?:(?:yellow|red) card|second yellow|goal$|own goal$|penalty$):?/i, '')
    .replace(/\((?:penalty|pen|own goal)\)/i, '')
    .trim();
}
