// What each release stored, in fixtures/stored-data. Every later release must open it whole.
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { upgradeRow } from '@bookkeeping/core/sync';

import { signIn } from './api-client';
import { launchBackend, TESTING_DIR } from './launch-backend';
import Sqlite from '../src/db/sqlite-library.cjs';

const ROOT = join(TESTING_DIR, '../../fixtures/stored-data');

export const folderOf = (release: string) => join(ROOT, release);

export const storedReleases = () => readdirSync(ROOT);

/** The vendors of the two entries that each stored device holds and the server does not. */
export const UNSENT = { pending: 'Saved offline', refused: 'Refused by the server' };

/** The moment of writing, the owner's sign-in, and the rows and each year's figures as of then. */
export const contentsOf = (release: string) =>
  JSON.parse(readFileSync(join(folderOf(release), 'contents.json'), 'utf8'));

/** Those rows in today's format. */
export const upgradedBooksOf = (release: string) =>
  Object.fromEntries(
    Object.entries(contentsOf(release).books).map(([table, rows]) => [
      table,
      rows.map((row) => upgradeRow(table, row)),
    ]),
  );

/** The same books in the same order, for comparing. */
export const sortedById = (books) =>
  Object.fromEntries(
    Object.entries(books).map(([table, rows]) => [
      table,
      [...rows].sort((a, b) => (a.id < b.id ? -1 : 1)),
    ]),
  );

function changeEpoch(dataDir: string) {
  const db = new Sqlite(join(dataDir, 'books.sqlite'));
  db.exec(`update server_state set value = 'another' where name = 'epoch'`).close();
}

/** Today's backend on a copy of a release's data folder, at the moment that it was written. */
export async function launchStoredBackend(release: string, { webDir, restored } = {}) {
  const { now, email, password } = contentsOf(release);
  const dataDir = mkdtempSync(join(tmpdir(), 'bookkeeping-stored-'));
  cpSync(join(folderOf(release), 'server'), dataDir, { recursive: true });
  if (restored) changeEpoch(dataDir);
  const settings = { DATA_DIR: dataDir, DATABASE_URL: '' };
  const { url, stop } = await launchBackend({ now, webDir, settings });
  return {
    url,
    owner: await signIn(url, email, password),
    stop: () => stop().then(() => rmSync(dataDir, { recursive: true })),
  };
}
