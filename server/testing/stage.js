// Sets up the scenes of the visibility test.
import { report } from './moderation.js';
import { SECRETS } from './scenes.js';

/** Makes things that are none of a scene's business, and gives their ids. */
export async function addOthers(server, moderator) {
  const { a, b, matchId } = await server.matchedPair();
  const reported = await server.join();
  await report(a, reported);
  await moderator.ok('POST', '/moderation/invites', { uses: 1 });
  return {
    accounts: [moderator, a, b, reported],
    matchId,
    blockId: (await a.ids('/blocks'))[0],
    reportedId: reported.id,
    evidencePhotoId: reported.photo.id,
    reportId: (await moderator.ids('/moderation/reports'))[0],
    inviteId: (await moderator.ids('/moderation/invites'))[0],
  };
}

const FACTS = [
  '(select id from users)',
  '(select user_id, incognito, birth_date, lat, lng from profiles)',
  '(select id from photos where position is not null)',
  ...['likes', 'passes', 'blocks', 'matches'],
].map((rows) => `select fact::text from ${rows} as fact`);

/** All that decides how members relate. */
const readFacts = async (server) =>
  JSON.stringify(await server.query(`${FACTS.join(' union all ')} order by 1`));

async function build(server, relationship, others) {
  // Earlier scenes go, so that lists stay one page long.
  await server.query(
    `delete from users where id not in ('${others.accounts.map(({ id }) => id).join(`', '`)}')`,
  );
  const me = await server.join(relationship.isMe ? SECRETS : {});
  const them = relationship.isMe ? me : await server.join(SECRETS);
  const made = await relationship.make?.(me, them);
  // With no match of our own, try somebody else's.
  const matchId = typeof made === 'string' ? made : others.matchId;
  const target = { id: them.id, photoId: them.photo.id, matchId };
  return { ...relationship, server, others, me, them, target, socket: await me.connect() };
}

/** Most checks change nothing, so one scene serves until a check has changed it. */
export function scenesOf(server, relationship, others) {
  let scene, facts;
  return async () => {
    if (!scene?.socket.connected || facts !== (await readFacts(server))) {
      scene?.socket.close();
      scene = await build(server, relationship, others);
      facts = await readFacts(server);
    }
    return scene;
  };
}
