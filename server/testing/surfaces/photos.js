import assert from 'node:assert/strict';
import { aimed, hasStatus, isVisible } from '../scenes.js';

const photoAt = (rendition) =>
  aimed(
    (me, { photoId }) => me.request('GET', `/photos/${photoId}/${rendition}`),
    isVisible,
    hasStatus(200),
  );

export const SURFACES = {
  'GET /photos/:id/:rendition': (scene) =>
    Promise.all([photoAt('full')(scene), photoAt('thumb')(scene)]),
  async 'POST /photos'({ me }) {
    const { status, body } = await me.upload();
    assert.equal(status, 201);
    assert.deepEqual(Object.keys(body).sort(), ['id', 'placeholder', 'thumbUrl', 'url']);
  },
};
