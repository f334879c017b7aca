import { crc32 } from 'node:zlib';
import type { Team } from './schemas.js';

export interface TeamRow {
  id: string;
  name: string;
  code: string | null;
  primaryColor: string | null;
  secondaryColor: string | null;
}

const FALLBACK_COLORS = [
  ['#C8102E', '#FFFFFF'],
  ['#0B4EA2', '#FFFFFF'],
  ['#6CABDD', '#1C2C5B'],
  ['#0B7A3B', '#FFFFFF'],
  ['#FDB913', '#231F20'],
  ['#7A263A', '#95BFE5'],
  ['#F47A20', '#111827'],
  ['#5B2C8F', '#FFFFFF'],
  ['#132257', '#E5B93C'],
  ['#00838F', '#F8FAFC'],
] as const;

const CODE_LENGTH = 3;
const CLUB_ABBREVIATION = /^(A?FC|CF|SC|SV|AC|AS|\d+)$/;

/** "Arsenal" gives ARS, "Man City" MCI and "West Bromwich Albion" WBA. */
function deriveCode(name: string): string {
  const allWords = name.toUpperCase().match(/[\p{L}\p{N}]+/gu) ?? [name];
  const distinctWords = allWords.filter(word => !CLUB_ABBREVIATION.test(word));
  const words = (distinctWords.length > 0 ? distinctWords : allWords).slice(0, CODE_LENGTH);
  const letters = words.flatMap((word, index) =>
    Array.from(word).slice(0, index === words.length - 1 ? CODE_LENGTH : 1),
  );
  return letters.slice(0, CODE_LENGTH).join('');
}

/** Fills in a stable code and colours for a team whose feed gives none. */
export function toTeam({ id, name, code, primaryColor, secondaryColor }: TeamRow): Team {
  const fallbackColors = FALLBACK_COLORS[crc32(id) % FALLBACK_COLORS.length] ?? FALLBACK_COLORS[0];
  return {
    id,
    name,
    code: code ?? deriveCode(name),
    primaryColor: primaryColor ?? fallbackColors[0],
    secondaryColor: secondaryColor ?? fallbackColors[1],
  };
}

/** A SQL expression that reads a TeamRow from the `teams` row named `alias`. */
export function getTeamJsonSql(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'name', ${alias}.name, 'code', ${alias}.code,
    'primaryColor', ${alias}.primary_color, 'secondaryColor', ${alias}.secondary_color)`;
}
