import * as z from 'zod';

import { amountInput, bucketPlanSchema, field, numberInput, optionalInput } from '../model';
import { mapBuckets } from './buckets';

const goalInput = optionalInput(amountInput(field.cents));

export const goalsForm = z.object({ month: goalInput, year: goalInput });

export const bucketsForm = z.object(
  mapBuckets((bucket) => numberInput(bucketPlanSchema.shape[bucket])),
);
