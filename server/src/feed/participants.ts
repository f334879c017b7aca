import type { Transaction } from '../database/database.js';
import type { MatchUpdate } from './matchUpdate.js';

// Each statement skips unchanged rows before `on conflict`, which would lock them and so serialize
// the updates of every match in a league. Rows are written in key order to avoid deadlocks.

const UPSERT_LEAGUES_SQL = `
  insert into leagues (id, name, country, tie_break)
  select id, input.name, input.country, coalesce(input."tieBreak", stored.tie_break)
    from jsonb_to_recordset($1) as input (id text, name text, country text, "tieBreak" text, "isFromFeed" boolean)
    left join leagues as stored using (id)
   where stored.id is null or input."isFromFeed" and (stored.name, stored.country, stored.tie_break)
         is distinct from (input.name, input.country, coalesce(input."tieBreak", stored.tie_break))
   order by id
  on conflict (id) do update set name = excluded.name, country = excluded.country, tie_break = excluded.tie_break`;

const UPSERT_SEASONS_SQL = `
  insert into league_seasons (league_id, season, points_adjustments, zones)
  select input.id, input.season, coalesce(input."pointsAdjustments", stored.points_adjustments),
         coalesce(input.zones, stored.zones)
    from jsonb_to_recordset($1) as input (id text, season text, "pointsAdjustments" jsonb, zones jsonb)
    left join league_seasons as stored on stored.league_id = input.id and stored.season = input.season
   where (stored.points_adjustments, stored.zones) is distinct from
         (coalesce(input."pointsAdjustments", stored.points_adjustments), coalesce(input.zones, stored.zones))
   order by 1, 2
  on conflict (league_id, season) do update set points_adjustments = excluded.points_adjustments, zones = excluded.zones`;

const UPSERT_TEAMS_SQL = `
  insert into teams (id, name, code, primary_color, secondary_color)
  select id, merged.*
    from jsonb_to_recordset($1)
         as input (id text, name text, code text, "primaryColor" text, "secondaryColor" text, "isFromFeed" boolean)
    left join teams as stored using (id),
    lateral (select input.name, coalesce(input.code, stored.code) as code,
                    coalesce(input."primaryColor", stored.primary_color) as primary_color,
                    coalesce(input."secondaryColor", stored.secondary_color) as secondary_color) as merged
   where stored.id is null or input."isFromFeed"
         and (stored.name, stored.code, stored.primary_color, stored.secondary_color)
         is distinct from (merged.name, merged.code, merged.primary_color, merged.secondary_color)
   order by id
  on conflict (id) do update set name = excluded.name, code = excluded.code,
    primary_color = excluded.primary_color, secondary_color = excluded.secondary_color`;

/** One JSON row per key; later rows override the fields of earlier ones. */
function serializeDistinctRows<Row extends object>(rows: Row[], getKey: (row: Row) => string): string {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) rowsByKey.set(getKey(row), { ...rowsByKey.get(getKey(row)), ...row });
  return JSON.stringify([...rowsByKey.values()]);
}

/** Stores the updates' leagues and teams. A results file adds them but never renames them. */
export async function saveParticipants(transaction: Transaction, updates: MatchUpdate[]): Promise<void> {
  const leagues = updates.map(({ source, record }) => ({
    ...record.league,
    season: record.season,
    isFromFeed: source === 'feed',
  }));
  const teams = updates.flatMap(({ source, record }) =>
    [record.home, record.away].map(team => ({ ...team, isFromFeed: source === 'feed' })),
  );
  await transaction.query({ name: 'upsert-leagues', text: UPSERT_LEAGUES_SQL }, [
    serializeDistinctRows(leagues, league => league.id),
  ]);
  await transaction.query({ name: 'upsert-teams', text: UPSERT_TEAMS_SQL }, [
    serializeDistinctRows(teams, team => team.id),
  ]);

  const seasons = leagues.filter(league => league.pointsAdjustments ?? league.zones);
  if (seasons.length === 0) return;
  await transaction.query({ name: 'upsert-seasons', text: UPSERT_SEASONS_SQL }, [
    serializeDistinctRows(seasons, ({ id, season }) => `${id}\n${season}`),
  ]);
}
