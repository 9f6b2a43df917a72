import * as z from 'zod';

import {
  amountInput,
  plainAmount,
  taxPaymentSchema,
  type Day,
  type Quarter,
  type TaxAuthority,
  type TaxPayment,
} from '../model';
import { amountsDue, paymentDueIn } from './next-payment';
import { ownPartOf, type QuarterLine } from './quarters';
import type { Worksheet } from './worksheet';

export const FUTURE_PAYMENT = 'That day is still to come. Record a payment once you have made it.';

const { amount_cents, authority, date, quarter, tax_year } = taxPaymentSchema.shape;

export const paymentFormSchema = (today: Day) =>
  z.object({
    amount_cents: amountInput(amount_cents),
    authority: authority.unwrap(),
    date: date.refine((day) => day <= today, FUTURE_PAYMENT),
    quarter,
    tax_year,
  });

type PaymentForm = ReturnType<typeof paymentFormSchema>;
export type PaymentFields = Pick<TaxPayment, keyof PaymentForm['shape']>;

export const paymentFormValues = (payment: PaymentFields): z.input<PaymentForm> => ({
  amount_cents: payment.amount_cents > 0 ? plainAmount(payment.amount_cents) : '',
  authority: payment.authority,
  date: payment.date,
  quarter: payment.quarter,
  tax_year: payment.tax_year,
});

/**
 * What a new payment starts with: all that is due next, today; or for another quarter, that
 * quarter's own part, on its due date if that has passed.
 */
export function suggestedPayment(
  worksheet: Worksheet,
  authority: TaxAuthority,
  quarter: Quarter,
): PaymentFields {
  const { year, on, state } = worksheet;
  const fields = { authority, quarter, tax_year: year, date: on };
  const next = amountsDue(paymentDueIn(worksheet)).find((due) => due.authority === authority);
  const lines: QuarterLine[] = state?.code === authority ? state.quarters : worksheet.quarters;
  const line = lines[quarter - 1];
  if (!next || !line || next.quarter === quarter) {
    return { ...fields, amount_cents: next?.amount_cents ?? 0 };
  }
  return {
    ...fields,
    amount_cents: ownPartOf(line).open,
    date: line.due_date < on ? line.due_date : on,
  };
}
