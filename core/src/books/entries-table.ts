import {
  byId,
  partsOf,
  PAYMENT_METHOD_LABELS,
  plainAmount,
  type Books,
  type EntryPart,
} from '../model';
import type { LedgerRow } from './ledger';
import { shownParts } from './listing';
import { emptyTotals, totalsBy } from './totals';

const HEADER = [
  'Date',
  'Type',
  'Vendor',
  'Client',
  'Category',
  'Schedule C line',
  'Amount',
  'Business %',
  'Business amount',
  'Deductible',
  'Payment method',
  'Note',
  'Items',
  'Account',
  'Receipt',
  'Statement text',
];

/**
 * Entries as a spreadsheet, with a row for each part of a split and refunds negative. The
 * "Business amount" column adds up to the totals that the list shows for the same `categoryId`.
 */
export function entriesTable(
  books: Books<'categories' | 'clients'>,
  entries: readonly LedgerRow[],
  categoryId?: string,
): (string | null | undefined)[][] {
  const categories = byId(books.categories);
  const clients = byId(books.clients);
  // Two rows can hold the very same part, so it is told by its row and its place.
  const keyOf = (row: LedgerRow, part: EntryPart) => `${row.id} ${partsOf(row).indexOf(part)}`;
  const counted = totalsBy({ ...books, ledger: { rows: entries } }, {}, (row, _id, part) =>
    keyOf(row, part),
  );

  const rowOf = (entry: LedgerRow, part: EntryPart) => {
    const category = categories.get(part.category_id);
    const totals = counted.get(keyOf(entry, part)) ?? emptyTotals();
    const isIncome = entry.type === 'income';
    return [
      entry.date,
      `${isIncome ? 'Income' : 'Expense'}${entry.refund ? ' refund' : ''}`,
      entry.vendor,
      clients.get(entry.client_id ?? '')?.name,
      category?.name,
      category?.schedule_line,
      plainAmount(entry.refund ? -part.amount_cents : part.amount_cents),
      String(category?.business === false ? 0 : part.business_pct),
      plainAmount(isIncome ? totals.income_cents : totals.expense_cents),
      isIncome ? null : plainAmount(totals.deductible_cents),
      PAYMENT_METHOD_LABELS[entry.payment_method],
      entry.note,
      entry.items,
      entry.line?.account.name ?? entry.entries[0]?.account,
      entry.receipt_id ? 'Yes' : null,
      entry.line?.text,
    ];
  };
  return [
    HEADER,
    ...entries.flatMap((entry) => shownParts(entry, categoryId).map((part) => rowOf(entry, part))),
  ];
}
