// Money that goes back the way it came: a shop's refund, a refund to a client, a bounced check. It
// lowers its own side of the books, and is filed as the line that it reverses was.
import { groupBy } from '../../../model';
import type { Line } from '../types';
import type { Matcher } from './matcher';
import {
  isThroughOther,
  namesAgree,
  namesAllow,
  PAID_TO_A_CARD,
  partyOfSide,
  stemOf,
} from './names';
import type { Evidence } from './pair-up';

const RETURN_DAYS = 120;
const BOUNCE_DAYS = 30;

const CAME_BACK = /\b(return(ed)?|revers(al|ed)|rejected|unpaid|nsf)\b/i;
/** How a client pays, who may be a supplier as well. */
const PAYS_FOR_WORK = /\b(zelle|wire|ach|ppd|ccd|inv(oice)?|payroll|payables|dep(osit)?)\b|des:/i;

export const BY_DEBIT_CARD = /\b(che?c?k ?card|debit[ _]card|point of sale|pos)\b/i;

export const isRefund = ({ reads_as, cents, account }: Line) =>
  reads_as === 'refund' || (reads_as === null && cents > 0 && account.kind === 'card');

/** A note on money out can say "refund" of anything, so it needs the payment that it gives back. */
const mayRefundClient = ({ cents, text }: Line) => cents < 0 && /\brefund\b/i.test(text);

const isByDebitCard = ({ type, text }: Line) => BY_DEBIT_CARD.test(`${type} ${text}`);

/** Some banks print a debit card's refund exactly as they do the purchase. */
const mayBeUnmarkedRefund = (line: Line) =>
  line.cents > 0 &&
  line.account.kind === 'bank' &&
  (isByDebitCard(line) || !PAYS_FOR_WORK.test(`${line.text} ${line.memo}`)) &&
  !PAID_TO_A_CARD.test(line.text) &&
  partyOfSide(line).kind !== 'person' &&
  (!isThroughOther(line) || /\b(amazon|amzn)/i.test(line.text));

const reversing = (
  days: number,
  fits: (back: Line, first: Line) => boolean,
): Evidence<Line, Line> => ({
  days: [-days, 0],
  fits: (back, first) => back.account === first.account && fits(back, first),
});

const EVIDENCE: Evidence<Line, Line>[] = [
  reversing(
    RETURN_DAYS,
    (back, first) =>
      (isRefund(back) || mayRefundClient(back) || mayBeUnmarkedRefund(back)) &&
      namesAgree(back, first),
  ),
  {
    ...reversing(
      RETURN_DAYS,
      (back, first) =>
        Math.abs(back.cents) < Math.abs(first.cents) &&
        (isRefund(back) ||
          mayRefundClient(back) ||
          (mayBeUnmarkedRefund(back) && isByDebitCard(back))) &&
        namesAgree(back, first),
    ),
    key: stemOf,
  },
  reversing(
    BOUNCE_DAYS,
    (back, first) =>
      (isRefund(back) || CAME_BACK.test(back.text)) &&
      back.account.kind !== 'card' &&
      namesAllow(back, first),
  ),
];

export function matchReturns(matcher: Matcher<Line, Line>, lines: readonly Line[]): void {
  const counts = (line: Line) => line.reads_as !== 'transfer' && line.reads_as !== 'fee';
  const mayBeBack = (line: Line) =>
    counts(line) &&
    (isRefund(line) ||
      mayRefundClient(line) ||
      (line.cents > 0 && (mayBeUnmarkedRefund(line) || CAME_BACK.test(line.text))));

  const backs = groupBy(lines.filter(mayBeBack), (line) => Math.sign(line.cents));
  for (const sign of [...backs.keys()].sort()) {
    const firsts = lines.filter((line) => line.cents * sign < 0 && counts(line) && !isRefund(line));
    matcher.pair(backs.get(sign) ?? [], firsts, EVIDENCE);
  }
}
