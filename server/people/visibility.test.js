// Crosses every relationship with every route, photo address and socket event.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { CLIENT_EVENTS } from '../features/chat/events.js';
import { PROFILE } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

const routes = [];
const server = await startTestServer({
  extend: (app) =>
    app.addHook('onRoute', ({ method, url, config }) => routes.push({ method, url, config })),
});
after(server.close);

const PUBLIC_KEYS = [
  'aceIdentities',
  'aceOther',
  'age',
  'bio',
  'displayName',
  'distanceBand',
  'id',
  'intent',
  'photos',
  'relation',
  'romanticIdentities',
  'sexAttitudes',
];
const SECRETS = { birthDate: '1991-04-23', location: { city: 'Reykjavik' } };

const goIncognito = (member) => member.edit({ incognito: true });
const afterMatching = (then) => async (me, them) => {
  const matchId = await me.matchWith(them);
  await (await them.connect()).say(matchId, 'hello');
  await then(me, them, matchId);
  return matchId;
};

/**
 * `relation` is what I see of them, and is absent if they are hidden. `in` names my lists that hold
 * them. `hears` is what reaches my socket when they like me, write to me and unmatch.
 */
const RELATIONSHIPS = {
  myself: { relation: 'self', isMe: true },
  stranger: { relation: 'none', in: ['/discover'] },
  'liked by me': {
    relation: 'liked',
    in: ['/likes/sent'],
    hears: ['match:new'],
    make: (me, them) => me.like(them),
  },
  incognito: { make: (_me, them) => goIncognito(them) },
  'incognito since I liked them': {
    hears: ['match:new'],
    make: (me, them) => me.like(them).then(() => goIncognito(them)),
  },
  'incognito who liked me': {
    relation: 'likesMe',
    in: ['/discover', '/likes/received'],
    make: (me, them) => goIncognito(them).then(() => them.like(me)),
  },
  'incognito who took their like back': {
    make: (me, them) =>
      goIncognito(them)
        .then(() => them.like(me))
        .then(() => them.pass(me)),
  },
  'incognito match': {
    relation: 'matched',
    in: ['/matches'],
    hears: ['message:new', 'match:ended'],
    make: afterMatching((_me, them) => goIncognito(them)),
  },
  'blocked by me after liking me': { make: (me, them) => them.like(me).then(() => me.block(them)) },
  'blocked me after I liked them': { make: (me, them) => me.like(them).then(() => them.block(me)) },
  'match blocked by me': { make: afterMatching((me, them) => me.block(them)) },
  'match who blocked me': { make: afterMatching((me, them) => them.block(me)) },
  'unmatched by me': { make: afterMatching((me, _them, id) => me.ok('DELETE', `/matches/${id}`)) },
  'unmatched me': { make: afterMatching((_me, them, id) => them.ok('DELETE', `/matches/${id}`)) },
  deleted: { isGone: true, make: afterMatching((_me, them) => them.deleteAccount()) },
};

function assertPublic(profile, relation) {
  assert.deepEqual(Object.keys(profile).sort(), PUBLIC_KEYS);
  assert.equal(profile.relation, relation);
}

const nobody = () => ({ id: randomUUID(), photoId: randomUUID(), matchId: randomUUID() });

/** A call that names them. Unless `isAllowed`, its reply must equal the one for an unknown id. */
const aimed = (call, isAllowed, check) => async (scene) => {
  const reply = await call(scene.me, scene.target, scene);
  if (isAllowed(scene)) return check(reply, scene);
  const unknown = await call(scene.me, nobody(), scene);
  const essence = ({ status, headers, ...rest }) => [
    status,
    headers && [...headers].filter(([name]) => name !== 'date'),
    rest,
  ];
  assert.deepEqual(essence(reply), essence(unknown));
};
const isVisible = ({ relation }) => Boolean(relation);
const isMatched = ({ relation }) => relation === 'matched';
const isMe = (scene) => scene.isMe;
const statusUnlessMe = (status) => (reply, scene) =>
  assert.equal(reply.status, scene.isMe ? 422 : status);
const hasStatus = (status) => (reply) => assert.equal(reply.status, status);

const list =
  (path) =>
  async ({ me, target, relation, in: lists = [] }) => {
    const found = (await me.all(path))
      .map((item) => item.profile ?? item)
      .filter(({ id }) => id === target.id);
    assert.equal(found.length, Number(lists.includes(path)));
    found.forEach((profile) => assertPublic(profile, relation));
  };

/** A route that names nobody else, and whose reply must not either. */
const aboutMe =
  (method, path, body) =>
  async ({ me, target, isMe: same }) => {
    const reply = await me.request(method, path, body);
    assert.ok(reply.status < 500);
    if (!same) assert.equal(JSON.stringify(reply.body).includes(target.id), false);
  };

const attachTheirPhoto = (method) =>
  aimed(
    (me, { photoId }) =>
      me.request(method, '/profile', { ...PROFILE, ...SECRETS, photoIds: [photoId] }),
    isMe,
    ({ status }) => assert.ok(status < 300),
  );

const photoAt = (rendition) =>
  aimed(
    (me, { photoId }) => me.request('GET', `/photos/${photoId}/${rendition}`),
    isVisible,
    hasStatus(200),
  );

