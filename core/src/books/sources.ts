// What a row is made of, what it was parted from, and what it could be joined to.
import { groupBy, isLive, isMoneyIn, live, type Changes, type Relation } from '../model';
import { joinRows } from './decisions';
import {
  findRow,
  type Ledger,
  type LedgerBooks,
  type LedgerRow,
  type Match,
  type RowBooks,
  type Side,
} from './ledger';
import { taxPaymentSide } from './ledger/matching/tax-payments';
import { dayNumber, idsOf } from './ledger/sides';
import { payeeNamer } from './listing';
import { searchEntries } from './search';
import { showRow, showSide, type ShownRecord } from './words';

export interface Source {
  record: ShownRecord;
  /** How it belongs to the row, and the match that `partRow` would undo. The first source has neither. */
  tie?: { words: string; match: Match };
}

const COUNTED_ONCE = 'The same money, counted once';

/** For the match's left side, then for its right. */
const TIES: Record<Relation, [string, string]> = {
  duplicate: ['Also in another file', 'Also in another file'],
  entry: [COUNTED_ONCE, COUNTED_ONCE],
  twin: [COUNTED_ONCE, COUNTED_ONCE],
  tax_payment: [COUNTED_ONCE, COUNTED_ONCE],
  payout: ['Its payout', 'The money counts there'],
  move: ['Moved from there', 'Moved to there'],
  return: ['Its refund', 'The payment that it refunds'],
  overpayment: ['Its payment', 'Its invoice'],
};

const idsIn = ({ line, entries }: LedgerRow) =>
  new Set([...(line ? idsOf(line) : []), ...entries.map(({ id }) => id)]);

/** The records that make a row, the statement's first. An entry that stands alone has none. */
export function sourcesOf(row: LedgerRow): Source[] {
  const first =
    row.line ??
    row.matches.flatMap(({ left, right }) => [left, right]).find(({ id }) => id === row.id);
  if (!first) return [];

  const sources: Source[] = [{ record: showSide(first) }];
  const isShown = ({ id }: Side) => sources.some(({ record }) => record.id === id);
  for (const match of row.matches) {
    const [side, at] = isShown(match.left)
      ? ([match.right, 1] as const)
      : ([match.left, 0] as const);
    if (!isShown(side))
      sources.push({ record: showSide(side), tie: { words: TIES[match.relation][at], match } });
  }
  return sources;
}

export function questionsAbout({ questions }: Ledger, row: LedgerRow) {
  const ids = idsIn(row);
  return questions.filter(({ left, right }) => [...left, ...right].some(({ id }) => ids.has(id)));
}

/** What the user said is different money from a row, each with the changes that take that back. */
export function partedFrom(
  books: LedgerBooks<'links' | 'clients' | 'tax_payments'>,
  row: LedgerRow,
): { record: ShownRecord; rejoin: Changes }[] {
  const ids = idsIn(row);
  const nameOf = payeeNamer(books);
  function recordWith(id: string) {
    const payment = live(books.tax_payments).find((one) => one.id === id);
    if (payment) return showSide(taxPaymentSide(payment));
    const other = findRow(books.ledger, id);
    return other && isLive(other) ? showRow(other, nameOf(other)) : undefined;
  }

  const refusals = live(books.links).flatMap((link) => {
    const { same, left_id, right_id } = link;
    if (same || ids.has(left_id) === ids.has(right_id)) return [];
    const record = recordWith(ids.has(left_id) ? right_id : left_id);
    return record ? { link, record } : [];
  });
  return [...groupBy(refusals, ({ record }) => record.id).values()].map((own) => ({
    record: own[0].record,
    rejoin: { links: own.map(({ link }) => ({ ...link, same: true })) },
  }));
}

const MAX_CANDIDATES = 20;
const NEAR = 60;

/** A day weighs as much as a percent of the amount. Money that goes the other way is rarely off at all. */
function distanceOf(one: LedgerRow, other: LedgerRow): number {
  const percent = 100 * Math.abs(Math.log(one.amount_cents / other.amount_cents));
  const days = Math.abs(dayNumber(one.date) - dayNumber(other.date));
  return days + percent * (isMoneyIn(one) === isMoneyIn(other) ? 1 : 10);
}

/**
 * The rows to offer for joining by hand, the nearest in amount and day first. A search also finds
 * distant ones, and those that cannot be joined, so that the user can be told why.
 */
export function joinCandidates(
  books: RowBooks<'clients'>,
  row: LedgerRow,
  query: string,
): LedgerRow[] {
  const nearest = searchEntries(books.ledger.rows, books.clients, query)
    .filter(({ id }) => id !== row.id)
    .map((other) => ({ other, distance: distanceOf(row, other) }))
    .sort((a, b) => a.distance - b.distance);

  const offered: LedgerRow[] = [];
  for (const { other, distance } of nearest) {
    if (query.trim() || (distance <= NEAR && typeof joinRows(row, other) !== 'string'))
      offered.push(other);
    if (offered.length === MAX_CANDIDATES) break;
  }
  return offered;
}
