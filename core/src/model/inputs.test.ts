import { expect, test } from 'vitest';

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
