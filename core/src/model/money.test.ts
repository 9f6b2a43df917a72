import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  formatDollars,
  formatMoney,
  parseAmount,
  percentOf,
  plainAmount,
  scaleCents,
} from './money';

describe('parseAmount', () => {
  test.each([
    ['1,250', 125_000],
    ['$19.99', 1999],
    ['12.4', 1240],
    [' $ 1,450.00 ', 145_000],
    ['.5', 50],
    ['7.', 700],
    ['850.0000', 85_000],
    ['(45.10)', -4510],
    ['- $260.00', -26_000],
    ['$-3', -300],
    ['12.00-', -1200],
    ['+ $1,100.00', 110_000],
    ['-0', 0],
  ])('reads %j', (text, cents) => expect(parseAmount(text)).toBe(cents));

  test.each([
    '',
    '.',
    '$',
    'abc',
    '1,25',
    '0,125',
    '12,34.50',
    '1.005',
    '1e3',
    '1 2',
    '1$2',
    '--1',
    '9'.repeat(30),
  ])('refuses %j', (text) => expect(parseAmount(text)).toBeNull());

  test('reads back whatever the app prints', () => {
    fc.assert(
      fc.property(fc.integer(), (cents) => {
        expect(parseAmount(formatMoney(cents))).toBe(cents);
        expect(parseAmount(plainAmount(cents))).toBe(cents);
      }),
    );
  });
});

describe('rounding', () => {
  test('half a cent goes away from zero', () => {
    expect(percentOf(18_000, 8.875)).toBe(1598);
    expect(percentOf(-18_000, 8.875)).toBe(-1598);
    expect(formatDollars(124_950)).toBe('$1,250');
  });

  test('a scaled amount is within half a cent, however large the product', () => {
    const positive = fc.integer({ min: 1, max: 1e9 });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e11 }), positive, positive, (cents, part, rest) => {
        const whole = BigInt(part + rest);
        const error =
          BigInt(scaleCents(cents, part, part + rest)) * whole - BigInt(cents) * BigInt(part);
        expect(2n * error <= whole && 2n * error > -whole).toBe(true);
      }),
    );
  });
});
