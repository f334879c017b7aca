export const NO_BREAK_SPACE = '\u00a0';

/** Keeps a comparison such as "corners ≥ 8" on one line. */
export function joinComparisons(text: string): string {
  return text.replace(/ ([≥≤=]) /g, `${NO_BREAK_SPACE}$1${NO_BREAK_SPACE}`);
}
