import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { launchBackend } from '@bookkeeping/backend/launch';
import { createOwner } from '@bookkeeping/backend/owner';

import {
  backend,
  choose,
  device,
  expectStored,
  fill,
  launchApp,
  openApp,
  openSection,
  press,
  screen,
  see,
  setOnline,
  signIn,
  visit,
  waitFor,
} from './support';

async function entriesInBrowser({ email, password }, vendor: string) {
  const script = path.join(__dirname, 'support/find-in-browser.mjs');
  const args = [script, backend.url, email, password, vendor];
  return (await promisify(execFile)(process.execPath, args)).stdout;
}

async function addExpense(vendor: string) {
  visit('/entries/new?type=expense');
  await fill('Amount', '42.50');
  await fill('Vendor', vendor);
  await choose('Category', /^Office/);
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Amount')).toBeNull());
}

const seeStatus = (label: string) => screen.findByRole('button', { name: `Sync status: ${label}` });

test('acceptance check 11: Offline sync', async () => {
  const owner = await openApp();
  setOnline(false);
  await addExpense('Paper Depot');

  launchApp();
  await seeStatus('Offline · 1 pending');
  await openSection('Entries');
  await see('Paper Depot');
  await see('Pending');
  expect(await owner.stored('entries')).toEqual([]);

  setOnline(true);
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(await entriesInBrowser(owner, 'Paper Depot')).toContain('$42.50');
});

test('an amount that was changed on two devices is compared, and the chosen one stands', async () => {
  const id = crypto.randomUUID();
  const owner = await openApp({
    rows: { entries: [{ id, rev: 'first' }] },
    path: `/entries/${id}`,
  });
  await fill('Amount', '50');
  setOnline(false);
  await press('Save');
  await see('Expense saved');
  const [entry] = await owner.stored('entries');
  await owner.save({
    entries: [{ ...entry, amount_cents: 6000, rev: 'laptop', revs: [entry.rev] }],
  });

  setOnline(true);
  visit('/settings/sync');
  await press(/Compare the two versions: amount/);
  await see('$50.00');
  await see('$60.00');
  const [{ amount_cents: current }] = await owner.stored('entries');
  await press('Keep other');
  await expectStored(owner, 'entries', [{ amount_cents: current === 5000 ? 6000 : 5000 }]);
  await see('Everything on this device is on the server too.');
});

test('the app can be pointed at another server, which never gets these books', async () => {
  const owner = await openApp();
  const other = await launchBackend();
  try {
    const otherOwner = await createOwner(other.url, { profile: { business_name: 'Elsewhere' } });
    setOnline(false);
    await addExpense('Paper Depot');
    const { password } = owner;
    await owner.call('put', '/account/password', { current_password: password, password });
    setOnline(true);
    await see(/unsent changes are safe/);

    await press(/^Server: /);
    await fill('Server address', `${other.url}/`);
    await press('Use this server');
    await see(`Server: ${other.url}`);
    await signIn(otherOwner);
    await seeStatus('Synced');
    await see('Add your first entry');
    expect(await otherOwner.stored('entries')).toEqual([]);
  } finally {
    await other.stop();
  }
});

test('with the stand-ins the app runs with no server', async () => {
  device.extra = { standIns: true };
  setOnline(false);
  launchApp();
  await signIn({ email: 'test@example.com', password: 'test-password' });
  expect(await see('Set up your books')).toHaveLength(1);
});
