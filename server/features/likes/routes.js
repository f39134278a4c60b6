import * as z from 'zod';
import * as replies from '../../../src/utils/rules/schemas/replies.js';
import { noContent, otherMember, pageQuery } from '../../http/schemas.js';
import { readProfilePage } from '../../people/publicProfile.js';
import { like, pass, undoPass } from './decisions.js';
import { listLikes } from './lists.js';

/** @type {import('../../http/types.js').Routes} */
export function likeRoutes(app, services) {
  app.post(
    '/likes',
    {
      schema: {
        summary: 'Like a member; safe to repeat',
        body: otherMember,
        response: { 200: z.object({ match: replies.match.nullable() }) },
      },
    },
    async ({ member, body }) => ({
      match: await like(services, { fromId: member.userId, toId: body.userId }),
    }),
  );

  for (const direction of /** @type {const} */ (['received', 'sent'])) {
    app.get(
      `/likes/${direction}`,
      {
        schema: {
          summary: `Unanswered likes that I ${direction}, newest first`,
          querystring: pageQuery,
          response: { 200: replies.profilePage },
        },
      },
      ({ member: { userId }, query: { cursor } }) =>
        readProfilePage(services, { list: direction, viewerId: userId, cursor }, (after, limit) =>
          listLikes(services.db, userId, { direction, after, limit }),
        ),
    );
  }

  app.post(
    '/passes',
    {
      schema: {
        summary: 'Say "Not for me"; safe to repeat',
        body: otherMember,
        response: noContent,
      },
    },
    async ({ member, body }, reply) => {
      await pass(services, { fromId: member.userId, toId: body.userId });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/passes/:userId',
    { schema: { summary: 'Undo "Not for me"', params: otherMember, response: noContent } },
    async ({ member, params }, reply) => {
      await undoPass(services, { fromId: member.userId, toId: params.userId });
      return reply.code(204).send();
    },
  );
}
