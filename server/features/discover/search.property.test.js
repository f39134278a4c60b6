import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { distanceKm } from '../../../src/utils/rules/distance.js';
import { snapToGrid } from '../../../src/utils/rules/grid.js';
import {
  ACE_IDENTITIES,
  INTENTS,
  ROMANTIC_IDENTITIES,
  SEX_ATTITUDES,
} from '../../../src/utils/rules/vocabulary.js';
import { Client } from '../../testing/client.js';
import { startTestServer } from '../../testing/testServer.js';
import { startSession } from '../auth/sessions.js';
import { searchMembers } from './search.js';

let now = new Date();
const server = await startTestServer({ clock: () => now });
after(server.close);
const { db } = server.services;

const MEMBERS = 90;
const VIEWERS = 4;
const pick = (values) => fc.constantFrom(...values);
const often = (common, rare) =>
  fc.oneof({ arbitrary: common, weight: 3 }, { arbitrary: rare, weight: 1 });
const some = (codes, minLength = 0) => fc.subarray([...codes], { minLength });

// The date line, the far north, the pole, and an ordinary city.
const PLACES = [
  [-16.8, 180],
  [71.2, 180],
  [78.2, 15.6],
  [89.6, 0],
  [52.5, 13.4],
];
const spread = often(fc.integer({ min: -40, max: 40 }), fc.integer({ min: -900, max: 900 }));

const member = fc.record({
  intent: pick(INTENTS),
  aceIdentities: some(ACE_IDENTITIES, 1),
  romanticIdentities: some(ROMANTIC_IDENTITIES),
  sexAttitudes: some(SEX_ATTITUDES),
  incognito: often(fc.constant(false), fc.constant(true)),
  birthDate: pick([
    '1996-02-29',
    '2000-02-29',
    '1996-02-28',
    '1996-03-01',
    '1997-02-28',
    '1997-03-01',
    '2004-02-29',
    '1920-07-01',
    '1985-12-31',
  ]),
  // Few values, so that ties fall on page edges.
  minutesIdle: fc.nat(30),
  offset: fc.tuple(spread, spread),
});

const filters = fc.record({
  intents: often(fc.constant([]), some(INTENTS)),
  aceIdentities: often(fc.constant([]), some(ACE_IDENTITIES)),
  romanticIdentities: often(fc.constant([]), some(ROMANTIC_IDENTITIES)),
  sexAttitudes: often(fc.constant([]), some(SEX_ATTITUDES)),
  ages: fc.oneof(
    fc.constant([18, 99]),
    fc.array(pick([18, 23, 24, 27, 28, 30, 31, 32, 98, 99]), { minLength: 2, maxLength: 2 }),
  ),
  maxDistanceKm: fc.oneof(
    fc.constant(null),
    fc.integer({ min: 5, max: 60 }),
    fc.integer({ min: 5, max: 500 }),
  ),
});

const world = fc.record({
  today: pick([
    '2027-02-28T23:59:59Z',
    '2027-03-01T00:00:00Z',
    '2028-02-28T12:00:00Z',
    '2028-02-29T12:00:00Z',
    '2028-03-01T12:00:00Z',
    '2027-12-31T12:00:00Z',
  ]),
  place: pick(PLACES),
  members: fc.array(member, { minLength: MEMBERS, maxLength: MEMBERS }),
  filters: fc.array(filters, { minLength: VIEWERS, maxLength: VIEWERS }),
  ties: fc.array(
    fc.tuple(
      pick(['likes', 'likes', 'likes', 'passes', 'blocks', 'matched', 'unmatched']),
      fc.nat(VIEWERS - 1),
      fc.integer({ min: VIEWERS, max: 40 }),
      fc.boolean(),
    ),
    { minLength: 60, maxLength: 90 },
  ),
});

