import { createOwner } from '@bookkeeping/backend/owner';

import {
  button,
  choose,
  confirm,
  expect,
  field,
  goOffline,
  openSection,
  signIn,
  storedForOffline,
  test,
  text,
} from './support';

test.use({ serviceWorkers: 'allow' });

const status = (page, label) => button(page, `Sync status: ${label}`).first();
const vendorsOf = async (owner) => (await owner.stored('entries')).map(({ vendor }) => vendor);

async function addExpense(page, vendor) {
  await page.goto('/entries/new?type=expense');
  await field(page, 'Amount').fill('42.50');
  await field(page, 'Vendor').fill(vendor);
  await choose(page, 'Category', /^Office/);
  await button(page, 'Save').click();
}

async function addAndSee(page, vendor) {
  await addExpense(page, vendor);
  await expect(text(page, vendor)).toBeVisible();
}

test('acceptance check 11: Offline sync', async ({ page, context, openApp }) => {
  const owner = await openApp();
  await goOffline(page);
  await addAndSee(page, 'Paper Depot');

  const cold = await page.reload();
  expect(cold.fromServiceWorker()).toBe(true);
  await expect(text(page, 'Paper Depot')).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();
  await expect(status(page, 'Offline · 1 pending')).toBeVisible();
  expect(await vendorsOf(owner)).toEqual([]);

  await context.setOffline(false);
  await expect(status(page, 'Synced')).toBeVisible();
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
  await addAndSee(second, 'Second tab');
  await expect(text(page, 'Second tab')).toBeVisible();
  await addAndSee(page, 'First tab');
  await expect(text(second, 'First tab')).toBeVisible();

  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(text(page, /holds 2 changes/)).toBeVisible();
  await confirm(page, 'Stay signed in');

  await context.setOffline(false);
  await expect(status(page, 'Synced')).toBeVisible();
  expect((await vendorsOf(owner)).sort()).toEqual(['First tab', 'Second tab']);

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
  await expect(status(page, 'Offline · 1 pending')).toBeVisible();
  await owner.save({ entries: [{ ...entry, amount_cents: 6000, rev: 'other', revs: ['first'] }] });

  await context.setOffline(false);
  await status(page, 'Needs attention').click();
  await button(page, /Compare the two versions/).click();
  await expect(text(page, 'Differs')).toHaveCount(1);
  await expect(text(page, '$50.00')).toBeVisible();
  await expect(text(page, '$60.00')).toBeVisible();

  await button(page, 'Keep other').click();
  await expect(status(page, 'Synced')).toBeVisible();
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
  await addAndSee(page, 'Paper Depot');
  await page.goto('/settings/profile');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a logo').click();
  await (await chooser).setFiles('frontend/assets/icon.png');
  await expect(text(page, 'Upload pending')).toBeVisible();
  await button(page, 'Save').click();
  await expect(status(page, 'Offline · 3 pending')).toBeVisible();

  const { password } = owner;
  await owner.call('put', '/account/password', { current_password: password, password });
  await context.setOffline(false);
  await expect(text(page, /unsent changes are safe/)).toBeVisible();

  const stranger = await createOwner(backend.url);
  await signIn(page, stranger);
  await expect(status(page, 'Synced')).toBeVisible();
  await expect(text(page, 'Add your first entry')).toBeVisible();
  expect(await vendorsOf(stranger)).toEqual([]);
  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();

  await signIn(page, owner);
  await expect(status(page, 'Synced')).toBeVisible();
  expect(await vendorsOf(owner)).toEqual(['Paper Depot']);
  const [{ logo_key }] = await owner.stored('profiles');
  expect(String(await owner.call('get', `/media/${logo_key}`))).toContain('PNG');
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
  await addExpense(page, 'Paper Depot');
  await expect(text(page, /storage is full/)).toBeVisible();
  await expect(field(page, 'Vendor')).toHaveValue('Paper Depot');

  await page.evaluate(() => (sessionStorage.hasRoom = true));
  await button(page, 'Save').click();
  await expect.poll(() => vendorsOf(owner)).toEqual(['Paper Depot']);
});

test('a refused row waits with its reason, to be fixed or discarded', async ({ page, openApp }) => {
  const owner = await openApp();
  // The form would stop a bad amount, so this one is spoiled on its way to the server.
  await page
    .context()
    .route('**/sync', (route) =>
      route.continue({ postData: route.request().postData()?.replaceAll(':4250,', ':0,') }),
    );
  await addAndSee(page, 'Paper Depot');
  await addAndSee(page, 'Ink Shop');
  await status(page, 'Needs attention').click();
  await expect(text(page, 'Amount: Must be more than $0')).toHaveCount(2);

  await button(page, /^Discard Ink Shop/).click();
  await confirm(page, 'Discard');
  await button(page, /^Fix Paper Depot/).click();
  await field(page, 'Amount').fill('45');
  await button(page, 'Save').click();
  await expect(status(page, 'Synced')).toBeVisible();
  expect(await owner.stored('entries')).toMatchObject([
    { vendor: 'Paper Depot', amount_cents: 4500 },
  ]);
});
