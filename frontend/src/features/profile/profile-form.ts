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
