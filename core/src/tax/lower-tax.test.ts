import { expect, test } from 'vitest';

import { mayLowerTax, waysToSave } from './lower-tax';
import { estimate, income, inputOf } from './testing/estimate';

const waysWith = (settings, entries = [income('2026-01-05', 6_600_000)]) =>
  waysToSave(inputOf({ on: '2027-01-09', entries, settings }));

// Of each dollar put in, 80 cents leave taxable income, since the QBI deduction shrinks with it.
test.each(['rate', 'brackets'])('by %s, each plan has its most, saving and deadline', (method) => {
  expect(waysWith({ method })).toMatchObject([
    { plan: 'sep', most_cents: 1_226_745, saving_cents: 117_768, deadline: '2027-04-15' },
    { plan: 'solo_401k', most_cents: 3_676_745, saving_cents: 341_720 },
    { plan: 'hsa', most_cents: 440_000, saving_cents: 42_240 },
  ]);
});

test("the saving includes the state's", () => {
  const [sep] = waysWith({ state: 'IL' });
  expect(sep.saving_cents).toBe(117_768 + 60_724); // 4.95% of $12,267.45
});

test('what is counted already saves no more', () => {
  const [sep] = waysWith({});
  expect(waysWith(sep.edits)).toMatchObject([
    { counted: true, saving_cents: 0 },
    { counted: false, saving_cents: 341_720 - 117_768 },
    { counted: false },
  ]);
});

test('with no profit a retirement plan takes nothing, and a family has the larger HSA', () => {
  expect(waysWith({ children: 1 }, []).map((way) => way.most_cents)).toEqual([0, 0, 875_000]);
});

test('a year with a profit can lower its tax until its return is due', () => {
  const entries = [income('2026-01-05', 6_600_000)];
  expect(mayLowerTax(estimate({ on: '2027-04-15', entries }))).toBe(true);
  expect(mayLowerTax(estimate({ on: '2027-04-16', entries }))).toBe(false);
  expect(mayLowerTax(estimate({ on: '2027-01-09' }))).toBe(false);
});
