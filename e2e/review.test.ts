import {
  button,
  choose,
  csvFile,
  expect,
  field,
  openSection,
  option,
  test,
  text,
  upload,
} from './support';

const STATEMENT = `Date,Description,Amount
2026-02-02,ACME ACH DEPOSIT,10000.00
2026-02-02,ADOBE,-300.00
2026-02-02,ADOBE,-300.00
2026-02-02,VERIZON,-600.00
2026-02-02,MARLOW,-100.00
2026-02-02,IRS USATAXPYMT,-1000.00`;

test('imported rows are filed by vendor, and reach the estimate', async ({ page, openApp }) => {
  await openApp({ path: '/import', profile: { income_tax_rate: 22 } });
  await upload(page, 'Choose a file', csvFile(STATEMENT));
  await button(page, 'Import 6 entries').click();
  await expect(text(page, 'Imported 6 entries')).toBeVisible();
  await openSection(page, 'Taxes');
  await button(page, 'Review').click();

  await button(page, 'File Adobe as Personal').click();
  await button(page, 'Undo').click();
  await text(page, 'Verizon').click();
  await field(page, 'Business share').fill('50');
  await field(page, 'Always file this vendor here').click();
  await button(page, 'File 1 row').click();
  await button(page, 'Choose a category for Marlow').click();
  await option(page, 'Supplies').click();
  await button(page, 'Accept 2 suggestions').click();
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
