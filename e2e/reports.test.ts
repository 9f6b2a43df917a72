import { button, download, expect, field, option, test, text } from './support';

test('a report downloads as CSV and as PDF', async ({ page, openApp }) => {
  await openApp({ path: '/reports', rows: { entries: [{ amount_cents: 4510 }] } });
  await option(page, 'Deductions').click();
  await expect(text(page, 'Line 18 · Office expense')).toBeVisible();

  expect((await download(page, 'Export CSV')).text).toContain('31,Net profit,-45.10');
  expect((await download(page, 'Export PDF')).text).toMatch(/^%PDF/);

  await button(page, /^Period:/).click();
  await button(page, 'Feb').click();
  await expect(text(page, 'Nothing to report for February 2026')).toBeVisible();
});

test('an export goes on without a server that hangs', async ({ page, context, openApp }) => {
  await openApp({ path: '/settings/export', rows: { receipts: [{}] } });
  await expect(button(page, 'Export all data')).toBeVisible();
  await context.route(/\/(sync|media)\b/, () => {});
  await Promise.all([
    download(page, 'Export all data'),
    button(page, 'Go on with what this device has').click(),
  ]);
  await expect(text(page, 'Exported from this device alone')).toBeVisible();
  await expect(text(page, '1 file could not be fetched')).toBeVisible();
});

test('a year with nothing in it says how to start its reports', async ({ page, openApp }) => {
  await openApp({ path: '/reports' });
  await expect(text(page, 'Nothing to report for 2026')).toBeVisible();
  await button(page, 'Add income').click();
  await expect(field(page, 'Amount')).toBeVisible();
});
