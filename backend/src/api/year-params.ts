import * as z from 'zod';

import { field } from '@bookkeeping/core/model';

export const yearParams = z.object({
  year: z.coerce.number('Use a year such as 2026').pipe(field.year),
});
