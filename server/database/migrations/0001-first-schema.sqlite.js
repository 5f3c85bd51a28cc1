// The tables of the PostgreSQL schema beside this file, which has the comments. The driver reads values by the
// declared types boolean, json and timestamptz, and provides now() and gen_random_uuid().
export const FIRST_SCHEMA = [
  `create table secrets (name text primary key, value text not null)`,

  `create table accounts (
    id text primary key default (gen_random_uuid()),
    email text not null unique,
    password_hash text not null,
    curator boolean not null default false,
    display_name text not null,
    bio text not null default '',
    avatar_id text,
    anonymous_default boolean not null default false,
    sync_revision integer not null default 0,
    sync_bytes integer not null default 0,
    created_at timestamptz not null default (now())
  )`,

  `create table sessions (
    id text primary key default (gen_random_uuid()),
    account_id text not null references accounts on delete cascade,
    expires_at timestamptz not null
  )`,
  `create index sessions_by_account on sessions (account_id)`,

  `create table entries (
    id text primary key,
    creator_id text references accounts on delete cascade,
    request_id text,
    anonymous boolean not null,
    status text not null check (status in ('starter', 'pending', 'verified', 'rejected', 'takenDown', 'withdrawn')),
    recipe json not null,
    photos json not null,
    look_key text not null,
    queue_position integer,
    verified_by text references accounts on delete set null,
    reject_reason text,
    submitted_at timestamptz not null default (now()),
    published_at timestamptz,
    unique (creator_id, request_id)
  )`,
  `create index entries_by_look on entries (look_key)`,
  `create index entries_in_queue on entries (queue_position) where queue_position is not null`,
  `create index entries_by_verifier on entries (verified_by) where verified_by is not null`,

  `create table listings (
    position integer primary key autoincrement,
    entry_id text not null unique references entries,
    credited_id text,
    sort_name text not null,
    terms text not null
  )`,
  `create index listings_by_name on listings (sort_name, position, terms)`,
  `create index listings_by_creator on listings (credited_id, position) where credited_id is not null`,
  `create virtual table listing_terms using fts5 (
    terms, content = listings, content_rowid = position,
    tokenize = "ascii tokenchars '#@'", prefix = '1 2 3 4 5 6', detail = none, columnsize = 0
  )`,
  `create trigger listing_added after insert on listings begin
    insert into listing_terms (rowid, terms) values (new.position, new.terms);
  end`,
  `create trigger listing_removed after delete on listings begin
    insert into listing_terms (listing_terms, rowid, terms) values ('delete', old.position, old.terms);
  end`,
  `create trigger listing_changed after update on listings begin
    insert into listing_terms (listing_terms, rowid, terms) values ('delete', old.position, old.terms);
    insert into listing_terms (rowid, terms) values (new.position, new.terms);
  end`,
  `create table tags (name text primary key, uses integer not null)`,

  `create table removal_requests (
    id integer primary key autoincrement,
    entry_id text not null references entries on delete cascade,
    reason text not null,
    contact text not null,
    created_at timestamptz not null default (now()),
    unique (entry_id, reason, contact)
  )`,

  `create table media (
    id text primary key,
    purpose text not null check (purpose in ('draft', 'upload', 'entry', 'avatar', 'discarded')),
    owner_id text references accounts on delete set null,
    entry_id text references entries on delete set null,
    bundled_name text,
    digest text,
    width integer not null,
    height integer not null,
    bytes integer not null,
    touched_at timestamptz not null default (now()),
    unique (owner_id, digest)
  )`,
  `create index media_by_entry on media (entry_id) where entry_id is not null`,
  `create index media_discarded on media (id) where purpose = 'discarded'`,

  // The data comes last, so that reading the other columns does not page through it.
  `create table records (
    account_id text not null references accounts on delete cascade,
    kind text not null,
    id text not null,
    revision integer not null,
    media_ids json not null,
    data text,
    primary key (account_id, kind, id),
    unique (account_id, revision)
  )`,

  `create table sync_receipts (
    account_id text not null references accounts on delete cascade,
    digest text not null,
    revision integer not null,
    created_at timestamptz not null default (now()),
    primary key (account_id, digest)
  )`,
];
