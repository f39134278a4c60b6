import { sql } from 'kysely';

// Times keep milliseconds only, so that a JavaScript Date in a cursor finds its row exactly.
const STATEMENTS = [
  `create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    created_at timestamptz(3) not null
  )`,

  // Keyed by a hash: asking for a code leaves no address behind.
  `create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    expires_at timestamptz(3) not null,
    tries_left integer not null
  )`,

  `create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    last_used_hash text,
    renewed_at timestamptz(3) not null
  )`,
  `create index on sessions (user_id)`,

  `create table refresh_tokens (
    hash text primary key,
    session_id uuid not null references sessions on delete cascade,
    parent_hash text,
    created_at timestamptz(3) not null
  )`,
  `create index on refresh_tokens (session_id)`,

  // lat and lng are the centre of a grid cell. city is null when they came from the device.
  `create table profiles (
    user_id uuid primary key references users on delete cascade,
    last_active_at timestamptz(3) not null,
    location_updated_at timestamptz(3) not null,
    lat double precision not null,
    lng double precision not null,
    birth_date date not null,
    incognito boolean not null default false,
    intent text not null,
    ace_identities text[] not null,
    romantic_identities text[] not null default '{}',
    sex_attitudes text[] not null default '{}',
    display_name text not null,
    ace_other text,
    city text,
    bio text not null default ''
  )`,
  `create index profiles_by_activity on profiles (last_active_at, user_id)`,
  `create index profiles_by_place on profiles using gist (point(lng, lat))`,
  `create index profiles_by_birth on profiles (birth_date)`,
  // Without fastupdate, searches never have to scan a backlog of recent changes.
  `create index profiles_by_identity on profiles
    using gin (ace_identities, romantic_identities, sex_attitudes) with (fastupdate = off)`,

  `create table filters (
    user_id uuid primary key references users on delete cascade,
    intents text[] not null,
    ace_identities text[] not null,
    romantic_identities text[] not null,
    sex_attitudes text[] not null,
    age_min integer not null,
    age_max integer not null,
    max_distance_km integer
  )`,

  `create table photos (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    position integer,
    unattached_at timestamptz(3),
    check ((position is null) <> (unattached_at is null))
  )`,
  `create index on photos (user_id)`,
  `create index on photos (unattached_at) where unattached_at is not null`,

  // Files still to be removed. However a photo's row goes, its files follow, even after a crash.
  `create table discarded_photos (id uuid primary key)`,
  `create function discard_photo() returns trigger language plpgsql as $$
    begin
      insert into discarded_photos values (old.id);
      return null;
    end $$`,
  `create trigger discard_photo after delete on photos for each row execute function discard_photo()`,

  ...['likes', 'passes', 'blocks'].flatMap((table) => [
    `create table ${table} (
      from_id uuid not null references users on delete cascade,
      to_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null,
      primary key (from_id, to_id),
      check (from_id <> to_id)
    )`,
    `create index on ${table} (to_id, from_id)`,
  ]),

  // A like outlives its match's creation, because it is what lets a match see an incognito member.
  `alter table likes add answered boolean not null default false`,
  `create index likes_received on likes (to_id, created_at, from_id) where not answered`,
  `create index likes_sent on likes (from_id, created_at, to_id) where not answered`,

  // One row holds both sides' counters, so a message locks and rewrites a single row.
  `create table matches (
    id uuid primary key default gen_random_uuid(),
    user_a uuid not null references users on delete cascade,
    user_b uuid not null references users on delete cascade,
    created_at timestamptz(3) not null,
    active_at timestamptz(3) not null,
    ended_at timestamptz(3),
    last_seq integer not null default 0,
    unread_a integer not null default 0,
    unread_b integer not null default 0,
    unique (user_a, user_b),
    check (user_a < user_b)
  )`,
  `create index on matches (user_a, active_at, id)`,
  `create index on matches (user_b, active_at, id)`,
  `create index on matches (user_a) where ended_at is not null`,
  `create index on matches (user_b) where ended_at is not null`,
  `create index on matches (user_a) where unread_a > 0`,
  `create index on matches (user_b) where unread_b > 0`,

  // Each match twice, as each of its members sees it.
  `create view match_sides as
    select id, user_a as user_id, user_b as other_id, unread_a as unread,
      created_at, active_at, ended_at, last_seq from matches
    union all
    select id, user_b, user_a, unread_b, created_at, active_at, ended_at, last_seq from matches`,

  `create table messages (
    match_id uuid not null references matches on delete cascade,
    seq integer not null,
    sender_id uuid not null,
    id text not null,
    text text not null,
    sent_at timestamptz(3) not null,
    primary key (match_id, seq),
    unique (sender_id, id)
  )`,
];

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
