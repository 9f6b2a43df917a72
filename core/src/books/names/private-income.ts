// Money in is a client's unless its words say otherwise. A mistake here hides income, so every
// doubt goes the other way.
import { partyOf } from './party';
import { BANK_WORDS, wordSet } from './words';

export type PrivateIncome = 'pay' | 'benefit' | 'interest' | 'refund' | 'other';

const WORDING: [PrivateIncome, RegExp][] = [
  ['other', /tax ?(ref(unds?)?|rfd)\b|\birs +treas\b|\b(franchise tax|dept\.? of rev)/i],
  [
    'benefit',
    /\b(unemploy|unemp\b|ui ?(ben|dd|pay|dep)|child ?sup|soc sec|xxsoc|social security|ss[ai] +treas|va ?benef|xxva|vacp|pension (pay|pmt|ben)|alimony|paid (family )?leave|edd +(ui|di|pfl)|employment dev)/i,
  ],
  // Some banks open every electronic credit with "Direct Deposit", a client's too.
  [
    'pay',
    /\b(payro?ll?|paycheck|salary|wages|fed sal|dfas|net pay|(?!^direct deposit)dir(ect)? ?dep(osit)?)\b/i,
  ],
  ['interest', /\b(interest|dividends?)( (paid|payment|earned|credit|deposit)\b|[^a-z]*$)/i],
  [
    'other',
    /\b(cash ?(back|rewards?)|rewards? (credit|redemption|deposit)|(checking|savings) bonus)\b/i,
  ],
  ['refund', /\b(refund|rfnd|return|reversal|rebate|(provisional|dispute) credit)\b/i],
];
const ANY_WORDING = new RegExp(WORDING.map(([, { source }]) => source).join('|'), 'i');

/** A business paying a business. Its note or its name can hold any word. */
const FOR_WORK =
  /\b(zelle?|wire|fedwire|inv|invoice|payables?|vendor|contractor|cnd|1099|ccd|ctx|hcclaimpmt|royalt(y|ies))\b/i;

/** They pay for freelance work, sometimes in the words of a payroll. */
const PLATFORMS = wordSet(`
  alma doordash fiverr grubhub headway instacart lyft maplebear raiser rover shipt spark taskrabbit
  thumbtack toptal uber
`);

/** What money in is, if its words say that it is not the business's. `type` is the bank's own. */
export function privateIncomeKind(text: string, type = ''): PrivateIncome | undefined {
  if (/^(int|interest|div)$/i.test(type)) return 'interest';
  if (!ANY_WORDING.test(text)) return undefined;

  const { kind, words } = partyOf(text);
  const isPlatform = PLATFORMS.has(words.find((word) => !BANK_WORDS.has(word)) ?? '');
  const found = WORDING.find(([, wording]) => wording.test(text))?.[0];
  if (found === 'pay' && (kind === 'processor' || isPlatform)) return undefined;
  return found !== 'other' && FOR_WORK.test(text) ? undefined : found;
}
