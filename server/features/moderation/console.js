// Serves the console's files as they are. It is a client of the /moderation routes like any other.
import { readFileSync, readdirSync } from 'node:fs';
import { extname } from 'node:path';
import { notFound } from '../../errors.js';

const ROOT = new URL('../../../', import.meta.url);
/** Addresses mirror these paths, so that the same imports work on disk and in the browser. */
const FOLDERS = ['server/console/', 'server/console/pages/', 'src/utils/rules/'];
/** @type {Record<string, string>} */
const TYPES = { '.html': 'text/html', '.css': 'text/css', '.js': 'text/javascript' };

// With Trusted Types, the browser itself refuses to read any string as markup.
const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self' blob:",
  "connect-src 'self' blob:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
  "require-trusted-types-for 'script'",
].join('; ');

/** @type {import('../../http/types.js').Routes} */
export function consoleRoutes(app) {
  const files = new Map(
    FOLDERS.flatMap((folder) => readdirSync(new URL(folder, ROOT)).map((name) => folder + name))
      .filter((path) => extname(path) in TYPES && !path.endsWith('.test.js'))
      .map((path) => [path, readFileSync(new URL(path, ROOT))]),
  );

  for (const url of ['/moderate', '/moderate/*']) {
    app.get(url, { schema: { hide: true } }, (request, reply) => {
      const path =
        /** @type {{'*'?: string}} */ (request.params)['*'] || 'server/console/index.html';
      if (!files.has(path)) throw notFound();
      return reply
        .header('content-security-policy', CONTENT_POLICY)
        .type(`${TYPES[extname(path)]}; charset=utf-8`)
        .send(files.get(path));
    });
  }
}
