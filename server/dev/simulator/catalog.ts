import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { FeedMatch } from '../../src/feed/schemas.js';
import leagueRecords from './data/leagues.json' with { type: 'json' };
import surnamesByLanguage from './data/surnames.json' with { type: 'json' };
import { Random } from './random.js';

export interface Club {
  team: FeedMatch['home'];
  /** On the log scale of shot rates; the league's average is 0. */
  strength: number;
  /** Invented names: ten outfield starters from defence to attack, then the substitutes. */
  players: string[];
}

export interface SimulatedLeague {
  league: FeedMatch['league'];
  clubs: Club[];
}

type ClubRecord = Record<'leagueId' | 'name' | 'code' | 'primaryColor' | 'secondaryColor', string>;
type Language = keyof typeof surnamesByLanguage;

export const STARTER_COUNT = 10;
const SQUAD_SIZE = 15;
const INITIALS = [...'ABCDEFGHJKLMNPRST'];
const STRENGTH_RANGE = 0.46;

const clubRecords = parse<ClubRecord>(readFileSync(new URL('data/clubs.csv', import.meta.url)), {
  columns: true,
});

function generatePlayerNames(teamId: string, language: Language): string[] {
  const random = new Random(teamId);
  const surnames = random.shuffleItems(surnamesByLanguage[language]).slice(0, SQUAD_SIZE);
  return surnames.map(surname => `${random.pickItem(INITIALS)}. ${surname}`);
}

/** clubs.csv lists each league's strongest club first. The curve is convex: a few clubs are far ahead. */
function createClubs(leagueId: string, language: Language): Club[] {
  const records = clubRecords.filter(record => record.leagueId === leagueId);
  return records.map(({ name, code, primaryColor, secondaryColor }, index) => {
    const id = `${leagueId}-${code.toLowerCase()}`;
    const percentile = 1 - index / (records.length - 1);
    return {
      team: { id, name, code, primaryColor, secondaryColor },
      strength: STRENGTH_RANGE * (percentile ** 2 - 1 / 3),
      players: generatePlayerNames(id, language),
    };
  });
}

export const SIMULATED_LEAGUES: SimulatedLeague[] = leagueRecords.map(({ language, ...league }) => ({
  league: league as FeedMatch['league'],
  clubs: createClubs(league.id, language as Language),
}));
