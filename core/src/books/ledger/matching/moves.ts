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
import type { Line, Match } from '../types';
import { isCashWithdrawal, POSTING_DAYS } from './clues';
import { Matcher, type Finder, type Verdicts } from './matcher';
import { isThroughOther, namesAgree, partyOfSide } from './names';
import type { Evidence } from './pair-up';

const ONLY_A_DIRECTION = /^((misc\w*|descriptive|rtp) )?(deposit|withdrawal|credit|debit)[^a-z]*$/i;
const NO_WAY_TO_MOVE =
  /\b(mobile|remote|edeposit|che?c?k|draft|item|atm|cash|branch|pos|purchase|card)\b/i;
const BETWEEN_BUSINESSES = /\b(vendor|payables?|pay|ap|ccd|ctx)\b/i;
const NEVER_PAYS_A_CARD = /\b(zelle|payroll)\b|^check\W+\d+$/i;
const REWARD = /\b(rewards?|cash ?back|bonus|points)\b/i;

const saysSo = ({ reads_as }: Line) => reads_as === 'transfer';
const readsAsBill = ({ text }: Line) => PAYMENT_WORD.test(text) || /\b(pay|ach)\b/i.test(text);

/** A check, cash or a purchase can name nobody too, but none is a bank's way to move money. */
const namesNoOne = (line: Line) =>
  ONLY_A_DIRECTION.test(line.text) ||
  (partyOfSide(line).kind === 'nobody' &&
    ![NO_WAY_TO_MOVE, THIRD_PARTY, PAYMENT_WORD].some((words) => words.test(line.text)));

/** A payment's reference can look like a shop's number, so of a bill only the name counts. */
const readsAsPurchase = (line: Line) =>
  !namesNoOne(line) &&
  !BANKING.test(line.text) &&
  isShop(readsAsBill(line) ? line.name : line.text);

const isSomeoneElses = (line: Line) =>
  !saysSo(line) &&
  (line.reads_as !== null ||
    line.account.kind === 'processor' ||
    [FEE, REFUND, REWARD].some((words) => words.test(line.text)) ||
    isThroughOther(line) ||
    readsAsPurchase(line));

/** A bank can be a client too, and then says what it is paying for. */
const readsAsMove = (line: Line) =>
  saysSo(line) ||
  namesNoOne(line) ||
  (BANKING.test(line.text) &&
    ![THIRD_PARTY, PAYMENT_WORD, BETWEEN_BUSINESSES].some((words) => words.test(line.text)));

function mayBeOneMove(out: Line, into: Line): boolean {
  if (out.account.kind === 'card' || isSomeoneElses(out) || isSomeoneElses(into)) return false;
  if (into.account.kind === 'card') {
    return (
      !NEVER_PAYS_A_CARD.test(out.text) &&
      [out, into].some((line) => readsAsMove(line) || readsAsBill(line))
    );
  }
  if (isCardPaymentSent(out.text)) return false;
  if (into.account.kind === 'cash' && isCashWithdrawal(out)) return true;
  // Money that owners send to themselves has their name at both ends.
  return (
    (readsAsMove(out) && readsAsMove(into)) ||
    (partyOfSide(out).mayBePerson && namesAgree(out, into))
  );
}

function namesAccount({ text }: Line, { account }: Line): boolean {
  const digits = account.last_digits ?? /\d{4}/.exec(account.name)?.[0];
  return (
    digits !== undefined && (text.match(/\d{4,}/g) ?? []).some((number) => number.endsWith(digits))
  );
}

/** No other bill is likely to come to a card's payment, to the odd cent. */
const isBeyondChance = (out: Line, into: Line) =>
  namesAccount(out, into) ||
  namesAccount(into, out) ||
  ((saysSo(out) || saysSo(into)) && into.cents % 100 !== 0);

const between = (fits: (out: Line, into: Line) => boolean): Evidence<Line, Line> => ({
  days: [-POSTING_DAYS, POSTING_DAYS],
  fits: (out, into) => out.account !== into.account && fits(out, into),
});

const EVIDENCE: Evidence<Line, Line>[] = [
  between((out, into) => saysSo(out) && saysSo(into)),
  between((out, into) => mayBeOneMove(out, into) && isBeyondChance(out, into)),
  { ...between(mayBeOneMove), doubt: 'nameless' },
];

export function matchMoves(
  lines: readonly Line[],
  verdicts: Verdicts,
  find: Finder<Line>,
): Match<Line, Line>[] {
  const matcher = new Matcher('move', verdicts, find, find);
  matcher.pair(
    lines.filter(({ cents }) => cents < 0),
    lines.filter(({ cents }) => cents > 0),
    EVIDENCE,
  );
  return matcher.matches;
}
