-- Up Migration

-- A league's predictions are stale while refreshed_revision is behind revision.
create table league_models (
  league_id text collate "C" primary key references leagues,
  revision integer not null default 1,
  refreshed_revision integer not null default 0,
  -- The ratings after every result of this revision; null until they are computed.
  ratings jsonb,
  record_tally jsonb
);

create table pre_match_predictions (
  match_id text collate "C" primary key references matches on update cascade on delete cascade,
  id uuid not null default gen_random_uuid(),
  -- Made after kickoff, so never frozen: it is recomputed when earlier results change.
  is_backfilled boolean not null,
  p_home double precision not null generated always as ((content -> 'pHome')::double precision) stored,
  p_draw double precision not null generated always as ((content -> 'pDraw')::double precision) stored,
  p_away double precision not null generated always as ((content -> 'pAway')::double precision) stored,
  forecast_hash text not null,
  forecast jsonb not null,
  content jsonb not null,
  created_at timestamptz not null
);

create table live_predictions (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  match_id text collate "C" not null references matches on update cascade on delete cascade,
  -- Null for the shared predictions that everyone sees.
  user_id uuid references users on delete cascade,
  cause text not null check (cause in ('kickoff', 'halfTime', 'goal', 'redCard', 'extraTime', 'regeneration')),
  state jsonb not null,
  content jsonb not null,
  created_at timestamptz not null,
  check ((user_id is not null) = (cause = 'regeneration'))
);
create index on live_predictions (match_id, user_id, sequence_number);
create index live_predictions_shared_index on live_predictions (match_id, sequence_number) where user_id is null;
create index on live_predictions (user_id);
