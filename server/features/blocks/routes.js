import { noContent, otherMember } from '../../http/schemas.js';
import { inTransaction } from '../../services/database/transaction.js';
import { block } from './block.js';

/** @type {import('../../http/types.js').Routes} */
export function blockRoutes(app, services) {
  app.post(
    '/blocks',
    {
      schema: {
        summary: 'Block a member; the reply is the same whether or not they exist',
        body: otherMember,
        response: noContent,
      },
    },
    async ({ member, body }, reply) => {
      await inTransaction(services, (tx) =>
        block(tx, { fromId: member.userId, toId: body.userId }),
      );
      return reply.code(204).send();
    },
  );
}
