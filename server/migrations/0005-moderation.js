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

  `create table suspensions (
    mailbox bytea primary key,
    reason text not null,
    created_at timestamptz(3) not null
  )`,
];
