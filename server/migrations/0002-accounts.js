export const STATEMENTS = [
  // Emails, mailboxes and networks are named by keyed hashes, so asking for a code leaves none behind.
  // An address's code follows from its seed and the server's key.
  `drop table sign_in_codes`,
  `create table sign_in_codes (
    email_hash text primary key,
    seed text not null,
    expires_at timestamptz(3) not null
  )`,

  // The tries that belong to whoever asked for a code.
  `create table code_requests (
    id uuid primary key,
    email_hash text not null,
    asker_hash text not null,
    tries_left integer not null,
    expires_at timestamptz(3) not null
  )`,
  `create index on code_requests (email_hash)`,

  // One row for each use of an allowance that still counts.
  `create table allowance_uses (
    id uuid primary key default gen_random_uuid(),
    key text not null,
    request_id uuid,
    expires_at timestamptz(3) not null
  )`,
  `create index on allowance_uses (key, expires_at)`,
  `create index on allowance_uses (request_id)`,

  // Refreshes in the hour that began at counted_since.
  `alter table sessions
    add refreshes integer not null default 0,
    add counted_since timestamptz(3)`,

  // Kept only for accounts that have no profile.
  `alter table users add idle_since timestamptz(3)`,
  `update users
    set idle_since = greatest(created_at, (select max(renewed_at) from sessions where user_id = users.id))
    where not exists (select from profiles where user_id = users.id)`,
  `create index on users (idle_since) where idle_since is not null`,

  // credential_id and public_key are in base64url.
  `create table passkeys (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    credential_id text not null unique,
    public_key text not null,
    counter double precision not null,
    created_at timestamptz(3) not null
  )`,
  `create index on passkeys (user_id)`,
];
