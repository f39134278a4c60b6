import { authenticate } from './accessTokens.js';

/** @param {import('fastify').FastifyRequest} request */
export const bearerToken = (request) =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

/**
 * Every route needs sign-in unless it says it is public. This runs before a body is read.
 * @type {import('../../http/types.js').Routes}
 */
export function requireSignIn(app, services) {
  app.decorateRequest('member');
  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.public) return;
    request.member = await authenticate(services, bearerToken(request));
    if (!config.unmetered) await services.limits.requests.spend(request.member.userId);
  });
}
