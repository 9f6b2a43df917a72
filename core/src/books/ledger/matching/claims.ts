// What the user typed, scanned or marked paid, and the line on which the bank shows it.
import type { LineIndex } from './line-index';
import { groupBy } from '../../../model';
import { isTransferCategory } from '../../default-categories';
import { describesMeal } from '../../names';
import { dayNumber, earliestFirst } from '../sides';
import type { Claim, Line } from '../types';
import {
  checkNumberOf,
  citesInvoice,
  compareChecks,
  hasOddCents,
  isAboutAsMuch,
  isCashWithdrawal,
  isOnPaper,
  isRareAmount,
  isShortByFee,
  mayHideFee,
  POSTING_DAYS,
} from './clues';
import type { Matcher } from './matcher';
import {
  compareSides,
  isThroughOther,
  namesAgree,
  namesAllow,
  partyOfSide,
  spellingOf,
  stemOf,
} from './names';
import { inOrOut, signedAmount, type Evidence } from './pair-up';
import { matchSums } from './sums';

type ClaimEvidence = Evidence<Claim, Line>;

/** An invoice is often marked paid well before or after its money clears. */
const INVOICE_DAYS = 14;
/** A check can lie in a drawer, and an invoice can be marked paid at the year's end. */
export const LONGEST_DAYS = 180;
/** A line a whole month earlier would be last month's payment. A later one may be net 30, paid late. */
const FAR_DAYS = [-25, 45] as const;
const MONTH_DAYS = 35;

const paidBy = ({ entry }: Claim) => entry.payment_method;
const isCash = (claim: Claim) => paidBy(claim) === 'cash';
const isPayment = ({ invoice }: Claim) => invoice !== undefined;
const daysUntil = (claim: Claim, line: Line) => line.day - claim.day;
const isAfterIssue = ({ invoice }: Claim, line: Line) =>
  invoice !== undefined && line.date >= invoice.issue_date;

/** A file of invoices that gives no day of payment leaves the payment on the day of issue. */
export const hasGuessedDay = ({ invoice, date }: Claim) =>
  invoice?.imported === true && date === invoice.issue_date;

function isOnTime(claim: Claim, line: Line): boolean {
  const days = daysUntil(claim, line);
  if (claim.invoice && hasGuessedDay(claim))
    return days >= 0 && line.day <= dayNumber(claim.invoice.due_date) + MONTH_DAYS;
  if (claim.invoice) return isAfterIssue(claim, line) && Math.abs(days) <= INVOICE_DAYS;
  return (
    days >= -POSTING_DAYS && days <= (paidBy(claim) === 'check' ? MONTH_DAYS : POSTING_DAYS + 1)
  );
}

/** A cash entry matches only a withdrawal or a deposit, and a cash withdrawal only a cash entry. */
function isSameChannel(claim: Claim, line: Line): boolean {
  if (line.account.kind === 'cash') return true;
  if (!isCash(claim)) return !isCashWithdrawal(line);
  return isCashWithdrawal(line) || (line.cents > 0 && isOnPaper(line));
}

const ofOneAmount = (days: ClaimEvidence['days'], fits: ClaimEvidence['fits']): ClaimEvidence => ({
  key: signedAmount,
  days,
  fits: (claim, line) => fits(claim, line) && compareChecks(claim, line) !== 'different',
});

const BY_NAME = ofOneAmount(
  [-INVOICE_DAYS, LONGEST_DAYS / 2],
  (claim, line) => isOnTime(claim, line) && namesAgree(claim, line) && isSameChannel(claim, line),
);

const SURE: ClaimEvidence[] = [
  {
    ...ofOneAmount(
      [-LONGEST_DAYS, LONGEST_DAYS],
      (claim, line) =>
        compareChecks(claim, line) === 'same' ||
        (claim.invoice !== undefined && citesInvoice(line, claim.invoice)),
    ),
    isFor: (claim) => isPayment(claim) || checkNumberOf(claim) !== undefined,
  },
  // Among many equal amounts, the very same name is found without a search.
  { ...BY_NAME, key: (side) => `${side.cents} ${spellingOf(side)}` },
  BY_NAME,
  // An invoice can be written after it was paid.
  { ...ofOneAmount([-POSTING_DAYS, 0], namesAgree), isFor: isPayment },
];

