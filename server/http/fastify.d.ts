// JSDoc cannot extend another module's interfaces, so these two additions are declared here.
import type { Member } from '../features/auth/accessTokens.js';
import type { Scope } from './scopes.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route outside the public scope. */
    member: Member;
  }
  interface FastifyContextConfig {
    /** Set by the scope that the route was added to. */
    scope?: Scope;
    /** Does not count towards the member's request limit. */
    unmetered?: boolean;
    /** Is slow, and queues by itself, so it takes none of the member's turns. */
    hasOwnTurns?: boolean;
  }
}
