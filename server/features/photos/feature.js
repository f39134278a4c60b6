import { photoRoutes } from './routes.js';
import { purgeUnattachedPhotos } from './storage.js';

/** @type {import('../features.js').Feature} */
export const feature = { routes: { member: photoRoutes }, sweep: purgeUnattachedPhotos };
