// An instant payout reaches the bank less a fee, which some processors' files leave out.
import { feeOn } from '../sides';
import type { Line, Match } from '../types';
import { isShortByFee, POSTING_DAYS } from './clues';
import { isMoved, linesBehind, owns, type Processor } from './processors';
import { isRefund } from './returns';

/** How a bank words money that is sent in real time, or to a debit card. */
const INSTANT = /\b(instant|real.?time|rtp|visa direct|money transfer|rcvd|card)\b|[a-z] ?\*/i;
/** What processors charge for it, as shares of the sum that is withdrawn. */
const RATES = [0.0175, 0.015, 0.0195, 0.01];
const ROUND_CENTS = 500;

/** The sums of which a payout is what is left at one of the usual rates. */
const beforeUsualFees = ({ cents }: Line) => RATES.map((rate) => Math.round(cents / (1 - rate)));

/** What left the processor for a payout, given its lines of the days around it. */
function withdrawnFor(payout: Line, nearby: Processor): number | undefined {
  const isSales = (cents: number) => linesBehind({ ...payout, cents }, nearby).length > 0;
  const sums = beforeUsualFees(payout);
  // The fee is rounded, so the sum can be a cent off.
  return (
    [payout.cents, ...sums.flatMap((cents) => [cents, cents + 1, cents - 1])].find(isSales) ??
    sums.find((cents) => cents % ROUND_CENTS === 0)
  );
}

function unlistedFee(
  { left: payout, right: own }: Match<Line, Line>,
  processor: Processor,
): number {
  const isInstant = INSTANT.test(payout.text);
  const isShortOfWithdrawal =
    isMoved(own) &&
    isShortByFee(payout, -own.cents) &&
    (isInstant || beforeUsualFees(payout).some((cents) => Math.abs(cents + own.cents) <= 1));
  const isExplained = isMoved(own) && (own.fee_cents !== 0 || own.cents === -payout.cents);
  if (isExplained || !(isInstant || isShortOfWithdrawal)) return 0;

  const lines = processor.lines.filter(({ day }) => Math.abs(day - payout.day) <= POSTING_DAYS);
  const withdrawn = isShortOfWithdrawal
    ? -own.cents
    : withdrawnFor(payout, { ...processor, lines });
  const fee = payout.cents - (withdrawn ?? payout.cents);
  return lines.some(({ cents }) => cents === fee) ? 0 : fee;
}

/** For each payout that hides a fee, the line for that fee. Format 1's figures stay as they were. */
export function feesOfPayouts(
  payouts: readonly Match<Line, Line>[],
  processors: readonly Processor[],
): Map<Line, Line> {
  const fees = new Map<Line, Line>();
  for (const match of payouts) {
    const { left: payout, right: own } = match;
    if (payout.cents < 0 || payout.converted || isRefund(payout)) continue;
    const processor = processors.find((one) => owns(one, own));
    const cents = processor ? unlistedFee(match, processor) : 0;
    if (cents < 0) fees.set(payout, feeOn(payout, cents, own.import.processor ?? own.account.name));
  }
  return fees;
}
