export const STATEMENTS = [
  // Browsers tie a subscription to this key, so it is kept with them, where every server finds it.
  `create table web_push_key (key bytea not null)`,
  `insert into web_push_key
    values (sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())))`,

  `create table notification_settings (
    user_id uuid primary key references users on delete cascade,
    matches boolean not null default true,
    messages boolean not null default true,
    likes boolean not null default true,
    unsubscribe_token uuid not null unique default gen_random_uuid(),
    emailed_at timestamptz(3)
  )`,

  // Where a member can be reached: the device of a sign-in, or their inbox once they choose email.
  `create table channels (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    type text not null check (type in ('fcm', 'web', 'email')),
    session_id uuid unique references sessions on delete cascade,
    address text unique,
    keys jsonb,
    check ((type = 'email') = (session_id is null))
  )`,
  `create index on channels (user_id)`,
  `create unique index on channels (user_id) where type = 'email'`,

  // The queue. A sent row has no due_at, and stays a while to hold back repeats.
  `create table notifications (
    id uuid primary key default gen_random_uuid(),
    channel_id uuid not null references channels on delete cascade,
    kind text not null check (kind in ('match', 'message', 'like')),
    match_id uuid references matches on delete cascade,
    liker_id uuid references users on delete cascade,
    queued_at timestamptz(3) not null,
    due_at timestamptz(3),
    sent_at timestamptz(3),
    tries integer not null default 0,
    unique (channel_id, kind, match_id)
  )`,
  `create index on notifications (match_id)`,
  `create unique index on notifications (liker_id, channel_id) where liker_id is not null`,
  `create index on notifications (due_at) where due_at is not null`,
];
