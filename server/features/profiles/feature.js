import { profileRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = { routes: { member: profileRoutes } };
