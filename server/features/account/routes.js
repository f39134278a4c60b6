import { deleteConfirmation } from '../../../src/utils/rules/schemas/account.js';
import { noContent } from '../../http/schemas.js';
import { inTransaction } from '../../services/database/transaction.js';
import { deleteAccount } from './deleteAccount.js';

/** @type {import('../../http/types.js').Routes} */
export function accountRoutes(app, services) {
  app.delete(
    '/me',
    { schema: { summary: 'Erase my account', body: deleteConfirmation, response: noContent } },
    async ({ member }, reply) => {
      await inTransaction(services, (tx) => deleteAccount(tx, member.userId));
      return reply.code(204).send();
    },
  );
}
