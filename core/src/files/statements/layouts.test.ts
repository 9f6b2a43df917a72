import { expect, test } from 'vitest';

import expected from './fixtures/expected.json';
import { brief, fixture, read } from '../testing/files';

test.each(Object.keys(expected))('reads %s', (name) => {
  const { rows, skipped } = read(fixture(name));
  expect(rows.map(brief)).toEqual(expected[name].map(brief));
  expect(skipped.filter((row) => row.unreadable)).toEqual([]);
});

test('tells cards, banks and processors apart', () => {
  const ofSource = (source) =>
    Object.keys(expected)
      .filter((name) => read(fixture(name)).mapping.source === source)
      .join(' ');
  expect(ofSource('card')).toBe(
    'amex.csv amex_basic.csv capital_one_card.csv chase_card.csv citi.csv qfx_xml_card.qfx',
  );
  expect(['PayPal', 'Stripe', 'Venmo'].map(ofSource)).toEqual([
    'paypal.csv',
    'stripe_balance.csv',
    'venmo.csv',
  ]);
});

const layouts = String(fixture('layouts.txt'))
  .split('\n=== ')
  .slice(1)
  .map((text) => /^(.*): (.*)\n([^]*)\n---\n([^]*)/.exec(text).slice(1));

test.each(layouts)('reads the layout of %s', (_name, source, text, rows) => {
  const statement = read(text);
  expect(statement.rows.map(brief)).toEqual(rows.trim().split('\n'));
  expect(statement.mapping.source).toBe(source);
  expect(statement.doubts.flip_signs).toBeUndefined();
});
