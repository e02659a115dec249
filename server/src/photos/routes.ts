import multipart from '@fastify/multipart';
import files from '@fastify/static';
import { photo } from '@racord/domain/schemas/photos';
import type { FastifyError, FastifyRequest } from 'fastify';

import { refund, spend } from '../platform/allowances';
import { isOutage, Refusal } from '../platform/errors';
import { PUBLIC, type Routes } from '../platform/routes';
import { storePhoto } from './store-photo';
import { PHOTOS_PREFIX } from './urls';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
/** Room for a form's boundaries, headers and fields. */
const FORM_BYTES = 16 * 1024;
const PHOTO_PATH = /^[\da-f]{2}\/[\w-]{1,60}\.jpg$/;

/** Into a temporary file that goes with the reply, so that slow uploads hold no memory. */
async function receiveUpload(request: FastifyRequest): Promise<string> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + FORM_BYTES)
    throw new Refusal('too_large');
  try {
    const [file] = (await request.saveRequestFiles()).files;
    if (file) return file.filepath;
  } catch (cause) {
    const { statusCode, syscall } = cause as FastifyError & NodeJS.ErrnoException;
    if (statusCode === 413) throw cause;
    if (syscall) throw new Refusal('unavailable', { cause });
    // Any other failure means a malformed or interrupted body.
  }
  throw new Refusal('invalid_input', {
    message: 'Send one whole file as multipart/form-data.',
    fields: { file: 'required' },
  });
}

export const photoRoutes: Routes = async (app, { config }) => {
  await app.register(multipart, {
    limits: { files: 1, fields: 4, fieldSize: 1024, fileSize: MAX_UPLOAD_BYTES },
  });
  await app.register(files, { root: config.PHOTO_DIR, serve: false, cacheControl: false });

  app.post(
    '/photos',
    { schema: { consumes: ['multipart/form-data'], response: { 201: photo } } },
    async (request, reply) => {
      const { scope, caller } = request;
      await spend(scope, 'upload', caller.id);
      try {
        const stored = await storePhoto(scope, caller.id, await receiveUpload(request));
        reply.code(201);
        return stored;
      } catch (error) {
        const wasTurnedAway = error instanceof Refusal && error.code === 'too_often';
        if (wasTurnedAway || isOutage(error)) await refund(scope, 'upload', caller.id);
        throw error;
      }
    },
  );

  app.get<{ Params: { folder: string; file: string } }>(
    `${PHOTOS_PREFIX}:folder/:file`,
    { config: PUBLIC },
    ({ params }, reply) => {
      const path = `${params.folder}/${params.file}`;
      if (!PHOTO_PATH.test(path)) throw new Refusal('not_found');
      return reply.header('cache-control', 'private, max-age=604800, immutable').sendFile(path);
    },
  );
};
