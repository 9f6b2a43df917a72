import { expect, test } from 'vitest';

import { ruleFinder } from '.';
import { CATEGORY_IDS } from '..';
import { makeBooks, makeRow } from '../../testing';

const rule = (contains, fields = {}) =>
  makeRow('rules', { contains, category_id: CATEGORY_IDS.software, ...fields });
const found = (rules, text) => ruleFinder(makeBooks({ rules }))('expense', text);

test.each([
  ['Amazon', 'AMZN Mktp US*GNNB1', 'Amazon Web Services AWS.AMAZON.CO WA'],
  ['Uber', 'UBER   *TRIP', 'UBER *EATS 8005928996'],
  ['Apple', 'APPLE.COM/BILL', 'APPLE PAY SAFEWAY'],
  ['Shell', 'SHELL OIL 57444', 'SHELLEY TOOLS'],
  ['Deposit', 'MOBILE DEPOSIT', 'ACH DEPOSIT ACME CORP INV 1042'],
  ['trader joes', 'TRADER JOE S #017', 'JOES TRADER'],
])('a rule for "%s" files "%s", and leaves "%s" alone', (contains, own, other) => {
  const rules = [rule(contains)];
  expect([found(rules, own), found(rules, other)]).toEqual([rules[0], undefined]);
});

test('the longest rule wins, unless it is deleted or is for the other side', () => {
  const [fern, cafe] = [rule('Fern'), rule('Fern Cafe')];
  expect(found([fern, cafe], 'SQ *FERN CAFE')).toBe(cafe);
  expect(found([fern, { ...cafe, deleted_at: cafe.updated_at }], 'SQ *FERN CAFE')).toBe(fern);
  expect(found([fern, { ...cafe, category_id: CATEGORY_IDS.clientWork }], 'FERN CAFE')).toBe(fern);
});

test('of equal rules the last stands, in whatever order they are held', () => {
  const rules = ['Figma', 'FIGMA', 'figma ', 'Figma'].map((contains, day) =>
    rule(contains, { updated_at: `2027-01-0${day + 1}T12:00:00.000Z` }),
  );
  expect(found(rules, 'FIGMA MONTHLY')).toBe(rules[3]);
  expect(found([...rules].reverse(), 'FIGMA MONTHLY')).toBe(rules[3]);
});
