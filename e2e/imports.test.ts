import { makeRow } from '@bookkeeping/core/testing';

import {
  button,
  choose,
  confirm,
  csvFile,
  expect,
  field,
  option,
  test,
  text,
  upload,
} from './support';

const STATEMENT = `Date,Description,Amount
03/02/2026,INKLOOM SUBSCRIPTION,-19.99
03/14/2026,DEPOSIT FERN CO,"1,450.00"
03/15/2026,PAPER SHOP,abc
03/20/2026,CHASE CREDIT CRD AUTOPAY,-812.44`;

const pickStatement = (page, label, content = STATEMENT) => upload(page, label, csvFile(content));

test('a statement is previewed, imported once and undone', async ({ page, openApp }) => {
  const typed = makeRow('entries', { vendor: 'Inkloom', amount_cents: 1999 });
  await openApp({ path: '/import', rows: { entries: [typed] } });
  await pickStatement(page, 'Choose a file');
  await expect(text(page, '$832.43')).toBeVisible();
  await expect(text(page, '1 match in your books')).toBeVisible();
  await expect(text(page, 'Line 4: The amount “abc” cannot be read')).toBeVisible();
  await button(page, 'Import 3 entries').click();
  await expect(text(page, 'Checking · 3 entries')).toBeVisible();

  await pickStatement(page, 'Import another file');
  await expect(button(page, 'Nothing new to import')).toBeDisabled();

  await page.reload();
  await button(page, 'Undo').click();
  await confirm(page, 'Undo import');
  await expect(text(page, 'Import undone')).toBeVisible();
  await pickStatement(page, 'Choose a file');
  await expect(button(page, 'Import 3 entries')).toBeEnabled();
});

test('a file in doubt is asked about, corrected, and read the same way next time', async ({
  page,
  openApp,
}) => {
  const month = (number) => `Day,Who,Ours,Theirs\n0${number}/14/2026,Quarry,90.00,42.10`;
  await openApp({ path: '/import' });
  await pickStatement(page, 'Choose a file', month(2));
  await expect(button(page, 'Answer the question first')).toBeDisabled();
  await button(page, 'Correct the columns').click();
  await choose(page, 'Amount', /^Theirs/);
  await button(page, 'Money out').click();
  await expect(text(page, '-$42.10')).toBeVisible();
  await button(page, 'Import 1 entry').click();

  await pickStatement(page, 'Import another file', month(3));
  await expect(text(page, '-$42.10')).toBeVisible();
  await expect(button(page, 'Import 1 entry')).toBeEnabled();
});

test('a declined match stays apart, and the same lines in other words are skipped', async ({
  page,
  openApp,
}) => {
  const typed = makeRow('entries', { vendor: 'Inkloom', amount_cents: 1999 });
  const owner = await openApp({ path: '/import', rows: { entries: [typed] } });
  await pickStatement(page, 'Choose a file');
  await field(page, /INKLOOM SUBSCRIPTION/).click();
  await option(page, 'Only business').click();
  await button(page, 'Import 3 entries').click();
  await expect
    .poll(() => owner.call('get', '/books/2026'))
    .toMatchObject({ row_count: 4, accounts: [{ use: 'business' }] });

  const reworded = STATEMENT.replace('Description', 'Payee').replace(/,[A-Z ]{9,},/g, ',ACH,');
  await pickStatement(page, 'Import another file', reworded);
  await button(page, 'A bank account').click();
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  await field(page, 'Account').fill('Savings');
  await expect(button(page, 'Import 3 entries')).toBeEnabled();
});
