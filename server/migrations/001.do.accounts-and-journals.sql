create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null default now()
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  name text not null,
  signed_in_at timestamptz not null default now(),
  last_seen_at timestamptz not null default now()
);
create index on devices (user_id);

-- All that stays of a deleted account: enough to tell its other devices what happened.
create table deleted_account_tokens (token_hash bytea primary key);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

-- Tries counted across all instances, under a hash of what is tried and by whom.
create table attempts (
  subject_hash bytea primary key,
  count integer not null,
  resets_at timestamptz not null
);

create table journals (
  key uuid primary key default gen_random_uuid(),
  -- Chosen by the owner's device. A personal journal has none.
  couple_id uuid unique,
  -- A seat is emptied when its holder gives up their copy, and is never filled again.
  owner_id uuid references users,
  partner_id uuid references users,
  partner_seat_taken boolean not null default false,
  invite_hash bytea unique,
  invite_expires_at timestamptz,
  unlinked_at timestamptz,
  entitlement jsonb,
  version bigint not null default 0,
  text_size bigint not null default 0,
  photo_bytes bigint not null default 0
) with (fillfactor = 70);
create index on journals (owner_id);
create index on journals (partner_id);

create table records (
  journal_key uuid not null references journals on delete cascade,
  kind text collate "C" not null,
  id text collate "C" not null,
  version bigint not null,
  change_id text not null,
  -- Stamps and data are kept as the text that a pull sends. jsonb would also refuse "\u0000".
  updated_at text not null,
  deleted_at text collate "C",
  data text,
  photo_ids uuid[] not null,
  device_id text not null,
  earlier_change_ids text[] not null,
  primary key (journal_key, kind, id)
);
-- The condition is always true. It keeps the planner from taking this index for a look-up by id,
-- which it does when its statistics date from a time of small journals.
create index records_by_version on records (journal_key, version) where version > 0;
create index recently_deleted on records (deleted_at) where deleted_at is not null and data is not null;

create table photo_files (
  journal_key uuid not null references journals on delete cascade,
  photo_id uuid not null,
  size text not null,
  bytes integer not null,
  content_type text not null,
  stored_at timestamptz not null default now(),
  -- Until housekeeping has looked whether any record came to use it.
  on_trial boolean not null default true,
  primary key (journal_key, photo_id, size)
);
create index on photo_files (stored_at) where on_trial;

-- Paths in the media folder whose rows are gone, so that a crash cannot leave one behind.
create table discarded_paths (path text primary key);

-- See src/lib/restores.ts, which relies on this table being unlogged.
create unlogged table database_runs (run text primary key, home text not null);
