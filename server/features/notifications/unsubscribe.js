// The link in every notification email. It needs no sign-in, and says nothing of the app.
import { sql } from 'kysely';
import * as z from 'zod';
import { DISCREET_NAME } from '../../../src/utils/rules/notifications.js';
import { id } from '../../http/schemas.js';

/** @param {string} content */
const page = (content) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>${DISCREET_NAME}</title>
<style>
  main { max-width: 24rem; margin: 20vh auto 0; padding: 1rem; font: 1rem/1.5 system-ui; }
  button { padding: 0.75rem 1.5rem; font: inherit; }
</style>
<main>${content}</main>`;

const QUESTION = page(
  `<h1>Stop these emails?</h1><form method="post"><button>Unsubscribe</button></form>`,
);
const DONE = page(
  `<h1>You are unsubscribed</h1><p>You can turn these emails on again in the app's settings.</p>`,
);

const POLICY =
  "default-src 'none';style-src 'unsafe-inline';form-action 'self';frame-ancestors 'none'";

/**
 * @param {import('../../services/services.js').Services} services
 * @param {string} token
 */
const unsubscribe = ({ db }, token) =>
  sql`delete from channels where type = 'email'
    and user_id = (select user_id from notification_settings where unsubscribe_token = ${token})`.execute(
    db,
  );

/** @type {import('../../http/types.js').Routes} */
export async function unsubscribeRoutes(parent, services) {
  await parent.register(async (/** @type {typeof parent} */ app) => {
    // A mail program posts a form in either encoding (RFC 8058), and the address alone says it all.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

    const schema = { hide: true, params: z.object({ token: id }) };
    // Mail filters follow links, so only a POST changes anything.
    app.get('/unsubscribe/:token', { schema }, (_request, reply) =>
      reply.type('text/html').header('content-security-policy', POLICY).send(QUESTION),
    );
    app.post('/unsubscribe/:token', { schema }, async ({ params }, reply) => {
      await unsubscribe(services, params.token);
      return reply.type('text/html').send(DONE);
    });
  });
}
