import JSZip from 'jszip';

import { CATEGORY_IDS } from '@bookkeeping/core/books';
import { makeRow } from '@bookkeeping/core/testing';

import { button, confirm, download, expect, field, openSection, test, text } from './support';

test.use({ now: '2027-01-09T16:00:00.000Z' });

const client = makeRow('clients', { name: 'Fern Co' });
const income = { type: 'income', category_id: CATEGORY_IDS.clientWork, client_id: client.id };
const work = makeRow('entries', {
  vendor: 'Bram Ostrevale',
  amount_cents: 400_000,
  category_id: CATEGORY_IDS.contractors,
});
const rows = {
  clients: [client],
  entries: [
    { ...income, amount_cents: 5_000_000 },
    { ...income, amount_cents: 90_000, date: '2027-01-04' },
    work,
  ],
};

test('a year is finished: its 1099s both ways, and the package', async ({ page, openApp }) => {
  await openApp({ path: '/reports', rows });
  await button(page, /Finish 2026/).click();
  await button(page, /^1099s received: to do/).click();
  await button(page, /Fern Co/).click();
  await field(page, 'Amount').fill('50,900');
  await button(page, 'Save 1099').click();
  await expect(text(page, '$900.00 more than your books')).toBeVisible();
  await expect(text(page, 'Exactly the difference')).toBeVisible();
  await page.goBack();

  await button(page, /^1099s to send: to do/).click();
  await field(page, 'I have their W-9').click();
  await expect(field(page, 'I have their W-9')).toBeChecked();
  await field(page, '1099-NEC sent').click();
  await page.goBack();
  await expect(button(page, /^1099s to send: done/)).toBeVisible();

  const zip = await JSZip.loadAsync((await download(page, 'Get the package')).bytes);
  const read = (name) => zip.file(name).async('string');
  expect(await read('summary.pdf')).toMatch(/^%PDF/);
  expect(await read('schedule-c.csv')).toContain('31,Net profit,,46000.00');
  expect(await read('1099s-to-send.csv')).toContain('Bram Ostrevale,4000.00,4000.00,Yes,Sent');

  await button(page, 'This year is filed').click();
  await confirm(page, 'Mark as filed');
  await openSection(page, 'Home');
  await expect(field(page, 'Income: $900.00')).toContainText('2027');
});

test('a filed year keeps its figures, shows what arrives, and asks before it changes', async ({
  page,
  openApp,
}) => {
  const owner = await openApp({ path: '/finish?year=2026', rows, profile: { tax_year: 2026 } });
  const served = async () => ({
    ...(await owner.call('get', '/books/2026')),
    tax: (await owner.call('get', '/estimate/2026')).annual,
  });
  const { tax } = await served();
  await button(page, 'This year is filed').click();
  await confirm(page, 'Mark as filed');
  await expect.poll(served).toMatchObject({ filed_on: '2027-01-09' });

  await owner.save({ entries: [{ vendor: 'Late receipt', amount_cents: 50_000 }] });
  await expect(button(page, /Late receipt.*Added/)).toBeVisible();
  expect(await served()).toMatchObject({
    tax,
    expense_cents: 400_000,
    differences: [{ filed: null }],
  });

  await page.goto('/taxes');
  await expect(text(page, 'Estimated tax · 2027')).toBeVisible();
  await button(page, 'Previous year').click();
  await expect(page.getByRole('group', { name: 'What to pay' })).toContainText('2026 is filed');
  await expect(text(page, '1 difference from what you filed for 2026')).toBeVisible();

  await page.goto(`/entries/${work.id}`);
  await field(page, 'Amount').fill('4100');
  await button(page, /^Save/).click();
  await confirm(page, 'Cancel');
  await expect(field(page, 'Amount')).toHaveValue('4100');
  await button(page, /^Save/).click();
  await confirm(page, 'Reopen and save');
  await expect.poll(served).toMatchObject({ filed_on: null, expense_cents: 460_000 });
});
