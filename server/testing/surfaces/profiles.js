import assert from 'node:assert/strict';
import { PROFILE } from '../client.js';
import { SECRETS, aboutMe, aimed, assertPublic, hasStatus, isMe, isVisible } from '../scenes.js';

const attachTheirPhoto = (method, ...expected) =>
  aimed(
    (me, { photoId }) =>
      me.request(method, '/profile', { ...PROFILE, ...SECRETS, photoIds: [photoId] }),
    ...expected,
  );

export const SURFACES = {
  'GET /profiles/:userId': aimed(
    (me, { id }) => me.request('GET', `/profiles/${id}`),
    isVisible,
    ({ body }, { relation }) => assertPublic(body, relation),
  ),
  'GET /profiles': aimed(
    (me, { id }) => me.request('GET', `/profiles?ids=${id}`),
    isVisible,
    ({ body }, { relation }) => assertPublic(body.items[0], relation),
  ),
  'POST /profile': attachTheirPhoto(
    'POST',
    () => true,
    ({ status, body }, { me }) =>
      assert.deepEqual([status, body.profile.photos], [201, [me.photo]]),
  ),
  'PATCH /profile': attachTheirPhoto('PATCH', isMe, hasStatus(200)),
  'GET /me': aboutMe(200, 'GET', '/me'),
  'PUT /location': aboutMe(204, 'PUT', '/location', PROFILE.location),
  'GET /cities': aboutMe(200, 'GET', '/cities?q=reykjavik'),
};
