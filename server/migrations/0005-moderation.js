export const STATEMENTS = [
  // Kept here, and not in the data folder, so that it lasts exactly as long as the hashes made with it.
  `create table mailbox_key (key bytea not null)`,
  `insert into mailbox_key values (uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()))`,

  // A keyed hash of an address without its +tag.
  `create function mailbox_of(email text) returns bytea language sql stable as $$
    select sha256(key || sha256(key || convert_to(regexp_replace(email, '\\+[^@]*@', '@'), 'UTF8')))
    from mailbox_key $$`,

  `alter table users add mailbox bytea`,
  `update users set mailbox = mailbox_of(email)`,
  `alter table users alter mailbox set not null`,
  `create index on users (mailbox)`,
  `create function set_mailbox() returns trigger language plpgsql as $$
    begin
      new.mailbox = mailbox_of(new.email);
      return new;
    end $$`,
  `create trigger set_mailbox before insert on users
    for each row when (new.mailbox is null) execute function set_mailbox()`,

  // member_id is the account that the moderator acted on. It may be gone.
  `create table suspensions (
    mailbox bytea primary key,
    reason text not null,
    created_at timestamptz(3) not null,
    member_id uuid not null
  )`,
  `create index on suspensions (created_at, member_id)`,
  `alter table profiles add photo_removed_for text`,

  // `named` is a hash of the id or address that was given. With no such member, to_mailbox is null.
  `create table mailbox_blocks (
    id uuid primary key default gen_random_uuid(),
    from_mailbox bytea not null,
    to_mailbox bytea,
    named bytea not null,
    is_by_address boolean not null default false,
    label text,
    created_at timestamptz(3) not null,
    unique (from_mailbox, named)
  )`,
  // 0.1 kept no names. Today's name stands in, unless that member had hidden from the blocker.
  `insert into mailbox_blocks (from_mailbox, to_mailbox, named, label, created_at)
    select blocker.mailbox, blocked.mailbox, mailbox_of(to_id::text), display_name, blocks.created_at
    from blocks
      join users as blocker on blocker.id = from_id
      join users as blocked on blocked.id = to_id
      left join profiles on user_id = to_id
        and (not incognito or exists (
          select from likes where (likes.from_id, likes.to_id) = (blocks.to_id, blocks.from_id)))
        and not exists (
          select from blocks as theirs
          where (theirs.from_id, theirs.to_id) = (blocks.to_id, blocks.from_id)
            and theirs.created_at < blocks.created_at)
    on conflict do nothing`,
  `drop table blocks`,
  `alter table mailbox_blocks rename to blocks`,
  `create index on blocks (from_mailbox, to_mailbox)`,
  `create index on blocks (from_mailbox, created_at, id)`,

  // A block now covers the other accounts on a mailbox, and no match may stand across a block.
  `update matches set ended_at = now()
    from users as a, users as b, blocks
    where ended_at is null and a.id = user_a and b.id = user_b
      and (from_mailbox, to_mailbox) in ((a.mailbox, b.mailbox), (b.mailbox, a.mailbox))`,

  // A match that a suspension ended keeps its messages, so that it can be resumed.
  `alter table matches add is_paused boolean not null default false`,

  // Each member's sealed copy of a chat's end. It must outlive the other's account, and a foreign
  // key to either would let an ending deadlock with a deletion.
  `create table ended_chats (
    user_id uuid not null,
    match_id uuid not null,
    other_id uuid not null,
    other_mailbox bytea not null,
    matched_at timestamptz(3) not null,
    ended_at timestamptz(3) not null,
    messages jsonb not null,
    primary key (match_id, user_id)
  )`,
  `create index on ended_chats (user_id, ended_at, match_id)`,
  `create index on ended_chats (ended_at)`,
  `create function seal_chats(ids uuid[]) returns void language sql as $$
    insert into ended_chats
    select user_id, side.id, other_id, mailbox, side.created_at, ended_at, (
      select coalesce(jsonb_agg(jsonb_build_object(
        'id', id, 'matchId', match_id, 'senderId', sender_id, 'text', text, 'seq', seq,
        'sentAt', to_char(sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
      ) order by seq), '[]')
      from messages where match_id = side.id and seq > side.last_seq - 50
    )
    from match_sides as side join users on users.id = other_id
    where side.id = any(ids) $$`,
  `select seal_chats(array(select id from matches where ended_at is not null))`,
  `delete from messages where match_id in (select id from matches where ended_at is not null)`,

  // What no foreign key erases with an account. Its blocks stay, but without the names.
  `create function forget_member() returns trigger language plpgsql as $$
    begin
      delete from ended_chats where user_id = old.id;
      update blocks set label = null
        where from_mailbox = old.mailbox and not exists (select from users where mailbox = old.mailbox);
      return null;
    end $$`,
  `create trigger forget_member after delete on users for each row execute function forget_member()`,

  // Outlives both accounts. The queue goes by rank (0 is urgent), and shows the report that leads each case.
  `create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null,
    reporter_mailbox bytea not null,
    reporter_joined_at timestamptz(3) not null,
    reported_id uuid not null,
    reported_mailbox bytea not null,
    reason text not null,
    note text not null,
    additions jsonb not null default '[]',
    profile jsonb,
    messages jsonb not null,
    state text not null default 'open',
    rank smallint not null default 1,
    leads_case boolean not null default false,
    created_at timestamptz(3) not null,
    closed_at timestamptz(3),
    check ((state = 'open') = (closed_at is null))
  )`,
  `create unique index on reports (reported_id, reporter_id) where state = 'open'`,
  `create index on reports (reported_id, created_at)`,
  `create index on reports (reported_mailbox) where state = 'open'`,
  `create index on reports (state, rank, created_at, id)`,
  `create index on reports (rank, created_at, id) where state = 'open' and leads_case`,
  `create index on reports (closed_at) where closed_at is not null`,

  // Evidence shares a photo's files, which are discarded when the last row that names them goes.
  `create table evidence_photos (
    report_id uuid not null references reports on delete cascade,
    id uuid not null,
    primary key (report_id, id)
  )`,
  `create index on evidence_photos (id)`,
  `create view kept_photos as select id from photos union all select id from evidence_photos`,
  `create or replace function discard_photo() returns trigger language plpgsql as $$
    begin
      insert into discarded_photos
        select old.id where not exists (select from kept_photos where id = old.id)
        on conflict do nothing;
      return null;
    end $$`,
  `create trigger discard_photo after delete on evidence_photos
    for each row execute function discard_photo()`,

  `create table moderation_log (
    id uuid primary key default gen_random_uuid(),
    number integer generated by default as identity,
    moderator_id uuid not null,
    moderator text not null,
    action text not null,
    reason text not null,
    member_id uuid,
    mailbox bytea,
    report_id uuid,
    created_at timestamptz(3) not null
  )`,
  `create index on moderation_log (created_at, number)`,
  `create index on moderation_log (mailbox)`,
  `create index on moderation_log (member_id)`,

  // When each moderator was last emailed, and when that last worked.
  `create table moderator_emails (
    mailbox bytea primary key,
    tried_at timestamptz(3) not null,
    sent_at timestamptz(3)
  )`,

  `create table invites (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    uses integer not null,
    uses_left integer not null,
    created_at timestamptz(3) not null
  )`,
];
