import * as z from 'zod';

import { ApiError } from '../../errors';
import { openFile, storeFile } from '../../services/media';
import type { Routes } from '../types';
import { acceptUploads, UPLOAD_LIMIT, uploadedBytes } from '../uploads';

const tags = ['Media'];
const KEY = /^[a-z0-9-]{1,64}$/i;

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

export const mediaRoutes: Routes = async (api, context) => {
  await acceptUploads(api);

  api.post('/media', { bodyLimit: UPLOAD_LIMIT, schema: uploadSchema }, async (request) => {
    const { userId, query } = request;
    return { key: await storeFile(context, userId, uploadedBytes(context, request), query.key) };
  });

  api.get(
    '/media/:key',
    { schema: { tags, summary: 'Read one of your files', params: z.object({ key: z.string() }) } },
    async ({ userId, params: { key } }, reply) => {
      const file = KEY.test(key) && (await openFile(context, userId, key));
      if (!file) throw new ApiError(404, 'not_found', 'There is no such file.');
      return reply.type(file.type).header('content-length', file.size).send(file.read());
    },
  );
};
