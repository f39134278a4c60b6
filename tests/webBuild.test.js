import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../server/testing/testServer.js';

const server = await startTestServer();
after(server.close);

const get = (path, headers) => server.guest().request('GET', path, undefined, headers);

test('the first scripts are compressed, and cached for good', async () => {
  const scripts = [...String((await get('/')).body).matchAll(/<script src="(.*?)"/g)].map(
    ([, path]) => path,
  );
  assert.ok(scripts.length > 0);
  for (const path of scripts) {
    const { headers } = await get(path, { 'accept-encoding': 'gzip, br' });
    assert.deepEqual(
      [headers.get('content-encoding'), headers.get('cache-control')],
      ['br', 'public, max-age=31536000, immutable'],
    );
    assert.equal(
      (await get(path, { 'accept-encoding': 'gzip' })).headers.get('content-encoding'),
      'gzip',
    );
  }
});

test('the service worker and the manifest are revalidated', async () => {
  for (const [path, type] of [
    ['/service-worker.js', /javascript/],
    ['/manifest.webmanifest', /manifest\+json/],
  ]) {
    const { headers } = await get(path);
    assert.equal(headers.get('cache-control'), 'no-cache');
    assert.match(headers.get('content-type'), type);
  }
});

test("the page is revalidated, serves every screen's address, and allows only our own scripts", async () => {
  const { status, headers } = await get('/app/chats/any-id');
  assert.deepEqual([status, headers.get('cache-control')], [200, 'no-cache']);
  assert.match(
    headers.get('content-security-policy'),
    /default-src 'none';script-src 'self';connect-src 'self'/,
  );
});
