// Wave exports its ledger, which has each amount twice: in an account of money, and in a category.
import { centsOf } from './cells';
import { groupBy, plainAmount, scaleCents, sumOf } from '../../../model';
import {
  cellOf,
  findDecimalMark,
  matchColumns,
  valuesOf,
  type Table,
  type TableRow,
} from '../../tables';

const NAMES = {
  id: [/^transaction id$/],
  date: [/^transaction date$/],
  account: [/^account name$/],
  text: [/^transaction description$/],
  debit: [/^debit amount/],
  credit: [/^credit amount/],
  client: [/^customer$/],
  invoice: [/^invoice number$/],
  bill: [/^bill number$/],
  note: [/^notes memo$/],
  group: [/^account group$/],
  type: [/^account type$/],
};

const HEADER = [
  'Date',
  'Account',
  'Account type',
  'Description',
  'Amount',
  'Type',
  'Category',
  'Business %',
  'Client',
  'Note',
];

/**
 * The ledger as a table with a row for each part of each payment. The tax is on cash, so an invoice
 * or a bill counts when it is paid, in the categories that it was written in.
 */
export function paymentsOfWave({ header, rows }: Table): Table {
  const columns = matchColumns(header ?? [], NAMES);
  const cell = (row: TableRow, field: keyof typeof NAMES) => cellOf(row, columns[field]);
  const mark = findDecimalMark(valuesOf(rows, columns.debit, columns.credit));
  const creditOf = (row: TableRow) =>
    (centsOf(cell(row, 'credit'), mark) ?? NaN) - (centsOf(cell(row, 'debit'), mark) ?? NaN);
  const isMoney = (row: TableRow) =>
    /cash and bank|credit card|money in transit/i.test(cell(row, 'type'));
  const isOwed = (row: TableRow) =>
    /receivable|payable/i.test(`${cell(row, 'type')} ${cell(row, 'account')}`) &&
    !/sales tax/i.test(cell(row, 'type'));
  const isBusiness = (row: TableRow) => /^(income|expense)/i.test(cell(row, 'group'));
  const paperOf = (row: TableRow) => `${cell(row, 'invoice')}|${cell(row, 'bill')}`;

  // A spreadsheet rounds the long ids, so the day and the text help to tell transactions apart.
  const transactions = [
    ...groupBy(rows, (row) =>
      [cell(row, 'id'), cell(row, 'date'), cell(row, 'text')].join(),
    ).values(),
  ];
  const papers = new Map(
    transactions
      .filter((postings) => !postings.some(isMoney))
      .flatMap((postings) =>
        postings
          .filter(isOwed)
          .map((owed) => [paperOf(owed), postings.filter((row) => !isOwed(row))] as const),
      ),
  );
  papers.delete('|');

  /** A posting's amount by category. A payment of an invoice is shared out as the invoice was. */
  function partsOf(posting: TableRow): [category: TableRow, cents: number][] {
    const parts = (isOwed(posting) && papers.get(paperOf(posting))) || [];
    const whole = sumOf(parts, creditOf);
    let left = creditOf(posting);
    if (!whole || !left) return [[posting, left]];
    return parts.map((part, at) => {
      const cents =
        at === parts.length - 1
          ? left
          : scaleCents(creditOf(posting), creditOf(part) * Math.sign(whole), Math.abs(whole));
      left -= cents;
      return [part, cents];
    });
  }

  const rowOf = (
    posting: TableRow,
    account: TableRow | undefined,
    cents: number,
    filing: string[],
  ) => ({
    line: posting.line,
    cells: [
      cell(posting, 'date'),
      account ? cell(account, 'account') : '',
      account ? cell(account, 'type') : '',
      cell(posting, 'text'),
      Number.isNaN(cents) ? cell(posting, 'debit') || cell(posting, 'credit') : plainAmount(cents),
      ...filing,
      cell(posting, 'client'),
      cell(posting, 'note'),
    ],
  });

  const paid = new Set(
    transactions
      .filter((postings) => postings.some(isMoney))
      .flat()
      .filter(isOwed)
      .map(paperOf),
  );
  const payments = transactions.flatMap((postings) => {
    const [account, ...others] = postings.filter(isMoney);
    const owed = account ? undefined : postings.find(isOwed);
    if (owed) return paid.has(paperOf(owed)) ? [] : [rowOf(owed, account, 0, ['Unpaid', '', ''])];
    const moves = others.flatMap((other) => [
      rowOf(other, account, creditOf(other), ['', 'Transfer', '0']),
      rowOf(other, other, -creditOf(other), ['', 'Transfer', '0']),
    ]);
    const filed = postings
      .filter((row) => (account ? !isMoney(row) : isBusiness(row)))
      .flatMap((posting) =>
        partsOf(posting).map(([category, cents]) => {
          const side = isBusiness(category)
            ? cell(category, 'group')
            : cents > 0
              ? 'Income'
              : 'Expense';
          const name = /sales tax/i.test(cell(category, 'type'))
            ? 'Sales tax collected'
            : cell(category, 'account');
          const isPrivate =
            /^(equity|liability)/i.test(cell(category, 'group')) && !isOwed(category);
          return rowOf(posting, account, cents, [side, name, isPrivate ? '0' : '100']);
        }),
      );
    return [...filed, ...moves];
  });
  return { header: HEADER, above: [], rows: payments };
}
