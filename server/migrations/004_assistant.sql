-- Up Migration

-- One row is a question with its answer; the API shows it as two messages.
create table chat_exchanges (
  id uuid primary key default gen_random_uuid(),
  question_id uuid not null default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  match_id text collate "C" not null references matches on update cascade on delete cascade,
  question_text text not null,
  -- The topic and slots, from which the next question's follow-ups are resolved.
  parsed_question jsonb not null,
  answer jsonb not null,
  report_reason text check (report_reason in ('wrong', 'misunderstood', 'inappropriate')),
  created_at timestamptz not null
);
create index on chat_exchanges (user_id, match_id, sequence_number);
create index on chat_exchanges (match_id);
