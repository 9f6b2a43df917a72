import { earliestFirst, recordedSide } from './sides';
import type { Doubt, LedgerRow, Match, Question, Side } from './types';
import {
  ascending,
  groupBy,
  live,
  paysInvoice,
  sumOf,
  type Books,
  type Relation,
} from '../../model';

/** Each invoice's last payment, where that takes it past its total and the user has not said so. */
export function overpayments(
  { invoices, links }: Books<'invoices' | 'links'>,
  rows: readonly LedgerRow[],
): Match[] {
  const payments = groupBy(rows.filter(paysInvoice), (row) => row.invoice_id);
  const answered = new Set(
    live(links).flatMap((link) => (link.relation === 'overpayment' ? link.left_id : [])),
  );

  return live(invoices).flatMap(({ id, number, issue_date, total_cents, prepaid_cents }) => {
    const paid: LedgerRow[] = payments.get(id) ?? [];
    const owed = total_cents - prepaid_cents;
    if (paid.length === 0 || sumOf(paid, (row) => row.amount_cents) <= owed) return [];

    const sides = paid.map((row) =>
      recordedSide(row.id, row.date, row.amount_cents, row.vendor ?? ''),
    );
    const left = sides.sort(earliestFirst).pop() as Side;
    const right = recordedSide(id, issue_date, owed, `Invoice ${number}`);
    return answered.has(left.id)
      ? []
      : { relation: 'overpayment', left, right, holds: false, doubt: 'overpaid', answered: false };
  });
}

/** A tip that was added to both a typed entry and a pending line is asked about once. */
function askingOnce(doubted: readonly Match[]): Match[] {
  const isAboutTip = (match: Match, relation: Relation) =>
    match.relation === relation && match.doubt === 'other_amount';
  const asked = new Set(
    doubted.filter((match) => isAboutTip(match, 'entry')).map(({ right }) => right.id),
  );
  return doubted.filter((match) => !(isAboutTip(match, 'duplicate') && asked.has(match.right.id)));
}

/** The matches that share a side are the parts of one sum, and are asked about together. */
export function questionsOf(matches: readonly Match[]): Question[] {
  const doubted = askingOnce(matches.filter(({ doubt }) => doubt));
  const parts = groupBy(
    doubted.filter(({ relation }) => relation === 'entry'),
    ({ left }) => left,
  );
  const idOf = ({ relation, left, right }: Match) =>
    `${relation} ${relation === 'entry' && parts.get(left)?.length === 1 ? right.id : left.id}`;

  return [...groupBy(doubted, idOf)]
    .map(([id, own]): Question => {
      const half = (side: 'left' | 'right') =>
        [...new Set(own.map((match) => match[side]))].sort(earliestFirst);
      const [{ relation, holds, doubt }] = own;
      const [left, right] = [half('left'), half('right')];
      const cents = Math.abs(sumOf(left, (side) => side.cents));
      return { id, relation, holds, doubt: doubt as Doubt, left, right, cents, matches: own };
    })
    .sort((a, b) => b.cents - a.cents || ascending(a.id, b.id));
}
