// Each deleted account leaves an empty file, named by a hash of its id. It outlives the erasure and
// any restore of the database, so a device that returns years later still learns to wipe its copy.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { sha256 } from './signing-key';
import { createFileOnce, dataPaths } from '../../files';

const markOf = (dataDir: string, userId: string) =>
  join(dataPaths(dataDir).deletedAccounts, sha256(userId));

export const markDeleted = (dataDir: string, userId: string) =>
  createFileOnce(markOf(dataDir, userId), '');

export const wasDeleted = (dataDir: string, userId: string) => existsSync(markOf(dataDir, userId));
