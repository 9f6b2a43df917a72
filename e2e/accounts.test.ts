import { checking, named } from '@bookkeeping/core/books/testing';

import { button, choose, confirm, expect, field, openSection, option, test, text } from './support';

test.use({ now: '2027-01-09T16:00:00.000Z' });

const LAST_90_DAYS = checking(
  ['10-02', 'TARN BOOKS ACH PAYMENT', 3000],
  ['11-16', 'INKLOOM', -60],
  ['12-30', 'TARN BOOKS ACH PAYMENT', 3000],
);

test('the months before a 90-day file are named beside the tax, and put right in Accounts', async ({
  page,
  openApp,
}) => {
  const owner = await openApp({ profile: { tax_year: 2026 }, rows: { entries: [{}] } });
  await expect(field(page, 'Next tax payment')).toBeVisible();
  await expect(field(page, 'Before you pay')).toBeHidden();

  await owner.importFile(LAST_90_DAYS);
  await expect(text(page, 'Checking is missing January to September')).toBeVisible();
  await expect(field(page, 'Expenses: $1.00')).toContainText('$60.00 more is not filed yet');
  await button(page, 'Fill in').click();

  await owner.importFile(named('Pellam', LAST_90_DAYS));
  await button(page, 'Manage Pellam').click();
  await button(page, 'Merge into another').click();
  await option(page, 'Checking').click();
  await expect(button(page, 'Manage Pellam')).toBeHidden();

  await button(page, 'Manage Checking').click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Everyday');
  await button(page, 'Save account').click();
  await button(page, 'March: missing').click();
  await button(page, 'Nothing in any of the 9 missing months').click();
  await expect(text(page, 'No month is missing')).toBeVisible();

  await button(page, 'Manage Everyday').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Undo/ }).first().click();
  await confirm(page, 'Undo import');
  await expect.poll(() => owner.stored('imports')).toHaveLength(1);
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await expect(field(page, 'Before you pay')).not.toContainText('missing');
  await openSection(page, 'Entries');
  await choose(page, 'Account filter', 'Everyday');
  await expect(field(page, 'Income shown: $6,000.00')).toBeVisible();
  await expect(field(page, 'Expenses shown: $0.00')).toBeVisible();
});
