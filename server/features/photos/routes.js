import multipart from '@fastify/multipart';
import * as z from 'zod';
import { UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '../../../src/utils/rules/limits.js';
import * as replies from '../../../src/utils/rules/schemas/replies.js';
import { invalid, tooLarge } from '../../errors.js';
import { id } from '../../http/schemas.js';
import { photoLinks } from '../../people/publicProfile.js';
import { RENDITIONS } from '../../services/photoFiles.js';
import { renderPhoto } from './images.js';
import { readPhoto, storePhoto } from './storage.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

/** @returns {never} */
function refuseMalformed() {
  throw invalid({ photo: 'Send one file, in a multipart field named "photo".' });
}

/** @param {import('fastify').FastifyRequest} request */
async function readUpload(request) {
  const oversize = () => tooLarge('photo', UPLOAD_TOO_LARGE);
  if (Number(request.headers['content-length']) > UPLOAD_BYTES + FORM_OVERHEAD_BYTES)
    throw oversize();

  const part = await request.file().catch(refuseMalformed);
  if (part?.fieldname !== 'photo') refuseMalformed();
  const bytes = await part.toBuffer().catch(refuseMalformed);
  if (part.file.truncated) throw oversize();
  return bytes;
}

/** @type {import('../../http/types.js').Routes} */
export async function photoRoutes(app, services) {
  // In a scope of its own, so that no other route reads multipart bodies.
  await app.register(async (scope) => {
    await scope.register(multipart, {
      // Its own check misses a file that is only just over, so readUpload looks at `truncated`.
      throwFileSizeLimit: false,
      limits: { fileSize: UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
    });
    scope.post(
      '/photos',
      {
        schema: {
          summary: 'Upload a JPEG or PNG, as the multipart field `photo`',
          consumes: ['multipart/form-data'],
          response: { 201: replies.photo },
        },
      },
      async (request, reply) => {
        const images = await renderPhoto(await readUpload(request));
        return reply.code(201).send(
          photoLinks({
            id: await storePhoto(services, request.member.userId, images),
            placeholder: null,
          }),
        );
      },
    );
  });

  app.get(
    '/photos/:id/:rendition',
    {
      config: { unmetered: true },
      schema: {
        summary: "Download a JPEG; use a Photo's `url` or `thumbUrl`",
        params: z.object({ id, rendition: z.enum(RENDITIONS) }),
      },
    },
    async ({ member, params }, reply) =>
      reply.type('image/jpeg').send(await readPhoto(services, member.userId, params)),
  );
}
