import { CATEGORY_IDS } from '@bookkeeping/core/books';

import { button, expect, field, goOffline, openSection, option, test, text } from './support';

test.use({ now: '2027-01-09T17:00:00.000Z', serviceWorkers: 'allow' });

test('federal and state tax are paid across New Year, offline from a cold start', async ({
  page,
  openApp,
}) => {
  const income = { type: 'income', category_id: CATEGORY_IDS.clientWork };
  const entries = [
    { ...income, date: '2026-01-05', amount_cents: 6_000_000 },
    { ...income, date: '2027-01-04', amount_cents: 100_000 },
  ];
  await page.route('**/tables/states/*', (route) => route.abort());
  await openApp({ rows: { entries, tax_years: [{ year: 2026, state: 'PA' }] } });
  await goOffline(page);
  await page.reload();

  // Pennsylvania asks $1,842. The flat rate asks $20,745.18, and the brackets $12,037.20.
  const card = page.getByRole('group', { name: 'Next tax payment' });
  await expect(card).toContainText('Pay $22,587.18 by January 15');
  await button(card, 'Use the brackets').click();
  await expect(card).toContainText('Pay $13,879.20 by January 15');

  await openSection(page, 'Taxes');
  await button(page, 'Record payment').click();
  await expect(option(page, '2027')).toBeChecked();
  await button(page, 'Close').click();
  await button(page, 'See 2026').click();
  await page.reload();

  await button(page, 'Record payment').click();
  await expect(option(page, '2026')).toBeChecked();
  await option(page, 'Pennsylvania').click();
  await option(page, 'Q1').click();
  await expect(field(page, 'Amount')).toHaveValue('460.50');
  await expect(field(page, 'Date paid')).toHaveValue('2026-04-15');
  await field(page, 'Date paid').fill('2027-09-15');
  await button(page, 'Save payment').click();
  await expect(text(page, /That day is still to come/)).toBeVisible();
  await field(page, 'Date paid').fill('2026-04-10');
  await button(page, 'Save payment').click();
  await expect(text(page, 'Pay $13,418.70 by January 15')).toBeVisible();
});
