import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, runTool } from '../lib/run.js';

const SOURCES = ['app.json', 'package.json', 'assets', 'scripts/phones'];

/**
 * Generates android/ and ios/ in a new temporary folder, as prebuild also rewrites package.json.
 * @param {string} firebaseFiles The folder to look for Firebase's files in.
 */
export function generateProjects(firebaseFiles) {
  const folder = mkdtempSync(join(tmpdir(), 'phones-'));
  for (const source of SOURCES)
    cpSync(join(ROOT, source), join(folder, source), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  runTool('expo/bin/cli', ['prebuild', '--no-install'], {
    cwd: folder,
    stdio: 'pipe',
    env: { FIREBASE_FILES: firebaseFiles },
  });
  return folder;
}

export const FIREBASE_FILES = process.env.FIREBASE_FILES || ROOT;
