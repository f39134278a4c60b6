import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../../testing/client.js';
import { MINUTE, startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();
after(server.close);

const DEFAULTS = {
  intents: [],
  aceIdentities: [],
  romanticIdentities: [],
  sexAttitudes: [],
  ageMin: 18,
  ageMax: 99,
  maxDistanceKm: null,
};

test('filters start open, are saved, and refuse bad input without changing', async () => {
  const member = await server.join();
  assert.deepEqual(await member.get('/filters'), DEFAULTS);
  const chosen = {
    ...DEFAULTS,
    aceIdentities: ['demisexual'],
    ageMin: 25,
    ageMax: 25,
    maxDistanceKm: 500,
  };
  assert.deepEqual(await member.ok('PUT', '/filters', chosen), chosen);

  const cases = [
    ['aceIdentities', { aceIdentities: ['wizard'] }],
    ['intents', { intents: ['all'] }],
    ['ageMin', { ageMin: 40, ageMax: 30 }],
    ['ageMax', { ageMin: 40, ageMax: 30 }],
    ['ageMin', { ageMin: 17 }],
    ['ageMax', { ageMax: 100 }],
    ['maxDistanceKm', { maxDistanceKm: 4 }],
    ['maxDistanceKm', { maxDistanceKm: 501 }],
    ['maxDistanceKm', { maxDistanceKm: 5.001 }],
  ];
  for (const [field, change] of cases) {
    assertRefused(await member.request('PUT', '/filters', { ...DEFAULTS, ...change }), field);
  }
  assert.deepEqual(await member.get('/filters'), chosen);
});

test('using the app moves a member to the top', async () => {
  const [viewer, first] = await server.joinMany(2);
  const second = await server.join();
  assert.equal((await viewer.ids('/discover'))[0], second.id);
  server.advanceClock(2 * MINUTE);
  await first.get('/me');
  assert.equal((await viewer.ids('/discover'))[0], first.id);
});

test('a cursor reveals nothing, and works only for its viewer and list', async () => {
  const [viewer, other] = await server.joinMany(23);
  const { items, nextCursor } = await viewer.get('/discover');
  assert.equal(items.length, 20);
  assert.doesNotMatch(
    Buffer.from(nextCursor, 'base64url').toString('latin1'),
    new RegExp(`${items[19].id}|\\d{4}-\\d\\d`),
  );

  assert.ok((await viewer.get(`/discover?cursor=${nextCursor}`)).items.length > 0);
  assertRefused(await other.request('GET', `/discover?cursor=${nextCursor}`), 'cursor');
  assertRefused(await viewer.request('GET', `/likes/sent?cursor=${nextCursor}`), 'cursor');
  assertRefused(await viewer.request('GET', `/discover?cursor=${nextCursor.slice(4)}`), 'cursor');
  assertRefused(await viewer.request('GET', '/discover?cursor=x'), 'cursor');
});
