import type { AxiosInstance } from 'axios';

import type { FileContent } from '@/services/files';

import { TRANSFER_TIMEOUT_MS } from './http';
import { formWithFile } from './multipart';

export type MediaFile = Pick<FileContent, 'bytes' | 'type'>;

export const createMediaApi = (api: AxiosInstance) => ({
  /** Sending the same key again stores nothing more. */
  async upload(key: string, file: MediaFile) {
    // The key is random and newer than the file, so it is a safe boundary.
    await api.post('/media', formWithFile(file, key), {
      params: { key },
      headers: { 'Content-Type': `multipart/form-data; boundary=${key}` },
      timeout: TRANSFER_TIMEOUT_MS,
    });
  },

  async download(key: string): Promise<MediaFile> {
    const { data, headers } = await api.get<ArrayBuffer>(`/media/${encodeURIComponent(key)}`, {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return { bytes: new Uint8Array(data), type: String(headers['content-type']) };
  },
});

export type MediaApi = ReturnType<typeof createMediaApi>;
