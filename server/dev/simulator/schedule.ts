import { DateTime, Duration } from 'luxon';
import { formatSeason } from '../../src/results/season.js';
import { SIMULATED_LEAGUES, type Club, type SimulatedLeague } from './catalog.js';
import { Random } from './random.js';

export interface Fixture {
  /** Also the seed of the match, so a fixture always plays out the same way. */
  id: string;
  league: SimulatedLeague['league'];
  season: string;
  round: number;
  home: Club;
  away: Club;
  kickoff: Date;
  isPostponed: boolean;
}

// Time is divided into slots. In each, two matches of one league kick off, and the leagues take turns.
// Negative slots are the history, at about one round a week. From slot 0 on, slots are shorter than a match,
// so some matches are always live.
const MATCHES_PER_SLOT = 2;
const SLOTS_PER_ROUND = 5 * SIMULATED_LEAGUES.length;
const HISTORY_SLOT_MS = Duration.fromObject({ minutes: 200 }).toMillis();
const SLOT_MS = Duration.fromObject({ minutes: 45 }).toMillis();
const HISTORY_ROUNDS_PER_YEAR = 52;
const ROUNDS_BEFORE_SLOT_ZERO = 18;
const SLOTS_BEFORE_EPOCH = 3 * SLOTS_PER_ROUND;
const POSTPONEMENT_INTERVAL_SLOTS = 13;
const SEASON_START_MONTH = 8;

const modulo = (dividend: number, divisor: number) => ((dividend % divisor) + divisor) % divisor;

function getSeasonAt(epoch: Date, seasonOffset: number): string {
  const { year, month } = DateTime.fromJSDate(epoch, { zone: 'utc' });
  const startYear = (month >= SEASON_START_MONTH ? year : year - 1) + seasonOffset;
  return formatSeason(startYear);
}

/** A double round robin by the circle method: the last club stays fixed while the others rotate. */
function pairClubs(clubs: Club[], roundIndex: number, matchIndex: number): Club[] {
  const rotatingCount = clubs.length - 1;
  const pair = [
    modulo(roundIndex + matchIndex, rotatingCount),
    matchIndex === 0 ? rotatingCount : modulo(roundIndex - matchIndex, rotatingCount),
  ].flatMap(clubIndex => clubs[clubIndex] ?? []);
  const isSecondLeg = roundIndex >= rotatingCount;
  const isAlternated = (matchIndex === 0 ? roundIndex % rotatingCount : matchIndex) % 2 === 1;
  return isSecondLeg === isAlternated ? pair : pair.reverse();
}

function listSlotFixtures(epoch: Date, slot: number, kickoff: Date): Fixture[] {
  const simulatedLeague = SIMULATED_LEAGUES[modulo(slot, SIMULATED_LEAGUES.length)];
  if (!simulatedLeague) return [];
  const { league, clubs } = simulatedLeague;
  const roundCount = 2 * (clubs.length - 1);
  const roundsSinceSeasonStart = Math.floor(slot / SLOTS_PER_ROUND) + ROUNDS_BEFORE_SLOT_ZERO;
  // Past seasons are followed by a break; future ones are not.
  const seasonLength = roundsSinceSeasonStart < 0 ? HISTORY_ROUNDS_PER_YEAR : roundCount;
  const roundIndex = modulo(roundsSinceSeasonStart, seasonLength);
  if (roundIndex >= roundCount) return [];

  const season = getSeasonAt(epoch, Math.floor(roundsSinceSeasonStart / seasonLength));
  const drawnClubs = new Random(league.id + season).shuffleItems(clubs);
  const firstIndex = MATCHES_PER_SLOT * Math.floor(modulo(slot, SLOTS_PER_ROUND) / SIMULATED_LEAGUES.length);
  const matchIndexes = [firstIndex, firstIndex + 1].filter(matchIndex => matchIndex < clubs.length / 2);
  return matchIndexes.flatMap(matchIndex => {
    const [home, away] = pairClubs(drawnClubs, roundIndex, matchIndex);
    if (!home || !away) return [];
    const id = `sim-${league.id}-${season.slice(0, 4)}-${roundIndex + 1}-${matchIndex + 1}`;
    const isPostponed = slot >= 0 && slot % POSTPONEMENT_INTERVAL_SLOTS === 0 && matchIndex > firstIndex;
    return { id, league, season, round: roundIndex + 1, home, away, kickoff, isPostponed };
  });
}

/** The fixtures with `from` < kickoff <= `to`, in kickoff order. At `epoch`, every league is in mid-season. */
export function listFixtures(epoch: Date, from: Date, to: Date): Fixture[] {
  const slotZeroTime = (Math.floor(epoch.getTime() / SLOT_MS) - SLOTS_BEFORE_EPOCH) * SLOT_MS;
  const getSlotDuration = (offset: number) => (offset < 0 ? HISTORY_SLOT_MS : SLOT_MS);
  const getSlotAt = (time: Date) => {
    const offset = time.getTime() - slotZeroTime;
    return Math.floor(offset / getSlotDuration(offset));
  };

  const fixtures: Fixture[] = [];
  for (let slot = getSlotAt(from) + 1; slot <= getSlotAt(to); slot++) {
    fixtures.push(...listSlotFixtures(epoch, slot, new Date(slotZeroTime + slot * getSlotDuration(slot))));
  }
  return fixtures;
}
