// What names say about two sides.
import { remembering } from '../../../model';
import {
  BANK_WORDS,
  bearsOut,
  compareNames,
  isBusinessWord,
  isDescription,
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
/** These are themselves the payer of their drivers and shoppers, and collect no client's money. */
const GIG_APPS = wordSet('doordash gopuff grubhub instacart lyft shipt uber ubereats');
/** A debit card can be paid to, as well as refunded. */
export const PAID_TO_A_CARD =
  /\b(visa direct|rcvd|received|instant|transfer|from|pay|payout|cash ?out)\b/i;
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

/** A processor gives a person's name in full, as Zelle does. */
const customerIn = remembering((text: string): Party => {
  const party = partyOf(text);
  return party.mayBePerson ? { ...party, kind: 'person' } : party;
});

export function partyOfSide(side: Side): Party {
  if (!isLine(side)) return partyIn(side.name);
  return side.customer ? customerIn(side.customer) : partyIn(side.text || side.name);
}

/** A side's name without its case, spaces and punctuation. */
export const spellingOf = ({ name }: Side) => squeezed(name);

const stemIn = remembering((name: string) =>
  squeezed(name.replace(/^the /i, '')).slice(0, STEM_LENGTH),
);

/** How a name begins. Sides whose amounts differ are compared only if this is the same. */
export const stemOf = ({ name }: Side) => stemIn(name);

/** A wallet prints its owner's own name on what it sends to their debit card. */
const isCashOut = ({ cents, account, text }: Line, { kind, via }: Party) =>
  cents > 0 &&
  account.kind === 'bank' &&
  (via === 'PayPal' ? PAID_TO_A_CARD.test(text) : kind === 'person' && via !== 'Zelle');

/** Whether a processor or a storefront stands between the line and whoever paid, or was paid. */
export function isThroughOther(line: Line): boolean {
  const party = partyOfSide(line);
  return (
    party.kind === 'processor' ||
    STOREFRONTS.has(party.key) ||
    PAYOUT.test(line.text) ||
    isCashOut(line, party)
  );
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

const isGigPay = (line: Line) => line.cents > 0 && GIG_APPS.has(partyOfSide(line).key);

/** A processor's own text often says what was sold, and not to whom. */
const hidesParty = (line: Line) =>
  line.account.kind === 'processor' ? !line.customer : isThroughOther(line) && !isGigPay(line);

/** A payee that ends in lower case, as "Tripod plate" does, is seldom a name. */
function isDescribed(side: Side): boolean {
  const party = partyOfSide(side);
  if (side.cents > 0) return !(side as Partial<Claim>).invoice && isDescription(party);
  return isDescription(party) || / [a-z]+$/.test(party.name);
}

const namesNobody = (side: Side) => (isLine(side) ? hidesParty(side) : isDescribed(side));

/** A payroll service prints the client's name after its own, so the whole text is searched. */
function mentions(line: Line, { key }: Party): boolean {
  const own = partyOfSide(line);
  if (key.length < TELLING_LENGTH || (own.kind === 'person' && own.key.startsWith(key)))
    return false;
  return squeezed(line.text).includes(key) || squeezed(line.memo).includes(key);
}

const isAsDescribed = (line: Line, party: Party) =>
  line.cents < 0 && isDescription(party) && bearsOut(`${line.text} ${line.label}`, party);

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
    if (!isLine(one) && isLine(other) && (mentions(other, party) || isAsDescribed(other, party)))
      return 'same';
  }
  return verdict === 'different' && (namesNobody(one) || namesNobody(other)) ? 'unknown' : verdict;
}

export const namesAgree = (one: Side, other: Side) => compareSides(one, other) === 'same';

/** They agree, or one side names nobody. */
export const namesAllow = (one: Side, other: Side) => compareSides(one, other) !== 'different';
