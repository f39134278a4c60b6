import { renderPhoto } from '../../server/features/photos/images.js';
import { attachPhotos, storePhoto } from '../../server/features/photos/storage.js';
import { ROMANTIC_IDENTITIES, SEX_ATTITUDES } from '../../src/utils/rules/vocabulary.js';
import { insertMembers, memberMaker } from '../lib/syntheticMembers.js';
import { drawLandscape } from './landscapes.js';

/** @import { Services } from '../../server/services/services.js' */

const SAMPLES = 300;
const PICTURES = 40;
const NEIGHBOURS = 30;
const ADMIRER_EVERY = 5;

const NAMES =
  'Alder Ash Aspen Bay Birch Briar Brook Cedar Clover Cove Dune Ember Fen Fern Flint Glen Hazel Heath Indigo Ivy Juniper Lark Linden Maple Moss Olive Pike Rain Reed River Robin Rowan Sage Sky Sorrel Tansy Vale Willow Wren Yarrow'.split(
    ' ',
  );
const PASTIMES = [
  'baking far too much cake',
  'long train rides',
  'board games',
  'second-hand bookshops',
  'hill walks',
  'bad puns',
  'stargazing',
  'growing tomatoes',
  'cold swims',
  'sketching in cafés',
  'choir practice',
  'old films',
];

/** @param {Services} services */
const selectSamples = ({ db }) =>
  db.selectFrom('users').select('users.id').where('email', 'like', '%@sample.invalid');

/**
 * Fills the demo's database, once.
 * @param {Services} services
 */
export async function addSamples(services) {
  if (await selectSamples(services).executeTakeFirst()) return;
  console.log(`Making ${SAMPLES} sample members…`);

  const { member, pick, random } = memberMaker(1);
  const pictures = await Promise.all(
    Array.from({ length: PICTURES }, async () => renderPhoto(await drawLandscape(random))),
  );
  const members = Array.from({ length: SAMPLES }, (_, index) => ({
    ...member(),
    romanticIdentities: [pick(['romantic', ...ROMANTIC_IDENTITIES.slice(0, -1)])],
    sexAttitudes: [pick(SEX_ATTITUDES)],
    displayName: `${NAMES[index % NAMES.length]} (sample)`,
    bio: `A sample profile, not a real person. Fond of ${pick(PASTIMES.slice(0, 6))} and ${pick(PASTIMES.slice(6))}.`,
  }));

  await services.db.transaction().execute(async (db) => {
    await insertMembers(db, members);
    for (const [index, { userId }] of members.entries()) {
      const ids = [];
      for (let count = 0; count <= index % 3; count++) {
        ids.push(await storePhoto({ ...services, db }, userId, pick(pictures)));
      }
      await attachPhotos({ ...services, db }, userId, ids);
    }
  });
}

/**
 * Moves some samples near a newcomer and to the top of Discover, and has a few like them.
 * @param {Services} services
 * @param {string} userId
 */
export async function welcome(services, userId) {
  const { db, clock } = services;
  const { near } = memberMaker(Math.random());
  const home = await db
    .selectFrom('profiles')
    .select(['lat', 'lng'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const neighbours = await selectSamples(services)
    .orderBy((eb) => eb.fn('random'))
    .limit(NEIGHBOURS)
    .execute();

  for (const [index, { id }] of neighbours.entries()) {
    await db
      .updateTable('profiles')
      .set({ ...near(home), lastActiveAt: clock() })
      .where('userId', '=', id)
      .execute();
    if (index % ADMIRER_EVERY !== 0) continue;
    // Written directly, because a sample could not see, and so not like, an incognito newcomer.
    await db
      .insertInto('likes')
      .values({ fromId: id, toId: userId, createdAt: clock() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
