import { statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS } from '../clock';
import type { Context } from '../context';
import { dataPaths, makePrivateFolder } from '../files';

/** A server that was killed during an upload leaves the unfinished file behind. */
export async function removeStaleDrafts({ config, clock }: Context) {
  const { drafts } = dataPaths(config.dataDir);
  await makePrivateFolder(drafts);
  for (const name of await readdir(drafts)) {
    const path = join(drafts, name);
    const writtenAt = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (writtenAt < clock().getTime() - DAY_MS) await rm(path, { recursive: true, force: true });
  }
}
