/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} Tables
 * @property {{fromId: string, toId: string, createdAt: Date}} blocks
 * @property {{mailbox: Buffer, reason: string, createdAt: Date}} suspensions
 */

export {};
