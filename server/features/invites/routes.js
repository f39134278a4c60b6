import * as z from 'zod';
import { INVITE_USES } from '../../../src/utils/rules/reports.js';
import { wholeNumber } from '../../../src/utils/rules/schemas/fields.js';
import { id, noContent } from '../../http/schemas.js';
import { inTransaction } from '../../services/database/transaction.js';
import { addList } from '../moderation/readRoutes.js';
import { invite } from '../moderation/replies.js';
import { listInvites, makeInvite, withdrawInvite } from './invites.js';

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

  addList(app, services, { url, summary: 'Invitations with uses left', item: invite }, listInvites);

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
