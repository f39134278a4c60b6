/** @import { Services } from '../services.js' */

/**
 * @typedef {Services & {afterCommit: (event: (services: Services) => unknown) => void}} Transaction
 *   The services, with `db` inside a transaction. A function that takes one is a step of a write.
 */

/**
 * Runs a write. Its steps name what must follow the commit, such as telling devices, so nothing is
 * announced that was rolled back and no caller has to remember it. A lone statement that nobody must
 * hear of needs none of this, and chat's socket handlers announce their own writes.
 * @template T
 * @param {Services} services
 * @param {(tx: Transaction) => Promise<T>} work
 */
export async function inTransaction(services, work) {
  /** @type {Parameters<Transaction['afterCommit']>[0][]} */
  const events = [];
  const result = await services.db
    .transaction()
    .execute((db) => work({ ...services, db, afterCommit: (event) => void events.push(event) }));

  for (const event of events) {
    try {
      await event(services);
    } catch (err) {
      // The write stands, so its reply must say so.
      services.log.error({ err }, 'after commit');
    }
  }
  return result;
}
