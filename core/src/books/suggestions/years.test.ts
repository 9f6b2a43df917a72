import { expect, test } from 'vitest';

import { loadVendors } from '../vendors';
import { yearSummary } from '../year-summary';
import { imported, outcomeOf } from './testing/outcome';
import { designersYear, generatedYear } from './testing/years';

const TRADES = 'designer photographer handyman teacher potter driver landscaper'.split(' ');

test.each(TRADES)(
  'accepting every suggestion unread leaves the %s’s mixed year nearly right',
  async (trade) => {
    const year = trade === 'designer' ? designersYear() : generatedYear(trade);
    const outcome = await outcomeOf(year, await loadVendors());

    expect(outcome.rows.length).toBeGreaterThan(year.truth.length * 0.95);
    expect(outcome.privateDeducted).toBeLessThanOrEqual(5);
    expect(outcome.privateTaxed).toBeLessThanOrEqual(1);
    expect(outcome.incomeHidden).toBe(0);
    expect(outcome.businessMissed).toBeLessThanOrEqual(15);
    expect(outcome.questions).toBeLessThanOrEqual(50);
  },
);

test('before any answer, the designer’s income is over the truth only by a gift of $500', async () => {
  const books = await imported(designersYear().accounts);
  const [gross, stripesFees] = [88_000_00, 616_60];
  expect(yearSummary(books, 2026, '2027-01-09').income_cents).toBe(gross - stripesFees + 500_00);
});
