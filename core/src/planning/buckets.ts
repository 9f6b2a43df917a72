import { BUCKETS, isLive, percentOf, type Bucket, type BucketPlan } from '../model';

export type BucketShares = Record<Bucket, number>;

export const BUCKET_LABELS: Record<Bucket, string> = {
  needs_pct: 'Needs',
  wants_pct: 'Wants',
  savings_pct: 'Savings',
  investments_pct: 'Investments',
  taxes_pct: 'Taxes',
};

const DEFAULT_SHARES: BucketShares = {
  needs_pct: 50,
  wants_pct: 15,
  savings_pct: 10,
  investments_pct: 5,
  taxes_pct: 20,
};

export const bucketSharesOf = (plans: readonly BucketPlan[]): BucketShares =>
  plans.find(isLive) ?? DEFAULT_SHARES;

export const mapBuckets = <Value>(valueOf: (bucket: Bucket) => Value) =>
  Object.fromEntries(BUCKETS.map((bucket) => [bucket, valueOf(bucket)])) as Record<Bucket, Value>;

/** Rounds the running sum instead of each bucket, so that the buckets add up to the cent. */
export function splitIntoBuckets(
  incomeCents: number,
  shares: BucketShares,
): Record<Bucket, number> {
  const income = Math.max(incomeCents, 0);
  let percent = 0;
  return mapBuckets((bucket) => {
    const before = percentOf(income, percent);
    percent += shares[bucket];
    return percentOf(income, percent) - before;
  });
}
