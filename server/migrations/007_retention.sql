-- Up Migration

-- One index for each rule in src/retention/tasks.ts.
create index on pushes (created_at);
create index on backtests (created_at);
create index on chat_exchanges (created_at);
create index on daily_usage (day);
create index on sessions (last_used_on, created_at);
create index on magic_links (expires_at);
create index on sign_in_nonces (expires_at);
create index on rate_limit_counters (expires_at);
create index on discount_codes (expires_at);
