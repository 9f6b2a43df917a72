import { CATEGORY_IDS } from '..';

/** The guided pass, in its order. */
export const REVIEW_STEPS = ['income', 'tax', 'business', 'household', 'unclear', 'rest'] as const;
export type ReviewStep = (typeof REVIEW_STEPS)[number];

export type CategoryKey = keyof typeof CATEGORY_IDS;

export interface Choice {
  category_id: string;
  business_pct: number;
}

/** What to do with a cluster's waiting rows. */
export interface Proposal {
  step: ReviewStep;
  /** Null where the user must be asked. */
  choice: Choice | null;
  /** What the answer "business" means. */
  ifBusiness: Choice;
  /** The name of a group that several vendors share, so that one answer serves them all. */
  pool?: string;
}

export const choiceOf = (category: CategoryKey, business_pct = 100): Choice => ({
  category_id: CATEGORY_IDS[category],
  business_pct,
});
