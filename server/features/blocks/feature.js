import { blockRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = { routes: { member: blockRoutes } };
