import { groupBy, plainAmount, sumOf } from '../../model';
import { cellOf, matchColumns, readAmount, type TableRow } from '../tables';

const NAMES = {
  number: [/^invoice number$/],
  client: [/^customer$/],
  date: [/^transaction date$/],
  account: [/^account name$/],
  amount: [/^amount one column$/],
  tax: [/^sales tax amount$/],
};

const HEADER = [
  'Invoice number',
  'Client',
  'Date',
  'Total',
  'Amount paid',
  'Date paid',
  'Sales tax',
];

/**
 * Wave exports a ledger, in which an invoice raises Accounts Receivable and its payments lower it.
 * Gives the same as a table of invoices, or null if the file is no such ledger.
 */
export function invoicesOfLedger(header: readonly string[], rows: readonly TableRow[]) {
  const columns = matchColumns(header, NAMES);
  if (columns.amount === undefined || columns.account === undefined) return null;
  const centsOf = (row: TableRow) => readAmount(cellOf(row, columns.amount)) ?? 0;

  const numberOf = (row: TableRow) => cellOf(row, columns.number);
  const byNumber = groupBy(rows.filter(numberOf), numberOf);

  const invoices = [...byNumber].flatMap(([number, postings]) => {
    const receivable = postings.filter((row) => /receivable/i.test(cellOf(row, columns.account)));
    const billed = receivable.find((row) => centsOf(row) > 0);
    const payments = receivable.filter((row) => centsOf(row) < 0);
    if (!billed) return [];
    const paidOn = payments
      .map((row) => cellOf(row, columns.date))
      .sort()
      .pop();
    const cells = [
      number,
      cellOf(billed, columns.client),
      cellOf(billed, columns.date),
      cellOf(billed, columns.amount),
      plainAmount(-sumOf(payments, centsOf)),
      paidOn ?? '',
      plainAmount(sumOf(postings, (row) => Math.abs(readAmount(cellOf(row, columns.tax)) ?? 0))),
    ];
    return { line: billed.line, cells };
  });
  return { header: HEADER, rows: invoices };
}
