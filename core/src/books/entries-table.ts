import {
  byId,
  PAYMENT_METHOD_LABELS,
  plainAmount,
  type Books,
  type Entry,
  type EntryPart,
} from '../model';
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
];

/**
 * Entries as a spreadsheet, with a row for each part of a split and refunds negative. The
 * "Business amount" column adds up to the totals that the list shows for the same `categoryId`.
 */
export function entriesTable(
  books: Books<'categories' | 'clients'>,
  entries: readonly Entry[],
  categoryId?: string,
): (string | null | undefined)[][] {
  const categories = byId(books.categories);
  const clients = byId(books.clients);
  const counted = totalsBy({ ...books, entries }, {}, (_entry, _categoryId, part) => part);

  const rowOf = (entry: Entry, part: EntryPart) => {
    const category = categories.get(part.category_id);
    const totals = counted.get(part) ?? emptyTotals();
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
      entry.account,
      entry.receipt_id ? 'Yes' : null,
    ];
  };
  return [
    HEADER,
    ...entries.flatMap((entry) => shownParts(entry, categoryId).map((part) => rowOf(entry, part))),
  ];
}
