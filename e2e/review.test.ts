import { CATEGORY_IDS } from '@bookkeeping/core/books';

import { button, choose, expect, field, openSection, option, test, text } from './support';

const waiting = (vendor, amount_cents, fields = {}) => ({
  vendor,
  amount_cents,
  date: '2026-02-02',
  category_id: CATEGORY_IDS.uncategorizedExpense,
  reviewed: false,
  ...fields,
});

test('imported rows are filed by vendor, and reach the estimate', async ({ page, openApp }) => {
  const entries = [
    waiting('Acme', 1_000_000, { type: 'income', category_id: CATEGORY_IDS.uncategorizedIncome }),
    waiting('Adobe', 30_000),
    waiting('Adobe', 30_000),
    waiting('Verizon', 60_000),
    waiting('Marlow', 10_000),
    waiting('IRS', 100_000),
  ];
  await openApp({ rows: { entries }, profile: { income_tax_rate: 22 } });
  await openSection(page, 'Taxes');
  await button(page, 'Review').click();

  await button(page, 'File Adobe as Personal').click();
  await button(page, 'Undo').click();
  await text(page, 'Verizon').click();
  await field(page, 'Business share').fill('50');
  await field(page, 'Always file this vendor here').click();
  await button(page, 'File 1 row').click();
  await button(page, 'Accept 2 suggestions').click();
  await button(page, 'Choose a category for Marlow').click();
  await option(page, 'Supplies').click();
  await text(page, 'Confirm its year and quarter').click();
  await button(page, 'Confirm tax payment').click();
  await button(page, 'See what to pay').click();
  await expect(text(page, 'Pay $2,111.78 by April 15')).toBeVisible();

  await page.goto('/settings/rules');
  await text(page, 'Phone, internet and utilities, 50% business').click();
  await choose(page, 'Category', 'Office expenses');
  await field(page, 'Apply to earlier entries').click();
  await button(page, 'Save rule').click();
  await expect(text(page, 'Rule saved, and 1 entry filed')).toBeVisible();
});
