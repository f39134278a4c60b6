import { endMatchesOf } from '../chat/matches.js';
import { removeDiscardedFiles } from '../photos/storage.js';
import { forgetCode } from './codes.js';

/**
 * Erases a member. Every row that names them goes with their `users` row.
 * @param {import('../../services/services.js').Services} services
 * @param {string} userId
 */
export async function deleteAccount(services, userId) {
  const ended = await services.db.transaction().execute(async (trx) => {
    // Locked first, so that no match can be made after the list of those to tell is read.
    const user = await trx
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return [];
    const matches = await endMatchesOf({ ...services, db: trx }, userId).execute();
    await forgetCode({ ...services, db: trx }, user.email);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return matches;
  });
  services.live.matchesEnded(ended);
  services.live.dropMember(userId);
  await removeDiscardedFiles(services);
}
