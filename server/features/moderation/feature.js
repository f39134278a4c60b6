import { mailboxOfMember } from '../../people/mailboxes.js';
import { consoleRoutes } from './console.js';
import { decisionRoutes } from './decisionRoutes.js';
import { readRoutes } from './readRoutes.js';

/** @type {import('../features.js').Feature} */
export const feature = {
  routes: {
    public: consoleRoutes,
    moderator(app, services) {
      readRoutes(app, services);
      decisionRoutes(app, services);
    },
  },
  notes: ({ config, publicUrl }) => [
    config.moderators.length === 0
      ? 'MODERATORS is not set, so nobody can read reports.'
      : `Moderators sign in at ${publicUrl() ?? ''}/moderate`,
  ],
  exported: {
    suspensions: ({ db }, userId) =>
      db
        .selectFrom('suspensions')
        .select(['reason', 'createdAt'])
        .where('mailbox', '=', mailboxOfMember(userId))
        .execute(),
  },
  notExported: { moderationLog: 'It names moderators, and would tell who reported a member.' },
};
