import { readFileSync } from 'node:fs';

import { createOwner } from '@bookkeeping/backend/owner';
import { makeRow } from '@bookkeeping/core/testing';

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
  upload,
  vendorsOf,
} from './support';
import { formWith } from '../backend/testing/uploads';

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

test('edits on two devices merge, a clash is chosen, and history restores a version', async ({
  page,
  context,
  openApp,
}) => {
  const owner = await openApp({ rows: { entries: [{ vendor: 'Paper Depot', rev: 'first' }] } });
  const [entry] = await owner.stored('entries');
  const expectStored = (fields) =>
    expect.poll(() => owner.stored('entries')).toMatchObject([fields]);
  await goOffline(page);
  await page.goto(`/entries/${entry.id}`);
  await field(page, 'Amount').fill('50');
  await field(page, 'Vendor').fill('Ink Shop');
  await upload(page, 'Attach a file', 'e2e/fixtures/receipt.png');
  await expect(button(page, 'View receipt')).toBeVisible();
  await button(page, 'Save').click();
  await expect(syncStatus(page, 'Offline · 3 pending')).toBeVisible();

  const { key } = await owner.call(
    'post',
    '/media',
    formWith(readFileSync('frontend/assets/icon.png')),
  );
  const receipt = makeRow('receipts', { image_key: key });
  const elsewhere = { amount_cents: 6000, note: 'Toner', receipt_id: receipt.id };
  await owner.save({
    receipts: [receipt],
    entries: [{ ...entry, ...elsewhere, rev: 'other', revs: ['first'] }],
  });
  await context.setOffline(false);
  await expect(text(page, 'Two versions')).toBeVisible();
  await context.setOffline(true);
  await syncStatus(page, 'Needs attention')
    .or(syncStatus(page, 'Offline · Needs attention'))
    .click();
  await button(page, 'Sync now').click();
  await expect(syncStatus(page, 'Offline · Needs attention')).toBeVisible();

  await context.setOffline(false);
  await page.goto(`/entries/${entry.id}`);
  await button(page, 'Compare').click();
  await expect(text(page, 'Differs')).toHaveCount(2);
  await expect(text(page, '$50.00')).toBeVisible();
  await expect(text(page, '$60.00')).toBeVisible();
  await expect(button(page, 'View receipt')).toHaveCount(2);
  await button(page, 'Keep other').click();
  await expectStored({ ...elsewhere, vendor: 'Ink Shop' });
  expect(await owner.stored('conflicts')).toEqual([]);

  await page.goto(`/entries/${entry.id}`);
  await button(page, 'History').click();
  await expect(text(page, 'Was: Paper Depot')).toBeVisible();
  await expect(text(page, /· Chrome/).first()).toBeVisible();
  await button(page, /^Restore the version/)
    .last()
    .click();
  await confirm(page, 'Restore');
  await expectStored({ vendor: 'Paper Depot', amount_cents: 100, note: null });
  await button(page, 'Undo').click();
  await expectStored({ ...elsewhere, vendor: 'Ink Shop' });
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
  expect(await button(page, 'Undo').count()).toBe(0);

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

test('a deleted account’s books leave a browser that somebody else now uses', async ({
  page,
  openApp,
  backend,
}) => {
  const copies = () =>
    page.evaluate(async () =>
      (await indexedDB.databases()).filter(({ name }) => /^books/.test(name)),
    );
  const owner = await openApp();
  const { password } = owner;
  await owner.call('put', '/account/password', { current_password: password, password });
  await page.reload();
  await signIn(page, await createOwner(backend.url));
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await copies()).toHaveLength(2);

  await owner.call('delete', '/account');
  await page.reload();
  await expect.poll(copies).toHaveLength(1);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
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

test('a refused row or file waits with its reason, to be fixed or discarded', async ({
  page,
  openApp,
}) => {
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

  await page.context().route(/\/media\?/, (route) => route.fulfill({ status: 413 }));
  await addLogo(page);
  await syncStatus(page, 'Needs attention').click();
  await button(page, 'Discard Your logo').click();
  await confirm(page, 'Discard');
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await owner.stored('profiles')).toMatchObject([{ logo_key: null }]);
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
