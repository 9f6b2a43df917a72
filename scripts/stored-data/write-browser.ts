import { chromium, expect } from '@playwright/test';
import { join } from 'node:path';

import { UNSENT } from '@bookkeeping/backend/stored-data';

import {
  addExpense,
  addLogo,
  leadingTo,
  PLAIN_HTTP,
  signIn,
  spoilAmounts,
  syncStatus,
} from '../../e2e/support';
import { installedChromium } from '../support/browser.js';

/** Uses the built web client, and writes out its cookie, local storage and IndexedDB. */
export async function writeBrowser(folder: string, { url, now, owner }) {
  const browser = await chromium.launch(leadingTo(url, { executablePath: installedChromium() }));
  try {
    const context = await browser.newContext({ baseURL: PLAIN_HTTP });
    await context.clock.setSystemTime(now);
    const page = await context.newPage();
    await page.goto('/');
    await signIn(page, owner);
    await syncStatus(page, 'Needs attention').waitFor();

    await spoilAmounts(page);
    await addExpense(page, UNSENT.refused);
    await page.goto('/settings/sync');
    await expect(page.getByText('Must be more than $0')).toBeVisible({ timeout: 30_000 });

    await context.route(
      ({ pathname }) => ['/sync', '/media'].includes(pathname),
      (route) => route.abort(),
    );
    await addExpense(page, UNSENT.pending);
    await addLogo(page);
    await context.storageState({ path: join(folder, 'browser.json'), indexedDB: true });
  } finally {
    await browser.close();
  }
}
