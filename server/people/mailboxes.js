// A mailbox is a keyed hash of an address without its +tag. Blocks and suspensions follow it.
import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */

/**
 * @param {string} email
 * @returns {RawBuilder<Buffer>}
 */
export const mailboxOf = (email) => sql`mailbox_of(${email})`;

/**
 * @param {string} userId
 * @returns {RawBuilder<Buffer>}
 */
export const mailboxOfMember = (userId) => sql`(select mailbox from users where id = ${userId})`;

/**
 * Locks every account on these mailboxes as `lockPair` does, so that no match can be made meanwhile.
 * @param {import('../services/database/transaction.js').Transaction} tx
 * @param {Buffer[]} mailboxes
 * @returns {Promise<string[][]>} The ids of the accounts on each.
 */
export async function lockMailboxes({ db }, mailboxes) {
  const accounts = await db
    .selectFrom('users')
    .select(['id', 'mailbox'])
    .where('mailbox', 'in', mailboxes)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return mailboxes.map((wanted) =>
    accounts.filter(({ mailbox }) => Buffer.compare(mailbox, wanted) === 0).map(({ id }) => id),
  );
}
