import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { reinstate, report, suspend } from '../testing/moderation.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(server.close);

const STEPS = ['suspend', 'suspend', 'suspend', 'suspend', 'unmatch', 'block', 'report'];
const step = fc.tuple(fc.constantFrom(...STEPS), fc.nat(2), fc.integer({ min: 1, max: 2 }));

/** Three members who all match. A chat is open unless one has left it or either is suspended. */
async function play(steps) {
  const members = await server.joinMany(3);
  const chats = [];
  for (const [index, a] of members.entries()) {
    const b = members[(index + 1) % 3];
    chats.push({ sides: [a, b], id: await a.matchWith(b) });
  }
  const isOpen = ({ sides, isOver }) => !isOver && !sides.some((side) => side.isSuspended);

  for (const [kind, index, offset] of steps) {
    const [me, them] = [members[index], members[(index + offset) % 3]];
    const chat = chats.find(({ sides }) => sides.includes(me) && sides.includes(them));
    if (kind === 'suspend' || me.isSuspended) {
      await (me.isSuspended ? reinstate : suspend)(server, me);
      me.isSuspended = !me.isSuspended;
    } else if (kind === 'unmatch') {
      const { status } = await me.request('DELETE', `/matches/${chat.id}`);
      assert.equal(status, isOpen(chat) ? 204 : 404);
      chat.isOver ||= status === 204;
    } else {
      await (kind === 'block' ? me.block(them) : report(me, { matchId: chat.id }));
      chat.isOver = true;
    }

    for (const member of members.filter(({ isSuspended }) => !isSuspended)) {
      const mine = chats.filter(({ sides }) => sides.includes(member));
      const idsOf = (list) => list.map(({ id, matchId }) => id ?? matchId).sort();
      assert.deepEqual(
        [idsOf(await member.all('/matches')), idsOf(await member.all('/ended-chats'))],
        [idsOf(mine.filter(isOpen)), idsOf(mine.filter((one) => !isOpen(one)))],
      );
    }
  }
}

test('after any run of suspensions and partings, each chat is either open or ended, and rightly', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 12 }), play), {
    seed: 9,
    numRuns: 4,
  }));
