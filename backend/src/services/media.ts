// A file is stored under its owner and a hash of its content, so no key ever becomes a path.
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { rename, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_STORED_MEGABYTES } from '@bookkeeping/core/files/receipts';

import type { Context } from '../context';
import { ApiError } from '../errors';
import { dataPaths, placeDurably, withDraft } from '../files';

const MB = 1024 * 1024;
export const MAX_FILE_BYTES = MAX_STORED_MEGABYTES * MB;

export const fileTooLarge = () =>
  new ApiError(413, 'file_too_large', `A file can be at most ${MAX_STORED_MEGABYTES} MB.`);

export const mediaPath = (dataDir: string, file: { user_id: string; sha256: string }) =>
  join(dataPaths(dataDir).media, file.user_id, file.sha256);

/** Judges a file by its bytes, whatever name and type it was sent with. */
async function inspect(path: string) {
  const { fileTypeFromFile } = await import('file-type');
  const type = (await fileTypeFromFile(path).catch(() => undefined))?.mime;
  if (type !== 'application/pdf' && !type?.startsWith('image/')) {
    throw new ApiError(415, 'unsupported_file', 'Only images and PDFs can be stored.');
  }

  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  const { size } = await stat(path);
  return { size, content_type: type, sha256: hash.digest('hex') };
}

async function requireRoom({ db, config }: Context, userId: string, size: number) {
  const { used } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.sum<number | null>('size').as('used'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + size > config.storageLimitMb * MB) {
    const limit = config.storageLimitMb.toLocaleString('en-US');
    throw new ApiError(413, 'storage_full', `This account's ${limit} MB for files is full.`);
  }
}

const findFile = ({ db }: Context, userId: string, key: string) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('user_id', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();

/** Stores a file durably and gives its key. Sending it again changes nothing. */
export function storeFile(
  context: Context,
  userId: string,
  content: AsyncIterable<Buffer>,
  chosenKey?: string,
) {
  const { config, db, clock } = context;
  return withDraft(config.dataDir, content, async (draft) => {
    const file = { user_id: userId, ...(await inspect(draft)) };
    const key = chosenKey ?? file.sha256;
    if (!(await findFile(context, userId, key))) await requireRoom(context, userId, file.size);

    // The row decides between two files sent under one key, before either takes up room.
    await db
      .insertInto('media')
      .values({ ...file, key, created_at: clock().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if ((await findFile(context, userId, key))?.sha256 !== file.sha256) {
      throw new ApiError(409, 'key_taken', 'That key already names a different file.');
    }
    const path = mediaPath(config.dataDir, file);
    await placeDurably(path, () => rename(draft, path));
    return key;
  });
}

export async function openFile(context: Context, userId: string, key: string) {
  const file = await findFile(context, userId, key);
  const path = file && mediaPath(context.config.dataDir, file);
  if (!path || !existsSync(path)) return undefined;
  return { type: file.content_type, size: file.size, content: createReadStream(path) };
}
