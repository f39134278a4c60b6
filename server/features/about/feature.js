import { aboutRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = { routes: { public: aboutRoutes } };
