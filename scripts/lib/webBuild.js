import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { ROOT, announce, filesUnder, runTool } from './run.js';

const OUTPUT = join(ROOT, 'dist', 'web');
const STAMP = join(ROOT, 'dist', 'web.stamp');
const INPUT_FOLDERS = ['src', 'public', 'assets'];
const INPUT_FILES = [
  'index.js',
  'app.json',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
  'scripts/lib/webBuild.js',
];

function fingerprint() {
  const files = [
    ...INPUT_FOLDERS.flatMap((folder) => filesUnder(join(ROOT, folder))),
    ...INPUT_FILES.map((file) => join(ROOT, file)),
  ];
  const hash = createHash('sha256');
  for (const file of files.filter((path) => !path.endsWith('.test.js'))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the web app, with compressed copies beside it, unless its sources have not changed. */
export function ensureWebBuild() {
  const wanted = fingerprint();
  if (existsSync(OUTPUT) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;

  announce('Building the web app (about half a minute)');
  rmSync(STAMP, { force: true });
  runTool('expo/bin/cli', ['export', '--platform', 'web', '--output-dir', OUTPUT], {
    stdio: 'pipe',
  });
  for (const file of filesUnder(OUTPUT).filter((path) => /\.(js|css|html)$/.test(path))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content));
  }
  writeFileSync(STAMP, wanted);
}
