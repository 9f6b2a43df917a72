import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  contentsOf,
  folderOf,
  launchStoredBackend,
  sortedById,
  storedReleases,
  UNSENT,
  upgradedBooksOf,
} from '@bookkeeping/backend/stored-data';

import { button, leadingTo, PLAIN_HTTP, text } from './support';

function storageStateOf(release: string) {
  const state = JSON.parse(readFileSync(join(folderOf(release), 'browser.json'), 'utf8'));
  // A cookie runs out by the real date.
  return { ...state, cookies: state.cookies.map((cookie) => ({ ...cookie, expires: -1 })) };
}

for (const release of storedReleases()) {
  test(`what a browser with release ${release} stored opens whole, and syncs on`, async ({
    playwright,
    launchOptions,
  }) => {
    const { now } = contentsOf(release);
    // After a restore a device sends back every row that it holds, so the test sees them all.
    const backend = await launchStoredBackend(release, { webDir: 'frontend/dist', restored: true });
    const browser = await playwright.chromium.launch(leadingTo(backend.url, launchOptions));
    try {
      const context = await browser.newContext({
        baseURL: PLAIN_HTTP,
        storageState: storageStateOf(release),
      });
      await context.clock.setSystemTime(now);
      await context.route('**/auth/refresh', (route) => route.abort());
      const page = await context.newPage();
      await page.goto('/entries');
      await expect(text(page, UNSENT.pending)).toBeVisible();
      await page.goto('/settings/sync');
      await expect(button(page, /^Changed twice/)).toBeVisible();
      await expect(button(page, new RegExp(`^Discard ${UNSENT.refused}, .42.50`))).toBeVisible();

      const refill = page.waitForRequest((request) => request.postData()?.includes('"refill"'), {
        timeout: 60_000,
      });
      await context.unrouteAll();
      await page.reload();
      // A row with no rev is given a name on its way up.
      const unnamed = (name, value) => (name === 'rev' && value?.startsWith('@') ? null : value);
      const { changes } = JSON.parse((await refill).postData(), unnamed);
      expect(sortedById(changes)).toMatchObject(upgradedBooksOf(release));

      const stored = async () => (await backend.owner.get('/sync')).body.changes;
      await expect
        .poll(async () => (await stored()).entries.map(({ vendor }) => vendor))
        .toEqual(expect.arrayContaining(Object.values(UNSENT)));
      const logo = async () => backend.owner.get(`/media/${(await stored()).profiles[0].logo_key}`);
      await expect.poll(async () => String((await logo()).body)).toContain('PNG');
    } finally {
      await browser.close();
      await backend.stop();
    }
  });
}
