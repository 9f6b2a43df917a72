import { CATEGORY_IDS } from '@bookkeeping/core/books';
import { formatMoney } from '@bookkeeping/core/model';
import { BUNDLED_TABLES, servedTables, withYears } from '@bookkeeping/core/tax/tables';

import {
  button,
  choose,
  confirm,
  download,
  expect,
  field,
  openSection,
  option,
  test,
  text,
} from './support';

const group = (page, name) => page.getByRole('group', { name, exact: true });
const income = (date, amount_cents) => ({
  type: 'income',
  date,
  amount_cents,
  category_id: CATEGORY_IDS.clientWork,
});

test('acceptance check 2: Tax estimate', async ({ page, openApp }) => {
  await openApp({ profile: { income_tax_rate: 22 } });
  await button(page, 'Add income').click();
  await field(page, 'Amount').fill('10,000');
  await button(page, 'Save').click();
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill('$1,000');
  await choose(page, 'Category', 'Office expenses');
  await button(page, 'Save').click();
  await openSection(page, 'Taxes');

  const tax = group(page, 'Your tax');
  await expect(group(tax, 'Net profit')).toContainText('$9,000.00$36,000.00');
  await expect(group(tax, 'Net profit')).toContainText('3 months elapsed');
  await expect(group(tax, 'Self-employment tax')).toContainText('$1,271.66');
  await expect(group(tax, 'Total tax')).toContainText('$12,447.11');
  await expect(group(page, 'What to pay')).toContainText('Pay $3,111.78 by April 15');
  await expect(page.getByRole('main')).toContainText('figures are estimates');
});

test("the estimate moves as it is refined, and ends as the API's", async ({ page, openApp }) => {
  const owner = await openApp({ rows: { entries: [income('2026-02-01', 1_500_000)] } });
  await openSection(page, 'Taxes');
  await button(page, 'Refine my estimate').click();
  await option(page, 'Work it out for me').click();
  await field(page, 'Expected profit for the year').fill('60,000');
  const estimate = page.getByRole('status', { name: 'Your estimate' });
  await expect(estimate).toContainText('$12,037.20');

  await option(page, 'Income').click();
  await page.getByRole('switch', { name: /pay from a job/ }).click();
  await field(page, 'Your wages from a job').fill('20k');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter an amount like 1,250.00')).toBeVisible();
  await field(page, 'Your wages from a job').fill('20,000');
  await expect(estimate).toContainText('$14,050.80');
  await field(page, 'Federal income tax withheld').fill('0');

  // A state that is chosen later raises a question on another step.
  await option(page, 'Home').click();
  await choose(page, 'State', 'Illinois');
  await button(page, 'Save').click();
  await expect(field(page, 'State income tax withheld')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'State income tax withheld').fill('900');
  await button(page, 'Save').click();

  await expect.poll(() => owner.stored('tax_years')).toHaveLength(1);
  const { quarters } = await owner.call('get', '/estimate/2026');
  for (const { quarter, estimate_cents } of quarters) {
    await expect(group(page, `Quarter ${quarter}`)).toContainText(
      `Remaining${formatMoney(estimate_cents)}`,
    );
  }
});

test('filed rent leads to a home office, and a SEP lowers what is left', async ({
  page,
  openApp,
}) => {
  const rent = { date: '2026-02-01', amount_cents: 600_000, category_id: CATEGORY_IDS.homeRent };
  const owner = await openApp({ rows: { entries: [income('2026-02-01', 1_500_000), rent] } });
  await openSection(page, 'Taxes');
  await button(page, 'Give the sizes').click();
  await field(page, 'Size of the office').fill('150');
  await field(page, 'Size of the whole home').fill('750');
  await button(page, 'Save').click();
  await expect(group(page, 'Home office')).toContainText('$1,200.00');
  await option(page, 'Simplified rate').click();
  await expect(group(page, 'Home office')).toContainText('$187.50');

  await button(page, /Lower your tax/).click();
  await button(group(page, 'SEP IRA'), /I will put in/).click();
  await expect(group(page, 'SEP IRA')).toContainText('In your estimate');
  await expect
    .poll(() => owner.stored('tax_years'))
    .toMatchObject([{ method: 'brackets', retirement_plan: 'sep', home_sqft: 750 }]);
});

