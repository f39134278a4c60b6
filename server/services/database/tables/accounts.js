/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} Tables
 * @property {{emailHash: string, codeHash: string, expiresAt: Date, triesLeft: number}} signInCodes
 * @property {{id: Generated<string>, userId: string, lastUsedHash: string | null, renewedAt: Date}} sessions
 * @property {{hash: string, sessionId: string, parentHash: string | null, createdAt: Date}} refreshTokens
 */

export {};
