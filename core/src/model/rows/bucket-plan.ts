import * as field from '../fields';
import { sumOf } from '../money';
import { rowSchema, type RowOf } from './row';

export const BUCKETS = [
  'needs_pct',
  'wants_pct',
  'savings_pct',
  'investments_pct',
  'taxes_pct',
] as const;
export type Bucket = (typeof BUCKETS)[number];

export const BUCKET_TOTAL_MESSAGE = 'Must total 100%';

export const bucketTotal = (shares: Record<Bucket, number>) =>
  sumOf(BUCKETS, (bucket) => shares[bucket]);

/** One row, whose id is the user's id. */
export const bucketPlanSchema = rowSchema({
  needs_pct: field.wholePercent,
  wants_pct: field.wholePercent,
  savings_pct: field.wholePercent,
  investments_pct: field.wholePercent,
  taxes_pct: field.wholePercent,
}).refine((plan) => bucketTotal(plan) === 100, BUCKET_TOTAL_MESSAGE);

export type BucketPlan = RowOf<typeof bucketPlanSchema>;
