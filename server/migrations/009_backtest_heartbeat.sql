-- Up Migration

-- When the worker of a running backtest last reported progress.
alter table backtests add column heartbeat_at timestamptz;
