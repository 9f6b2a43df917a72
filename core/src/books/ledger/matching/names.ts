// What names say about two sides.
import { remembering } from '../../../model';
import {
  BANK_WORDS,
  compareNames,
  isBusinessWord,
  partyOf,
  wordSet,
  wordsIn,
  type Party,
} from '../../names';
import { isLine } from '../sides';
import type { Claim, Line, Side } from '../types';

/** These companies take or pay money for others, so a bank prints their name in place of the real party's. */
const STOREFRONTS = wordSet(`
  adp affirm afterpay apple bookingcom deel doordash eventbrite expedia fastspring fiverr google
  googleplay grubhub gusto hotelscom intuit klarna lemonsqueezy paddle priceline ramp rippling
  ticketmaster tipalti toast ubereats
`);
const PAYOUT = /\b(pay-?outs?|cash ?out|settlement|(merch(ant)?|bankcard|mtot) (\w+ )?dep)/i;

/** A transfer from another bank often carries only that bank's name. */
const BANKS = wordSet(`
  ally america amer betterment bluevine capitalone chase chime citi citibank fidelity found
  goldmansachs jpmorganchase lili marcus mercury navyfederal novo pnc regions relay schwab sofi td
  truist us usaa varo wealthfront wellsfargo
`);
const AFTER_A_BANK = wordSet('ba bk collection financial funding na trust');
/** The field of an ACH entry that names the account's holder. */
const HOLDER = /\b(?:indn|ind name):(.{1,40}?)(?: co id| trn| {2}|$)/i;

/** A name with fewer letters than this can appear in any text by chance. */
export const TELLING_LENGTH = 7;
const STEM_LENGTH = 3;

const partyIn = remembering(partyOf);
const squeezed = remembering((text: string) => wordsIn(text).join(''));

export const partyOfSide = (side: Side): Party =>
  partyIn(isLine(side) ? side.customer || side.text || side.name : side.name);

/** A side's name without its case, spaces and punctuation. */
export const spellingOf = ({ name }: Side) => squeezed(name);

const stemIn = remembering((name: string) =>
  squeezed(name.replace(/^the /i, '')).slice(0, STEM_LENGTH),
);

/** How a name begins. Sides whose amounts differ are compared only if this is the same. */
export const stemOf = ({ name }: Side) => stemIn(name);

/** Whether a processor or a storefront stands between the line and whoever paid, or was paid. */
export function isThroughOther(line: Line): boolean {
  const { kind, key } = partyOfSide(line);
  return kind === 'processor' || STOREFRONTS.has(key) || PAYOUT.test(line.text);
}

/** Whether some words are only a part of a business's name, as "Stripe" is of Red Stripe Media. */
export function isInsideName(words: RegExp, name: string): boolean {
  const [next = ''] = words.test(name) ? wordsIn(name.split(words).pop() ?? '') : [];
  return isBusinessWord(next) && !BANK_WORDS.has(next) && !AFTER_A_BANK.has(next);
}

export function namesBank(line: Line): boolean {
  const { kind, words } = partyOfSide(line);
  const own = words.filter((word) => !BANK_WORDS.has(word) && !AFTER_A_BANK.has(word));
  return kind === 'business' && BANKS.has(own.join(''));
}

/** Whether a business is named after a person, as Ruiz Ceramics is after Ana Ruiz. */
const isNamedAfter = (business: Party, { words, mayBePerson }: Party) =>
  mayBePerson && words[words.length - 1] === business.words[0];

/** Whether two parties are one person, or a person and the business that bears their name. */
export const isOneOwner = (one: Party, other: Party) =>
  (one.mayBePerson && compareNames(one, other) === 'same') ||
  (!one.mayBePerson && isNamedAfter(one, other)) ||
  (!other.mayBePerson && isNamedAfter(other, one));

/** Whether the other party of a line is the account's holder, or the holder's business. */
export function namesHolder(line: Line): boolean {
  const holder = HOLDER.exec(line.text)?.[1];
  return holder !== undefined && isOneOwner(partyIn(holder), partyOfSide(line));
}

/** A processor's own text often says what was sold, and not to whom. */
const hidesParty = (side: Side) =>
  isLine(side) && (side.account.kind === 'processor' ? !side.customer : isThroughOther(side));

/** A payroll service prints the client's name after its own, so the whole text is searched. */
const mentions = (side: Side, { key }: Party) =>
  isLine(side) &&
  key.length >= TELLING_LENGTH &&
  (squeezed(side.text).includes(key) || squeezed(side.memo).includes(key));

const mayPayFor = (payer: Party, business: Party) =>
  payer.kind === 'person' && isNamedAfter(business, payer);

/** Income can name both a client and a payer. */
function partiesOf(side: Side): Party[] {
  const payer = (side as Partial<Claim>).entry?.vendor;
  return payer && payer !== side.name ? [partyOfSide(side), partyIn(payer)] : [partyOfSide(side)];
}

export function compareSides(one: Side, other: Side): 'same' | 'different' | 'unknown' {
  let verdict: 'different' | 'unknown' = 'unknown';
  for (const party of partiesOf(one)) {
    for (const otherParty of partiesOf(other)) {
      const likeness = compareNames(party, otherParty);
      if (likeness === 'same') return likeness;
      if (likeness === 'different' && !mayPayFor(otherParty, party)) verdict = likeness;
    }
    if (!isLine(one) && mentions(other, party)) return 'same';
  }
  return verdict === 'different' && (hidesParty(one) || hidesParty(other)) ? 'unknown' : verdict;
}

export const namesAgree = (one: Side, other: Side) => compareSides(one, other) === 'same';

/** They agree, or one side names nobody. */
export const namesAllow = (one: Side, other: Side) => compareSides(one, other) !== 'different';
