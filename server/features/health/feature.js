import { sql } from 'kysely';
import * as z from 'zod';

/** @type {import('../../http/types.js').Routes} */
function healthRoute(app, { db }) {
  const schema = {
    summary: 'Check that the database answers',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { schema }, async () => {
    await sql`select 1`.execute(db);
    return { status: /** @type {const} */ ('ok') };
  });
}

/** @type {import('../features.js').Feature} */
export const feature = { routes: { public: healthRoute } };
