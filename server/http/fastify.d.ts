// JSDoc cannot extend another module's interfaces, so these two additions are declared here.
import type { Member } from '../features/auth/accessTokens.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not `public`. */
    member: Member;
  }
  interface FastifyContextConfig {
    /** Needs no sign-in. */
    public?: boolean;
    /** Does not count towards the member's request limit. */
    unmetered?: boolean;
  }
}
