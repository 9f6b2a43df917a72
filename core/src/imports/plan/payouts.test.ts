import { expect, test } from 'vitest';

import { settlePayouts } from './payouts';
import { CATEGORY_IDS, totalsOf } from '../../books';
import { makeBooks, makeRow } from '../../testing';

test('a split payout stops counting while its processor’s statement is in the books', () => {
  const statement = { id: crypto.randomUUID(), account: 'Stripe', mapping: { source: 'stripe' } };
  const income = { type: 'income', amount_cents: 10_800, category_id: CATEGORY_IDS.clientWork };
  const sale = makeRow('entries', { ...income, origin: { import_id: statement.id } });
  const payout = makeRow('entries', {
    ...income,
    origin: { import_id: crypto.randomUUID(), processor: 'stripe' },
    splits: [
      { category_id: CATEGORY_IDS.clientWork, amount_cents: 10_000 },
      { category_id: CATEGORY_IDS.salesTax, amount_cents: 800 },
    ],
  });

  const [transfer] = settlePayouts([statement], [sale, payout]);
  expect(totalsOf(makeBooks({ entries: [sale, transfer] })).income_cents).toBe(10_800);
  expect(settlePayouts([], [transfer])).toEqual([payout]);
});
