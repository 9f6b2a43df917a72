import { expect, test } from 'vitest';

import { loadVendors } from '../vendors';
import { outcomeOf } from './testing/outcome';
import { designersYear, generatedYear } from './testing/years';

test.each(['designer', 'photographer', 'handyman', 'teacher'])(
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
