/** @import { FastifyBaseLogger, FastifyInstance, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault } from 'fastify' */
/** @import { ZodTypeProvider } from 'fastify-type-provider-zod' */

/** @typedef {FastifyInstance<RawServerDefault, RawRequestDefaultExpression, RawReplyDefaultExpression, FastifyBaseLogger, ZodTypeProvider>} App */

/** @typedef {(app: App, services: import('../services/services.js').Services) => void | Promise<void>} Routes */

export {};
