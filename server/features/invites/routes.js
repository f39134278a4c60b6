import * as z from 'zod';
import { INVITE_USES } from '../../../src/utils/rules/reports.js';
import { wholeNumber } from '../../../src/utils/rules/schemas/fields.js';
import { addList, pageOf } from '../../http/lists.js';
import { id, noContent } from '../../http/schemas.js';
import { inTransaction } from '../../services/database/transaction.js';
import { listInvites, makeInvite, withdrawInvite } from './invites.js';
import { invite } from './replies.js';

const url = '/moderation/invites';

/** @type {import('../../http/types.js').Routes} */
export function inviteRoutes(app, services) {
  app.post(
    url,
    {
      schema: {
        summary: 'Make an invitation, whose code `POST /profile` takes as `invite`',
        body: z.object({ uses: wholeNumber(INVITE_USES) }),
        response: { 201: invite.pick({ code: true }) },
      },
    },
    async ({ member, body }, reply) =>
      reply
        .code(201)
        .send(await inTransaction(services, (tx) => makeInvite(tx, member, body.uses))),
  );

  addList(app, services, {
    url,
    summary: 'Invitations with uses left',
    reply: pageOf(invite),
    read: (page) => listInvites(services, page),
  });

  app.delete(
    `${url}/:id`,
    {
      schema: { summary: 'Withdraw an invitation', params: z.object({ id }), response: noContent },
    },
    async ({ member, params }, reply) => {
      await inTransaction(services, (tx) => withdrawInvite(tx, member, params.id));
      return reply.code(204).send();
    },
  );
}
