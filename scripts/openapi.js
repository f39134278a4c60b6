// Writes docs/openapi.json from the routes' schemas. With --check, fails if it is out of date.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { buildApp } from '../server/app.js';
import { readConfig } from '../server/config.js';
import { openServices } from '../server/services/services.js';
import { failure } from '../src/utils/rules/schemas/replies.js';
import { ROOT } from './lib/run.js';

const FILE = join(ROOT, 'docs', 'openapi.json');
const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const BINARY = { type: 'string', format: 'binary' };

/**
 * Adds what every route has in common, which its own schema leaves out.
 * @type {typeof jsonSchemaTransform}
 */
function describeRoute(document) {
  const { schema, route } = document;
  const response = { .../** @type {object} */ (schema.response), default: failure };
  const described = jsonSchemaTransform({ ...document, schema: { ...schema, response } });
  return route.config?.scope === 'public'
    ? { ...described, schema: { ...described.schema, security: [] } }
    : described;
}

/** @type {typeof jsonSchemaTransformObject} */
function finishDocument(document) {
  const api = /** @type {any} */ (jsonSchemaTransformObject(document));
  // The routes that carry bytes, which no Zod schema describes.
  const upload = { type: 'object', required: ['photo'], properties: { photo: BINARY } };
  api.paths['/photos'].post.requestBody = {
    required: true,
    content: { 'multipart/form-data': { schema: upload } },
  };
  api.paths['/photos/{id}/{rendition}'].get.responses[200] = {
    description: 'The photo.',
    content: { 'image/jpeg': { schema: BINARY } },
  };
  api.paths['/me/export'].get.responses[200] = {
    description: '`data.json` and my photos.',
    content: { 'application/zip': { schema: BINARY } },
  };
  api.paths['/auth/signout'].post.requestBody.required = false;

  // Each shape is generated twice, for input and for output. Keep those that are referred to.
  const { schemas } = api.components;
  /** @param {string} name */
  const isUnused = (name) => !JSON.stringify(api).includes(`"#/components/schemas/${name}"`);
  for (let unused; (unused = Object.keys(schemas).find(isUnused));) delete schemas[unused];
  return api;
}

const folder = mkdtempSync(join(tmpdir(), 'asexual-dating-openapi-'));
const services = await openServices(readConfig({ DATA_DIR: folder }), {});
const app = await buildApp(services, (built) =>
  built.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Asexual Dating',
        version,
        description: 'Errors, limits and socket events are in api.md.',
      },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: describeRoute,
    transformObject: finishDocument,
  }),
);
await app.ready();
const text = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();
await services.close();
rmSync(folder, { recursive: true });

if (!process.argv.includes('--check')) {
  writeFileSync(FILE, text);
} else if (readFileSync(FILE, 'utf8') !== text) {
  console.error('docs/openapi.json is out of date. Run: npm run openapi');
  process.exit(1);
}
