import './prepare.js';
import { availableParallelism } from 'node:os';
import { basename, dirname } from 'node:path';
import { ensureChromium } from './lib/chromium.js';
import { announce, testArguments, testsUnder } from './lib/run.js';

// Loaded only now, since its dependencies may have just been installed.
const { runLanes } = await import('./lib/runLanes.js');
await ensureChromium();

/** @param {string} project */
const types = (project) => ['node_modules/typescript/bin/tsc', '-p', project];

const cores = availableParallelism();
// Browser tests miss taps on a machine that is full. They get most of the cores, and the checks that
// need only one take turns beside them, or afterwards if none is left.
const most = Math.ceil(cores * 0.75);
const isStoreTest = (/** @type {string} */ file) => basename(dirname(file)) === 'store';
const appTests = testsUnder('tests');

announce('Linting, checking types, and testing (several minutes)');
await runLanes(cores > most ? 2 : 1, [
  {
    ESLint: ['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.'],
    "The app's types": types('tsconfig.json'),
    "The server's types": types('tsconfig.node.json'),
    "The console's types": types('server/console/tsconfig.json'),
    Prettier: ['node_modules/prettier/bin/prettier.cjs', '--check', '--log-level=warn', '.'],
    'docs/openapi.json matches the routes': ['scripts/openapi.js', '--check'],
    "Jest's iOS and Android presets": ['node_modules/jest/bin/jest.js', '--runInBand'],
    "The app's store": testArguments(appTests.filter(isStoreTest), 1),
  },
  {
    'The app in Chromium': testArguments(
      appTests.filter((file) => !isStoreTest(file)),
      most,
    ),
    'The rules and the server': testArguments(testsUnder('src', 'server'), cores),
  },
]);
