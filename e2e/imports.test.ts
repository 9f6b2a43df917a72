import { readFileSync } from 'node:fs';

import { makeRow } from '@bookkeeping/core/testing';

import {
  button,
  choose,
  confirm,
  csvFile,
  expect,
  field,
  goOffline,
  openSection,
  option,
  test,
  text,
  upload,
} from './support';
import { monthlyPdf } from '../core/src/files/pdf/testing/monthly';

test.use({ now: '2027-01-09T16:00:00.000Z' });

const STATEMENT = `Date,Description,Amount
03/02/2026,INKLOOM SUBSCRIPTION,-19.99
03/14/2026,DEPOSIT FERN CO,"1,450.00"
03/15/2026,PAPER SHOP,abc
03/20/2026,CHASE CREDIT CRD AUTOPAY,-812.44`;

const pickStatement = (page, label, content = STATEMENT) => upload(page, label, csvFile(content));

test('a statement is previewed, imported once and undone', async ({ page, openApp }) => {
  const typed = makeRow('entries', { vendor: 'Inkloom', amount_cents: 1999 });
  await openApp({ path: '/import', rows: { entries: [typed] } });
  await pickStatement(page, 'Choose files');
  await expect(text(page, '$832.43')).toBeVisible();
  await expect(text(page, '1 match in your books')).toBeVisible();
  await expect(text(page, 'Line 4: The amount “abc” cannot be read')).toBeVisible();
  await button(page, 'Import 3 entries').click();
  await expect(text(page, 'Checking · 3 entries')).toBeVisible();

  await pickStatement(page, 'Import more files');
  await expect(button(page, 'Nothing new to import')).toBeDisabled();

  await page.reload();
  await button(page, 'Undo').click();
  await confirm(page, 'Undo import');
  await expect(text(page, 'Import undone')).toBeVisible();
  await pickStatement(page, 'Choose files');
  await expect(button(page, 'Import 3 entries')).toBeEnabled();
});

test('a file in doubt is asked about, corrected, and read the same way next time', async ({
  page,
  openApp,
}) => {
  const month = (number) => `Day,Who,Ours,Theirs\n0${number}/14/2026,Quarry,90.00,42.10`;
  await openApp({ path: '/import' });
  await pickStatement(page, 'Choose files', month(2));
  await expect(text(page, 'Which column has this row’s amount in dollars?')).toBeVisible();
  await button(page, 'Correct the columns').click();
  await choose(page, 'Amount', /^Theirs/);
  await button(page, 'Done').click();
  await button(page, 'Money out').click();
  await expect(text(page, '-$42.10')).toBeVisible();
  await button(page, 'Import 1 entry').click();

  await pickStatement(page, 'Import more files', month(3));
  await expect(text(page, '-$42.10')).toBeVisible();
  await expect(button(page, 'Import 1 entry')).toBeEnabled();
});

test('a declined match stays apart, and the same lines in other words are skipped', async ({
  page,
  openApp,
}) => {
  const typed = makeRow('entries', { vendor: 'Inkloom', amount_cents: 1999 });
  const owner = await openApp({ path: '/import', rows: { entries: [typed] } });
  await pickStatement(page, 'Choose files');
  await field(page, /INKLOOM SUBSCRIPTION/).click();
  await option(page, 'Business only').click();
  await button(page, 'Import 3 entries').click();
  await expect
    .poll(() => owner.call('get', '/books/2026'))
    .toMatchObject({ row_count: 4, accounts: [{ use: 'business' }] });

  const reworded = STATEMENT.replace('Description', 'Payee').replace(/,[A-Z ]{9,},/g, ',ACH,');
  await pickStatement(page, 'Import more files', reworded);
  await button(page, 'A bank account').click();
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  await button(page, 'Change Checking').click();
  await field(page, 'Account').fill('Savings');
  await button(page, 'Done').click();
  await expect(button(page, 'Import 3 entries')).toBeEnabled();
});

const FIXTURES = 'core/src/files';

async function drop(page, files) {
  const dataTransfer = await page.evaluateHandle(
    (all) => {
      const transfer = new DataTransfer();
      for (const [name, bytes] of all) transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    Object.entries(files).map(([name, bytes]) => [name, [...bytes]]),
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a year of PDFs is dropped at once while offline, and undone at once', async ({
    page,
    openApp,
  }) => {
    await openApp({ path: '/import' });
    await expect(button(page, 'Choose files')).toBeVisible();
    await goOffline(page);
    const months = Array.from({ length: 12 }, (_, at) => [`${at + 1}.pdf`, monthlyPdf(at + 1)]);
    await drop(page, {
      'broken.pdf': Buffer.from('%PDF-1.4 and no more'),
      ...Object.fromEntries(months),
      '7.pdf': monthlyPdf(7, 25),
      'card.pdf': readFileSync(`${FIXTURES}/pdf/fixtures/statements/amex.pdf`),
    });
    await expect(text(page, /does not add up: it is off by \$25\.00/)).toBeVisible();
    await button(page, 'Import it anyway').click();

    await expect(page.getByRole('alert')).toContainText(/broken\.pdf.*This PDF is damaged/);
    await expect(page.getByRole('group', { name: 'Checking 0417' })).toContainText(
      /12 statements.*\$6,000\.00.*\$480\.00.*11 files: Adds up.*7\.pdf: Off by \$25\.00/,
    );
    await button(page, 'Import 67 entries').click();
    await expect(button(page, 'Review entries')).toBeVisible();
    await button(page, 'Undo').click();
    await confirm(page, 'Undo import');
    await expect(text(page, 'Import undone')).toBeVisible();
    await expect(text(page, 'Past imports')).toBeHidden();
  });
});

test('three years of QuickBooks Self-Employed give their totals in under 15 clicks', async ({
  page,
  openApp,
}) => {
  await openApp();
  let clicks = 0;
  await page.exposeFunction('countClick', () => clicks++);
  await page.evaluate(() => addEventListener('pointerdown', () => window.countClick(), true));

  await button(page, /^Import (a statement|statements)$/).click();
  await upload(page, 'Choose files', `${FIXTURES}/moving-in/fixtures/quickbooks_self_employed.csv`);
  await expect(button(page, /^Computers/)).toContainText('Equipment');
  await button(page, 'These are right').click();
  await expect(
    text(page, /^The export has \$17,216\.98\..*Estimated taxes, \$6,000\.00/),
  ).toBeVisible();
  await button(page, 'Import 854 entries').click();
  await expect(text(page, 'Imported 854 entries')).toBeVisible();

  await openSection(page, 'Home');
  const years = [
    ['$96,000.00', '$9,198.43'],
    ['$26,000.00', '$8,829.34'],
    ['$18,000.00', '$9,002.52'],
  ];
  for (const [at, [income, expenses]] of years.entries()) {
    if (at > 0) await button(page, 'Previous year').click();
    await expect(button(page, `Income: ${income}`)).toBeVisible();
    await expect(button(page, `Expenses: ${expenses}`)).toBeVisible();
  }
  await openSection(page, 'Reports');
  // Half of each year's meals is not deducted.
  for (const [at, profit] of ['$9,478.04', '$17,625.02', '$87,364.09'].entries()) {
    if (at > 0) await button(page, 'Next year').click();
    await expect(text(page, profit).first()).toBeVisible();
  }
  expect(clicks).toBe(10);
});
