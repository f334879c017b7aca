import type { Transaction } from '../database/database.js';
import { hasStarted } from '../matches/storedMatch.js';
import type { MatchChange } from './matchUpdate.js';

/** Some leagues play a pairing twice a season at one ground, so an earlier meeting counts only within this time. */
const MAX_DAYS_BROUGHT_FORWARD = 7;

function isNewOrStarting({ previous, current }: MatchChange): boolean {
  return !previous || (hasStarted(current.match.status) && !hasStarted(previous.match.status));
}

/**
 * Results files have no match ids, so a fixture that is played on another date arrives as a second match.
 * Deletes such unplayed fixtures in the leagues of `changes`, and returns their ids.
 */
export async function deleteSupersededFixtures(
  transaction: Transaction,
  changes: MatchChange[],
): Promise<Set<string>> {
  const leagueIds = new Set(changes.filter(isNewOrStarting).map(({ current }) => current.match.leagueId));
  if (leagueIds.size === 0) return new Set();
  const { rows } = await transaction.query<{ id: string }>(
    `delete from matches as fixture
      where league_id = any($1) and source = 'resultsFile' and status = 'scheduled'
        and exists (select from matches
                     where (league_id, season, home_id, away_id)
                           = (fixture.league_id, fixture.season, fixture.home_id, fixture.away_id)
                       and status in ('live', 'ht', 'finished')
                       and kickoff >= fixture.kickoff - make_interval(days => $2))
      returning id`,
    [[...leagueIds], MAX_DAYS_BROUGHT_FORWARD],
  );
  return new Set(rows.map(row => row.id));
}
