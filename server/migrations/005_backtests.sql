-- Up Migration

create table backtests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  alert_id uuid references alerts on delete set null,
  -- The alert as it was when the run was requested.
  draft jsonb not null,
  from_day date not null,
  to_day date not null,
  time_zone text not null,
  league_ids text[] not null,
  status text not null default 'queued' check (status in ('queued', 'running', 'done', 'failed')),
  match_count integer not null default 0,
  processed_count integer not null default 0,
  -- When the worker of a running backtest last reported progress.
  heartbeat_at timestamptz,
  result jsonb,
  failure text check (failure in ('timeout', 'error')),
  created_at timestamptz not null
);
create index on backtests (user_id);
create index on backtests (alert_id);
create index backtests_unfinished_index on backtests (created_at) where status in ('queued', 'running');
