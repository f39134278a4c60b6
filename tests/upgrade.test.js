import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { releasedStorage, startUpgraded } from '../server/testing/release.js';
import { launchBrowser, openPhone } from './support/browser.js';
import { becomes, picturesLoad, seen } from './support/steps.js';

const released = await releasedStorage();
const [server, browser] = await Promise.all([startUpgraded(released), launchBrowser()]);
after(() => browser.close().then(server.close));

/** Today's app, in a browser that holds what release 0.1.0's app stored. */
async function openWith(t, stored) {
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
  const page = await openPhone(browser, server, { storageState });
  t.after(() => assert.deepEqual(page.faults, []));
  await page.clock.setSystemTime(server.services.clock());
  await page.goto('/');
  return page;
}

test("0.1.0's stored account is still signed in, and its outbox is delivered once", async (t) => {
  const { dee } = server.members;
  const [{ id }] = await dee.all('/matches');
  const page = await openWith(t, released.stored.cam);
  await page.tab('Chats').click();
  await page.row('Dee').click();
  await seen(page.words('Written before the upgrade'));
  // It has waited for more than 30 seconds.
  await page.press('Retry');
  await becomes(
    async () => (await dee.get(`/matches/${id}/messages`)).items.map(({ text }) => text),
    ['Written before the upgrade'],
  );
});

test("0.1.0's onboarding draft becomes a profile with every answer", async (t) => {
  const page = await openWith(t, released.stored.newcomer);
  for (let step = 1; step < 5; step++) {
    await seen(page.heading(`Step ${step} of 5`));
    await page.press('Next');
  }
  await picturesLoad(page);
  await page.press('Finish');
  await seen(page.heading('Discover'));

  const { profile } = await server.members.newcomer.get('/me');
  const { displayName, birthDate, intent, aceIdentities, romanticIdentities, sexAttitudes } =
    profile;
  assert.deepEqual(
    [displayName, birthDate, intent, aceIdentities, romanticIdentities, sexAttitudes],
    ['Ivy', '1998-03-07', 'friendship', ['demisexual'], ['aroflux'], ['averse']],
  );
  assert.equal(profile.photos.length, 1);
  assert.match(JSON.stringify(profile), /Lisbon/);
});
