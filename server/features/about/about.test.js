import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { startTestServer } from '../../testing/testServer.js';
import { aboutRoutes } from './routes.js';

test("anyone can read the host's own texts, and the built-in ones otherwise", async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'about-'));
  t.after(() => rm(folder, { recursive: true }));
  const RULES_FILE = join(folder, 'rules.md');
  await writeFile(RULES_FILE, '# Sé amable');
  const server = await startTestServer({
    env: { RULES_FILE, CONTACT: 'help@example.com', JOIN: 'invite' },
  });
  t.after(server.close);

  const about = await server.guest().get('/about');
  assert.match(about.version, /^\d+\.\d+\.\d+$/);
  assert.match(about.privacy, /sealed for 30 days/);
  assert.deepEqual(
    [about.rules, about.contact, about.invitations, about.mail, about.fcm],
    ['# Sé amable', 'help@example.com', true, false, false],
  );
});

test('a text that cannot be read stops the start, and names its setting', () =>
  assert.rejects(
    aboutRoutes(undefined, { config: { privacyFile: join(tmpdir(), 'no', 'such') } }),
    {
      message: 'PRIVACY_FILE cannot be read (ENOENT).',
    },
  ));
