export const STATEMENTS = [
  // Socket.IO's adapter passes events too long for a notification through here, and erases them within
  // a minute. Unlogged, so that they reach neither the write-ahead log nor a backup.
  `create unlogged table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz not null default now(),
    payload bytea not null
  )`,
];