/** Lines that are one of a series, such as a subscription. A distant one pays for another period. */
function recurringAmong(lines: readonly Line[]): Set<Line> {
  const recurring = new Set<Line>();
  for (const series of groupBy(lines, (line) => `${line.cents} ${line.name}`).values()) {
    series.sort(earliestFirst).forEach((line, index) => {
      const next = series[index + 1];
      if (next && next.day - line.day <= MONTH_DAYS) recurring.add(line).add(next);
    });
  }
  return recurring;
}

/** The name agrees, and the day or the way of paying is off. */
function byNameAlone(recurring: ReadonlySet<Line>): ClaimEvidence[] {
  function isPlausible(claim: Claim, line: Line): boolean {
    const days = daysUntil(claim, line);
    // An earlier deposit of this amount is the part that was paid before the invoice was imported.
    if (days < 0 && claim.invoice?.prepaid_cents === claim.cents) return false;
    if (isAfterIssue(claim, line) && (days < 0 || hasGuessedDay(claim))) return true;
    const latest =
      line.account.kind === 'card' && paidBy(claim) === 'card' ? -FAR_DAYS[0] : FAR_DAYS[1];
    return days >= FAR_DAYS[0] && days <= latest && !recurring.has(line);
  }
  return [
    { ...ofOneAmount([-1, POSTING_DAYS], namesAgree), isFor: isCash, doubt: 'paid_in_cash' },
    {
      ...ofOneAmount(
        [-LONGEST_DAYS, LONGEST_DAYS],
        (claim, line) =>
          isPlausible(claim, line) && namesAgree(claim, line) && isSameChannel(claim, line),
      ),
      doubt: 'far_apart',
    },
  ];
}

const lessFee = (names: typeof namesAgree): ClaimEvidence => ({
  key: inOrOut,
  days: [-LONGEST_DAYS, MONTH_DAYS],
  isFor: (claim) => !isCash(claim),
  fits: (claim, line) =>
    isShortByFee(line, claim.cents) && isInReach(claim, line) && names(claim, line),
  doubt: 'less_fee',
});

const WITH_A_TIP: ClaimEvidence = {
  key: stemOf,
  days: [-2, POSTING_DAYS],
  fits: (claim, line) =>
    isAboutAsMuch(claim, line) && namesAgree(claim, line) && isSameChannel(claim, line),
  doubt: 'other_amount',
};

/** The days after a meal on which its line is looked for, where no name leads to it. */
const MEAL_DAYS = [0, 1, 2, 3];
const LEAST_TIP = 1.1;

const MEAL_WITH_A_TIP: ClaimEvidence = {
  ...WITH_A_TIP,
  key: inOrOut,
  days: [0, MEAL_DAYS.length - 1],
  fits: (claim, line) => line.cents / claim.cents >= LEAST_TIP && WITH_A_TIP.fits(claim, line),
};

/** A client can round, or pay at another rate of exchange. */
const PAID_ROUGHLY: ClaimEvidence = {
  key: inOrOut,
  days: [-INVOICE_DAYS, INVOICE_DAYS],
  fits: (claim, line) => isOnTime(claim, line) && WITH_A_TIP.fits(claim, line),
  doubt: 'other_amount',
};

/** How far apart two sides can be when no name confirms the match. */
function isInReach(claim: Claim, line: Line): boolean {
  const days = daysUntil(claim, line);
  if (days < 0) return days >= -POSTING_DAYS || isAfterIssue(claim, line);
  return (
    days <= (claim.cents > 0 ? INVOICE_DAYS : POSTING_DAYS) ||
    isOnTime(claim, line) ||
    isOnPaper(line)
  );
}

const mayBeCheck = (line: Line) => line.account.kind === 'bank' && !isThroughOther(line);

const ANY_NAMELESS: ClaimEvidence = {
  ...ofOneAmount(
    [-LONGEST_DAYS, MONTH_DAYS],
    (claim, line) =>
      line.reads_as !== 'fee' &&
      (paidBy(claim) !== 'check' || mayBeCheck(line)) &&
      compareSides(claim, line) === 'unknown' &&
      isInReach(claim, line) &&
      isSameChannel(claim, line),
  ),
  doubt: 'nameless',
};

