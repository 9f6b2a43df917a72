import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

export const accountKind = z.enum(['bank', 'card', 'processor', 'cash']);
export const accountUse = z.enum(['business', 'mixed']);

const MAX_EMPTY_MONTHS = 1_200;
const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Use a month such as 2026-03');

/** Where the user keeps money. Its id derives from its first name, and no decision changes that. */
export const accountSchema = rowSchema({
  name: field.requiredText('name'),
  kind: accountKind.default('bank'),
  /** A mixed account holds private money too. */
  use: accountUse.default('mixed'),
  last_digits: field.optional(field.text('name')),
  /** The account that this one turned out to be. */
  merged_into: field.optional(field.id),
  closed_on: field.optional(field.day),
  /** The months, as `YYYY-MM`, that need no statement because nothing happened in them. */
  empty_months: z.array(month).max(MAX_EMPTY_MONTHS).default([]),
});

export type Account = RowOf<typeof accountSchema>;
