import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();
after(server.close);

test('a block ends only that match, and the other member hears what an unmatch would say', async () => {
  const { a, b, matchId } = await server.matchedPair();
  const otherMatchId = await a.matchWith(await server.join());
  const sockets = [await a.connect(), await b.connect()];
  await sockets[1].say(matchId, 'unread');

  await a.block(b);
  await a.block(b);
  for (const socket of sockets) {
    assert.deepEqual(await socket.settle(), { unreadTotal: 0 });
    assert.deepEqual(socket.payloads('match:ended'), [{ matchId }]);
  }
  assert.deepEqual([await a.ids('/matches'), await b.ids('/matches')], [[otherMatchId], []]);
});

test('blocking someone I cannot see still holds when they reappear', async () => {
  const [me, hidden] = [await server.join(), await server.join({ incognito: true })];
  await me.block(hidden);
  await hidden.edit({ incognito: false });
  assert.equal((await me.request('GET', `/profiles/${hidden.id}`)).status, 404);
  assert.equal((await hidden.request('GET', `/profiles/${me.id}`)).status, 404);
});
