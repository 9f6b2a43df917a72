import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import {
  field,
  numberInput,
  optionalInput,
  profileSchema,
  taxYearOn,
  textInput,
  type Day,
} from '@bookkeeping/core/model';

export const paymentLinkInput = optionalInput(textInput(field.httpsLink));

export const profileFormSchema = (today: Day) =>
  z.object({
    business_name: textInput(profileSchema.shape.business_name),
    tax_year: numberInput(taxYearOn(today)),
    payment_link: paymentLinkInput,
  });

type Schema = ReturnType<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;

export const invoiceDetailsSchema = z.object({
  address: optionalInput(textInput(field.text('line'))),
  contact_email: optionalInput(textInput(field.email)),
  phone: optionalInput(textInput(field.text('name'))),
  days_to_pay: numberInput(profileSchema.shape.days_to_pay.unwrap()),
  payment_instructions: optionalInput(textInput(field.text('note'))),
  invoice_terms: optionalInput(textInput(field.text('note'))),
});
