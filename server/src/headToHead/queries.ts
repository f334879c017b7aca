import type { Queryable } from '../database/database.js';
import { STORED_MATCH_SELECT_LIST, type StoredMatch } from '../matches/storedMatch.js';
import type { Venue } from './schemas.js';

const MAX_MEETING_COUNT = 100;

/** The finished matches between the fixture's teams before its kickoff, in any competition, newest first. */
export async function listEarlierMeetings(
  database: Queryable,
  fixture: StoredMatch,
  venue: Venue,
): Promise<StoredMatch[]> {
  const { rows } = await database.query<StoredMatch>(
    `select ${STORED_MATCH_SELECT_LIST}
       from matches
      where status = 'finished' and kickoff < $3
        and ((home_id = $1 and away_id = $2 and $4 <> 'away') or (home_id = $2 and away_id = $1 and $4 <> 'home'))
      order by kickoff desc
      limit $5`,
    [fixture.homeId, fixture.awayId, fixture.kickoff, venue, MAX_MEETING_COUNT],
  );
  return rows;
}
