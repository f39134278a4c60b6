// The tables as Kysely sees them. The migrations explain each one.

/** @import { Generated } from 'kysely' */
/** @import { Filters } from '../../../src/utils/rules/schemas/filters.js' */
/** @import { AceIdentity, Intent, RomanticIdentity, SexAttitude } from '../../../src/utils/rules/vocabulary.js' */

/** @typedef {{fromId: string, toId: string, createdAt: Date}} Gesture */

/**
 * @typedef {object} ProfileRow
 * @property {string} userId
 * @property {string} displayName
 * @property {string} birthDate
 * @property {Generated<string>} bio
 * @property {Intent} intent
 * @property {AceIdentity[]} aceIdentities
 * @property {string | null} aceOther
 * @property {Generated<RomanticIdentity[]>} romanticIdentities
 * @property {Generated<SexAttitude[]>} sexAttitudes
 * @property {Generated<boolean>} incognito
 * @property {number} lat
 * @property {number} lng
 * @property {string | null} city
 * @property {Date} locationUpdatedAt
 * @property {Date} lastActiveAt
 */

/**
 * @typedef {object} MatchRow
 * @property {Generated<string>} id
 * @property {string} userA
 * @property {string} userB
 * @property {Date} createdAt
 * @property {Date} activeAt
 * @property {Date | null} endedAt
 * @property {Generated<number>} lastSeq
 * @property {Generated<number>} unreadA
 * @property {Generated<number>} unreadB
 */

/**
 * @typedef {object} Tables
 * @property {{id: Generated<string>, email: string, createdAt: Date}} users
 * @property {{emailHash: string, codeHash: string, expiresAt: Date, triesLeft: number}} signInCodes
 * @property {{id: Generated<string>, userId: string, lastUsedHash: string | null, renewedAt: Date}} sessions
 * @property {{hash: string, sessionId: string, parentHash: string | null, createdAt: Date}} refreshTokens
 * @property {ProfileRow} profiles
 * @property {Filters & {userId: string}} filters
 * @property {{id: Generated<string>, userId: string, position: number | null, unattachedAt: Date | null}} photos
 * @property {{id: string}} discardedPhotos
 * @property {Gesture & {answered: Generated<boolean>}} likes
 * @property {Gesture} passes
 * @property {Gesture} blocks
 * @property {MatchRow} matches
 * @property {Omit<MatchRow, 'userA' | 'userB' | 'unreadA' | 'unreadB'> & {userId: string, otherId: string, unread: number}} matchSides
 * @property {{matchId: string, seq: number, senderId: string, id: string, text: string, sentAt: Date}} messages
 */

export {};
