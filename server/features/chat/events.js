import { outgoingMessage, readMark } from '../../../src/utils/rules/schemas/chat.js';
import { id } from '../../http/schemas.js';
import { countUnread } from '../../people/matches.js';
import { markRead, storeMessage } from './messages.js';

/** @import { Socket } from 'socket.io' */
/** @import { Services } from '../../services/services.js' */

/**
 * @template {import('zod').ZodType} Schema
 * @typedef {object} ClientEvent
 * @property {Schema} schema
 * @property {'messages' | 'requests'} limit
 * @property {(payload: import('zod').infer<Schema>, from: {services: Services, socket: Socket, userId: string}) => Promise<object>} handle
 *   Returns the acknowledgement.
 */

const sendSchema = outgoingMessage.extend({ matchId: id });
const readSchema = readMark.extend({ matchId: id });

/** @type {ClientEvent<typeof sendSchema>} */
const send = {
  schema: sendSchema,
  limit: 'messages',
  async handle(message, { services, socket, userId }) {
    const stored = await storeMessage(services, userId, message);
    if (!stored) return { id: message.id, error: 'match_not_active' };

    const ack = { id: message.id, sentAt: stored.sentAt.toISOString(), seq: stored.seq };
    if (stored.recipientId) {
      services.live.messageSent(socket, stored.recipientId, {
        ...message,
        ...ack,
        senderId: userId,
      });
    }
    return ack;
  },
};

/** @type {ClientEvent<typeof readSchema>} */
const read = {
  schema: readSchema,
  limit: 'requests',
  async handle(mark, { services: { db }, userId }) {
    await markRead(db, userId, mark);
    return { unreadTotal: await countUnread(db, userId) };
  },
};

/** @type {Record<string, ClientEvent<any>>} */
export const CLIENT_EVENTS = { 'message:send': send, 'message:read': read };
