import { expect, test } from 'vitest';

import { plainAmount } from '../../model';
import { csv, read } from '../testing/files';

const fromOnePayee = (payee, amounts) =>
  csv(...amounts.map((amount, at) => `2026-03-${10 + at},${payee},${amount}`));

test.each([
  ['FERN CO', ['1200.00', '1450.00', '-45.10']],
  ['ACME SOFTWARE', ['312.45', '88.10', '401.07', '97.66']],
  ['LARKHOLLOW.COM', ['250.00', '250.00', '250.00', '250.00', '-250.00']],
  ['', ['296.40', '18.00', '-903.18']],
  ['Consulting fee', ['2400.00', '1800.00', '2400.00']],
])('deposits from "%s" stay money in, and the user is asked', (payee, amounts) => {
  const { rows, doubts } = read(fromOnePayee(payee, amounts));
  expect(rows.map((row) => plainAmount(row.amount_cents))).toEqual(amounts);
  expect(doubts.flip_signs).toBeDefined();
});

test('clients who are named like shops stay money in', () => {
  const clients = ['HILL DENTAL', 'FERN CAFE', 'ACE LAW', 'PELLAM FITNESS', 'QUARRY.COM'];
  const file = csv(...clients.map((client) => `2026-03-10,${client},850.00`));
  expect(read(file).mapping.flip_signs).toBe(false);
});

test('a column of clients settles that the amounts are money in', () => {
  const { rows, doubts } = read('Date,Client,Type,Amount\n2026-03-10,Fern Cafe,Sale,42.10');
  expect(rows).toMatchObject([{ amount_cents: 4210 }]);
  expect(doubts).toEqual({});
});

test('a charge and its refund at one shop are read as a card’s', () => {
  const { rows, mapping } = read(fromOnePayee('PAPER SHOP', ['204.18', '-48.60']));
  expect(rows.map((row) => row.amount_cents)).toEqual([-20_418, 4860]);
  expect(mapping.source).toBe('card');
});

test('charges at many shops need no question', () => {
  const shops = ['STARBUCKS #12', 'SHELL OIL', 'SQ *FERN', 'ADOBE', 'UBER TRIP'];
  const { mapping, doubts } = read(csv(...shops.map((shop) => `2026-03-10,${shop},18.40`)));
  expect(mapping.flip_signs).toBe(true);
  expect(doubts).toEqual({});
});
