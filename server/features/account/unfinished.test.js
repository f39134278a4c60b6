import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, startTestServer } from '../../testing/testServer.js';
import { eraseUnfinished } from './unfinished.js';

const MODERATOR = 'moderator@example.com';
const server = await startTestServer({ env: { MODERATORS: MODERATOR } });
after(server.close);

async function accountsAfter(days) {
  server.advanceClock(days * 24 * HOUR);
  await eraseUnfinished(server.services);
  return (await server.query('select id from users')).map(({ id }) => id).sort();
}
const idsOf = (...members) => members.map(({ id }) => id).sort();

test('an account with no profile can delete itself', async () => {
  const member = await server.signIn();
  await member.upload();
  await member.deleteAccount();
  assert.doesNotMatch(await server.dump(), new RegExp(`${member.id}|${member.email}`));
});

test("it is erased after thirty idle days, unless it is a moderator's", async () => {
  const [idle, returning] = [await server.signIn(), await server.signIn()];
  const kept = [await server.signIn(MODERATOR), await server.join()];
  assert.deepEqual(await accountsAfter(29), idsOf(idle, returning, ...kept));

  await returning.ok('POST', '/auth/refresh', { refreshToken: returning.refreshToken });
  await server.guest().ok('POST', '/auth/signout', { refreshToken: returning.refreshToken });
  assert.deepEqual(await accountsAfter(2), idsOf(returning, ...kept));
  assert.deepEqual(await accountsAfter(29), idsOf(...kept));
});
