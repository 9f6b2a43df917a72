import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import type { Api } from './types';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { requireSession } from '../services/accounts/sessions';
import { fileTooLarge, MAX_FILE_BYTES } from '../services/media';

const FORM_OVERHEAD_BYTES = 64 * 1024;

/** The `bodyLimit` of a route that takes a file. */
export const UPLOAD_LIMIT = MAX_FILE_BYTES + FORM_OVERHEAD_BYTES;

const unreadableForm = () =>
  new ApiError(400, 'invalid_request', 'Send the file as the multipart field "file".');

export async function acceptUploads(api: Api) {
  await api.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_FILE_BYTES, fields: 10, fieldSize: 1024 },
  });
}

/** The upload's bytes. A form that is cut off or malformed is the caller's fault, not the disk's. */
export async function* uploadedBytes(
  context: Context,
  request: FastifyRequest,
  onName?: (fileName: string) => void,
): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > UPLOAD_LIMIT) throw fileTooLarge();
  let tooLarge = false;
  let found = false;
  try {
    // Every part is read to the form's end, where the parser reports what was wrong with it.
    for await (const { fieldname, filename, file } of request.files()) {
      if (found || fieldname !== 'file') throw unreadableForm();
      found = true;
      onName?.(filename);
      yield* file;
      tooLarge = file.truncated;
    }
  } catch {
    request.raw.unpipe().resume();
    throw unreadableForm();
  }
  if (!found) throw unreadableForm();
  if (tooLarge) throw fileTooLarge();
  // The device may have been signed out while it was sending.
  await requireSession(context, request);
}
