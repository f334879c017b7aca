import type { Queryable } from '../database/database.js';
import type { MatchRecord } from '../matches/queries.js';
import { countShots } from '../matches/totals.js';
import { findTimelines } from '../timeline/queries.js';
import { findGoals } from './goalTimes.js';
import { listEarlierMeetings } from './queries.js';
import type { HeadToHead, Venue } from './schemas.js';
import { summarizeMeetings, type Meeting } from './summarizeMeetings.js';

/** Team A is the fixture's home team, and `venue` is seen from its side. */
export async function getHeadToHead(
  database: Queryable,
  { match, storedMatch }: MatchRecord,
  venue: Venue,
): Promise<HeadToHead> {
  const earlierMatches = await listEarlierMeetings(database, storedMatch, venue);
  const timelines = await findTimelines(
    database,
    earlierMatches.map(({ id }) => id),
    ['goals'],
  );

  const meetings = earlierMatches.map(
    ({ id, kickoff, homeId, homeScore, awayScore, events, totals }): Meeting => {
      const score = { home: homeScore, away: awayScore };
      const homeShots = countShots(totals.home);
      const awayShots = countShots(totals.away);
      return {
        matchId: id,
        kickoff,
        isTeamAHome: homeId === storedMatch.homeId,
        score,
        goals: findGoals(score, events, timelines.get(id)),
        shots:
          homeShots === undefined || awayShots === undefined
            ? undefined
            : { home: homeShots, away: awayShots },
      };
    },
  );
  return { teamA: match.home, teamB: match.away, venue, ...summarizeMeetings(meetings) };
}
