import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { readConfig } from './config.js';
import { openDatabase } from './services/database/database.js';
import { eventually } from './testing/eventually.js';
import { assertWhole, releasedStorage, startUpgraded } from './testing/release.js';
import { emptyStorage, needsPostgres } from './testing/storage.js';

const released = await releasedStorage();
const server = await startUpgraded(released);
after(server.close);
const { ash, bay, dee, eli, fen, gil, newcomer } = server.members;

test("0.1.0's profiles, photos, filters, likes, matches and messages are whole", () =>
  assertWhole(server));

test('its passes, blocks and ended matches hold', async () => {
  assert.deepEqual(await ash.ids('/passes'), [eli.id]);
  assert.equal((await ash.all('/blocks')).length, 1);
  for (const [one, other] of [
    [ash, fen],
    [fen, ash],
    [ash, gil],
  ])
    assert.equal((await one.request('GET', `/profiles/${other.id}`)).status, 404);
  assert.deepEqual(
    (await ash.all('/ended-chats')).map(({ matchId }) => matchId),
    [released.endedMatchId],
  );
});

test('its photos get placeholders', () =>
  eventually(async () =>
    assert.deepEqual(await server.query('select id from photos where placeholder is null'), []),
  ));

test('its sign-ins go on, and its addresses reach the same accounts', async () => {
  for (const { refreshToken, id } of [ash, newcomer]) {
    const renewed = await server.guest().ok('POST', '/auth/refresh', { refreshToken });
    assert.equal(renewed.user.id, id);
  }
  assert.equal((await server.signIn(bay.email)).id, bay.id);
});

test('its members go on chatting and matching, and others can join', async () => {
  const [{ id: matchId }] = await ash.all('/matches');
  assert.equal((await (await ash.connect()).say(matchId, 'Still here')).seq, 62);
  assert.ok((await ash.like(dee)).match);
  const joined = await server.join();
  assert.equal((await dee.ids('/discover'))[0], joined.id);
});

test('its members are found by their identities', async () => {
  const viewer = await server.join();
  const everyone = await viewer.all('/discover');
  const codes = new Set(everyone.flatMap(({ aceIdentities }) => aceIdentities));
  assert.ok(codes.size > 1);
  for (const code of codes) {
    await viewer.ok('PUT', '/filters', { aceIdentities: [code] });
    const holders = everyone.filter(({ aceIdentities }) => aceIdentities.includes(code));
    assert.deepEqual(await viewer.all('/discover'), holders);
  }
});

test('data from a newer version is refused, in plain words', async () => {
  const config = readConfig(await emptyStorage());
  const { db, close } = await openDatabase(config);
  await sql`insert into kysely_migration values ('9999-later', '2999-01-01')`.execute(db);
  await close();
  await assert.rejects(openDatabase(config), /was written by a newer version.*Nothing was changed/);
});

test('a migration may take longer than any request', needsPostgres, async () => {
  const { env } = await releasedStorage();
  const holder = new pg.Client(env.DATABASE_URL);
  await holder.connect();
  await holder.query('begin; lock table profiles');

  const opening = openDatabase(readConfig(env));
  const waitingLong = `select from pg_stat_activity where datname = current_database()
    and wait_event_type = 'Lock' and query_start < clock_timestamp() - interval '11 seconds'`;
  await Promise.race([
    opening,
    eventually(
      async () =>
        assert.equal(
          (await holder.query(`select pg_stat_clear_snapshot(); ${waitingLong}`))[1].rowCount,
          1,
        ),
      60_000,
    ),
  ]);
  await holder.end();
  await (await opening).close();
});