/** A card payment is no check, but the entry form says "card" until it is told otherwise. */
const isCardAndCheck = (claim: Claim, line: Line) =>
  paidBy(claim) === 'card' && line.cents < 0 && !hasOddCents(line) && isOnPaper(line);

const NAMELESS: ClaimEvidence = {
  ...ANY_NAMELESS,
  fits: (claim, line) => ANY_NAMELESS.fits(claim, line) && !isCardAndCheck(claim, line),
};

const CARD_OR_CHECK: ClaimEvidence = {
  ...ANY_NAMELESS,
  isFor: (claim) => paidBy(claim) === 'card' && !hasOddCents(claim),
  fits: (claim, line) => isCardAndCheck(claim, line) && ANY_NAMELESS.fits(claim, line),
  doubt: 'paid_by_card',
};

/** A bank can print a name that the user has never heard of, such as that of a shop's owner. */
const UNDER_ANOTHER_NAME: ClaimEvidence = {
  ...ofOneAmount(
    [-1, POSTING_DAYS],
    (claim, line) => line.account.kind !== 'processor' && isSameChannel(claim, line),
  ),
  isFor: isRareAmount,
  doubt: 'other_name',
};

/** A payout names nobody, but the sales behind it may show that it is other people's money. */
const namelessPayout = (salesBehind: Offered['salesBehind']): ClaimEvidence => ({
  ...NAMELESS,
  fits(claim, payout) {
    if (!NAMELESS.fits(claim, payout)) return false;
    const sales = salesBehind(payout);
    return sales.length === 0 || sales.some((sale) => namesAllow(claim, sale));
  },
});

const TYPED_TRANSFER = ofOneAmount([-POSTING_DAYS, POSTING_DAYS], () => true);

export interface Offered {
  /** Lines that count. */
  counted: LineIndex;
  /** Lines whose money a processor's statement counts. */
  payouts: LineIndex;
  /** Lines that only move the owner's money, payouts included. */
  transfers: LineIndex;
  salesBehind(payout: Line): readonly Line[];
}

/** Matches claims with lines, from the best evidence to the weakest. */
export function matchClaims(
  matcher: Matcher<Claim, Line>,
  all: readonly Claim[],
  { counted, payouts, transfers, salesBehind }: Offered,
): void {
  let claims = all;
  const free = () => (claims = claims.filter(matcher.isFree));
  const ofEqualAmount = (lines: LineIndex) => lines.withAmountOf(free()).filter(matcher.isFree);

  const moves = all.filter(({ entry }) => isTransferCategory(entry.category_id));
  matcher.pair(moves, transfers.withAmountOf(moves), [TYPED_TRANSFER]);
  matcher.pair(free(), ofEqualAmount(counted), SURE);
  const equal = ofEqualAmount(counted);
  matcher.pair(free(), equal, byNameAlone(recurringAmong(equal)));

  const alike = counted.withStemOf(free());
  const deposits = free().some(({ cents }) => cents > 0)
    ? counted.moneyIn().filter(matcher.isFree)
    : [];
  const afterFees = deposits.filter(mayHideFee);
  matchSums(matcher, free(), alike, 'named');
  matcher.pair(free(), afterFees, [lessFee(namesAgree)]);
  matcher.pair(free(), alike, [WITH_A_TIP]);
  matcher.pair(free(), deposits, [PAID_ROUGHLY]);

  matcher.pair(free(), equal, [NAMELESS]);
  const meals = free().filter((claim) => !isCash(claim) && describesMeal(partyOfSide(claim)));
  const mealDays = meals.flatMap(({ day }) => MEAL_DAYS.map((later) => day + later));
  matcher.pair(meals, counted.onDays(mealDays), [MEAL_WITH_A_TIP]);
  matcher.pair(free(), equal, [CARD_OR_CHECK, UNDER_ANOTHER_NAME]);
  // Income can be typed as it reached the bank, while the processor's statement counts the sales.
  matcher.pair(free(), ofEqualAmount(payouts), [BY_NAME, namelessPayout(salesBehind)]);
  matcher.pair(free(), afterFees, [lessFee(namesAllow)]);
  matchSums(matcher, free(), deposits, 'nameless');
}
