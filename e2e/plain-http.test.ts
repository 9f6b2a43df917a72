import { setTimeout as delay } from 'node:timers/promises';

import {
  addExpense,
  addLogo,
  expect,
  leadingTo,
  logoOf,
  PLAIN_HTTP,
  syncStatus,
  test as base,
  text,
  vendorsOf,
} from './support';

const test = base.extend({
  launchOptions: [
    ({ launchOptions, backend }, use) => use(leadingTo(backend.url, launchOptions)),
    { scope: 'worker' },
  ],
  baseURL: PLAIN_HTTP,
});

test('on plain http, with no secure context, two tabs sync rows and files', async ({
  page,
  context,
  openApp,
}) => {
  const owner = await openApp({ path: '/entries' });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  const second = await context.newPage();
  await addExpense(second, 'Second tab');
  await expect(text(page, 'Second tab')).toBeVisible();

  // A refresh that overlapped a later one could be left with a spent token, and sign the user out.
  const refreshes = [];
  await context.route('**/auth/refresh', async (route) => {
    refreshes.push('start');
    await delay(500);
    refreshes.push('end');
    await route.continue();
  });
  await Promise.all([page.reload(), second.reload()]);
  await expect.poll(() => refreshes).toEqual(['start', 'end', 'start', 'end']);
  await context.unrouteAll({ behavior: 'wait' });

  await addLogo(second);
  await addExpense(page, 'First tab');
  for (const tab of [page, second]) await expect(syncStatus(tab, 'Synced')).toBeVisible();
  expect(await vendorsOf(owner)).toEqual(['First tab', 'Second tab']);
  expect(await logoOf(owner)).toContain('PNG');
});
