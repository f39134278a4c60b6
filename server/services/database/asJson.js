import { sql } from 'kysely';

/**
 * A value for a `jsonb` column. Left to the driver, a list would be sent as an SQL array.
 * @template T
 * @param {T} value
 * @returns {import('kysely').RawBuilder<T>}
 */
export const asJson = (value) => sql`${JSON.stringify(value)}::text::jsonb`;
