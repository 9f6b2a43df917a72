// Two entries that record the same money. Equal entries are common and usually right, so only those
// with a sign of having been made twice are matched, and each such match asks.
import { groupBy, sumOf } from '../../../model';
import { earliestFirst } from '../sides';
import type { Claim } from '../types';
import { POSTING_DAYS } from './clues';
import type { Matcher } from './matcher';
import { namesAgree, spellingOf } from './names';
import { signedAmount } from './pair-up';

/** Two claims that each have their own line on a statement are never twins. */
export function matchTwins(
  matcher: Matcher<Claim, Claim>,
  claims: readonly Claim[],
  hasLine: (claim: Claim) => boolean,
): void {
  /** Joins up to `limit` of some equal claims to the first of them, and returns those that it joined. */
  function joinRepeats(alike: [Claim, ...Claim[]], limit = Infinity): Claim[] {
    const [first, ...others] = alike.sort(
      (a, b) => Number(hasLine(b)) - Number(hasLine(a)) || earliestFirst(a, b),
    );
    const repeats = others
      .filter((other) => matcher.isFree(other) && !hasLine(other) && matcher.allows(other, first))
      .slice(0, limit);
    for (const repeat of repeats) matcher.join(repeat, first, 'recorded_twice');
    return repeats;
  }

  const payments = claims.filter(({ invoice }) => invoice);
  for (const [invoice, own] of groupBy(payments, ({ invoice }) => invoice)) {
    let excess = sumOf(own, signedAmount) - (invoice?.total_cents ?? 0);
    for (const [cents, equal] of groupBy(own.sort(earliestFirst), signedAmount)) {
      if (excess >= cents) excess -= cents * joinRepeats(equal, Math.floor(excess / cents)).length;
    }
  }

  const scanned = claims.filter(({ entry, name, invoice }) => entry.receipt_id && name && !invoice);
  const byReceipt = groupBy(
    scanned,
    (claim) => `${claim.date} ${claim.cents} ${spellingOf(claim)}`,
  );
  for (const alike of byReceipt.values()) joinRepeats(alike);

  matcher.pair(
    payments,
    claims.filter(({ invoice, cents }) => !invoice && cents > 0),
    [
      {
        days: [-POSTING_DAYS, POSTING_DAYS],
        fits: (payment, income) =>
          !(hasLine(payment) && hasLine(income)) && namesAgree(payment, income),
        doubt: 'recorded_twice',
      },
    ],
  );
}
