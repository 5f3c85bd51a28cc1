export const FIRST_SCHEMA = [
  `create table secrets (name text primary key, value text not null)`,

  `create table accounts (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text not null,
    curator boolean not null default false,
    display_name text not null,
    bio text not null default '',
    avatar_id uuid,
    anonymous_default boolean not null default false,
    sync_revision integer not null default 0,
    sync_bytes integer not null default 0,
    created_at timestamptz not null default now()
  )`,

  `create table sessions (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null references accounts on delete cascade,
    expires_at timestamptz not null
  )`,
  `create index on sessions (account_id)`,

  // A published recipe in any state. It has a queue position while a curator has something to decide.
  `create sequence queue_positions as integer`,
  `create table entries (
    id uuid primary key,
    creator_id uuid references accounts on delete cascade,
    request_id text,
    anonymous boolean not null,
    status text not null check (status in ('starter', 'pending', 'verified', 'rejected', 'takenDown', 'withdrawn')),
    recipe json not null,
    photos json not null,
    look_key text not null,
    queue_position integer,
    verified_by uuid references accounts on delete set null,
    reject_reason text,
    submitted_at timestamptz not null default now(),
    published_at timestamptz,
    unique (creator_id, request_id)
  )`,
  `create index on entries using hash (look_key)`,
  `create index on entries (queue_position) where queue_position is not null`,
  `create index on entries (verified_by) where verified_by is not null`,

  // What Discover shows, kept narrow so that searches read little. An anonymous entry has no creator here.
  `create table listings (
    position integer generated always as identity primary key,
    entry_id uuid not null unique references entries,
    credited_id uuid,
    sort_name text collate "C" not null,
    terms tsvector not null
  )`,
  `create index on listings (sort_name, position)`,
  `create index on listings (credited_id, position) where credited_id is not null`,
  `create index on listings using gin (terms) with (fastupdate = off)`,
  `alter table listings alter terms set statistics 1000`,
  `create table tags (name text collate "C" primary key, uses integer not null)`,

  `create table removal_requests (
    id integer generated always as identity primary key,
    entry_id uuid not null references entries on delete cascade,
    reason text not null,
    contact text not null,
    created_at timestamptz not null default now(),
    unique (entry_id, reason, contact)
  )`,

  // Each row owns two files. It is a draft before they are written, and discarded until they are deleted.
  `create table media (
    id uuid primary key,
    purpose text not null check (purpose in ('draft', 'upload', 'entry', 'avatar', 'discarded')),
    owner_id uuid references accounts on delete set null,
    entry_id uuid references entries on delete set null,
    bundled_name text,
    digest text,
    width integer not null,
    height integer not null,
    bytes integer not null,
    touched_at timestamptz not null default now(),
    unique (owner_id, digest)
  )`,
  `create index on media (entry_id) where entry_id is not null`,
  `create index on media (id) where purpose = 'discarded'`,

  // Synced records, as the JSON text that the app sent. No data marks a deletion.
  `create table records (
    account_id uuid not null references accounts on delete cascade,
    kind text not null,
    id text not null,
    revision integer not null,
    data text,
    media_ids uuid[] not null,
    primary key (account_id, kind, id),
    unique (account_id, revision)
  )`,
  `create index on records using gin (media_ids)`,

  // The changes that were applied, so that one sent again is not taken for a conflict.
  `create table sync_receipts (
    account_id uuid not null references accounts on delete cascade,
    digest text not null,
    revision integer not null,
    created_at timestamptz not null default now(),
    primary key (account_id, digest)
  )`,
];
