import { accountRoutes } from './routes.js';
import { eraseUnfinished } from './unfinished.js';

/** @type {import('../features.js').Feature} */
export const feature = { routes: { account: accountRoutes }, sweep: eraseUnfinished };
