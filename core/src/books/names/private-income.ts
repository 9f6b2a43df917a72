// Money in is a client's unless its words say otherwise. A mistake here hides income, so every
// doubt goes the other way.
import { partyOf, type Party } from './party';
import { isPrivatePayer } from './private-payers';
import { isBusinessWord, wordSet, wordsIn } from './words';

export type PrivateIncome = 'pay' | 'benefit' | 'interest' | 'unearned' | 'refund' | 'other';

/** Friends who settle up pay less than this. */
export const SMALL_CENTS = 150_00;

const WORDING: [PrivateIncome, RegExp][] = [
  ['other', /tax ?(ref(unds?)?|rfd)\b|\birs +treas\b|\b(franchise tax|dept\.? (of rev|revenue))/i],
  [
    'benefit',
    /\b(unemploy|unemp\b|ui ?(ben|dd|pay|dep)|child ?sup|soc sec|xxsoc|social security|ssi +treas|va ?benef|xxva|vacp|pension (pay|pmt|ben)|alimony|paid (family )?leave|edd +(ui|di|pfl)|employment dev)/i,
  ],
  // Some banks open every electronic credit with "Direct Deposit", a client's too.
  [
    'pay',
    /\b(payro?ll?|paycheck|salary|wages|fed sal|dfas|net pay|(?!^direct deposit)dir(ect)? ?dep(osit)?)\b/i,
  ],
  ['interest', /\b(interest|dividends?)( (paid|payment|earned|credit|deposit)\b|[^a-z]*$)/i],
  ['interest', /\bpercentage yield\b/i],
  ['unearned', /\b(annuitant|heloc|(ira|401k|403b) dist|xxciv serv)/i],
  ['unearned', /\b(loan (proceeds|disb|advance)|fin(ancial)? aid|escrow (surplus|overage))/i],
  [
    'other',
    /\b(cash ?(back|rewards?|redemption)|rewards? (credit|redemption|deposit)|(checking|savings|account) bonus)\b/i,
  ],
  ['refund', /\b(atm|fee) reimb/i],
  ['refund', /\b(refund|rfnd|return|purchase ret|reversal|rebate|(provisional|dispute) credit)\b/i],
];

/** A business paying a business. Its note or its name can hold any word. */
const FOR_WORK = wordSet(`
  1099 accts ccd cnd commission commissions contractor ctx freelance honorarium inv invoice payable
  payables retainer royalties royalty supplier vendor
`);

export const readsAsWork = (text: string) => wordsIn(text).some((word) => FOR_WORK.has(word));

/** Fees come in these ways too: by wire or Zelle, from a health plan, and from a federal agency. */
const MAY_BE_WORK = /\b((fed)?wire|zelle?|hcclaimpmt|misc pay)\b/i;

/** They pay for freelance work, sometimes in the words of a payroll. */
const PLATFORMS = wordSet(`
  adsense alma ascap bandcamp bmi cambly curri ddi deel distrokid doordash favor fiverr flex gopuff grubhub
  headway instacart instawork lyft maplebear outschool patreon preply qwick raiser roadie
  rover rula shipt sondermind soundexchange spark talkspace taskrabbit thumbtack toptal
  tunecore turo twitch uber varsity veho vipkid wag wonolo wyzant youtube
`);

const namesPlatform = (text: string) => wordsIn(text).some((word) => PLATFORMS.has(word));

/** A client can be called "Happy Return Films". */
const isNamedSo = ({ words }: Party, wording: RegExp) =>
  isBusinessWord(words[words.length - 1] ?? '') &&
  wording.test(words.slice(0, -1).join(' ')) &&
  !wording.test(words.slice(0, -2).join(' '));

/** What money in is, if its words say that it is not the business's. `type` is the bank's own. */
export function privateIncomeKind(text: string, type = ''): PrivateIncome | undefined {
  if (/^(int|interest|div)$/i.test(type)) return 'interest';

  const party = partyOf(text);
  const found =
    WORDING.find(([, wording]) => wording.test(text) && !isNamedSo(party, wording))?.[0] ??
    (isPrivatePayer(party, text) ? 'unearned' : undefined);
  if (!found || found === 'other') return found;
  if (found === 'pay' && (party.kind === 'processor' || namesPlatform(text))) return undefined;
  return readsAsWork(text) || MAY_BE_WORK.test(text) ? undefined : found;
}
