// Replaces android/ and ios/ with what app.json and its plugins describe.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/run.js';
import { FIREBASE_FILES, generateProjects } from './phones/generate.js';

const folder = generateProjects(FIREBASE_FILES);
for (const platform of ['android', 'ios']) {
  rmSync(join(ROOT, platform), { recursive: true, force: true });
  cpSync(join(folder, platform), join(ROOT, platform), { recursive: true });
}
rmSync(folder, { recursive: true });
console.log('android/ and ios/ now agree with app.json.');
