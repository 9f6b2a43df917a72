// Two entries that record the same money. Equal entries are common and usually right, so only those
// with a sign of having been made twice are matched, and each such match asks.
import { groupBy, sumOf } from '../../../model';
import { earliestFirst } from '../sides';
import type { Claim } from '../types';
import { POSTING_DAYS } from './clues';
import type { Matcher } from './matcher';
import { namesAgree, spellingOf } from './names';

/** `hasLine` tells the claims that a statement bears out. Two of those are two sums of money. */
export function matchTwins(
  matcher: Matcher<Claim, Claim>,
  claims: readonly Claim[],
  hasLine: (claim: Claim) => boolean,
): void {
  /** Joins the later ones of some like claims to the first, for as long as they are `tooMany`. */
  function joinRepeats(alike: Claim[], tooMany = (_repeat: Claim) => true) {
    const [first, ...others] = alike.sort(
      (a, b) => Number(hasLine(b)) - Number(hasLine(a)) || earliestFirst(a, b),
    );
    for (const repeat of others) {
      const isOpen =
        first && matcher.isFree(repeat) && !hasLine(repeat) && matcher.allows(repeat, first);
      if (isOpen && tooMany(repeat)) matcher.join(repeat, first, 'recorded_twice');
    }
  }

  const payments = claims.filter(({ invoice }) => invoice);
  for (const [invoice, own] of groupBy(payments, ({ invoice }) => invoice)) {
    let excess = sumOf(own, ({ cents }) => cents) - (invoice?.total_cents ?? 0);
    for (const equal of groupBy(own.sort(earliestFirst), ({ cents }) => cents).values()) {
      joinRepeats(equal, ({ cents }) => excess >= cents && (excess -= cents) >= 0);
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
