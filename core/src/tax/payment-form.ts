import * as z from 'zod';

import { amountInput, plainAmount, taxPaymentSchema, type TaxPayment } from '../model';

const { amount_cents, date, quarter, tax_year } = taxPaymentSchema.shape;

export const paymentFormSchema = z.object({
  amount_cents: amountInput(amount_cents),
  date,
  quarter,
  tax_year,
});

export type PaymentFields = Pick<TaxPayment, keyof typeof paymentFormSchema.shape>;

export const paymentFormValues = (payment: PaymentFields): z.input<typeof paymentFormSchema> => ({
  amount_cents: payment.amount_cents > 0 ? plainAmount(payment.amount_cents) : '',
  date: payment.date,
  quarter: payment.quarter,
  tax_year: payment.tax_year,
});
