-- Up Migration

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique check (email = lower(email)),
  tier text not null default 'free' check (tier in ('free', 'striker', 'guru')),
  followed_league_ids text[] not null default '{}',
  quiet_start time,
  quiet_end time,
  time_zone text not null default 'UTC',
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  push_device_id text unique,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table daily_usage (
  user_id uuid not null references users on delete cascade,
  day date not null,
  quota text not null check (quota in ('backtests', 'questions')),
  used_count integer not null check (used_count >= 0),
  primary key (user_id, day, quota)
);

-- Feed ids compare bytewise, which is faster than a language's collation and equal on every server.
create table leagues (
  id text collate "C" primary key,
  name text not null,
  country text not null,
  -- Null until the feed states one.
  tie_break text check (tie_break in ('goalDifference', 'headToHead'))
);

create table league_seasons (
  league_id text collate "C" not null references leagues,
  season text not null,
  points_adjustments jsonb,
  zones jsonb,
  primary key (league_id, season)
);

create table teams (
  id text collate "C" primary key,
  name text not null,
  code text,
  primary_color text,
  secondary_color text
);

create table matches (
  id text collate "C" primary key,
  source text not null check (source in ('feed', 'resultsFile')),
  league_id text collate "C" not null references leagues,
  season text not null,
  round text,
  home_id text collate "C" not null references teams,
  away_id text collate "C" not null references teams,
  kickoff timestamptz not null,
  status text not null check (status in ('scheduled', 'live', 'ht', 'finished', 'postponed', 'abandoned')),
  minute smallint,
  added_minute smallint,
  home_score smallint not null,
  away_score smallint not null,
  half_time_score jsonb,
  has_reached_half_time boolean not null,
  market jsonb,
  totals jsonb not null,
  events jsonb,
  updated_at timestamptz not null,
  received_at timestamptz not null
);
create index on matches (kickoff);
create index on matches (league_id, season);
create index on matches (league_id, kickoff);
create index on matches (home_id, kickoff);
create index on matches (away_id, kickoff);
create index matches_home_form_index on matches (home_id, league_id, kickoff) include (home_score, away_score)
  where status = 'finished';
create index matches_away_form_index on matches (away_id, league_id, kickoff) include (home_score, away_score)
  where status = 'finished';
create index matches_in_play_index on matches (kickoff) where status in ('live', 'ht');
-- For src/feed/supersededFixtures.ts.
create index matches_unplayed_fixtures_index on matches (league_id) where source = 'resultsFile' and status = 'scheduled';

-- Points from a team's last 5 finished matches in a league before a kickoff; null with fewer.
-- PL/pgSQL keeps the query's plan between calls, which a SQL function does not.
create function get_form_points(form_league_id text, team_id text, before_kickoff timestamptz)
returns integer language plpgsql stable parallel safe as $$
begin
  return (select case when count(*) = 5 then sum(case sign(margin) when 1 then 3 when 0 then 1 else 0 end) end
    from (
      (select kickoff, home_score - away_score as margin from matches
        where home_id = team_id and league_id = form_league_id and status = 'finished' and kickoff < before_kickoff
        order by kickoff desc limit 5)
      union all
      (select kickoff, away_score - home_score from matches
        where away_id = team_id and league_id = form_league_id and status = 'finished' and kickoff < before_kickoff
        order by kickoff desc limit 5)
      order by kickoff desc limit 5
    ) as recent_matches);
end
$$;

-- Each bytea holds two runs of little-endian Int16 values, one value per snapshot (src/timeline/packing.ts).
-- The tuple target keeps a 6 kB row inline and uncompressed, which is what a backtest scan needs.
create table match_timelines (
  match_id text collate "C" primary key references matches on update cascade on delete cascade,
  clock bytea not null,
  goals bytea,
  shots_on bytea,
  shots_off bytea,
  attacks bytea,
  dangerous_attacks bytea,
  corners bytea,
  yellow bytea,
  red bytea,
  fouls bytea,
  saves bytea,
  possession bytea,
  pressure bytea,
  momentum bytea,
  win_probability bytea
) with (toast_tuple_target = 8160);

create table alerts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null,
  rule jsonb not null,
  active boolean not null,
  -- Orders alerts that share a created_at value.
  sequence_number bigint generated always as identity,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on alerts (user_id);

create table pushes (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  match_id text collate "C" not null references matches on update cascade on delete cascade,
  state text not null default 'pending'
    check (state in ('pending', 'sent', 'quietHours', 'noDevice', 'expired', 'failed')),
  attempt_count smallint not null default 0,
  next_attempt_at timestamptz not null,
  created_at timestamptz not null,
  sent_at timestamptz
);
create index on pushes (user_id);
create index on pushes (match_id);
create index pushes_pending_index on pushes (match_id, next_attempt_at) where state = 'pending';

create table triggers (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  alert_id uuid not null references alerts on delete cascade,
  user_id uuid not null references users on delete cascade,
  match_id text collate "C" not null references matches on update cascade on delete cascade,
  push_id uuid not null references pushes on delete cascade,
  minute smallint not null,
  added_minute smallint not null,
  cooldown_min smallint not null,
  snapshot jsonb not null,
  retracted_at timestamptz,
  created_at timestamptz not null,
  unique (match_id, alert_id, minute, added_minute)
);
create index on triggers (user_id, sequence_number);
create index on triggers (alert_id, sequence_number);
create index on triggers (push_id);
