import './prepare.js';
import { availableParallelism } from 'node:os';
import { ensureChromium } from './lib/chromium.js';
import { announce, run, runTests, runTool } from './lib/run.js';

await ensureChromium();

announce('Linting');
runTool('eslint/bin/eslint.js', ['--max-warnings=0', '.']);
runTool('prettier/bin/prettier.cjs', ['--check', '--log-level=warn', '.']);

announce('Checking types');
for (const project of ['tsconfig.json', 'tsconfig.node.json', 'server/console/tsconfig.json'])
  runTool('typescript/bin/tsc', ['-p', project]);

announce('Checking that docs/openapi.json matches the routes');
run(process.execPath, ['scripts/openapi.js', '--check']);

announce('Testing the rules and the server');
runTests(['src', 'server']);

announce("Testing the app under Jest's iOS and Android presets");
runTool('jest/bin/jest.js', []);

announce('Testing the app in Chromium');
runTests(['tests'], { flags: [`--test-concurrency=${Math.ceil(availableParallelism() / 2)}`] });
