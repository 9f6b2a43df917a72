import { expect, test } from 'vitest';
import * as z from 'zod';

import * as field from './fields';
import { amountInput, numberInput, optionalInput, textInput } from './inputs';

const messageFor = (schema, text) => schema.safeParse(text).error?.issues[0].message;

test.each([
  ['', 'Enter an amount'],
  ['twelve', 'Enter an amount like 1,250.00'],
  ['0', 'Must be more than $0'],
  ['-5', 'Must be more than $0'],
  ['1,000,000', 'Must be at most $999,999.99'],
  ['999,999.99', undefined],
])('the amount %j gives the message %j', (text, message) => {
  expect(messageFor(amountInput(field.cents), text)).toBe(message);
});

test.each([
  ['12,50', 1250],
  ['$ 1250,5', 125_050],
  ['-3,99', -399],
  [',5', 50],
  ['1,250', 125_000],
  ['1,250,50', undefined],
  ['1.250,50', undefined],
  ['1,2500', undefined],
])('a comma in %j is a decimal point only where it cannot group thousands', (text, cents) => {
  expect(amountInput(z.number()).safeParse(text).data).toBe(cents);
});

test('a number takes a decimal comma too', () => {
  const numbers = ['22,5%', '0,085', '4,200'].map((text) => numberInput(z.number()).parse(text));
  expect(numbers).toEqual([22.5, 0.085, 4200]);
});

test('a percentage may carry its sign', () => {
  expect(numberInput(field.percent(50)).parse('22.5 %')).toBe(22.5);
  expect(messageFor(numberInput(field.percent(50)), '51')).toBe('Must be from 0 to 50%');
});

test('a payment link is blank or https', () => {
  const link = optionalInput(textInput(field.httpsLink));
  expect(link.parse('  ')).toBeNull();
  expect(link.parse(' https://pay.example/me ')).toBe('https://pay.example/me');
  for (const bad of ['http://pay.example', 'javascript:alert(1)', 'https://', 'https://a b.com']) {
    expect(messageFor(link, bad)).toBe('Enter a link that starts with https://');
  }
});
