import { publishActivity } from '../../people/activity.js';
import { discoverRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = { routes: { member: discoverRoutes }, sweep: publishActivity };
