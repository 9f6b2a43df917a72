import { REVIEW_STEPS } from '@bookkeeping/core/books/suggestions';

/** Questions of the same money come first, since their answers change which rows there are. */
export const PASS = ['matches', ...REVIEW_STEPS] as const;
export type Step = (typeof PASS)[number];

export const STEP_WORDS: Record<Step, { label: string; title: string; intro: string }> = {
  matches: {
    label: 'Matches',
    title: 'Count each dollar once',
    intro: 'Some money seems to be in your books in two places.',
  },
  income: {
    label: 'Income',
    title: 'Who paid you',
    intro: 'Pay for your work is taxed. Gifts, refunds and friends paying you back are personal.',
  },
  tax: {
    label: 'Tax',
    title: 'Tax that you paid',
    intro: 'Estimated payments lower what is left to pay. Tax paid with a return does not.',
  },
  business: {
    label: 'Business',
    title: 'What looks like business',
    intro: 'Accept these to deduct them. First take out any that are personal.',
  },
  household: {
    label: 'Home',
    title: 'Home, health, phone and car',
    intro: 'These are part of your life, but a share of them can lower your tax.',
  },
  unclear: {
    label: 'Unclear',
    title: 'Were these for work?',
    intro: 'Only you know. The largest come first.',
  },
  rest: {
    label: 'Rest',
    title: 'Everything else',
    intro: 'Was a meal, a ride or an order for work? Open its vendor, or search, and pick it out.',
  },
};
