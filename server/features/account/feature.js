import { accountRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = { routes: { account: accountRoutes } };
