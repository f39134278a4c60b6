import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import * as z from 'zod';
import { notFound } from './errors.js';
import { requireSignIn } from './features/auth/requireSignIn.js';
import { authRoutes } from './features/auth/routes.js';
import { blockRoutes } from './features/blocks/routes.js';
import { chatRoutes } from './features/chat/routes.js';
import { chatSocket } from './features/chat/socket.js';
import { discoverRoutes } from './features/discover/routes.js';
import { likeRoutes } from './features/likes/routes.js';
import { photoRoutes } from './features/photos/routes.js';
import { profileRoutes } from './features/profiles/routes.js';
import { replyWithError } from './http/errorReplies.js';
import { loggerOptions } from './http/logging.js';
import { securityHeaders } from './http/securityHeaders.js';
import { drainOnClose } from './http/shutdown.js';
import { webApp } from './http/webApp.js';
import { PACKET_BYTES } from './services/live.js';

/** @import { App, Routes } from './http/types.js' */
/** @import { Services } from './services/services.js' */

/** @type {Routes} */
function healthRoute(app, { db }) {
  const schema = {
    summary: 'Check that the database answers',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { config: { public: true }, schema }, async () => {
    await sql`select 1`.execute(db);
    return { status: /** @type {const} */ ('ok') };
  });
}

const PARTS = [
  drainOnClose,
  securityHeaders,
  requireSignIn,
  healthRoute,
  authRoutes,
  profileRoutes,
  photoRoutes,
  discoverRoutes,
  likeRoutes,
  blockRoutes,
  chatRoutes,
  chatSocket,
  webApp,
];

/**
 * @param {Services} services
 * @param {(app: App) => unknown} [extend] Runs before any route is added, so its hooks see them all.
 * @returns {Promise<App>}
 */
export async function buildApp(services, extend) {
  const app = Fastify({
    bodyLimit: PACKET_BYTES,
    requestTimeout: 5 * 60_000,
    trustProxy: services.config.trustProxy,
    logger: loggerOptions(services.print),
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply));

  // Many HTTP clients label every request as JSON, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, String(body), done),
  );

  await extend?.(app);
  for (const part of PARTS) await part(app, services);
  return app;
}
