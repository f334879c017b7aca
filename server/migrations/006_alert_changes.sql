-- Up Migration

-- The transaction that last wrote the row, by which each API process finds changes (src/alerts/activeAlertCache.ts).
alter table alerts add column change_xid xid8 not null default pg_current_xact_id();
create index on alerts (change_xid);

create function set_change_xid() returns trigger language plpgsql as $$
begin
  new.change_xid := pg_current_xact_id();
  return new;
end
$$;
create trigger set_change_xid before update on alerts for each row execute function set_change_xid();
