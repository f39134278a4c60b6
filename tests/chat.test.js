import assert from 'node:assert/strict';
import { test } from 'node:test';
import { becomes, bubbles, gone, say, seen, tapSocket } from './support/steps.js';
import { startSuite } from './support/suite.js';

const { server, open } = await startSuite();

const numbered = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => `message ${from + index}`);

/** Ash's open chat with Bay, who has already sent `earlier`. */
async function openChat({ earlier = [], ...options } = {}) {
  const { a, b, matchId } = await server.matchedPair(
    { displayName: 'Ash' },
    { displayName: 'Bay' },
  );
  const baySocket = await b.connect();
  const baySays = (texts) => Promise.all(texts.map((text) => baySocket.say(matchId, text)));
  await baySays(earlier);
  const page = await open({ member: a, path: `/app/chats/${matchId}`, ...options });
  await seen(page.words(earlier.at(-1) ?? 'You matched with Bay'));
  const stored = async () =>
    (await a.get(`/matches/${matchId}/messages`)).items.map(({ text }) => text);
  return { page, a, baySays, stored };
}

/**
 * Runs in the page. Returns the bubbles drawn without a break above `text`, from the top down, and
 * scrolls to the first. The list also keeps spare cells far off screen, which are no part of a run.
 */
function climbFrom(text) {
  const drawn = [...document.querySelectorAll('[role=article]')]
    .map((node) => ({ node, text: node.firstChild.textContent, box: node.getBoundingClientRect() }))
    .sort((a, b) => a.box.top - b.box.top);
  const start = drawn.findIndex((bubble) => bubble.text === text);
  const touches = (above, below) => below.box.top - above.box.bottom < above.box.height;
  let top = start;
  while (top > 0 && touches(drawn[top - 1], drawn[top])) top--;
  drawn[top].node.scrollIntoView({ block: 'center' });
  return drawn.slice(top, start).map((bubble) => bubble.text);
}

/** Scrolls from one message up to another, and returns every one met on the way, oldest first. */
async function readUpwards(page, newest, oldest) {
  const read = [newest];
  await becomes(
    async () => {
      read.unshift(...(await page.evaluate(climbFrom, read[0])));
      return read[0];
    },
    oldest,
    60_000,
  );
  return read;
}

async function isOnScreen(page, text) {
  const [box, composer] = [
    await page.getByText(text, { exact: true }).boundingBox(),
    await page.field('Message').boundingBox(),
  ];
  return box.y > 50 && box.y + box.height < composer.y - 20;
}

test('check 10: a message written offline is sent once the network returns, once', async () => {
  const { page, stored } = await openChat();
  await page.context().setOffline(true);
  await say(page, 'hi');
  await becomes(() => bubbles(page), ['You: hi · Sending…']);
  assert.deepEqual(await stored(), []);
  await page.context().setOffline(false);
  await becomes(() => bubbles(page), ['You: hi · Sent']);
  assert.deepEqual(await stored(), ['hi']);
});

test('the acknowledgement is lost and the member retries: one copy, shown as sent', async () => {
  let tap;
  const { page, stored } = await openChat({
    async prepare(fresh) {
      tap = await tapSocket(fresh);
      await fresh.clock.install();
    },
  });
  // Catching up would settle it without a retry, so that is cut off too.
  await page.route('**/messages*', (route) =>
    route.fulfill({ status: 503, json: { error: 'unavailable', message: 'Later.' } }),
  );
  tap.drop = (frame) => frame.includes('"seq"');
  await say(page, 'hi');
  await becomes(stored, ['hi']);
  await page.clock.fastForward(31_000);
  await becomes(() => bubbles(page), ['You: hi · Failed to send']);

  tap.drop = () => false;
  await page.press('Retry');
  await becomes(() => bubbles(page), ['You: hi · Sent']);
  assert.deepEqual(await stored(), ['hi']);
  const ids = tap.sent
    .filter((frame) => frame.includes('message:send'))
    .map((frame) => frame.match(/"id":"(.*?)"/)[1]);
  assert.deepEqual([ids.length > 1, new Set(ids).size], [true, 1]);
});

test('a message whose acknowledgement is lost settles by itself', async () => {
  let tap;
  const { page, stored } = await openChat({
    prepare: async (fresh) => (tap = await tapSocket(fresh)),
  });
  tap.drop = (frame) => frame.includes('"seq"');
  await say(page, 'hi');
  await becomes(() => bubbles(page), ['You: hi · Sent']);
  assert.deepEqual(await stored(), ['hi']);
});

