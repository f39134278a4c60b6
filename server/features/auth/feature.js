import { purgeExpiredCodes } from './codes.js';
import { authRoutes } from './routes.js';
import { purgeIdleSessions } from './sessions.js';

/** @type {import('../features.js').Feature} */
export const feature = {
  routes: { public: authRoutes },
  async sweep(services) {
    await purgeExpiredCodes(services);
    await purgeIdleSessions(services);
  },
};
