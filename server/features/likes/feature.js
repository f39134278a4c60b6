import { likeRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = { routes: { member: likeRoutes } };
