// A move between two of the owner's accounts is on both statements: the same amount, a few days
// apart. Taking a client's payment for a move would hide income, so each line must fit by itself.
import {
  BANKING,
  FEE,
  isCardPaymentSent,
  isShop,
  PAYMENT_WORD,
  REFUND,
  THIRD_PARTY,
} from '../../../files/statements/wording';
import { isBusinessWord } from '../../names';
import type { Line } from '../types';
import { hasOddCents, isCashWithdrawal, POSTING_DAYS } from './clues';
import type { Matcher } from './matcher';
import {
  isInsideName,
  isOneOwner,
  isThroughOther,
  namesBank,
  namesHolder,
  partyOfSide,
} from './names';
import type { Evidence } from './pair-up';

/** Five working days, which a transfer between two banks can take. */
const ARRIVAL_DAYS = 7;

const ONLY_A_DIRECTION = /^((misc\w*|descriptive|rtp) )?(deposit|withdrawal|credit|debit)[^a-z]*$/i;
const NO_WAY_TO_MOVE =
  /\b(mobile|remote|edeposit|che?c?k|draft|item|atm|cash|branch|pos|purchase|card)\b/i;
const BETWEEN_BUSINESSES = /\b(vendor|payables?|pay|ap|ccd|ctx)\b/i;
const NEVER_PAYS_A_CARD = /\b(zelle|payroll)\b|^check\W+\d+$/i;
const REWARD = /\b(rewards?|cash ?back|bonus|points)\b/i;

const saysTransfer = ({ reads_as }: Line) => reads_as === 'transfer';
const readsAsBill = ({ text }: Line) => PAYMENT_WORD.test(text) || /\b(pay|ach)\b/i.test(text);

/** A check, cash or a purchase can name nobody too, but none is a bank's way to move money. */
const namesNoOne = (line: Line) =>
  ONLY_A_DIRECTION.test(line.text) ||
  (partyOfSide(line).kind === 'nobody' &&
    ![NO_WAY_TO_MOVE, THIRD_PARTY, PAYMENT_WORD].some((words) => words.test(line.text)));

const speaksOfBanks = (line: Line) => BANKING.test(line.text) || namesBank(line);

/** A payment's reference can look like a shop's number, so for a bill only the name is read. */
const readsAsPurchase = (line: Line) =>
  !namesNoOne(line) && !speaksOfBanks(line) && isShop(readsAsBill(line) ? line.name : line.text);

const isSomeoneElses = (line: Line) =>
  !saysTransfer(line) &&
  (line.reads_as !== null ||
    line.account.kind === 'processor' ||
    [FEE, REFUND, REWARD].some((words) => words.test(line.text)) ||
    isThroughOther(line) ||
    readsAsPurchase(line));

/** Banks call a client's payment a "transfer from" the client too. */
const isFromBusiness = (line: Line) =>
  /\bfrom\b/i.test(line.text) &&
  partyOfSide(line).words.some(isBusinessWord) &&
  !BANKING.test(line.name) &&
  !namesBank(line);

/** A bank can be a client too, and its text then has the words of a payment. */
const readsAsPayment = (line: Line) =>
  [THIRD_PARTY, PAYMENT_WORD, BETWEEN_BUSINESSES].some((words) => words.test(line.text)) ||
  partyOfSide(line).kind === 'person' ||
  isFromBusiness(line) ||
  isInsideName(BANKING, line.name);

/** Whether a line's words allow it to be the owner's own money, on its way between accounts. */
export const readsAsMove = (line: Line) =>
  saysTransfer(line) ||
  namesNoOne(line) ||
  namesHolder(line) ||
  (speaksOfBanks(line) && !readsAsPayment(line));

function mayBeOneMove(out: Line, into: Line): boolean {
  if (out.account.kind === 'card' && !saysTransfer(out)) return false;
  if (isSomeoneElses(out) || isSomeoneElses(into)) return false;
  if (into.account.kind === 'card') {
    return (
      !NEVER_PAYS_A_CARD.test(out.text) &&
      [out, into].some((line) => readsAsMove(line) || readsAsBill(line))
    );
  }
  if (isCardPaymentSent(out.text)) return false;
  if (into.account.kind === 'cash' && isCashWithdrawal(out)) return true;
  // Money that owners send to themselves has their name at both ends.
  return (readsAsMove(out) && readsAsMove(into)) || isOneOwner(partyOfSide(out), partyOfSide(into));
}

function namesAccount({ text }: Line, { account }: Line): boolean {
  const digits = account.last_digits ?? /\d{4}/.exec(account.name)?.[0];
  return (
    digits !== undefined && (text.match(/\d{4,}/g) ?? []).some((number) => number.endsWith(digits))
  );
}

const isBeyondChance = (out: Line, into: Line) =>
  namesAccount(out, into) ||
  namesAccount(into, out) ||
  ((saysTransfer(out) || saysTransfer(into)) && hasOddCents(into));

const between = (fits: (out: Line, into: Line) => boolean): Evidence<Line, Line> => ({
  days: [-POSTING_DAYS, ARRIVAL_DAYS],
  fits: (out, into) => out.account !== into.account && fits(out, into),
});

const EVIDENCE: Evidence<Line, Line>[] = [
  between((out, into) => saysTransfer(out) && saysTransfer(into)),
  between((out, into) => mayBeOneMove(out, into) && isBeyondChance(out, into)),
  { ...between(mayBeOneMove), doubt: 'nameless' },
];

export function matchMoves(matcher: Matcher<Line, Line>, lines: readonly Line[]): void {
  matcher.pair(
    lines.filter(({ cents }) => cents < 0),
    lines.filter(({ cents }) => cents > 0),
    EVIDENCE,
  );
}
