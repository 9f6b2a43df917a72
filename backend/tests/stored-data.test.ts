import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';

import { DEFAULT_CATEGORIES } from '@bookkeeping/core/books';
import { byId, TABLE_SCHEMAS } from '@bookkeeping/core/model';

import { restoreBackup } from '../src/services/backup/restore';
import { startTestServer } from '../testing';
import {
  contentsOf,
  folderOf,
  launchStoredBackend,
  sortedById,
  storedReleases,
  upgradedBooksOf,
} from '../testing/stored-data';

describe.each(storedReleases())('what the server of release %s stored', (release) => {
  const { now, email, password, years = {} } = contentsOf(release);
  const books = upgradedBooksOf(release);

  async function expectWhole(owner) {
    const added = DEFAULT_CATEGORIES.filter(({ id }) => !byId(books.categories).has(id));
    expect(sortedById((await owner.get('/sync')).body.changes)).toMatchObject(
      sortedById({ ...books, categories: [...books.categories, ...added] }),
    );
    const { body } = await owner.get(`/media/${books.receipts[0].image_key}`);
    expect(String(body)).toContain('PNG');
    for (const [year, { estimate }] of Object.entries(years)) {
      expect((await owner.get(`/estimate/${year}`)).body, year).toMatchObject(estimate);
    }
  }

  test('fits today’s schemas once upgraded', () => {
    for (const [table, rows] of Object.entries(books)) {
      for (const row of rows) expect(row).toMatchObject(TABLE_SCHEMAS[table].parse(row));
    }
  });

  test('opens whole, with each year’s income, deductions and tax to the cent', async () => {
    const { owner, stop } = await launchStoredBackend(release);
    onTestFinished(stop);
    await expectWhole(owner);
  });

  test('restores whole as a backup', async () => {
    const server = await startTestServer({ now });
    onTestFinished(server.stop);
    await restoreBackup(server.context, join(folderOf(release), 'server'));
    await expectWhole(await server.signIn(email, password));
  });
});
