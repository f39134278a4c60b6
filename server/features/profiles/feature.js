import { profileRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = {
  routes: { member: profileRoutes },
  exported: {
    profiles: ({ db }, userId) =>
      db
        .selectFrom('profiles')
        .selectAll()
        .where('userId', '=', userId)
        .execute()
        // Its join number would tell how many have joined.
        .then((rows) => rows.map(({ joinNumber: _, ...profile }) => profile)),
  },
};
