import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inTransaction } from '../../services/database/transaction.js';
import { eventually } from '../../testing/eventually.js';
import { suspend } from '../../testing/moderation.js';
import { POSTGRES_URL, needsPostgres } from '../../testing/storage.js';
import { startTestServer } from '../../testing/testServer.js';
import * as decisions from './decisions.js';

// The embedded database runs one transaction at a time.
const server = POSTGRES_URL && (await startTestServer());
if (server) after(server.close);

/** Commits a decision only once a member's request is waiting for it, and returns the reply. */
async function overtake(decide, member, request) {
  const { reply } = await inTransaction(server.services, async (tx) => {
    await decide(tx, member.id, {
      moderator: { userId: member.id, email: 'm@x.org' },
      reason: 'x',
    });
    const pending = request();
    await eventually(async () => {
      const waiting = await server.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      assert.notEqual(waiting.length, 0);
    });
    return { reply: pending };
  });
  return reply;
}

test('a like that its sender’s suspension overtakes makes no match', needsPostgres, async () => {
  const [them, admirer] = await server.joinMany(2);
  await admirer.like(them);
  await overtake(decisions.suspend, them, () =>
    them.request('POST', '/likes', { userId: admirer.id }),
  );
  assert.deepEqual(await server.query(`select from match_sides where user_id = '${them.id}'`), []);
});

test('a deletion that a reinstatement overtakes still seals the chat', needsPostgres, async () => {
  const { a: them, b: leaver, matchId } = await server.matchedPair();
  await suspend(server, them);
  await overtake(decisions.reinstate, them, leaver.deleteAccount);
  assert.equal((await them.all('/ended-chats'))[0]?.matchId, matchId);
});
