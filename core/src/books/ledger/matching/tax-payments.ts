// A payment of tax that the user recorded, and the line on which it left the bank.
import type { LineIndex } from './line-index';
import { byId, STATE_NAMES, type TaxPayment } from '../../../model';
import { taxAgencyOf } from '../../names';
import { recordedSide } from '../sides';
import type { Line, Match, Side } from '../types';
import { isOnPaper } from './clues';
import { Matcher, type Finder, type Verdicts } from './matcher';
import type { Evidence } from './pair-up';

const IRS = 'IRS';

export const taxPaymentSide = ({ id, date, amount_cents, authority }: TaxPayment): Side =>
  recordedSide(id, date, -amount_cents, authority === 'federal' ? IRS : STATE_NAMES[authority]);

const goesToSameAgency = (payment: Side, line: Line) =>
  line.reads_as === 'tax' &&
  (taxAgencyOf(line.text)?.level === 'federal') === (payment.name === IRS);

const EVIDENCE: Evidence<Side, Line>[] = [
  { days: [-10, 10], fits: goesToSameAgency },
  // Due dates are at least 61 days apart, so a line within 30 days is no other quarter's.
  { days: [-30, 30], fits: goesToSameAgency, doubt: 'far_apart' },
  { days: [0, 30], fits: (_payment, line) => isOnPaper(line), doubt: 'nameless' },
];

export function matchTaxPayments(
  payments: readonly TaxPayment[],
  lines: LineIndex,
  verdicts: Verdicts,
  find: Finder<Line>,
): Match<Side, Line>[] {
  if (payments.length === 0) return [];
  const sides = byId(payments.map(taxPaymentSide));
  const matcher = new Matcher('tax_payment', verdicts, (id) => sides.get(id), find);
  matcher.pair([...sides.values()], lines.withAmountOf([...sides.values()]), EVIDENCE);
  return matcher.matches;
}
