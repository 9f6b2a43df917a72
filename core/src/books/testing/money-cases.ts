import { readFileSync } from 'node:fs';
import { expect } from 'vitest';

import { ODD_WORDING_CASES } from './odd-wording-cases';
import { RECORDED_CASES } from './recorded-cases';
import { STATEMENT_CASES } from './statement-cases';

const written = readFileSync(
  new URL('../ledger/fixtures/money-cases.json', import.meta.url),
  'utf8',
);

/** The chief kinds of case, which every interface is tried with. */
export const CHIEF_CASES = JSON.parse(written);

/** Steps whose money must count once, in whatever order they are taken. */
export const MONEY_CASES = [
  ...CHIEF_CASES,
  ...RECORDED_CASES,
  ...STATEMENT_CASES,
  ...ODD_WORDING_CASES,
];

export const ordersOf = (items) =>
  items.length <= 1
    ? [items]
    : items.flatMap((item) =>
        ordersOf(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );

/** `take` gives an import's id, and `summaryOf` a year as the API has it. */
export async function checkMoneyCase(moneyCase, order, { take, undo, summaryOf }) {
  const ids = new Map();
  for (const step of order) ids.set(step, await take(step));
  if ('then_undo' in moneyCase) await undo(ids.get(moneyCase.steps[moneyCase.then_undo]));

  for (const [year, expected] of Object.entries(moneyCase.expect)) {
    const { in_cents, out_cents, questions } = await summaryOf(Number(year));
    expect({ in_cents, out_cents, net_cents: in_cents - out_cents }).toMatchObject(expected);
    expect(questions.slice(moneyCase.questions_at_most)).toEqual([]);
  }
  if (moneyCase.questions_at_least) {
    const { questions } = await summaryOf(2026);
    expect(questions.length).toBeGreaterThanOrEqual(moneyCase.questions_at_least);
  }
}
