import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Where everything lives inside a data folder. A backup has the same layout. */
export const dataPaths = (dataDir: string) => ({
  database: join(dataDir, 'books.sqlite'),
  signingKey: join(dataDir, 'signing-key'),
  media: join(dataDir, 'media'),
  drafts: join(dataDir, 'drafts'),
  deletedAccounts: join(dataDir, 'deleted-accounts'),
  taxTables: join(dataDir, 'tax-tables'),
});

/** Makes a folder that only the server's own system user can read. */
export const makePrivateFolder = (path: string) => mkdir(path, { recursive: true, mode: 0o700 });

/** Puts a file's content, or a folder's list of names, on disk. */
export async function flush(path: string) {
  // Windows can flush neither a folder nor a file that is open only for reading.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Runs a step that gives a finished file its name, and returns once that name is on disk. */
export async function placeDurably(path: string, place: () => Promise<void>) {
  const folder = dirname(path);
  if (await makePrivateFolder(folder)) await flush(dirname(folder));
  await place();
  await flush(folder);
}

/** Writes the content to disk under a passing name, which is gone again after `use`. */
export async function withDraft<T>(
  dataDir: string,
  content: Parameters<typeof writeFile>[1],
  use: (draft: string) => Promise<T>,
) {
  const { drafts } = dataPaths(dataDir);
  await makePrivateFolder(drafts);
  const draft = join(drafts, randomUUID());
  try {
    await writeFile(draft, content, { mode: 0o600, flush: true });
    return await use(draft);
  } finally {
    await rm(draft, { force: true });
  }
}
