const MAX_WRAPPING_WORD_LENGTH = 10;

/** The `numberOfLines` of a team name in a narrow column: 1 when a second line could split its first word. */
export function countNameLines(name: string): number {
  const firstWordLength = name.indexOf(' ');
  return firstWordLength > 0 && firstWordLength <= MAX_WRAPPING_WORD_LENGTH ? 2 : 1;
}
