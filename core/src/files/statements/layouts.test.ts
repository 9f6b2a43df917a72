import { expect, test } from 'vitest';

import expected from './fixtures/expected.json';
import { brief, fixture } from '../testing/files';
import { readFile, readText } from '../testing/statements';

const sourceOf = ({ statements }) =>
  statements.map(({ account }) => account.processor ?? account.kind).join(' and ');

test.each(Object.keys(expected))('reads %s, with no question', async (name) => {
  const { lines, skipped, questions } = await readFile(fixture(name));
  expect(lines.map(brief)).toEqual(expected[name].map(brief));
  expect(skipped.filter((row) => row.unreadable && !row.reason.includes('MXN'))).toEqual([]);
  expect(questions).toEqual([]);
});

test.each([
  ['card', 'amex.csv amex_basic.csv capital_one_card.csv chase_card.csv citi.csv qfx_xml_card.qfx'],
  ['bank', 'ally.csv bank_of_america.csv chase_checking.csv wells_fargo.csv qif_bank.qif'],
  ['bank and card', 'quickbooks_self_employed.csv wave_accounting.csv'],
  ['Stripe', 'stripe_balance.csv'],
  ['Gumroad', 'gumroad_sales_refunded.csv'],
  ['Venmo', 'venmo.csv'],
])('knows the statements of: %s', (source, names) => {
  for (const name of names.split(' '))
    expect([name, sourceOf(readText(fixture(name)))]).toEqual([name, source]);
});

const layouts = new TextDecoder()
  .decode(fixture('layouts.txt'))
  .split('\n=== ')
  .slice(1)
  .map((text) => /^(.*): (.*)\n([^]*)\n---\n([^]*)/.exec(text).slice(1));

test.each(layouts)('reads the layout of %s', (_name, source, text, lines) => {
  const reading = readText(text);
  expect(reading.lines.map(brief)).toEqual(lines.trim().split('\n'));
  expect(sourceOf(reading)).toBe(source);
  expect(reading.asked).toEqual([]);
  expect(reading.proof.off_cents ?? 0).toBe(0);
});