test("the browser's Back takes an open sheet away with its screen", async ({ page, openApp }) => {
  await openApp();
  await openSection(page, 'Taxes');
  await button(page, 'Record payment').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(text(page, 'Overview')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the worksheet and the due dates download', async ({ page, openApp }) => {
  await openApp({ rows: { entries: [income('2026-02-01', 1_500_000)] } });
  await openSection(page, 'Taxes');
  expect((await download(page, /Worksheet as a PDF/)).text).toMatch(/^%PDF/);
  expect((await download(page, /Worksheet as a CSV/)).text).toContain('Net profit,15000.00');
  expect((await download(page, /Add due dates/)).text).toContain('DTSTART;VALUE=DATE:20270115');
});

test.describe('on January 6', () => {
  test.use({ now: '2027-01-06T16:00:00.000Z' });

  test("Home and Taxes lead to last year's fourth payment", async ({ page, openApp }) => {
    const tax_payments = [
      { quarter: 1, date: '2026-05-02', amount_cents: 500_000 },
      { quarter: 2, date: '2026-08-20', amount_cents: 600_000 },
    ];
    const owner = await openApp({
      rows: { entries: [income('2026-02-01', 6_000_000)], tax_payments },
    });
    await expect(group(page, 'Next tax payment')).toContainText('Pay $9,745.18 by January 15');
    await openSection(page, 'Taxes');
    await expect(group(page, 'Quarter 3')).toContainText('Late');

    await button(page, 'Record payment').click();
    await expect(option(page, '2026')).toBeChecked();
    await button(page, 'Save payment').click();
    await expect(group(page, 'What to pay')).toContainText('Nothing to pay by January 15');

    await button(page, /Jan 6, 2027/).click();
    await field(page, 'Amount').fill('9,000');
    await button(page, 'Save payment').click();
    await expect(group(page, 'What to pay')).toContainText('Pay $745.18 by January 15');

    await button(page, /Jan 6, 2027/).click();
    await button(page, 'Delete payment').click();
    await confirm(page, 'Delete');
    await expect(group(page, 'What to pay')).toContainText('Pay $9,745.18 by January 15');

    const loss = { date: '2026-12-01', amount_cents: 7_000_000, category_id: CATEGORY_IDS.office };
    await owner.save({ entries: [loss] });
    await expect(group(page, 'Quarter 1')).toContainText('You paid $5,000.00');
    await expect(group(page, 'Quarter 1')).not.toContainText('$0.00');
  });

  test("the new year starts from last year's household, and Profile moves neither", async ({
    page,
    openApp,
  }) => {
    const household = { method: 'brackets', filing_status: 'married_joint', children: 1 };
    const owner = await openApp({
      profile: { tax_year: 2026 },
      rows: { tax_years: [{ year: 2026, ...household }] },
    });
    await expect.poll(() => owner.stored('tax_years')).toHaveLength(2);

    await page.goto('/settings/profile');
    await field(page, 'Tax year').fill('2072');
    await button(page, 'Save').click();
    await expect(text(page, 'Use a year from 2017 to 2028')).toBeVisible();
    await field(page, 'Tax year').fill('2027');
    await button(page, 'Save').click();
    await expect.poll(() => owner.stored('profiles')).toMatchObject([{ tax_year: 2027 }]);
    expect(await owner.stored('tax_years')).toMatchObject([household, household]);
  });

  test("a rate from the server is picked up, and kept for when it can't be reached", async ({
    page,
    openApp,
  }) => {
    const mileage_rates = [{ from: '2027-01-01', cents_per_mile: 80 }];
    const json = servedTables(withYears([{ ...BUNDLED_TABLES[3], mileage_rates }]), 2027);
    await page.route('**/tables/2027', (route) => route.fulfill({ json }));
    await openApp({ rows: { trips: [{ date: '2027-01-04', miles: 100 }] } });
    await openSection(page, 'Taxes');
    await expect(group(page, 'Trips')).toContainText('$80.00');

    await page.route('**/tables/*', (route) => route.abort());
    await page.goto('/');
    await openSection(page, 'Taxes');
    await expect(group(page, 'Trips')).toContainText('$80.00');
  });
});