const SURFACES = {
  'GET /discover': list('/discover'),
  'GET /likes/received': list('/likes/received'),
  'GET /likes/sent': list('/likes/sent'),
  'GET /matches': list('/matches'),
  'GET /profiles/:userId': aimed(
    (me, { id }) => me.request('GET', `/profiles/${id}`),
    isVisible,
    ({ body }, { relation }) => assertPublic(body, relation),
  ),
  'GET /photos/:id/:rendition': (scene) =>
    Promise.all([photoAt('full')(scene), photoAt('thumb')(scene)]),
  'POST /profile': attachTheirPhoto('POST'),
  'PATCH /profile': attachTheirPhoto('PATCH'),
  'POST /likes': aimed(
    (me, { id }) => me.request('POST', '/likes', { userId: id }),
    isVisible,
    (reply, scene) => {
      statusUnlessMe(200)(reply, scene);
      assert.equal(Boolean(reply.body.match), ['likesMe', 'matched'].includes(scene.relation));
      if (reply.body.match) assertPublic(reply.body.match.profile, 'matched');
    },
  ),
  'POST /passes': aimed(
    (me, { id }) => me.request('POST', '/passes', { userId: id }),
    isVisible,
    statusUnlessMe(204),
  ),
  'DELETE /passes/:userId': aimed(
    (me, { id }) => me.request('DELETE', `/passes/${id}`),
    () => false,
  ),
  'POST /blocks': aimed(
    (me, { id }) => me.request('POST', '/blocks', { userId: id }),
    isMe,
    hasStatus(422),
  ),
  'GET /matches/:id': aimed(
    (me, { matchId }) => me.request('GET', `/matches/${matchId}`),
    isMatched,
    ({ body }) => assertPublic(body.profile, 'matched'),
  ),
  'GET /matches/:id/messages': aimed(
    (me, { matchId }) => me.request('GET', `/matches/${matchId}/messages`),
    isMatched,
    ({ body }) => assert.equal(body.items.length, 1),
  ),
  'DELETE /matches/:id': aimed(
    (me, { matchId }) => me.request('DELETE', `/matches/${matchId}`),
    isMatched,
    hasStatus(204),
  ),

  'message:send': aimed(
    (_me, { matchId }, { socket }) => socket.say(matchId, 'hi', 'id'),
    isMatched,
    ({ seq }) => assert.equal(seq, 2),
  ),
  'message:read': aimed(
    (_me, { matchId }, { socket }) => socket.ask('message:read', { matchId, upTo: 1 }),
    isMatched,
    (ack) => assert.deepEqual(ack, { unreadTotal: 0 }),
  ),

  async 'server events'({ me, them, target, socket, isGone, hears = [] }) {
    await them.request('POST', '/likes', { userId: me.id });
    if (!isGone) await (await them.connect()).say(target.matchId, 'anyone there?');
    await them.request('DELETE', `/matches/${target.matchId}`);
    await socket.settle();
    assert.deepEqual(
      socket.heard.map(({ event }) => event),
      hears,
    );
    socket.payloads('match:new').forEach(({ profile }) => assertPublic(profile, 'matched'));
  },

  'GET /me': aboutMe('GET', '/me'),
  'DELETE /me': aboutMe('DELETE', '/me', { confirm: 'DELETE' }),
  'POST /photos': aboutMe('POST', '/photos'),
  'PUT /location': aboutMe('PUT', '/location', PROFILE.location),
  'GET /cities': aboutMe('GET', '/cities?q=reykjavik'),
  'GET /filters': aboutMe('GET', '/filters'),
  'PUT /filters': aboutMe('PUT', '/filters', {}),
};

const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/email/start',
  'POST /auth/email/verify',
  'POST /auth/refresh',
  'POST /auth/signout',
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /_expo/*',
  'GET /assets/*',
  'GET /favicon.ico',
];

test('every route and socket event has a row', () => {
  const names = (isPublic) =>
    routes
      .filter(({ method, config }) => method !== 'HEAD' && Boolean(config?.public) === isPublic)
      .map(({ method, url }) => `${method} ${url}`);
  assert.deepEqual(names(true).sort(), [...OPEN_ROUTES].sort());
  assert.deepEqual(
    [...names(false), ...Object.keys(CLIENT_EVENTS), 'server events'].sort(),
    Object.keys(SURFACES).sort(),
  );
});

test('without sign-in, every other route answers 401', async () => {
  for (const { method, url } of routes.filter(({ config }) => !config?.public)) {
    assert.equal(
      (await server.guest().request(method, url.replace(/:\w+/g, randomUUID()))).status,
      401,
      url,
    );
  }
});

test('an account without a profile sees nobody', async () => {
  const [lurker, member] = [await server.signIn(), await server.join()];
  for (const path of [`/profiles/${member.id}`, member.photo.url]) {
    assert.equal((await lurker.request('GET', path)).status, 404);
  }
  assert.equal((await lurker.request('POST', '/likes', { userId: member.id })).status, 404);
});

const outsiders = await server.matchedPair();

for (const [name, relationship] of Object.entries(RELATIONSHIPS)) {
  describe(name, () => {
    for (const [surface, check] of Object.entries(SURFACES)) {
      test(surface, async () => {
        const me = await server.join(relationship.isMe ? SECRETS : {});
        const them = relationship.isMe ? me : await server.join(SECRETS);
        const made = await relationship.make?.(me, them);
        // With no match of our own, try somebody else's.
        const matchId = typeof made === 'string' ? made : outsiders.matchId;
        const socket = await me.connect();
        await check({
          ...relationship,
          me,
          them,
          socket,
          target: { id: them.id, photoId: them.photo.id, matchId },
        });
        socket.close();
      });
    }
  });
}

test('what others get holds no email, birth date, city, position or time', async () => {
  const [me, them] = [await server.join(), await server.join(SECRETS)];
  await them.like(me);
  const seen = JSON.stringify([
    await me.get('/discover'),
    await me.get('/likes/received'),
    await me.get(`/profiles/${them.id}`),
  ]);
  assert.doesNotMatch(seen, /@|1991-04|Reykjav|64\.1|\d\d:\d\d|incognito/);
});
