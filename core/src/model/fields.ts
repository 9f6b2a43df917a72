// The kinds of value that rows are made of. Each message is fit to show beside a form field.
import * as z from 'zod';

import { calendarOf } from './day';
import { formatMoney, MAX_CENTS } from './money';

export const TEXT_LIMITS = { name: 200, line: 500, note: 5_000, page: 50_000 } as const;

export const id = z.guid('Choose one');
export const instant = z.iso.datetime({ offset: true, error: 'Must be an ISO 8601 instant' });

const YEAR_MESSAGE = 'Use a year from 1970 to 2199';
export const year = z.int(YEAR_MESSAGE).min(1970, YEAR_MESSAGE).max(2199, YEAR_MESSAGE);
export const day = z.iso
  .date('Enter a valid date')
  .refine((value) => value >= '1970' && value < '2200', YEAR_MESSAGE);

const wholeCents = z.int('Must be a whole number of cents');

export const cents = wholeCents
  .positive('Must be more than $0')
  .max(MAX_CENTS, `Must be at most ${formatMoney(MAX_CENTS)}`);

const MAX_YEARLY_CENTS = 9_999_999_999;

/** A whole-year figure, which may be zero and may be larger than any single amount. */
export const yearlyCents = wholeCents
  .nonnegative('Must be $0 or more')
  .max(MAX_YEARLY_CENTS, `Must be at most ${formatMoney(MAX_YEARLY_CENTS)}`);

export const signedYearlyCents = wholeCents.refine(
  (value) => Math.abs(value) <= MAX_YEARLY_CENTS,
  `Must be at most ${formatMoney(MAX_YEARLY_CENTS)}`,
);

export function percent(max = 100) {
  const message = `Must be from 0 to ${max}%`;
  return z.number(message).min(0, message).max(max, message);
}

export const wholePercent = percent().int('Must be a whole percentage');

export const text = (limit: keyof typeof TEXT_LIMITS) =>
  z
    .string()
    .max(TEXT_LIMITS[limit], {
      // Worded only when needed, since formatting a number loads megabytes of locale data.
      error: () => `Use at most ${TEXT_LIMITS[limit].toLocaleString('en-US')} characters`,
    })
    .refine((value) => !value.includes('\0'), 'Contains a character that cannot be stored');

export const requiredText = (limit: keyof typeof TEXT_LIMITS) =>
  text(limit).regex(/\S/, 'Required');

export const email = z.email('Enter a valid email address').max(254, 'That address is too long');

const LINK_MESSAGE = 'Enter a link that starts with https://';
export const httpsLink = text('line')
  .regex(/^https:\/\/\S+$/i, { error: LINK_MESSAGE, abort: true })
  .pipe(z.url({ hostname: z.regexes.domain, error: LINK_MESSAGE }));

export const timeZone = text('name').refine((name) => {
  try {
    calendarOf(name);
    return true;
  } catch {
    return false;
  }
}, 'Unknown time zone');

/** A field that may be left out, and is then null. */
export const optional = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);

const MAX_NESTING = 20;

const nestsWithin = (value: unknown, levels: number): boolean =>
  typeof value !== 'object' ||
  (levels > 0 && Object.values(value ?? {}).every((inner) => nestsWithin(inner, levels - 1)));

/** Any JSON value that can be written out and compared without running out of stack. */
export const anyValue = z.unknown().refine((value) => nestsWithin(value, MAX_NESTING), {
  error: 'Is nested too deeply',
  abort: true,
});

/** Any JSON value that fits on a page. */
export const json = anyValue.refine(
  (value) => JSON.stringify(value ?? null).length <= TEXT_LIMITS.page,
  'Holds too much data',
);
