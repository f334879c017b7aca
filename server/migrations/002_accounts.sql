-- Up Migration

-- Null until the session first reads its account; kept to the day, so that reads rarely write.
alter table sessions add column last_used_on date;

create table magic_links (
  token_hash bytea primary key,
  email text not null,
  code_hash bytea not null,
  attempt_count smallint not null default 0,
  expires_at timestamptz not null
);
create index on magic_links (email);

create table sign_in_nonces (
  nonce_hash bytea primary key,
  expires_at timestamptz not null
);

create table identities (
  provider text not null check (provider in ('apple', 'google')),
  subject text not null,
  user_id uuid not null references users on delete cascade,
  encrypted_refresh_token text,
  primary key (provider, subject)
);
create index on identities (user_id);

-- The subject is an e-mail address, a user id or a network address.
create table rate_limit_counters (
  subject_hash bytea not null,
  name text not null,
  request_count integer not null,
  expires_at timestamptz not null,
  primary key (subject_hash, name)
);

create table subscriptions (
  store text not null check (store in ('apple', 'google')),
  id text not null,
  user_id uuid not null references users on delete cascade,
  tier text not null check (tier in ('striker', 'guru')),
  is_entitled boolean not null,
  will_renew boolean not null,
  expires_at timestamptz,
  -- A Play purchase token that a tier change superseded can still read as active.
  replaced_id text,
  -- The store offer for which the user's discount codes were last spent.
  redeemed_offer_id text,
  checked_at timestamptz not null,
  next_check_at timestamptz,
  failed_check_count smallint not null default 0,
  primary key (store, id)
);
create index on subscriptions (user_id);
create index on subscriptions (next_check_at) where next_check_at is not null;

create table downgrade_notices (
  user_id uuid primary key references users on delete cascade,
  alert_names text[] not null,
  is_dismissed boolean not null default false,
  is_mail_pending boolean not null default true,
  created_at timestamptz not null
);

create table discount_codes (
  user_id uuid not null references users on delete cascade,
  code text not null,
  tier text not null check (tier in ('striker', 'guru')),
  apple_redeem_url text,
  google_offer_id text,
  is_validated boolean not null default false,
  expires_at timestamptz not null,
  primary key (user_id, code),
  check (apple_redeem_url is not null or google_offer_id is not null)
);
