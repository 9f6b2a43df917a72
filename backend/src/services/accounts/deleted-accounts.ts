// Each deleted account leaves an empty file, named by a hash of its id. It outlives the erasure and
// any restore of the database, so a device that returns years later still learns to wipe its copy.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sha256 } from './signing-key';
import { dataPaths, placeDurably } from '../../files';

const markOf = (dataDir: string, userId: string) =>
  join(dataPaths(dataDir).deletedAccounts, sha256(userId));

export function markDeleted(dataDir: string, userId: string) {
  const mark = markOf(dataDir, userId);
  return placeDurably(mark, () => writeFile(mark, ''));
}

export const wasDeleted = (dataDir: string, userId: string) => existsSync(markOf(dataDir, userId));
