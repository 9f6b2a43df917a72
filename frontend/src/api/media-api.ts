import * as z from 'zod';

import { TRANSFER_TIMEOUT_MS, type Api } from './http';
import { formWithFile, type MediaFile } from './multipart';

/** The server keeps images and PDFs, and nothing else. */
export const mediaFileSchema = z.object({
  bytes: z.instanceof(Uint8Array).refine(({ length }) => length > 0),
  type: z.string().regex(/^(image\/|application\/pdf)/),
});

export const createMediaApi = (api: Api) => ({
  /** Sending the same key again stores nothing more. */
  upload: (key: string, file: MediaFile) =>
    api.call(z.object({ key: z.literal(key) }), {
      method: 'post',
      url: '/media',
      params: { key },
      // The key is random and newer than the file, so it is a safe boundary.
      data: formWithFile(file, key),
      headers: { 'Content-Type': `multipart/form-data; boundary=${key}` },
      timeout: TRANSFER_TIMEOUT_MS,
    }),

  download: (key: string): Promise<MediaFile> =>
    api.call(mediaFileSchema, {
      url: `/media/${encodeURIComponent(key)}`,
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    }),
});

export type MediaApi = ReturnType<typeof createMediaApi>;
