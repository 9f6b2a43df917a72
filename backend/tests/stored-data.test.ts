import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';

import { DEFAULT_CATEGORIES } from '@bookkeeping/core/books';
import { byId } from '@bookkeeping/core/model';

import { restoreBackup } from '../src/services/backup/restore';
import { startTestServer } from '../testing';
import {
  contentsOf,
  folderOf,
  launchStoredBackend,
  sortedById,
  storedReleases,
} from '../testing/stored-data';

describe.each(storedReleases())('what the server of release %s stored', (release) => {
  const { now, email, password, books } = contentsOf(release);

  async function expectWhole(owner) {
    const added = DEFAULT_CATEGORIES.filter(({ id }) => !byId(books.categories).has(id));
    expect(sortedById((await owner.get('/sync')).body.changes)).toMatchObject(
      sortedById({ ...books, categories: [...books.categories, ...added] }),
    );
    const { body } = await owner.get(`/media/${books.receipts[0].image_key}`);
    expect(String(body)).toContain('PNG');
  }

  test('opens whole', async () => {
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
