import { makeRow } from '@bookkeeping/core/testing';

import {
  button,
  choose,
  confirm,
  csvFile,
  download,
  expect,
  field,
  openSection,
  option,
  signIn,
  test,
  text,
  upload,
} from './support';

test.use({ now: '2026-03-20T15:00:00.000Z' });

const client = makeRow('clients', { name: 'Fern & <b>Zoë</b>', email: 'zoe@example.org' });
const invoice = (fields) =>
  makeRow('invoices', {
    client_id: client.id,
    lines: [{ description: 'Design', qty: 2, unit_cents: 125_000 }],
    ...fields,
  });
const overdue = invoice({ number: '41', status: 'sent', due_date: '2026-03-15' });
const row = (page, number) => button(page, new RegExp(`${number} · Due`));

async function createInvoice(page) {
  await button(page, 'New invoice').click();
  await choose(page, 'Client', client.name);
  await field(page, 'Description').fill('Posters');
  await field(page, 'Unit price').fill('180');
  await field(page, 'Sales tax').fill('8.875');
  await button(page, 'Save invoice').click();
  await expect(button(page, 'Mark paid')).toBeVisible();
}

async function markPaid(page, number) {
  await row(page, number).click();
  await button(page, 'Mark paid').click();
  await button(page, 'Add to income').click();
  await expect(text(page, 'Paid on')).toBeVisible();
}

test('acceptance check 8: Overdue invoice', async ({ page, openApp }) => {
  await openApp({ rows: { clients: [client], invoices: [overdue] }, path: '/invoices' });
  await option(page, 'Overdue').click();
  await expect(row(page, '41')).toContainText('5 days overdue');

  await markPaid(page, '41');
  await button(page, 'Back').click();
  await expect(text(page, 'Nothing is overdue')).toBeVisible();
  await option(page, 'Paid').click();
  await expect(row(page, '41')).toContainText('$2,500.00');

  await openSection(page, 'Entries');
  await expect(text(page, /Invoice 41/)).toBeVisible();
});

test('acceptance check 9: Recurrence', async ({ page, openApp, backend }) => {
  const monthly = invoice({
    number: '41',
    status: 'sent',
    issue_date: '2026-02-20',
    due_date: '2026-03-22',
    recurrence: 'monthly',
    next_run: '2026-03-20',
  });
  await openApp({ rows: { clients: [client], invoices: [monthly] }, path: '/invoices' });
  await backend.runDailyJobs();

  await option(page, 'Draft').click();
  await expect(row(page, '42')).toContainText('Due Apr 19, 2026');
  await option(page, 'Sent').click();
  await row(page, '41').click();
  await expect(text(page, 'Monthly, next on Apr 20, 2026')).toBeVisible();
});

test('an invoice is previewed, sent as a PDF with its link, and voided', async ({
  page,
  openApp,
}) => {
  const profile = { payment_link: 'https://pay.example/zoe' };
  const owner = await openApp({ profile, rows: { clients: [client] }, path: '/invoices' });
  await createInvoice(page);
  await expect(text(page, '$195.98').first()).toBeVisible();

  await button(page, 'Preview').click();
  await expect(page.getByTitle('Invoice PDF')).toBeVisible();
  const pdf = await download(page, 'Send');
  expect(pdf.name).toBe('Invoice-INV-0001.pdf');
  expect(pdf.text).toMatch(/^%PDF.*\/URI \(https:\/\/pay\.example\/zoe\)/s);

  await expect(button(page, 'Send again')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /Void invoice/).click();
  await confirm(page, 'Void');
  await expect
    .poll(() => owner.stored('invoices'))
    .toMatchObject([{ status: 'void', total_cents: 19_598, pdf_key: expect.any(String) }]);
});

