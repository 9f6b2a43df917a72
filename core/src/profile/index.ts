import * as z from 'zod';

import {
  numberInput,
  optionalTextInput,
  profileSchema,
  taxYearOn,
  textInput,
  type Day,
} from '../model';

const { shape } = profileSchema;

export const paymentLinkInput = optionalTextInput(shape.payment_link);

export const profileFormSchema = (today: Day) =>
  z.object({
    business_name: textInput(shape.business_name),
    tax_year: numberInput(taxYearOn(today)),
    payment_link: paymentLinkInput,
  });

export const invoiceDetailsSchema = z.object({
  address: optionalTextInput(shape.address),
  contact_email: optionalTextInput(shape.contact_email),
  phone: optionalTextInput(shape.phone),
  days_to_pay: numberInput(shape.days_to_pay.unwrap()),
  payment_instructions: optionalTextInput(shape.payment_instructions),
  invoice_terms: optionalTextInput(shape.invoice_terms),
});
