// A file is stored under its owner and a hash of its content, so no key ever becomes a path.
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { rename, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_STORED_MEGABYTES } from '@bookkeeping/core/files/receipts';
import { formatCount, MB } from '@bookkeeping/core/model';

import type { Context } from '../context';
import { ApiError } from '../errors';
import { dataPaths, placeDurably, withDraft } from '../files';

const MAX_FILES = 100_000;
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
  const { used, count } = await db
    .selectFrom('media')
    .select(({ fn }) => [
      fn.sum<number | null>('size').as('used'),
      fn.countAll<number>().as('count'),
    ])
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  const full = (message: string) => new ApiError(413, 'storage_full', message);
  if ((used ?? 0) + size > config.storageLimitMb * MB) {
    throw full(`This account's ${formatCount(config.storageLimitMb)} MB for files is full.`);
  }
  if (count >= MAX_FILES)
    throw full(`An account can hold at most ${formatCount(MAX_FILES)} files.`);
}

const keyTaken = () => new ApiError(409, 'key_taken', 'That key already names a different file.');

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
  const { config, db, clock, turns } = context;
  return withDraft(config.dataDir, content, async (draft) => {
    const file = { user_id: userId, ...(await inspect(draft)) };
    const key = chosenKey ?? file.sha256;
    await turns.take(userId, async () => {
      const known = await findFile(context, userId, key);
      if (!known) await requireRoom(context, userId, file.size);
      else if (known.sha256 !== file.sha256) throw keyTaken();

      // The file comes first: a kill in between leaves no row without one, and a job clears it away.
      const path = mediaPath(config.dataDir, file);
      await placeDurably(path, () => rename(draft, path));
      const stored = await db
        .insertInto('media')
        .values({ ...file, key, created_at: clock().toISOString() })
        .onConflict((same) => same.columns(['user_id', 'key']).doUpdateSet({ unused_since: null }))
        .returning('sha256')
        .executeTakeFirstOrThrow();
      // Another backend may have taken the key meanwhile.
      if (stored.sha256 !== file.sha256) throw keyTaken();
    });
    return key;
  });
}

export async function openFile(context: Context, userId: string, key: string) {
  const file = await findFile(context, userId, key);
  const path = file && mediaPath(context.config.dataDir, file);
  if (!path || !existsSync(path)) return undefined;
  return { type: file.content_type, size: file.size, read: () => createReadStream(path) };
}
