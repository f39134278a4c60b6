/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} Tables
 * @property {{id: Generated<string>}} devices
 */

export {};
