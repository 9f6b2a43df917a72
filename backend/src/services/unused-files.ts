import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { TABLE_NAMES } from '@bookkeeping/core/model';
import { chunksOf } from '@bookkeeping/core/sync';

import { DAY_MS, instantIn } from '../clock';
import type { Db } from '../db/schema';
import { inSnapshot } from '../db/snapshot';
import { streamRows } from '../db/stream-rows';
import { dataPaths, makePrivateFolder } from '../files';
import type { TaskContext } from '../task-context';

/** A device that has been offline may yet send a row that names the file. */
const UNUSED_DAYS = 90;

const KEYS_AT_ONCE = 1_000;
const KEY_OR_ID = /[a-z0-9-]+/gi;

/**
 * The keys that no row names, in any field: not in Trash, a conflict or the history either. A
 * receipt that was removed counts only while some row still names that receipt.
 */
async function unnamedKeys(snapshot: Db, userId: string, keys: string[]) {
  const unnamed = new Set(keys);
  const removedReceipts = new Map<unknown, string>();

  for (const table of new Set(['receipts', ...TABLE_NAMES, 'row_versions'])) {
    for await (const row of streamRows(snapshot, table, userId)) {
      if (table === 'receipts' && row.deleted_at) {
        removedReceipts.set(row.id, String(row.image_key));
        continue;
      }
      for (const name of Object.values(row).join().match(KEY_OR_ID) ?? []) {
        unnamed.delete(name);
        unnamed.delete(removedReceipts.get(name) ?? '');
      }
      if (unnamed.size === 0) return unnamed;
    }
  }
  return unnamed;
}

async function forgetUnusedKeys({ db, clock }: TaskContext, userId: string) {
  const files = await db
    .selectFrom('media')
    .select(['key', 'unused_since'])
    .where('user_id', '=', userId)
    .execute();
  const keys = files.map(({ key }) => key);
  const unnamed = await inSnapshot(db, (snapshot) => unnamedKeys(snapshot, userId, keys));

  for (const unused_since of [null, clock().toISOString()]) {
    const isUnused = unused_since !== null;
    const changed = files.flatMap((file) =>
      unnamed.has(file.key) === isUnused && Boolean(file.unused_since) !== isUnused ? file.key : [],
    );
    for (const chunk of chunksOf(changed, KEYS_AT_ONCE)) {
      await db
        .updateTable('media')
        .set({ unused_since })
        .where('user_id', '=', userId)
        .where('key', 'in', chunk)
        .execute();
    }
  }
  await db
    .deleteFrom('media')
    .where('user_id', '=', userId)
    .where('unused_since', '<', instantIn(clock, -UNUSED_DAYS * DAY_MS))
    .execute();
}

/** Frees the files that nothing has named for long, and any that a killed upload left with no key. */
export async function freeUnusedFiles(context: TaskContext, userId: string) {
  const { db, config, clock } = context;
  await forgetUnusedKeys(context, userId);

  const folder = join(dataPaths(config.dataDir).media, userId);
  await makePrivateFolder(folder);
  const listed = await db
    .selectFrom('media')
    .select('sha256')
    .where('user_id', '=', userId)
    .execute();
  const kept = new Set(listed.map(({ sha256 }) => sha256));
  for (const name of (await readdir(folder)).filter((each) => !kept.has(each))) {
    const path = join(folder, name);
    // An upload or a restore that is under way has placed its file, and not yet listed it.
    if ((await stat(path)).mtimeMs < clock().getTime() - DAY_MS) await rm(path, { force: true });
  }
}