test('after 30 seconds offline a message fails, and waits for Retry or Delete', async () => {
  const { page, stored } = await openChat({ prepare: (fresh) => fresh.clock.install() });
  await page.context().setOffline(true);
  await say(page, 'one');
  await say(page, 'two');
  await becomes(() => bubbles(page), ['You: one · Sending…', 'You: two · Sending…']);
  await page.clock.fastForward(31_000);
  await becomes(() => bubbles(page), ['You: one · Failed to send', 'You: two · Failed to send']);
  await page.context().setOffline(false);
  await gone(page.words('You are offline.'));
  await page.button('Delete').first().click();
  await page.press('Retry');
  await becomes(
    async () => (await bubbles(page)).map((bubble) => bubble.split(' · ')[1]),
    ['Sent'],
  );
  assert.equal((await stored()).length, 1);
});

test('the outbox survives a restart, in order', async () => {
  let isCut = true;
  const { page, stored } = await openChat({
    prepare: (fresh) =>
      fresh.routeWebSocket(/socket\.io/, (socket) =>
        isCut ? socket.close() : socket.connectToServer(),
      ),
  });
  for (const text of numbered(1, 3)) await say(page, text);
  await becomes(async () => (await bubbles(page)).length, 3);
  assert.deepEqual(await stored(), []);
  isCut = false;
  await page.reload();
  await becomes(stored, numbered(1, 3));
  await becomes(() => page.evaluate(() => Object.keys(localStorage)), ['account']);
});

test('an unsent message leaves the device if its match ended meanwhile', async () => {
  const { page, a } = await openChat();
  await page.context().setOffline(true);
  await seen(page.words('You are offline.'));
  await say(page, 'too late');
  await becomes(() => bubbles(page), ['You: too late · Sending…']);
  await page.press('Back');
  await a.ok('DELETE', `/matches/${await a.ids('/matches')}`);
  await page.context().setOffline(false);
  await becomes(() => page.evaluate(() => Object.keys(localStorage)), ['account']);
});

test('60 messages that arrive while offline all appear, in order, with no gap', async () => {
  const { page, a, baySays } = await openChat({ earlier: numbered(1, 3) });
  await page.context().setOffline(true);
  await seen(page.words('You are offline.'));
  await baySays(numbered(4, 63));
  await page.context().setOffline(false);
  await becomes(() => isOnScreen(page, 'message 63'), true);
  assert.deepEqual(await readUpwards(page, 'message 63', 'message 1'), numbered(1, 63));
  assert.equal((await a.get('/matches')).unreadTotal, 0);
});

test('a live message that was missed is fetched when the next one shows the gap', async () => {
  let tap;
  const { page, baySays } = await openChat({
    earlier: ['first'],
    prepare: async (fresh) => (tap = await tapSocket(fresh)),
  });
  await becomes(() => tap.sent.some((frame) => frame.includes('message:read')), true);
  tap.drop = (frame) => frame.includes('missed');
  await baySays(['missed', 'last']);
  await becomes(() => bubbles(page), ['Bay: first', 'Bay: missed', 'Bay: last']);
});

test('older messages load on scroll, and sending returns to the newest', async () => {
  const { page } = await openChat({ earlier: numbered(1, 130) });
  await becomes(() => isOnScreen(page, 'message 130'), true);
  assert.deepEqual(await readUpwards(page, 'message 130', 'message 1'), numbered(1, 130));
  await say(page, 'back down');
  await becomes(() => isOnScreen(page, 'back down'), true);
});

test('the newest message stays in view when the keyboard takes half the screen', async () => {
  const { page } = await openChat({ earlier: numbered(1, 30) });
  await becomes(() => isOnScreen(page, 'message 30'), true);
  await page.setViewportSize({ width: 390, height: 450 });
  await becomes(() => isOnScreen(page, 'message 30'), true);
});

test('a draft is kept, Enter sends it, and one over the limit is explained', async () => {
  const { page, stored } = await openChat();
  await page.field('Message').fill('🍰'.repeat(2001));
  await seen(page.words('Use at most 2,000 characters.'));
  assert.ok(await page.button('Send').isDisabled());

  await page.field('Message').fill('half a thought');
  await page.press('Back');
  await page.tab('Chats').click();
  await page.row('Bay').click();
  await page.field('Message').press('End');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('and the rest');
  await page.keyboard.press('Enter');
  await becomes(stored, ['half a thought\nand the rest']);
});
