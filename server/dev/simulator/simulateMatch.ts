import { DateTime } from 'luxon';
import type { FeedMatch } from '../../src/feed/schemas.js';
import { SIMULATED_LEAGUES } from './catalog.js';
import { simulateMarket } from './market.js';
import { MatchEngine } from './matchEngine.js';
import { Random } from './random.js';
import type { Fixture } from './schedule.js';

export const ANNOUNCEMENT_LEAD_TIME = { days: 7 };

/** The record that a feed sends a week before kickoff. */
export function announceMatch(fixture: Fixture): FeedMatch {
  return {
    id: fixture.id,
    league: fixture.league,
    season: fixture.season,
    round: fixture.round,
    home: fixture.home.team,
    away: fixture.away.team,
    kickoff: fixture.kickoff.toISOString(),
    status: fixture.isPostponed ? 'postponed' : 'scheduled',
    market: simulateMarket(fixture),
    updatedAt: DateTime.fromJSDate(fixture.kickoff, { zone: 'utc' })
      .minus(ANNOUNCEMENT_LEAD_TIME)
      .toJSDate()
      .toISOString(),
  };
}

/** The finished match with all snapshots and events, like a line of a timeline file. */
export function simulateMatch(fixture: Fixture): FeedMatch {
  const { home, away, snapshots, events } = new MatchEngine(fixture).playMatch();
  return {
    ...announceMatch(fixture),
    status: 'finished',
    homeScore: home.counts.goals,
    awayScore: away.counts.goals,
    snapshots,
    events,
    updatedAt: DateTime.fromJSDate(fixture.kickoff).plus({ hours: 2 }).toJSDate().toISOString(),
  };
}

interface GenerationOptions {
  seed: string;
  count: number;
  /** Kickoffs are spread evenly from `from` to `to`; with equal values, all matches are simultaneous. */
  from: Date;
  to: Date;
}

/** Any number of finished matches between random clubs of each league, for benchmarks and tests. */
export function* generateMatches({ seed, count, from, to }: GenerationOptions): Generator<FeedMatch> {
  const random = new Random(seed);
  const kickoffIntervalMs = (to.getTime() - from.getTime()) / count;
  for (let index = 0; index < count; index++) {
    const { league, clubs } = random.pickItem(SIMULATED_LEAGUES);
    const home = random.pickItem(clubs);
    const away = random.pickItem(clubs.filter(club => club !== home));
    const kickoff = new Date(from.getTime() + index * kickoffIntervalMs);
    const season = String(kickoff.getUTCFullYear());
    yield simulateMatch({
      id: `sim-${seed}-${index}`,
      league,
      season,
      round: 1,
      home,
      away,
      kickoff,
      isPostponed: false,
    });
  }
}