test('an invoice with a deposit is paid in two parts, chased in between, and duplicated', async ({
  page,
  openApp,
}) => {
  const owner = await openApp({ rows: { clients: [client] }, path: '/invoices/new' });
  await choose(page, 'Client', client.name);
  await field(page, 'Issue date').fill('2026-03-01');
  await button(page, /Invoice details/).click();
  await field(page, 'Days to pay').fill('14');
  await field(page, 'How to pay').fill('Checks to 12 Alder St');
  await button(page, 'Save details').click();
  await expect(field(page, 'Due date')).toHaveValue('2026-03-15');

  await button(page, 'PO number or deposit').click();
  await field(page, 'PO number').fill('PO-77');
  await field(page, 'Deposit').fill('100');
  await field(page, 'Description').fill('Words');
  await field(page, 'Quantity').fill('4,200');
  await field(page, 'Unit price').fill('0.085');
  await button(page, 'Add a line').click();
  await field(page, 'Description').last().fill('Discount');
  await field(page, 'Unit price').last().fill('-57');
  await expect(page.getByTitle('Invoice preview').contentFrame().locator('body')).toContainText(
    /PO-77.*\$357\.00.*Deposit due now\$100\.00.*12 Alder St/,
  );
  await button(page, 'Save invoice').click();
  await download(page, 'Send');

  await button(page, 'Mark paid').click();
  await field(page, 'Amount paid').fill('100');
  await expect(text(page, '$200.00 stays open.')).toBeVisible();
  await button(page, 'Add to income').click();
  await expect(text(page, 'Still owed of $300.00')).toBeVisible();
  await openSection(page, 'Invoices');
  await expect(row(page, 'INV-0001')).toContainText(/\$100\.00 of \$300\.00 paid.*\$200\.00/);
  await openSection(page, 'Home');
  await expect(text(page, `${client.name} owes $200.00, 5 days overdue`)).toBeVisible();
  await button(page, 'View').click();
  await button(page, 'Remind').click();
  await expect(field(page, 'Message')).toHaveValue(/PO-77.*balance is \$200\.00.*12 Alder St/s);
  await button(page, 'Back').click();

  await button(page, 'Mark paid').click();
  await field(page, 'Amount paid').fill('2000');
  await button(page, 'Add to income').click();
  await expect(text(page, 'Did they pay $1,800.00 more than they owe?')).toBeVisible();
  await confirm(page, 'Cancel');
  await field(page, 'Amount paid').fill('200');
  await button(page, 'Add to income').click();
  await expect(button(page, /Income entry/)).toHaveCount(2);

  await button(page, 'Duplicate').click();
  await expect(field(page, 'Due date')).toHaveValue('2026-04-03');
  await option(page, 'Monthly').click();
  await button(page, 'Save invoice').click();
  await button(page, 'Delete draft').click();
  await expect(text(page, /Its repeats end too/)).toBeVisible();
  await expect
    .poll(async () =>
      (await owner.stored('invoices'))
        .map((one) => `${one.number} ${one.status} ${one.total_cents}`)
        .sort(),
    )
    .toEqual(['INV-0001 paid 30000', 'INV-0002 draft 30000']);
});

test('an invoice is paid for as long as its income is in the books', async ({ page, openApp }) => {
  const owner = await openApp({ rows: { clients: [client], invoices: [overdue] } });
  await openSection(page, 'Invoices');
  await markPaid(page, '41');
  await button(page, /Income entry/).click();
  await button(page, 'Delete entry').click();
  await expect(text(page, /Invoice 41 becomes unpaid/)).toBeVisible();
  await confirm(page, 'Delete');
  await expect(text(page, '5 days overdue')).toBeVisible();

  await page.goto('/entries/trash');
  await button(page, /^Restore/).click();
  await expect.poll(() => owner.stored('entries')).toMatchObject([{ invoice_id: overdue.id }]);
  await expect.poll(() => owner.stored('invoices')).toMatchObject([{ status: 'paid' }]);
});

test('two offline devices end with distinct numbers and one income entry', async ({
  page,
  openApp,
  browser,
  backend,
  now,
}) => {
  const owner = await openApp({
    rows: { clients: [client], invoices: [overdue] },
    path: '/invoices',
  });
  const other = await browser.newPage({ baseURL: backend.url });
  await other.clock.setSystemTime(now);
  await other.goto('/');
  await signIn(other, owner);
  await openSection(other, 'Invoices');
  const devices = [page, other];

  for (const device of devices) {
    await expect(row(device, '41')).toBeVisible();
    await device.route('**/sync*', (route) => route.abort());
    await device.reload();
  }
  for (const device of devices) {
    await markPaid(device, '41');
    await button(device, 'Back').click();
    await createInvoice(device);
    await expect(device.getByRole('heading', { name: '42' })).toBeVisible();
  }
  for (const device of devices) {
    await device.unrouteAll();
    await device.goto('/invoices');
  }

  for (const device of devices) {
    await expect(row(device, '42')).toHaveCount(1);
    await expect(row(device, '43')).toHaveCount(1);
  }
  expect(await owner.stored('entries')).toMatchObject([{ invoice_id: overdue.id }]);
  await other.close();
});

