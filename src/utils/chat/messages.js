// A chat's messages are numbered from 1 with no gaps, so a gap in what we hold is something missed.

/** @import { Match, Message } from '../rules/schemas/replies' */

export const PAGE_SIZE = 50;

/**
 * Both lists, in order. Messages already held keep their identity, and so does a list that gains nothing.
 * @param {Message[]} held
 * @param {Message[]} incoming
 */
export function merge(held, incoming) {
  const bySeq = new Map(held.map((message) => [message.seq, message]));
  const fresh = incoming.filter(({ seq, id }) => bySeq.get(seq)?.id !== id);
  if (fresh.length === 0) return held;
  for (const message of fresh) bySeq.set(message.seq, message);
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/**
 * The number of the last message that the server has as read.
 * @param {Pick<Match, 'lastMessage' | 'unreadCount'>} match
 */
export const readUpTo = ({ lastMessage, unreadCount }) => (lastMessage?.seq ?? 0) - unreadCount;

/**
 * Each run of missing messages, as the numbers on either side of it.
 * @param {Message[]} messages
 * @param {number} [from] Where the messages should begin, if that may be before the first.
 */
export const gapsIn = (messages, from = Infinity) =>
  messages.flatMap(({ seq }, index) => {
    const after = messages[index - 1]?.seq ?? from - 1;
    return seq > after + 1 ? { after, before: seq } : [];
  });
