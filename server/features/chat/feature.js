import { activeMatchesOf } from '../../people/matches.js';
import { everyMessageOf } from './messages.js';
import { chatRoutes } from './routes.js';
import { chatSocket } from './socket.js';

/** @type {import('../features.js').Feature} */
export const feature = {
  // The socket checks sign-in for itself.
  routes: { member: chatRoutes, public: chatSocket },
  exported: {
    matches: ({ db }, userId) =>
      activeMatchesOf(db, userId)
        .select(['id', 'otherId', 'createdAt'])
        .orderBy('createdAt')
        .execute(),
    messages: everyMessageOf,
  },
};
