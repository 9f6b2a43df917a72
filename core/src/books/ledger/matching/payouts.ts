// Money that passes through a processor is on two statements. The processor's counts it, so the
// bank's or the card's line is a transfer for as long as that statement covers it.
import { processorMentionedIn } from '../../../files/statements/processors';
import { sumOf } from '../../../model';
import { earliestFirst } from '../sides';
import type { Line } from '../types';
import { hasOddCents, isShortByFee, POSTING_DAYS } from './clues';
import type { Matcher } from './matcher';
import { readsAsMove } from './moves';
import { isThroughOther, namesAgree } from './names';
import { signedAmount, type Evidence } from './pair-up';
import {
  covers,
  isMoved,
  linesBehind,
  netOf,
  owns,
  SLOWEST_PAYOUT_DAYS,
  type Processor,
} from './processors';

/** How long after a processor's line its money usually reaches the bank. */
const PAYOUT_DAYS = 10;

const MOVES_MONEY = /\b(transfer|xfer|add (funds|cash|money|to balance)|top.?up|reversal)\b/i;
const BY_CARD = /\b(\w*card|pos|purchase)\b|\.com\b|\*/i;

const isRefundToClient = (line: Line) => line.cents < 0 && line.reads_as === 'refund';
const namesSeller = (line: Line) =>
  !isThroughOther(line) && processorMentionedIn(line.text) !== undefined;
const isDeposit = ({ cents, account, reads_as }: Line) =>
  cents > 0 && account.kind === 'bank' && reads_as === null;

/** A processor lists a purchase with the same sign as the bank, and a withdrawal with the opposite one. */
const LISTED: Evidence<Line, Line>[] = [
  {
    days: [-PAYOUT_DAYS, 2],
    fits: (line, own) =>
      line.cents === own.cents &&
      !isMoved(own) &&
      (line.cents < 0 || line.account.kind === 'card' || own.reads_as === 'refund'),
  },
  { days: [-PAYOUT_DAYS, 5], fits: (line, own) => line.cents === -own.cents && isMoved(own) },
  // An instant payout arrives less its fee.
  {
    key: (line) => (line.account.kind === 'processor' && !isMoved(line) ? 'sale' : 'move'),
    days: [-3, 0],
    fits: (line, own) => isShortByFee(line, -own.cents),
  },
];

/** Some processors list a withdrawal as a payment to the owner, with its fee in it or beside it. */
const PAID_TO_OWNER = [signedAmount, netOf].map((amountOf): Evidence<Line, Line> => ({
  key: (line) => Math.abs(amountOf(line)),
  days: [0, POSTING_DAYS],
  isFor: (own) => own.cents < 0 && own.reads_as === null,
  fits: (_own, line) => isDeposit(line) && !BY_CARD.test(line.text),
}));

/** A refund takes nothing from a payout that is already on its way. */
const effectiveDay = (line: Line) => line.day + (isRefundToClient(line) ? PAYOUT_DAYS : 0);

/**
 * `held` is what the processor's lines say that it still holds. After a statement's last day, a payout
 * may come from later sales, so it is a transfer only if that much was held.
 */
function judgePayout(
  payout: Line,
  held: number,
  processor: Processor,
): 'covered' | 'unexplained' | 'income' {
  const isMostlyHeld = held * 2 >= payout.cents;
  if (covers(processor, payout)) return isMostlyHeld ? 'covered' : 'unexplained';

  const isJustAfter = covers(processor, payout, PAYOUT_DAYS);
  if (payout.cents > held) return isJustAfter && isMostlyHeld ? 'unexplained' : 'income';
  if (isJustAfter) return 'covered';
  const isExact = payout.cents === held || linesBehind(payout, processor).length > 0;
  return isExact && covers(processor, payout, SLOWEST_PAYOUT_DAYS) ? 'covered' : 'income';
}

/** A purchase through a processor need not be on a seller's statement, so it stays an expense. */
function fundsProcessor(debit: Line, refunds: readonly Line[], processor: Processor): boolean {
  if (!covers(processor, debit, PAYOUT_DAYS) || BY_CARD.test(debit.text)) return false;
  const recent = refunds.filter(({ day }) => day <= debit.day && debit.day <= day + PAYOUT_DAYS);
  return (
    sumOf(recent, netOf) <= debit.cents || (MOVES_MONEY.test(debit.text) && !namesSeller(debit))
  );
}

