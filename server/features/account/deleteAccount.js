import { endMatches } from '../../people/endMatches.js';
import { forgetCode } from '../auth/spendCode.js';
import { removeDiscardedFiles } from '../photos/storage.js';

/**
 * Erases a member. Every row that names them goes with their `users` row.
 * @param {import('../../services/database/transaction.js').Transaction} tx
 * @param {string} userId
 */
export async function deleteAccount(tx, userId) {
  // Locked first, so that no match can be made after the list of those to tell is read.
  const user = await tx.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return;
  await endMatches(tx, userId);
  await forgetCode(tx, user.email);
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  tx.afterCommit(({ live }) => live.dropMember(userId));
  tx.afterCommit(removeDiscardedFiles);
}
