// Turns what people type into a row's values, so that a form checks by the row's own rules.
import * as z from 'zod';

import { parseAmount, parsePrice } from './money';

const trimmed = z.string().trim();

// In many regions a phone's number pad has a comma and no point. These cannot group thousands.
const DECIMAL_COMMA = /^([^,.]*),(?=\d{1,2}\D*$)|^(\D*0?),/;

function parsedInput(
  parse: (text: string) => number | null,
  messages: [empty: string, bad: string],
) {
  return trimmed.transform((text, context) => {
    const value = parse(text.replace(DECIMAL_COMMA, '$1$2.'));
    if (value === null) context.addIssue(messages[text === '' ? 0 : 1]);
    return value ?? z.NEVER;
  });
}

function parseNumber(text: string): number | null {
  const digits = text.replace(/\s*%$/, '');
  return /^-?((\d+|\d{1,3}(,\d{3})+)(\.\d*)?|\.\d+)$/.test(digits)
    ? Number(digits.replaceAll(',', ''))
    : null;
}

export const amountInput = (rule: z.ZodType<number, number>) =>
  parsedInput(parseAmount, ['Enter an amount', 'Enter an amount like 1,250.00']).pipe(rule);

export const priceInput = (rule: z.ZodType<number, number>) =>
  parsedInput(parsePrice, ['Enter a price', 'Enter a price like 1,250.00 or 0.085']).pipe(rule);

export const numberInput = (rule: z.ZodType<number, number>) =>
  parsedInput(parseNumber, ['Enter a number', 'Enter a number like 12.5']).pipe(rule);

export const textInput = (rule: z.ZodType<string, string>) => trimmed.pipe(rule);

/** A field that may stay blank, and is then null. */
export const optionalInput = <T>(input: z.ZodType<T, string>) =>
  trimmed.transform((text) => text || null).pipe(input.nullable());

/** For a row's `field.optional` text. */
export const optionalTextInput = (rule: z.ZodDefault<z.ZodNullable<z.ZodType<string, string>>>) =>
  optionalInput(textInput(rule.unwrap().unwrap()));
