import './prepare.js';
import { availableParallelism } from 'node:os';
import { ensureChromium } from './lib/chromium.js';
import { announce, runTests } from './lib/run.js';

// Loaded only now, since its dependencies may have just been installed.
const { runTogether } = await import('./lib/runTogether.js');
await ensureChromium();

/** @param {string} project */
const types = (project) => ['node_modules/typescript/bin/tsc', '-p', project];

announce('Linting, checking types, and testing under Jest');
await runTogether({
  "Jest's iOS and Android presets": ['node_modules/jest/bin/jest.js', '--maxWorkers=2'],
  ESLint: ['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.'],
  "The app's types": types('tsconfig.json'),
  "The server's types": types('tsconfig.node.json'),
  "The console's types": types('server/console/tsconfig.json'),
  Prettier: ['node_modules/prettier/bin/prettier.cjs', '--check', '--log-level=warn', '.'],
  'docs/openapi.json matches the routes': ['scripts/openapi.js', '--check'],
});

/** @param {number} share Of the cores. */
const using = (share) => ({
  flags: [`--test-concurrency=${Math.ceil(availableParallelism() * share)}`],
});

announce('Testing the rules and the server');
runTests(['src', 'server'], using(1));

announce("Testing the app's store, and the app in Chromium");
runTests(['tests'], using(0.75));
