import { Linking } from 'react-native';

import { CATEGORY_IDS } from '@bookkeeping/core/books';
import { makeRow } from '@bookkeeping/core/testing';

import {
  backend,
  chooseDay,
  confirm,
  device,
  expectStored,
  fill,
  launchApp,
  openApp,
  press,
  pressOption,
  screen,
  see,
  setClocks,
  setOnline,
  visit,
  waitFor,
} from './support';

const now = '2026-03-20T15:00:00.000Z';
const client = makeRow('clients', { name: 'Fern Co' });
const sent = (fields) =>
  makeRow('invoices', {
    client_id: client.id,
    number: '41',
    status: 'sent',
    sent_at: now,
    lines: [{ description: 'Design', qty: 2, unit_cents: 125_000 }],
    ...fields,
  });
const openInvoices = (rows = {}) =>
  openApp({ now, path: '/invoices', rows: { clients: [client], ...rows } });

test('acceptance check 8: Overdue invoice', async () => {
  const invoice = sent({ due_date: '2026-03-15' });
  const owner = await openInvoices({ invoices: [invoice] });
  await pressOption('Overdue');
  await press(/5 days overdue/);
  await press('Mark paid');
  await chooseDay('Date paid', '2026-03-18');
  await press('Add to income');
  await see('Paid on');

  await press('Back');
  await see('Nothing is overdue');
  await pressOption('Paid');
  await see('41 · Due Mar 15, 2026');
  await expectStored(owner, 'entries', [
    { type: 'income', amount_cents: 250_000, date: '2026-03-18', invoice_id: invoice.id },
  ]);

  visit('/clients');
  await see('1 client should send you a 1099-NEC');
});

test('acceptance check 9: Recurrence', async () => {
  const schedule = { issue_date: '2026-02-20', recurrence: 'monthly', next_run: '2026-03-20' };
  await openInvoices({ invoices: [sent({ ...schedule, due_date: '2026-03-22' })] });
  await backend.runDailyJobs();

  await pressOption('Draft');
  await see('42 · Due Apr 19, 2026');
  await pressOption('Sent');
  await press(/41 · Due/);
  await see('Monthly, next on Apr 20, 2026');
});

test('an invoice for a new client is made, previewed and shared offline, and syncs later', async () => {
  const owner = await openInvoices({ clients: [] });
  await see('Send your first invoice');
  setOnline(false);
  await press('New invoice');
  await press('Client: Add your first client');
  await fill('Name', '<b>Zoë</b>');
  await press('Save client');
  await see('<b>Zoë</b>');
  await fill('Description', 'Posters');
  await fill('Quantity', '1.5');
  await fill('Unit price', '33.33');
  await press(/Invoice details/);
  await fill('Your address', '12 Mill Lane');
  await press('Save details');
  await press('Save invoice');

  await press('Preview');
  await screen.findByLabelText('Invoice PDF');
  await press('Send');
  await see('Marked as sent');
  expect(device.printed.at(-1)).toMatch(/&#60;b&#62;Zoë.*\$50\.00/);
  expect(device.printed.at(-1)).toContain('12 Mill Lane');
  expect(device.shared).toMatchObject([{ name: 'Invoice-INV-0001.pdf' }]);

  setOnline(true);
  await expectStored(owner, 'invoices', [{ status: 'sent', pdf_key: expect.any(String) }]);
});

test('a deposit in the books is linked, and stays when the payment is undone', async () => {
  const deposit = makeRow('entries', {
    type: 'income',
    amount_cents: 250_000,
    date: '2026-03-19',
    vendor: 'ACH FERN CO',
    category_id: CATEGORY_IDS.uncategorizedIncome,
  });
  const invoice = sent({});
  const owner = await openInvoices({ invoices: [invoice], entries: [deposit] });
  await press(/41 · Due/);
  await press('Mark paid');
  await press(/ACH FERN CO/);
  await expectStored(owner, 'invoices', [{ status: 'paid' }]);
  expect(await owner.call('get', '/books/2026')).toMatchObject({ income_cents: 250_000 });

  await press(/Undo payment/);
  await confirm('Mark unpaid');
  await expectStored(owner, 'entries', [{ id: deposit.id, invoice_id: null, deleted_at: null }]);
});

test('an imported invoice is chased, and paid in two parts', async () => {
  const owner = await openInvoices();
  const file =
    'Number,Client,Date,Due,Item,Qty,Rate\n41,Fern Co,2026-03-01,Net 14,Words,4200,0.085';
  device.fileToPick = { name: 'invoices.csv', bytes: Buffer.from(file) };
  await press('Import invoices');
  await press('Choose a CSV or XLSX file');
  await press('Import 1 invoice');
  await press(/41 · Due/);

  await press('Mark paid');
  await fill('Amount paid', '57');
  await press('Add to income');
  await see('Still owed of $357.00');
  await press('Remind');
  await press('Share');
  await waitFor(() => expect(device.shared[0].message).toContain('The balance is $300.00'));
  Linking.openURL.mockResolvedValueOnce(true);
  await press('Open in mail app');
  expect(Linking.openURL.mock.lastCall[0]).toMatch(/^mailto:.*%24300\.00/);

  await press('Back');
  await press('Mark paid');
  await press('Add to income');
  await see('Paid on');
  expect(await see('Income entry')).toHaveLength(2);
  await expectStored(owner, 'invoices', [{ status: 'paid', total_cents: 35_700 }]);
});

test('after Pro lapses, Home and the list name a held repeat, and the paywall no trial', async () => {
  const owner = await openApp({ now, rows: { clients: [client] } });
  await owner.call('post', '/billing/purchase', { plan: 'monthly' });
  const updated_at = '2026-06-10T16:00:00.000Z';
  await setClocks(updated_at);
  const monthly = { recurrence: 'monthly', next_run: '2026-06-01' };
  await owner.save({
    invoices: [monthly, { number: '42' }, { number: '43' }].map((fields) =>
      sent({ ...fields, updated_at }),
    ),
  });
  await launchApp();
  await see('Invoice 41: The repeat for Jun 1, 2026 is waiting.');

  visit('/invoices');
  await see('Repeat held by the free limit');
  await press('Import invoices');
  await see('Upgrade to Pro');
  expect(screen.queryByText(/trial/)).toBeNull();
});
