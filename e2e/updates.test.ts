import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { launchBackend } from '@bookkeeping/backend/launch';
import { createOwner, TEST_NOW } from '@bookkeeping/backend/owner';

import {
  addExpense,
  button,
  expect,
  goOffline,
  signIn,
  storedForOffline,
  syncStatus,
  test as base,
  text,
} from './support';
import { addServiceWorker } from '../scripts/web/service-worker.js';

const test = base.extend({
  serviceWorkers: 'allow',
  /** A server with its own copy of the web client, which a test can upgrade. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, use, { outputDir }) => {
    const webDir = join(outputDir, 'web');
    const filter = (path) => !/\.(br|gz|onnx|wasm)$/.test(path);
    await cp('frontend/dist', webDir, { recursive: true, filter });
    const { url, stop } = await launchBackend({ webDir, now: TEST_NOW });
    async function upgrade() {
      const path = join(webDir, 'index.html');
      await writeFile(path, (await readFile(path, 'utf8')).replace('<html', '<html data-upgraded'));
      await rm(join(webDir, 'service-worker.js'));
      await addServiceWorker(webDir);
    }
    await use({ url, upgrade });
    await stop();
  },
  baseURL: ({ site }, use) => use(site.url),
});

const upgraded = (page) => page.locator('html[data-upgraded]');

/** A request in the instant of the handover makes Chromium keep the old worker until it stops. */
const expectUpgrade = (page) =>
  expect(upgraded(page))
    .toBeAttached()
    .catch(async () => {
      const browser = await page.context().newCDPSession(page);
      await browser.send('ServiceWorker.enable');
      await browser.send('ServiceWorker.stopAllWorkers');
      await expect(upgraded(page)).toBeAttached();
    });

test('a new version waits to be asked for, and then every tab takes it', async ({
  page,
  context,
  site,
}) => {
  await page.goto('/');
  await signIn(page, await createOwner(site.url));
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  await storedForOffline(page);
  const second = await context.newPage();
  await addExpense(second, 'Paper Depot');
  await expect(syncStatus(second, 'Synced')).toBeVisible();

  await site.upgrade();
  await second.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect(text(second, 'A new version is ready')).toBeVisible();
  await expect(upgraded(second)).toHaveCount(0);

  await button(second, 'Reload').click();
  for (const tab of [second, page]) await expectUpgrade(tab);
  await goOffline(page);
  await page.goto('/entries');
  await expect(upgraded(page)).toBeAttached();
  await expect(text(page, 'Paper Depot')).toBeVisible();
});

base('a screen whose code did not arrive says so, and can try again', async ({ page, openApp }) => {
  await page.route(/later-screens/, (route) => route.abort());
  await openApp();
  await page.getByRole('tab', { name: 'Entries' }).click();
  await expect(text(page, 'This screen could not be shown')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await page.getByRole('tab', { name: 'Entries' }).click();
  await expect(text(page, 'No entries yet')).toBeVisible();
});
