import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import {
  field,
  numberInput,
  optionalInput,
  profileSchema,
  textInput,
} from '@bookkeeping/core/model';

const { business_name, filing_status, income_tax_rate, tax_year } = profileSchema.shape;

export const profileForm = z.object({
  business_name: textInput(business_name),
  filing_status,
  income_tax_rate: numberInput(income_tax_rate),
  tax_year: numberInput(tax_year),
  payment_link: optionalInput(textInput(field.httpsLink)),
});

export type ProfileForm = UseFormReturn<
  z.input<typeof profileForm>,
  unknown,
  z.output<typeof profileForm>
>;
