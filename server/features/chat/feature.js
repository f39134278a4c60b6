import { chatRoutes } from './routes.js';
import { chatSocket } from './socket.js';

/** @type {import('../features.js').Feature} */
export const feature = {
  // The socket checks sign-in for itself.
  routes: { member: chatRoutes, public: chatSocket },
};
