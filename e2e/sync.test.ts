import { createOwner } from '@bookkeeping/backend/owner';

import {
  addExpense,
  addLogo,
  button,
  confirm,
  expect,
  field,
  fillExpense,
  goOffline,
  logoOf,
  openSection,
  signIn,
  spoilAmounts,
  storedForOffline,
  syncStatus,
  test,
  text,
  vendorsOf,
} from './support';

test.use({ serviceWorkers: 'allow' });

test('acceptance check 11: Offline sync', async ({ page, context, openApp }) => {
  const owner = await openApp();
  await goOffline(page);
  await addExpense(page, 'Paper Depot');

  const cold = await page.reload();
  expect(cold.fromServiceWorker()).toBe(true);
  await expect(text(page, 'Paper Depot')).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();
  await expect(syncStatus(page, 'Offline · 1 pending')).toBeVisible();
  expect(await vendorsOf(owner)).toEqual([]);

  await context.setOffline(false);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  await expect(text(page, 'Pending')).toHaveCount(0);
  expect(await vendorsOf(owner)).toEqual(['Paper Depot']);
});

test('a page that loaded past the service worker still opens other screens offline', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await storedForOffline(page);
  const devTools = await context.newCDPSession(page);
  await Promise.all([
    page.waitForEvent('load'),
    devTools.send('Page.reload', { ignoreCache: true }),
  ]);
  await devTools.send('Network.clearBrowserCache');

  await goOffline(page);
  await openSection(page, 'Settings');
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('two tabs stay in step offline, send each row once, and sign out together', async ({
  page,
  context,
  openApp,
}) => {
  const owner = await openApp({ path: '/entries' });
  await goOffline(page);
  const second = await context.newPage();
  await addExpense(second, 'Second tab');
  await expect(text(page, 'Second tab')).toBeVisible();
  await addExpense(page, 'First tab');
  await expect(text(second, 'First tab')).toBeVisible();

  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(text(page, /holds 2 changes/)).toBeVisible();
  await confirm(page, 'Stay signed in');

  await context.setOffline(false);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await vendorsOf(owner)).toEqual(['First tab', 'Second tab']);

  await button(page, 'Sign out').click();
  await expect(text(second, 'Welcome back')).toBeVisible();
});

test('a conflict shows both versions, and the one that lost can be kept', async ({
  page,
  context,
  openApp,
}) => {
  const owner = await openApp({ rows: { entries: [{ vendor: 'Paper Depot', rev: 'first' }] } });
  const [entry] = await owner.stored('entries');
  await goOffline(page);
  await page.goto(`/entries/${entry.id}`);
  await field(page, 'Amount').fill('50');
  await button(page, 'Save').click();
  await expect(syncStatus(page, 'Offline · 1 pending')).toBeVisible();
  await owner.save({ entries: [{ ...entry, amount_cents: 6000, rev: 'other', revs: ['first'] }] });

  await context.setOffline(false);
  await syncStatus(page, 'Needs attention').click();
  await button(page, /Compare the two versions/).click();
  await expect(text(page, 'Differs')).toHaveCount(1);
  await expect(text(page, '$50.00')).toBeVisible();
  await expect(text(page, '$60.00')).toBeVisible();

  await button(page, 'Keep other').click();
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await owner.stored('entries')).toMatchObject([{ amount_cents: 6000 }]);
  expect(await owner.stored('conflicts')).toEqual([]);
});

test('unsent rows and files outlive a forced sign-out, unseen by another user', async ({
  page,
  context,
  openApp,
  backend,
}) => {
  const owner = await openApp();
  await goOffline(page);
  await addExpense(page, 'Paper Depot');
  await addLogo(page);
  await expect(syncStatus(page, 'Offline · 3 pending')).toBeVisible();

  const { password } = owner;
  await owner.call('put', '/account/password', { current_password: password, password });
  await context.setOffline(false);
  await expect(text(page, /unsent changes are safe/)).toBeVisible();

  const stranger = await createOwner(backend.url);
  await signIn(page, stranger);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  await expect(text(page, 'Add your first entry')).toBeVisible();
  expect(await vendorsOf(stranger)).toEqual([]);
  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();

  await signIn(page, owner);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await vendorsOf(owner)).toEqual(['Paper Depot']);
  expect(await logoOf(owner)).toContain('PNG');
});

test('when storage is full, Save says so and keeps the form', async ({
  page,
  context,
  openApp,
}) => {
  const owner = await openApp();
  await storedForOffline(page);
  await context.addInitScript(() => {
    const { add } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.add = function (...args) {
      if (sessionStorage.hasRoom) return add.apply(this, args);
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await fillExpense(page, 'Paper Depot');
  await button(page, 'Save').click();
  await expect(text(page, /storage is full/)).toBeVisible();
  await expect(field(page, 'Vendor')).toHaveValue('Paper Depot');

  await page.evaluate(() => (sessionStorage.hasRoom = true));
  await button(page, 'Save').click();
  await expect.poll(() => vendorsOf(owner)).toEqual(['Paper Depot']);
});

test('a refused row waits with its reason, to be fixed or discarded', async ({ page, openApp }) => {
  const owner = await openApp();
  await spoilAmounts(page);
  await addExpense(page, 'Paper Depot');
  await addExpense(page, 'Ink Shop');
  await syncStatus(page, 'Needs attention').click();
  await expect(text(page, 'Amount: Must be more than $0')).toHaveCount(2);

  await button(page, /^Discard Ink Shop/).click();
  await confirm(page, 'Discard');
  await button(page, /^Fix Paper Depot/).click();
  await field(page, 'Amount').fill('45');
  await button(page, 'Save').click();
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await owner.stored('entries')).toMatchObject([
    { vendor: 'Paper Depot', amount_cents: 4500 },
  ]);
});

test('a first download shows its progress, and goes on after a failure', async ({
  page,
  backend,
}) => {
  const owner = await createOwner(backend.url, { rows: { entries: Array(2_000).fill({}) } });
  await owner.save({ entries: Array(500).fill({ vendor: 'Last page' }) });
  await page.context().route(/since=/, (route) => route.abort());
  await page.goto('/entries');
  await signIn(page, owner);
  await expect(text(page, /^2,0\d\d of 2,5\d\d records$/)).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();

  await page.context().unrouteAll();
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
});