/** Follows what the processor holds from day to day, to judge the bank's lines that it does not list. */
function matchUnlisted(
  matcher: Matcher<Line, Line>,
  processor: Processor,
  outside: readonly Line[],
) {
  const own = [...processor.lines].sort((a, b) => effectiveDay(a) - effectiveDay(b));
  const refunds = own.filter(isRefundToClient);
  const atBank = outside.filter(
    (line) => line.account.kind !== 'card' && !(line.cents > 0 && line.reads_as === 'refund'),
  );
  let held = Math.max(0, processor.imports[processor.imports.length - 1]?.row.opening_cents ?? 0);
  const add = (cents: number) => (held = Math.max(0, held + cents));
  let next = 0;

  for (const line of atBank.sort(earliestFirst)) {
    for (; next < own.length && effectiveDay(own[next] as Line) <= line.day; next++)
      add((own[next] as Line).cents);
    const latest = own[Math.max(0, next - 1)] as Line;

    if (line.cents < 0 && fundsProcessor(line, refunds, processor)) {
      if (matcher.isFree(line)) matcher.join(line, latest, null);
      if (refunds.length > 0) add(-line.cents);
    } else if (line.cents > 0 && matcher.isFree(line)) {
      const verdict = judgePayout(line, held, processor);
      if (verdict !== 'income') matcher.join(line, latest, verdict === 'covered' ? null : verdict);
      if (verdict === 'covered') add(-line.cents);
    }
  }
}

/** A bank can print the owner's business on a payout, or no name at all. */
const UNNAMED_WITHDRAWAL: Evidence<Line, Line> = {
  days: [-POSTING_DAYS, 0],
  fits: (deposit) =>
    !isThroughOther(deposit) &&
    (readsAsMove(deposit) || (hasOddCents(deposit) && MOVES_MONEY.test(deposit.text))),
  doubt: 'nameless',
};

/** The payout of a single sale can also bear the payer's name, or another name of the processor's. */
const NET_OF_A_SALE: Evidence<Line, Line> = {
  key: netOf,
  days: [-PAYOUT_DAYS, 0],
  fits: (deposit, sale) =>
    !(sale.import.processor && processorMentionedIn(deposit.text)) &&
    (readsAsMove(deposit) || isThroughOther(deposit) || namesAgree(deposit, sale)),
  doubt: 'nameless',
};

/**
 * Matches the lines that name a processor, and returns the processors that no deposit names.
 * A payment to the owner goes to `moves`, because neither of its two lines counts.
 */
export function matchNamedPayouts(
  payouts: Matcher<Line, Line>,
  moves: Matcher<Line, Line>,
  processors: readonly Processor[],
  lines: readonly Line[],
): Processor[] {
  const unseen: Processor[] = [];
  for (const processor of processors) {
    const outside = lines.filter(
      (line) => processor.isNamedBy(line) && !owns(processor, line) && !payouts.hasRefusal(line),
    );
    payouts.pair(outside.filter(moves.isFree), processor.lines, LISTED);
    moves.pair(
      processor.lines.filter(payouts.isFree),
      outside.filter(payouts.isFree),
      PAID_TO_OWNER,
    );
    matchUnlisted(payouts, processor, outside.filter(moves.isFree));
    if (!outside.some(({ cents }) => cents > 0)) unseen.push(processor);
  }
  return unseen;
}

/** Looks for some processors' payouts by their amounts alone, among lines that name none of them. */
export function matchUnnamedPayouts(
  payouts: Matcher<Line, Line>,
  processors: readonly Processor[],
  lines: readonly Line[],
): void {
  for (const processor of processors) {
    const own = lines.filter((line) => owns(processor, line));
    const withdrawals = own.filter((line) => line.cents < 0 && isMoved(line));
    const sales = own.filter((line) => line.cents > 0 && line.fee_cents !== 0);
    const deposits = lines.filter((line) => isDeposit(line) && !payouts.hasRefusal(line));
    if (withdrawals.length > 0) payouts.pair(deposits, withdrawals, [UNNAMED_WITHDRAWAL]);
    else payouts.pair(deposits, sales, [NET_OF_A_SALE]);
  }
}
