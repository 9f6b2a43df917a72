import { CATEGORY_IDS } from '@bookkeeping/core/books';

import { button, choose, expect, field, openSection, option, test, text } from './support';

test('acceptance check 1: Empty start', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill('a long enough password');
  await button(page, 'Create account').click();

  await field(page, 'Business name').fill('Sample Studio');
  await choose(page, 'Filing status', 'Head of household');
  await option(page, 'I know my rate').click();
  await field(page, 'Income tax rate').fill('22%');
  await field(page, 'Payment link').fill('http://pay.example');
  await button(page, 'Start my books').click();
  await expect(text(page, 'Enter a link that starts with https://')).toBeVisible();
  await field(page, 'Payment link').fill('');
  await button(page, 'Start my books').click();

  await expect(text(page, 'Add your first entry')).toBeVisible();
  for (const name of [
    'Income: $0.00',
    'Expenses: $0.00',
    'Profit: $0.00',
    'Pace: —',
    'Margin: —',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(text(page, 'Free trial: 14 days left')).toBeVisible();
});

test('a month typed into the form leads to the estimate worked out on paper', async ({
  page,
  openApp,
}) => {
  await openApp();
  const month = [
    ['Add income', '4,200', 'Client work'],
    ['Add income', '$1,875.50', 'Product sales'],
    ['Add expense', '19.99', 'Software and subscriptions'],
    ['Add expense', '325', 'Rent and coworking'],
    ['Add expense', '86.4', 'Business meals'],
    ['Add expense', '60', 'Personal'],
  ];
  for (const [action, amount, category] of month) {
    await button(page, action).click();
    await field(page, 'Amount').fill(amount);
    await choose(page, 'Category', category);
    await button(page, 'Save').click();
  }

  await expect(button(page, 'Profit: $5,644.11')).toBeVisible();
  // Net $5,687.31 in three months is $22,749.24 a year: $3,214.37 + $4,651.25 of tax, over four.
  await openSection(page, 'Taxes');
  await expect(text(page, /Pay \$1,966\.41/)).toBeVisible();
});

test('a ring explains itself, and a total opens the entries behind it', async ({
  page,
  openApp,
}) => {
  const income = { type: 'income', amount_cents: 1_000_000, category_id: CATEGORY_IDS.clientWork };
  await openApp({ rows: { entries: [income, { amount_cents: 100_000, vendor: 'Paper Depot' }] } });

  await button(page, 'Margin: 90%').click();
  await expect(page.getByRole('dialog').getByText('$9,000.00')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Expenses: $1,000.00').click();
  await expect(page).toHaveURL(/\/entries\?.*type=expense/);
  await expect(text(page, 'Paper Depot')).toBeVisible();
  await page.goBack();
  await expect(text(page, 'Overview')).toBeVisible();
});

test('acceptance check 10: Buckets', async ({ page, openApp }) => {
  const owner = await openApp({ path: '/planner' });
  await field(page, 'Needs').fill('45');
  await expect(text(page, 'Must total 100%')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await field(page, 'Wants').fill('20');
  await openSection(page, 'Home');
  await expect(text(page, 'Your buckets in Planner are not saved yet')).toBeVisible();
  await openSection(page, 'Planner');
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.stored('bucket_plans'))
    .toMatchObject([{ needs_pct: 45, wants_pct: 20 }]);

  await button(page, 'Previous year').click();
  await button(page, 'Set goals').click();
  await field(page, 'Yearly goal').fill('60,000');
  await button(page, 'Save goals').click();
  await expect(text(page, '$60,000.00 to go')).toBeVisible();
  await expect.poll(() => owner.stored('goals')).toMatchObject([{ year: 2025 }]);
});
