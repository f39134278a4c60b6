// A statement whose reply was lost may commit all the same. Its sender has been told `unavailable`,
// but its recipient must still hear of it.
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

/** @import { Socket } from 'socket.io' */
/** @import { Message } from '../../../src/utils/rules/schemas/replies.js' */
/** @import { Services } from '../../services/services.js' */

const EVERY_MS = 500;
const WATCH_MS = 10 * 60_000;

/** @typedef {Pick<Message, 'matchId' | 'senderId' | 'id' | 'sentAt'>} Attempt Its time tells it from a resend. */

/** @param {Attempt} attempt */
const keyOf = ({ matchId, senderId, id, sentAt }) => [matchId, senderId, id, sentAt].join();

/** @param {Services} services */
export function watchLateCommits({ db, live }) {
  /** @type {LRUCache<string, Attempt & {origin: Socket}>} */
  const doubts = new LRUCache({ max: 10_000, ttl: WATCH_MS });
  /** @type {Promise<unknown> | undefined} */
  let round;

  async function announceCommitted() {
    doubts.purgeStale();
    const attempts = [...doubts.values()].map(({ origin: _, ...attempt }) => attempt);
    const { rows } = await sql`
      select messages.*, other_id as recipient_id
      from json_to_recordset(${JSON.stringify(attempts)}::text::json)
        as attempt ("matchId" uuid, "senderId" uuid, id text, "sentAt" timestamptz)
      join messages on (match_id, sender_id, messages.id, sent_at) = ("matchId", "senderId", attempt.id, "sentAt")
      join match_sides on match_sides.id = match_id and user_id = sender_id and ended_at is null
      order by seq`.execute(db);

    for (const { recipientId, sentAt, ...row } of /** @type {any[]} */ (rows)) {
      const message = { ...row, sentAt: sentAt.toISOString() };
      const doubt = doubts.get(keyOf(message));
      doubts.delete(keyOf(message));
      if (doubt) live.messageSent(doubt.origin, recipientId, message);
    }
  }

  const timer = setInterval(() => {
    if (doubts.size === 0) return;
    // While the database is away this fails, and the next round tries again.
    round ??= announceCommitted()
      .catch(() => {})
      .finally(() => (round = undefined));
  }, EVERY_MS).unref();

  return {
    /**
     * @param {Socket} origin
     * @param {Attempt} attempt
     */
    add: (origin, attempt) => void doubts.set(keyOf(attempt), { ...attempt, origin }),
    async stop() {
      clearInterval(timer);
      await round;
    },
  };
}