test('an import asks about income, feeds the 1099 check, and adds nothing twice', async ({
  page,
  openApp,
}) => {
  async function pickFile() {
    await button(page, 'Import invoices').click();
    await upload(page, 'Choose a CSV or XLSX file', 'core/src/files/invoices/fixtures/xero.csv');
  }
  await openApp({ path: '/invoices' });
  await pickFile();
  await expect(text(page, 'Line 5: “Sales credit note” is not an invoice.')).toBeVisible();
  await expect(button(page, 'Answer the income question first')).toBeDisabled();
  await option(page, 'Add as income').click();
  await button(page, 'Import 4 invoices').click();
  await expect(page.getByLabel('Owed to you: $1,818.75')).toBeVisible();

  await pickFile();
  await expect(text(page, 'Skipping 4 invoices that you already have.')).toBeVisible();
  await button(page, 'Back').click();

  await openSection(page, 'Clients');
  await expect(button(page, /Quillmere/)).toContainText('$1,800.00');
  await expect(page.getByTestId('form-check')).toContainText('No client owes you a 1099-NEC');
});

test('a newer export, given to the statement importer, updates a paid invoice until Undo', async ({
  page,
  openApp,
}) => {
  const rows = { clients: [client], invoices: [{ ...overdue, imported: true }] };
  const owner = await openApp({ rows, path: '/import' });
  const newer = `Invoice number,Client,Invoice date,Due date,Total,Status\n41,${client.name},2026-03-01,2026-03-15,2500,Paid`;
  await upload(page, /^Choose/, csvFile(newer));
  await button(page, 'Import invoices').click();
  await option(page, 'Add as income').click();
  await button(page, 'Update 1 invoice').click();
  await row(page, '41').click();
  await expect(button(page, /Date not in the file/)).toContainText('$2,500.00');

  await button(page, 'Undo').click();
  await expect(text(page, '5 days overdue')).toBeVisible();
  await expect(text(page, 'Date not in the file')).toBeHidden();
  await expect.poll(() => owner.stored('invoices')).toMatchObject([{ status: 'sent' }]);
});

test('an invoice whose payment is part of a larger deposit adds no income', async ({
  page,
  openApp,
}) => {
  const rows = { clients: [client], invoices: [overdue] };
  const owner = await openApp({ rows, path: `/invoices/${overdue.id}` });
  await button(page, 'Mark paid').click();
  await field(page, 'Already in my books').click();
  await button(page, 'Save as paid').click();
  await expect.poll(() => owner.stored('invoices')).toMatchObject([{ status: 'paid' }]);
  expect(await owner.stored('entries')).toEqual([]);
});

test("a new invoice's due date follows its issue date, until it is chosen", async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/invoices/new' });
  await field(page, 'Issue date').fill('2026-01-31');
  await expect(field(page, 'Due date')).toHaveValue('2026-03-02');
  await field(page, 'Due date').fill('2026-02-14');
  await field(page, 'Issue date').fill('2026-02-01');
  await option(page, 'Monthly').click();
  await expect(text(page, 'The next one is made on Apr 1, 2026.')).toBeVisible();
  await expect(field(page, 'Due date')).toHaveValue('2026-02-14');
});

test('a client can be deleted once nothing repeats, and returns under the same name', async ({
  page,
  openApp,
}) => {
  const monthly = invoice({ number: '7', issue_date: '2026-03-19', recurrence: 'monthly' });
  const owner = await openApp({
    rows: { clients: [client], invoices: [monthly] },
    path: '/clients',
  });
  await button(page, /Fern/).click();
  await expect(text(page, /first stop invoice 7 from repeating/)).toBeVisible();

  await page.goto(`/invoices/${monthly.id}`);
  await button(page, /Stop repeating/).click();
  await confirm(page, 'Stop');
  await openSection(page, 'Clients');
  await button(page, /Fern/).click();
  await button(page, 'Delete client').click();
  await confirm(page, 'Delete');
  await expect(text(page, 'Archived')).toBeVisible();

  await button(page, 'New client').click();
  await field(page, 'Name').fill(client.name);
  await button(page, 'Save client').click();
  await expect(text(page, client.email)).toBeVisible();
  await expect
    .poll(() => owner.stored('clients'))
    .toMatchObject([{ id: client.id, deleted_at: null }]);
});
