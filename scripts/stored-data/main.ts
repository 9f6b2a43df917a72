// Writes what this release stores on the server, in a browser and on a phone, as test fixtures.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { launchBackend } from '@bookkeeping/backend/launch';
import { createOwner, TEST_NOW as now } from '@bookkeeping/backend/owner';
import { folderOf, sortedById } from '@bookkeeping/backend/stored-data';
import { TABLE_NAMES, yearOf } from '@bookkeeping/core/model';

import { sampleBooks } from './sample-books';
import { writeBrowser } from './write-browser';
import { dataPaths } from '../../backend/src/files';
import { formWith, pngOf } from '../../backend/testing/uploads';
import { fromRoot, run } from '../support/run.js';

const { version } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));
const folder = folderOf(version);
assert(!existsSync(folder), `${folder} exists. Raise the version: a released set never changes.`);

const dataDir = join(folder, 'server');
mkdirSync(dataDir, { recursive: true });
const settings = { DATA_DIR: dataDir, DATABASE_URL: '' };
const { url, stop } = await launchBackend({ now, webDir: fromRoot('frontend/dist'), settings });

const owner = await createOwner(url, { now });
const { key } = await owner.call('post', '/media', formWith(pngOf()));
await owner.save(sampleBooks(owner.userId, key));
const books = sortedById((await owner.call('get', '/sync')).changes);
for (const table of TABLE_NAMES) assert(books[table], `Give ${table} a row in sample-books.ts.`);

const years = {};
for (const year of new Set(books.entries.map(({ date }) => yearOf(date)))) {
  const { method, to_date, annual, paid_cents } = await owner.call('get', `/estimate/${year}`);
  const { income_cents, deductible_cents, net_cents } = to_date;
  const figures = {
    to_date: { income_cents, deductible_cents, net_cents },
    annual: { total_cents: annual.total_cents },
  };
  years[year] = { estimate: { method, ...figures, paid_cents } };
}
const contents = { now, email: owner.email, password: owner.password, years, books };
writeFileSync(join(folder, 'contents.json'), `${JSON.stringify(contents, null, 2)}\n`);

await writeBrowser(folder, { url, now, owner });
// The phone's storage runs only under Jest's stand-ins for its native modules.
run('npx jest --selectProjects ios --testMatch "**/write-stored-phone.ts"', {
  cwd: 'frontend',
  env: { RELEASE: version, SERVER_URL: url },
});
await stop();

// A server makes a new key by itself, and without one the folder is a backup too.
const { signingKey, drafts } = dataPaths(dataDir);
for (const path of [signingKey, drafts]) rmSync(path, { recursive: true });
console.log(`Wrote ${folder}`);
