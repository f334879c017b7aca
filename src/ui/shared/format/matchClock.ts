/** "67′" or "45+2′" */
export function formatMinute(minute: number, addedMinute?: number | null): string {
  return addedMinute ? `${minute}+${addedMinute}′` : `${minute}′`;
}

/** "2–1" */
export function formatScore(homeScore: number, awayScore: number): string {
  return `${homeScore}–${awayScore}`;
}
