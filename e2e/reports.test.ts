import { button, download, expect, field, option, test, text } from './support';

test('a report downloads as CSV and as PDF', async ({ page, openApp }) => {
  await openApp({ path: '/reports', rows: { entries: [{ amount_cents: 4510 }] } });
  await option(page, 'Deductions').click();
  await expect(text(page, 'Line 18 · Office expense')).toBeVisible();

  expect((await download(page, 'Export CSV')).text).toContain('31,Net profit,-45.10');
  expect((await download(page, 'Export PDF')).text).toMatch(/^%PDF/);
});

test('a year with nothing in it says how to start its reports', async ({ page, openApp }) => {
  await openApp({ path: '/reports' });
  await expect(text(page, 'Nothing to report for 2026')).toBeVisible();
  await button(page, 'Add income').click();
  await expect(field(page, 'Amount')).toBeVisible();
});
