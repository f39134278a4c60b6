/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} ChannelRow
 * @property {Generated<string>} id
 * @property {string} userId
 * @property {'fcm' | 'web' | 'email'} type
 * @property {string | null} sessionId
 * @property {string | null} address An FCM token, or a Web Push endpoint.
 * @property {{p256dh: string, auth: string} | null} keys
 */

/**
 * @typedef {object} NotificationRow
 * @property {Generated<string>} id
 * @property {string} channelId
 * @property {'match' | 'message' | 'like'} kind
 * @property {string | null} matchId
 * @property {string | null} likerId
 * @property {Date} queuedAt
 * @property {Date | null} dueAt
 * @property {Date | null} sentAt
 * @property {Generated<number>} tries
 */

/**
 * @typedef {object} Tables
 * @property {{key: Uint8Array}} webPushKey
 * @property {Record<'matches' | 'messages' | 'likes', Generated<boolean>> & {userId: string, unsubscribeToken: Generated<string>, emailedAt: Date | null}} notificationSettings
 * @property {ChannelRow} channels
 * @property {NotificationRow} notifications
 */

export {};
