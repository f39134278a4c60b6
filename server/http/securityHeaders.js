import helmet from '@fastify/helmet';

/** @type {import('./types.js').Routes} */
export async function securityHeaders(app) {
  await app.register(helmet, {
    // Tokens live in the page's storage, so no script but ours may run, and nothing may leave.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // Chromium counts a picture that is still loading as the page closes as a connection.
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        // React Native Web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-store');
  });
}