/** The specification's rule, stated plainly and apart from the SQL. */
function expectedIds(me, wanted, everyone, has) {
  const age = ({ birthDate }) => {
    const [year, month, day] = birthDate.split('-').map(Number);
    const birthday = Date.UTC(now.getUTCFullYear(), month - 1, day);
    return now.getUTCFullYear() - year - (now.getTime() < birthday ? 1 : 0);
  };
  const either = (kind, them) => has(kind, me, them) || has(kind, them, me);
  const overlaps = (group, them) =>
    wanted[group].length === 0 || them[group].some((code) => wanted[group].includes(code));

  return everyone
    .filter((them) => them !== me && !has('likes', me, them) && !has('passes', me, them))
    .filter(
      (them) => !either('blocks', them) && !either('matched', them) && !either('unmatched', them),
    )
    .filter((them) => !them.incognito || (has('likes', them, me) && !has('passes', them, me)))
    .filter((them) => me.intent === 'both' || them.intent === 'both' || me.intent === them.intent)
    .filter(
      (them) =>
        wanted.intents.length === 0 ||
        wanted.intents.some((intent) => [intent, 'both'].includes(them.intent)),
    )
    .filter((them) =>
      ['aceIdentities', 'romanticIdentities', 'sexAttitudes'].every((group) =>
        overlaps(group, them),
      ),
    )
    .filter(
      (them) => age(them) >= wanted.ageMin && (wanted.ageMax === 99 || age(them) <= wanted.ageMax),
    )
    .filter((them) => wanted.maxDistanceKm === null || distanceKm(me, them) <= wanted.maxDistanceKm)
    .sort((a, b) => b.lastActiveAt - a.lastActiveAt || (a.userId < b.userId ? 1 : -1))
    .map(({ userId }) => userId);
}

async function store({ place: [lat, lng], members, ties }) {
  await sql`truncate users cascade`.execute(db);
  const everyone = members.map(({ minutesIdle, offset: [north, east], ...fields }, index) => ({
    ...fields,
    ...snapToGrid({
      lat: Math.min(90, lat + north / 200),
      lng: ((lng + east / (lat > 89 ? 4 : 100) + 540) % 360) - 180,
    }),
    userId: `00000000-0000-4000-8000-${String((index * 37) % MEMBERS).padStart(12, '0')}`,
    displayName: 'Member',
    locationUpdatedAt: now,
    lastActiveAt: new Date(now - (index < VIEWERS ? 0 : minutesIdle * 60_000)),
  }));
  await db
    .insertInto('users')
    .values(everyone.map(({ userId }) => ({ id: userId, email: userId, createdAt: now })))
    .execute();
  await db.insertInto('profiles').values(everyone).execute();
  // The search widens its window only once it knows how many members there are.
  await sql`analyze profiles`.execute(db);

  const insert = (table, row) =>
    db
      .insertInto(table)
      .values({ ...row, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  const facts = new Set();
  for (const [kind, viewer, other, isMine] of ties) {
    const [fromId, toId] = (isMine ? [viewer, other] : [other, viewer]).map(
      (index) => everyone[index].userId,
    );
    facts.add(`${kind} ${fromId} ${toId}`);
    if (!kind.endsWith('matched')) {
      await insert(kind, { fromId, toId });
      continue;
    }
    const [userA, userB] = [fromId, toId].sort();
    await insert('likes', { fromId, toId, answered: true });
    await insert('likes', { fromId: toId, toId: fromId, answered: true });
    await insert('matches', {
      userA,
      userB,
      activeAt: now,
      endedAt: kind === 'unmatched' ? now : null,
    });
  }
  return { everyone, has: (kind, from, to) => facts.has(`${kind} ${from.userId} ${to.userId}`) };
}

/** Small pages and a small window, so that all the ways of searching meet at many edges. */
async function idsThroughSmallWindow(viewerId) {
  const rows = [];
  for (;;) {
    const page = await searchMembers(server.services, viewerId, {
      after: rows.at(-1),
      limit: 7,
      window: 12,
    });
    rows.push(...page);
    if (page.length < 7) return rows.map(({ id }) => id);
  }
}

test('Discover pages through exactly the members that the rule describes, in order', async () => {
  const lengths = [];
  await fc.assert(
    fc.asyncProperty(world, async (facts) => {
      now = new Date(facts.today);
      const { everyone, has } = await store(facts);
      for (const [index, { ages, ...chosen }] of facts.filters.entries()) {
        const me = everyone[index];
        const wanted = { ...chosen, ageMin: Math.min(...ages), ageMax: Math.max(...ages) };
        const client = new Client(server, await startSession(server.services, me.userId));
        await client.ok('PUT', '/filters', wanted);

        const expected = expectedIds(me, wanted, everyone, has);
        assert.deepEqual(await client.ids('/discover'), expected);
        assert.deepEqual(await idsThroughSmallWindow(me.userId), expected);
        lengths.push(expected.length);
      }
    }),
    { seed: 20270105, numRuns: 40, endOnFailure: true },
  );
  assert.ok(lengths.filter((length) => length > 20).length > 20, 'Many searches must span pages.');
});
