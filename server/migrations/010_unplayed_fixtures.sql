-- Up Migration

-- For src/feed/supersededFixtures.ts.
create index matches_unplayed_fixtures_index on matches (league_id) where source = 'resultsFile' and status = 'scheduled';
