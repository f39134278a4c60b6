import { sql } from 'kysely';

/** @type {import('kysely').RawBuilder<number>} PostgreSQL's own estimate, which costs nothing to read. */
export const MEMBER_COUNT = sql`(select reltuples from pg_class where oid = 'profiles'::regclass)`;
