// What a member wants to hear of, and where.
import { sql } from 'kysely';
import { invalid } from '../../errors.js';
import { checkSubscription } from './webPush.js';

/** @import { Device, NotificationSettings } from '../../../src/utils/rules/schemas/notifications.js' */
/** @import { Transaction } from '../../services/database/transaction.js' */
/** @import { Services } from '../../services/services.js' */

const DEFAULTS = { matches: true, messages: true, likes: true, email: false };

/**
 * @param {Services} services
 * @param {string} userId
 * @returns {Promise<NotificationSettings>}
 */
export async function readSettings({ db }, userId) {
  const saved = await db
    .selectFrom('notificationSettings')
    .select(['matches', 'messages', 'likes'])
    .select(
      sql`exists (select from channels where user_id = ${userId} and type = 'email')`.as('email'),
    )
    .where('userId', '=', userId)
    .$castTo()
    .executeTakeFirst();
  return { ...DEFAULTS, ...Object(saved) };
}

/**
 * @param {Transaction} tx
 * @param {string} userId
 * @param {Partial<NotificationSettings>} changes
 */
export async function changeSettings(tx, userId, { email, ...kinds }) {
  const { db } = tx;
  await db
    .insertInto('notificationSettings')
    .values({ userId, ...kinds })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId, ...kinds }))
    .execute();
  if (email) {
    const inbox = db.insertInto('channels').values({ userId, type: 'email' });
    await inbox.onConflict((conflict) => conflict.doNothing()).execute();
  } else if (email === false) {
    await db
      .deleteFrom('channels')
      .where('userId', '=', userId)
      .where('type', '=', 'email')
      .execute();
  }
  return readSettings(tx, userId);
}

/**
 * @param {Services} services
 * @param {string} token
 */
export const unsubscribe = ({ db }, token) =>
  sql`delete from channels where type = 'email'
    and user_id = (select user_id from notification_settings where unsubscribe_token = ${token})`.execute(
    db,
  );

/**
 * Makes this the one device of a sign-in, and takes it from any other.
 * @param {Transaction} tx
 * @param {{userId: string, sessionId: string}} member
 * @param {Device} device
 */
export async function registerDevice({ db, config }, { userId, sessionId }, device) {
  const { token, subscription } = device;
  const address = token ?? subscription?.endpoint;
  if (!address || (token && subscription))
    throw invalid({ token: 'Send either a token or a subscription.' });
  if (subscription) checkSubscription(config, subscription);
  const type = subscription ? /** @type {const} */ ('web') : /** @type {const} */ ('fcm');
  const channel = { type, address, keys: subscription?.keys ?? null };

  // Two sign-ins that claim one address at once take turns.
  await sql`select pg_advisory_xact_lock(hashtext(${address}))`.execute(db);
  await db
    .deleteFrom('channels')
    .where('address', '=', address)
    .where('sessionId', '<>', sessionId)
    .execute();
  await db
    .insertInto('channels')
    .values({ userId, sessionId, ...channel })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(channel))
    .execute();
}

/**
 * @param {Services} services
 * @param {string} sessionId
 */
export const removeDevice = ({ db }, sessionId) =>
  db.deleteFrom('channels').where('sessionId', '=', sessionId).execute();
