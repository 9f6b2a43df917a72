// What numbers and amounts say about two sides.
import { percentOf, type Invoice } from '../../../model';
import { wordsIn } from '../../names';
import { isLine } from '../sides';
import type { Line, Side } from '../types';
import { isThroughOther, partyOfSide } from './names';

/** How long money can take to show on a statement. */
export const POSTING_DAYS = 5;

/** Two round sums can be equal by chance, but two with odd cents seldom are. */
export const hasOddCents = ({ cents }: Side) => cents % 100 !== 0;

/** Prices end in 0, 5 or 9, so two sellers seldom share an amount that does not. */
export const isRareAmount = ({ cents }: Side) => ![0, 5, 9].includes(Math.abs(cents) % 10);

const CHECK_NUMBER =
  /\b(?:che(?:ck|que)|chk|ck|draft)(?: paid)?\W*(?:no\W*|number\W*)?0*(\d{2,8})\b/i;
const ONLY_A_NUMBER = /^(?:#|no\W*)?0*(\d{2,8})$/i;

export function checkNumberOf(side: Side): string | undefined {
  // One bank gives the number as the line's type. On a deposit, the number is the slip's.
  const listed = isLine(side) && side.cents < 0 ? side.check_number || side.type : '';
  const found = ONLY_A_NUMBER.exec(listed) ?? ONLY_A_NUMBER.exec(side.text);
  return (found ?? CHECK_NUMBER.exec(side.text))?.[1];
}

export function compareChecks(one: Side, other: Side): 'same' | 'different' | 'unknown' {
  const number = checkNumberOf(one);
  const otherNumber = number && checkNumberOf(other);
  if (!otherNumber) return 'unknown';
  return number === otherNumber ? 'same' : 'different';
}

const INVOICE_LIST = /\binv(?:oice)?s?(?:\W*(?:nos?|num(?:ber)?|and|inv|\d+))+/gi;
const numbersIn = (text: string) => ` ${text.match(/\d+/g)?.map(Number).join(' ')} `;

/** "INV 42 43" cites two invoices. A number with letters in it, such as "QS-0042", needs no label. */
export function citesInvoice({ text, memo }: Line, { number }: Invoice): boolean {
  if (!/\d/.test(number)) return false;
  const said = `${text} ${memo}`;
  if (said.match(INVOICE_LIST)?.some((list) => numbersIn(list).includes(numbersIn(number))))
    return true;
  const spaced = (words: string) => ` ${wordsIn(words).join(' ')} `;
  return /[a-z]/i.test(number) && spaced(said).includes(spaced(number));
}

const isNameless = (line: Line) => partyOfSide(line).kind === 'nobody';

export const isCashWithdrawal = (line: Line) =>
  line.cents < 0 && /\b(atm|cash|teller)\b/i.test(`${line.text} ${line.type}`) && isNameless(line);

/** A check that was paid, or checks or cash that were taken to the bank. */
export const isOnPaper = (line: Line) =>
  line.account.kind === 'bank' &&
  /\b(che?c?k|e?deposit|dep|draft)\b/i.test(line.text) &&
  !/\b(ach|direct|electronic|external|wire)\b/i.test(line.text) &&
  isNameless(line);

/** Whether a line is a bank's deposit from a processor or a storefront. */
export const isPayout = (line: Line) =>
  line.cents > 0 &&
  line.account.kind === 'bank' &&
  line.reads_as !== 'refund' &&
  isThroughOther(line);

const isWire = ({ text, type, memo }: Line) =>
  /(\b|_)((fed)?wire|wt|chips|swift|intl|international|book transfer)(\b|_)/i.test(
    `${text} ${type} ${memo}`,
  );

/** The largest plausible fees of a card processor, a marketplace, and the banks that pass a wire on. */
const HIGHEST_FEE = {
  cardPct: 6,
  cardCents: 50,
  marketplacePct: 20,
  wireCents: 7_500,
  wirePct: 15,
};
const MARKETPLACE = /\b(upwork|fiverr|etsy|ebay|gumroad|patreon|rover|airbnb)/i;

/** Whether a deposit could be what is left of `grossCents` after a fee. */
export function isShortByFee(deposit: Line, grossCents: number): boolean {
  const fee = grossCents - deposit.cents;
  const { cardPct, cardCents, marketplacePct, wireCents, wirePct } = HIGHEST_FEE;
  const isUnder = (percent: number) => fee <= percentOf(grossCents, percent) + cardCents;
  if (deposit.cents <= 0 || fee <= 0 || !isUnder(marketplacePct)) return false;
  if (isPayout(deposit)) return isUnder(cardPct) || MARKETPLACE.test(deposit.text);
  return fee <= wireCents && isUnder(wirePct) && isWire(deposit);
}

/** Whether a line can arrive with a fee already taken out. */
export const mayHideFee = (line: Line) => line.cents > 0 && (isPayout(line) || isWire(line));

const MAX_TIP = 0.35;
const MAX_DRIFT = 0.05;

/** Whether `posted` could be `first` with a tip, at another exchange rate, or before rounding. */
export function isAboutAsMuch(first: Side, posted: Side): boolean {
  const growth = posted.cents / first.cents - 1;
  // Clients tip too, but only as they pay through a processor.
  const mayHaveTip =
    first.cents < 0 ||
    (posted.account?.kind === 'processor' && Math.abs(posted.day - first.day) <= 1);
  return growth !== 0 && growth >= -MAX_DRIFT && growth <= (mayHaveTip ? MAX_TIP : MAX_DRIFT);
}
