import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { ApiError } from '../../errors';
import { fileTooLarge, MAX_FILE_BYTES, openFile, storeFile } from '../../services/media';
import type { Routes } from '../types';

const tags = ['Media'];
const KEY = /^[a-z0-9-]{1,64}$/i;
const FORM_OVERHEAD_BYTES = 64 * 1024;

const uploadSchema = {
  tags,
  summary: 'Store an image or a PDF, sent as the multipart field "file"',
  querystring: z.object({
    key: z
      .string()
      .regex(KEY, 'Use up to 64 letters, digits and hyphens')
      .optional()
      .describe('The key to store it under. Without one, the key is a hash of the content'),
  }),
  response: { 200: z.object({ key: z.string() }) },
};

const unreadableForm = () =>
  new ApiError(400, 'invalid_request', 'Send the file as the multipart field "file".');

/** The upload's bytes. A form that is cut off or malformed is the caller's fault, not the disk's. */
async function* uploadedBytes(request: FastifyRequest): AsyncGenerator<Buffer> {
  let tooLarge = false;
  let found = false;
  try {
    // Every part is read to the form's end, where the parser reports what was wrong with it.
    for await (const { fieldname, file } of request.files()) {
      if (found || fieldname !== 'file') throw unreadableForm();
      found = true;
      yield* file;
      tooLarge = file.truncated;
    }
  } catch {
    request.raw.unpipe().resume();
    throw unreadableForm();
  }
  if (!found) throw unreadableForm();
  if (tooLarge) throw fileTooLarge();
}

export const mediaRoutes: Routes = async (api, context) => {
  await api.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_FILE_BYTES, fields: 10, fieldSize: 1024 },
  });

  api.post('/media', { schema: uploadSchema }, async (request) => {
    const declaredSize = Number(request.headers['content-length']);
    if (declaredSize > MAX_FILE_BYTES + FORM_OVERHEAD_BYTES) throw fileTooLarge();
    const { userId, query } = request;
    return { key: await storeFile(context, userId, uploadedBytes(request), query.key) };
  });

  api.get(
    '/media/:key',
    { schema: { tags, summary: 'Read one of your files', params: z.object({ key: z.string() }) } },
    async ({ userId, params: { key } }, reply) => {
      const file = KEY.test(key) && (await openFile(context, userId, key));
      if (!file) throw new ApiError(404, 'not_found', 'There is no such file.');
      return reply.type(file.type).header('content-length', file.size).send(file.content);
    },
  );
};
