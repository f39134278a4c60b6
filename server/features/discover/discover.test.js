import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { BERLIN, assertRefused } from '../../testing/client.js';
import { HOUR, MINUTE, startTestServer } from '../../testing/testServer.js';
import { IS_MARK, isInNearbyBands, isInNearbyTile, shown } from './criteria.js';

const server = await startTestServer({ accessTokenSeconds: 86_400 });
// To the start of an hour, so that only a test turns it.
server.advanceClock(HOUR - (Date.now() % HOUR));
after(server.close);

const DEFAULTS = {
  intents: [],
  aceIdentities: [],
  romanticIdentities: [],
  sexAttitudes: [],
  ageMin: 18,
  ageMax: 99,
  maxDistanceKm: null,
  genders: [],
  openTo: [],
  touch: [],
  twoWay: false,
  order: 'recent',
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

test('a client that knows only the older filters loses none of the newer ones', async () => {
  const member = await server.join();
  const newer = {
    genders: ['woman'],
    openTo: ['queerplatonic'],
    touch: ['hugs'],
    twoWay: true,
    order: 'near',
  };
  await member.ok('PUT', '/filters', { ...newer, sexAttitudes: ['averse'] });
  const expected = { ...DEFAULTS, ...newer, ageMin: 30 };
  assert.deepEqual(await member.ok('PUT', '/filters', { ageMin: 30 }), expected);
  assert.deepEqual(await member.get('/filters'), expected);
});

test('activity moves nobody until the hour turns, and then ties go to whoever joined later', async () => {
  const viewer = await server.join();
  const [first, second, third] = [await server.join(), await server.join(), await server.join()];
  const top = async () => (await viewer.ids('/discover')).slice(0, 3);
  const ids = (...members) => members.map(({ id }) => id);
  assert.deepEqual(await top(), ids(third, second, first));

  server.advanceClock(2 * HOUR);
  await second.edit({ bio: 'Back again' });
  server.advanceClock(30 * MINUTE);
  await first.get('/me');
  assert.deepEqual(await top(), ids(third, second, first));

  server.advanceClock(30 * MINUTE);
  // Being active in the new hour does not hide the last one's activity, or add to it.
  await Promise.all([first.get('/me'), third.get('/me')]);
  assert.deepEqual(await top(), ids(second, first, third));

  const newcomer = await server.join();
  assert.deepEqual(await top(), ids(newcomer, second, first));
});

test('a member may read 300 pages a day', async () => {
  const member = await server.join();
  await member.ok('PUT', '/filters', { ageMin: 99 });
  for (let page = 0; page < 300; page++) await member.get('/discover');
  const { status, body } = await member.request('GET', '/discover');
  assert.deepEqual([status, body.error], [429, 'rate_limited']);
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

test('marks, bands and tiles are written as their indexes have them', async (t) => {
  const db = await server.services.db.startTransaction().execute();
  t.after(() => db.rollback().execute());
  // With so few members, the planner would as soon read the whole table, or a whole index.
  await sql`set local enable_seqscan = off`.execute(db);
  const planOf = async (condition) =>
    (await sql`explain select from profiles where ${condition}`.execute(db)).rows
      .flatMap(Object.values)
      .join('\n');
  assert.match(await planOf(IS_MARK), /profiles_marks/);
  for (const [isNear, index, rival] of [
    [isInNearbyBands, 'profiles_by_place', 'profiles_by_activity'],
    [isInNearbyTile, 'profiles_by_identity', 'profiles_by_place'],
  ]) {
    await sql`drop index ${sql.id(rival)}`.execute(db);
    const plan = await planOf(isNear(BERLIN, 50, shown));
    assert.match(plan, new RegExp(`${index} .*\n *Index Cond: .*floor`));
  }
});
