import * as z from 'zod';

import * as field from '../fields';
import { STATE_CODES } from '../states';
import { rowSchema, type RowOf } from './row';

export const QUARTERS = [1, 2, 3, 4] as const;
export type Quarter = (typeof QUARTERS)[number];

export const taxPaymentSchema = rowSchema({
  authority: z
    .enum(['federal', ...STATE_CODES], "Use federal, or a state's two capital letters")
    .default('federal'),
  tax_year: field.year,
  quarter: z.literal(QUARTERS, 'Choose a quarter from 1 to 4'),
  date: field.day,
  amount_cents: field.cents,
});

export type TaxPayment = RowOf<typeof taxPaymentSchema>;

/** Who is paid: the IRS, or a state. */
export type TaxAuthority = TaxPayment['authority'];
