// Installs the committed HEAD outside the checkout, both ways that a host can. It needs the registry.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT, run } from '../scripts/lib/run.js';
import { serverProcess } from '../server/testing/serverProcess.js';
import { emptyStorage, tempFolder } from '../server/testing/storage.js';

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const output = (program, args, cwd) => run(program, args, { stdio: 'pipe', cwd }).trim();

const SOURCES = {
  'a tarball': (folder) =>
    join(
      folder,
      output('npm', ['pack', '--silent', '--pack-destination', folder]).split('\n').at(-1),
    ),
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`${name} installs a command that serves the API and the app`, async (t) => {
    const folder = tempFolder();
    writeFileSync(join(folder, 'package.json'), '{}');
    output('npm', ['install', '--no-audit', '--no-fund', source(folder)], folder);
    for (const tool of [
      'react-native',
      'expo',
      'jest',
      'asexual-dating/android',
      'asexual-dating/server/testing',
    ]) {
      assert.equal(existsSync(join(folder, 'node_modules', tool)), false, tool);
    }

    const command = join(folder, 'node_modules', '.bin', 'asexual-dating');
    assert.equal(output(command, ['--version'], folder), version);
    assert.match(output(command, ['--help'], folder), /Usage: asexual-dating[^]*DATABASE_URL/);

    const server = await serverProcess(await emptyStorage(), [command]).start();
    t.after(() => server.kill());
    const { a } = await server.matchedPair({ location: { city: 'Munich' } });
    assert.equal((await a.all('/matches')).length, 1);
    const [, script] = String(await a.get('/')).match(/<script src="(.*?)"/);
    assert.match(String(await a.get(script)), /Send me a code/);
  });
}
