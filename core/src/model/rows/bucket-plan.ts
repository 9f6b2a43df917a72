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

/** One row, whose id is the user's id. */
export const bucketPlanSchema = rowSchema({
  needs_pct: field.wholePercent,
  wants_pct: field.wholePercent,
  savings_pct: field.wholePercent,
  investments_pct: field.wholePercent,
  taxes_pct: field.wholePercent,
}).refine((plan) => sumOf(BUCKETS, (bucket) => plan[bucket]) === 100, 'Must total 100%');

export type BucketPlan = RowOf<typeof bucketPlanSchema>;
