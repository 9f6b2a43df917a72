import { CATEGORY_IDS } from '@bookkeeping/core/books';

import {
  choose,
  expectStored,
  fill,
  openApp,
  openSection,
  press,
  pressOption,
  screen,
  see,
  setOnline,
  turnOn,
  visit,
  waitFor,
  within,
} from './support';

const income = (date, amount_cents) => ({
  type: 'income',
  date,
  amount_cents,
  category_id: CATEGORY_IDS.clientWork,
});

test('acceptance check 2: Tax estimate', async () => {
  await openApp({ profile: { income_tax_rate: 22 }, path: '/entries/new?type=income' });
  await fill('Amount', '10,000');
  await press('Save');
  await see('Pay $3,457.53 by April 15');
  visit('/entries/new?type=expense');
  await fill('Amount', '$1,000');
  await choose('Category', 'Office expenses');
  await press('Save');
  await openSection('Taxes');

  await see('Pay $3,111.78 by April 15');
  const tax = within(await screen.findByLabelText('Your tax'));
  expect(tax.getByLabelText('Net profit')).toHaveTextContent(
    /\$9,000\.00\$36,000\.00.*3 months elapsed/,
  );
  expect(tax.getByLabelText('Self-employment tax')).toHaveTextContent(/\$1,271\.66/);
});

test('offline, the user chooses the car method and records a payment', async () => {
  const fuel = { date: '2026-02-02', amount_cents: 100_000, category_id: CATEGORY_IDS.car };
  const rows = { entries: [income('2026-02-01', 1_000_000), fuel], trips: [{ miles: 2000 }] };
  const owner = await openApp({ rows, path: '/taxes' });
  await see(/the larger counts: \$1,450\.00 of trips/);
  setOnline(false);

  await pressOption('Deduct car costs');
  await see('Pay $3,111.78 by April 15');
  await press('Record payment');
  await fill('Amount', '3,000');
  await press('Save payment');
  await see('Pay $111.78 by April 15');

  setOnline(true);
  await waitFor(async () => {
    expect((await owner.call('get', '/estimate/2026')).quarters[0].remaining_cents).toBe(11_178);
  });
});

test("a state's tax is part of the answer, and a payment to it is recorded offline", async () => {
  const rows = { entries: [income('2026-02-01', 900_000)], tax_years: [{ state: 'PA' }] };
  await openApp({ rows, path: '/taxes' });
  setOnline(false);
  // Pennsylvania asks 3.07% of $36,000, over four.
  await see('Pay $3,388.08 by April 15');
  await press('Record payment');
  await pressOption('Pennsylvania');
  await press('Save payment');
  await see('Pay $3,111.78 by April 15');
});

test('the estimate moves as it is refined, and a SEP IRA is counted in it', async () => {
  const rows = { entries: [income('2026-02-01', 1_500_000)] };
  const owner = await openApp({ rows, path: '/taxes' });
  await press('Refine my estimate');
  await pressOption('Work it out for me');
  await fill('Expected profit for the year', '60,000');
  await see(/\$12,037\.20/);

  await pressOption('Income');
  await turnOn(/pay from a job/);
  await fill('Your wages from a job', '20k');
  await press('Save');
  await see('Enter an amount like 1,250.00');
  await fill('Your wages from a job', '20,000');
  await fill('Federal income tax withheld', '0');
  await see(/\$14,050\.80/);
  await press('Save');

  await press(/Lower your tax/);
  // A fifth of $60,000 less half of its self-employment tax.
  await press(/^I will put in \$11,152/);
  await see('In your estimate');
  await expectStored(owner, 'tax_years', [{ method: 'brackets', retirement_plan: 'sep' }]);
});
