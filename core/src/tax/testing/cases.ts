import { readFileSync } from 'node:fs';

import { expense, income } from './estimate';

/** Returns that independent engines worked out, each as a year's books and the lines to expect. */
function casesIn(text: string) {
  return text
    .trim()
    .split('\n')
    .map((line) => {
      const {
        year,
        net_profit_cents: profit,
        expect,
        topic,
        oracle,
        ...answers
      } = JSON.parse(line);
      const on = `${year}-12-31`;
      const entries = profit === 0 ? [] : [profit < 0 ? expense(on, -profit) : income(on, profit)];
      return { year, on, entries, settings: { method: 'brackets', ...answers }, expected: expect };
    });
}

export const referenceCases = () =>
  casesIn(readFileSync(new URL('../fixtures/reference-cases.jsonl', import.meta.url), 'utf8'));

export const householdCases = () =>
  casesIn(readFileSync(new URL('../fixtures/household-cases.jsonl', import.meta.url), 'utf8'));

/** The lines that are more than 5 cents off. */
export const missesOf = (annual, expected, index: number) =>
  Object.keys(expected)
    .filter((key) => !(Math.abs(annual[key] - expected[key]) <= 5))
    .map((key) => `case ${index + 1}: ${key} is ${annual[key]}, not ${expected[key]}`);

/** Michigan's heating credit and Washington's family credit are claimed apart from a return. */
const PAID_APART = ['MI', 'WA'];

export const stateCases = () =>
  casesIn(readFileSync(new URL('../fixtures/state-cases.jsonl', import.meta.url), 'utf8'));

export const stateHouseholdCases = () =>
  casesIn(
    readFileSync(new URL('../fixtures/state-household-cases.jsonl', import.meta.url), 'utf8'),
  );

/** The state's lines that are off by more than both $25 and 1%. */
export const stateMissesOf = (state, expected, index: number) =>
  Object.keys(expected)
    .filter((key) => !(PAID_APART.includes(state.code) && key === 'tax_after_refundable_cents'))
    .filter(
      (key) =>
        !(Math.abs(state[key] - expected[key]) <= Math.max(2500, Math.abs(expected[key]) / 100)),
    )
    .map(
      (key) => `case ${index + 1}, ${state.code}: ${key} is ${state[key]}, not ${expected[key]}`,
    );
