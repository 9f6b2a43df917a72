import { randomUUID } from 'node:crypto';
import { link, mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { hasCode } from './errors';

/** Where everything lives inside a data folder. A backup has the same layout. */
export const dataPaths = (dataDir: string) => ({
  database: join(dataDir, 'books.sqlite'),
  signingKey: join(dataDir, 'signing-key'),
  media: join(dataDir, 'media'),
  deletedAccounts: join(dataDir, 'deleted-accounts'),
});

/** Makes a folder that only the server's own system user can read. */
export const makePrivateFolder = (path: string) => mkdir(path, { recursive: true, mode: 0o700 });

async function flushFolder(path: string) {
  // Windows cannot open a folder, and its file system journals names by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export const isDraftFile = (path: string) => path.endsWith('.draft');

/**
 * Creates a file whole or not at all, and on disk before it returns. A file that exists is left as
 * it is, so of two writers at once exactly one wins.
 */
export async function createFileOnce(path: string, content: Uint8Array | string) {
  const folder = dirname(path);
  if (await makePrivateFolder(folder)) await flushFolder(dirname(folder));
  const draft = `${path}.${randomUUID()}.draft`;
  try {
    await writeFile(draft, content, { mode: 0o600, flush: true });
    await link(draft, path);
  } catch (error) {
    if (!hasCode(error, 'EEXIST')) throw error;
  } finally {
    await rm(draft, { force: true });
  }
  await flushFolder(folder);
}
