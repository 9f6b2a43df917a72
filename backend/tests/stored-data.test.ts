import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';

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
    expect(sortedById((await owner.get('/sync')).body.changes)).toMatchObject(books);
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
