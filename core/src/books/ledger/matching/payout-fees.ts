// An instant payout reaches the bank less a fee, which some processors' files leave out.
import { groupBy, remembering } from '../../../model';
import { feeOn } from '../sides';
import type { Line, Match } from '../types';
import { isShortByFee } from './clues';
import { isMoved, netOf, owns, type Processor } from './processors';
import { isRefund } from './returns';

/** How a bank words money that is sent in real time, or to a debit card. */
const INSTANT = /\b(instant|real.?time|rtp|visa direct|money transfer|rcvd|card)\b|[a-z] ?\*/i;
/** What processors charge for it, as shares of the sum that is withdrawn. */
const RATES = [0.0175, 0.015, 0.0195, 0.01];
const ROUND_CENTS = 500;
/** A processor that dates its lines in UTC can be a day ahead of the bank. */
const DAYS_BEFORE = [5, 4, 3, 2, 1, 0, -1];

/** The sums of which a payout is what is left at one of the usual rates. */
const beforeUsualFees = ({ cents }: Line) => RATES.map((rate) => Math.round(cents / (1 - rate)));

/** What left the processor for a payout, given its lines of the days around it. */
function withdrawnFor(payout: Line, nearby: readonly Line[]): number | undefined {
  let total = 0;
  const sales = nearby.filter((line) => !isMoved(line) && line.reads_as !== 'fee');
  const totals = [0, ...sales.map((sale) => (total += netOf(sale)))];
  const reached = new Set(totals);
  const isSales = (cents: number) => totals.some((start) => reached.has(start + cents));
  const sums = beforeUsualFees(payout);
  // The fee is rounded, so the sum can be a cent off.
  return (
    [payout.cents, ...sums.flatMap((cents) => [cents, cents + 1, cents - 1])].find(isSales) ??
    sums.find((cents) => cents % ROUND_CENTS === 0)
  );
}

function unlistedFee(
  { left: payout, right: own }: Match<Line, Line>,
  linesOn: (day: number) => readonly Line[],
): number {
  const isInstant = INSTANT.test(payout.text);
  const isShortOfWithdrawal =
    isMoved(own) &&
    isShortByFee(payout, -own.cents) &&
    (isInstant || beforeUsualFees(payout).some((cents) => Math.abs(cents + own.cents) <= 1));
  const isExplained = isMoved(own) && (own.fee_cents !== 0 || own.cents === -payout.cents);
  if (isExplained || !(isInstant || isShortOfWithdrawal)) return 0;

  const lines = DAYS_BEFORE.flatMap((days) => linesOn(payout.day - days));
  const withdrawn = isShortOfWithdrawal ? -own.cents : withdrawnFor(payout, lines);
  const fee = payout.cents - (withdrawn ?? payout.cents);
  return lines.some(({ cents }) => cents === fee) ? 0 : fee;
}

/** For each payout that hides a fee, the line for that fee. Format 1's figures stay as they were. */
export function feesOfPayouts(
  payouts: readonly Match<Line, Line>[],
  processors: readonly Processor[],
): Map<Line, Line> {
  const fees = new Map<Line, Line>();
  const byDay = remembering(({ lines }: Processor) => groupBy(lines, ({ day }) => day));
  for (const match of payouts) {
    const { left: payout, right: own } = match;
    if (payout.cents < 0 || payout.converted || isRefund(payout)) continue;
    const processor = processors.find((one) => owns(one, own));
    const cents = processor ? unlistedFee(match, (day) => byDay(processor).get(day) ?? []) : 0;
    if (cents < 0) fees.set(payout, feeOn(payout, cents, own.import.processor ?? own.account.name));
  }
  return fees;
}
