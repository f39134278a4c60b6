import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../server/testing/testServer.js';

const server = await startTestServer();
after(server.close);

const get = (path, headers) => server.guest().request('GET', path, undefined, headers);

test('scripts are compressed, cached for good, and at most 800 KB gzipped', async () => {
  const scripts = [...String((await get('/')).body).matchAll(/<script src="(.*?)"/g)].map(
    ([, path]) => path,
  );
  let bytes = 0;
  for (const path of scripts) {
    const { headers } = await get(path, { 'accept-encoding': 'gzip' });
    assert.deepEqual(
      [headers.get('content-encoding'), headers.get('cache-control')],
      ['gzip', 'public, max-age=31536000, immutable'],
    );
    assert.equal(
      (await get(path, { 'accept-encoding': 'gzip, br' })).headers.get('content-encoding'),
      'br',
    );
    bytes += Number(headers.get('content-length'));
  }
  assert.ok(bytes > 0 && bytes <= 800_000, `${bytes} bytes`);
});

test("the page is revalidated, serves every screen's address, and allows only our own scripts", async () => {
  const { status, headers } = await get('/app/chats/any-id');
  assert.deepEqual([status, headers.get('cache-control')], [200, 'no-cache']);
  assert.match(
    headers.get('content-security-policy'),
    /default-src 'none';script-src 'self';connect-src 'self'/,
  );
});
