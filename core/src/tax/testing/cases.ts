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
