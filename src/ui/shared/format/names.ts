const DEFAULT_LINE_LENGTH = 10;

/** The `numberOfLines` of a team name in a column of `lineLength` characters: 1 when its first word would split. */
export function countNameLines(name: string, lineLength = DEFAULT_LINE_LENGTH): number {
  const firstWordLength = name.indexOf(' ');
  return firstWordLength > 0 && firstWordLength <= lineLength ? 2 : 1;
}

export function getLongestWordLength(name: string): number {
  return Math.max(...name.split(/[ -]/).map(word => word.length));
}
