import { CATEGORY_IDS, type Totals } from '../../books';
import { byId, formatDollars, groupBy, partsOf, PAYMENT_METHOD_LABELS, sumOf } from '../../model';
import { leftOutCategoryIds, type Worksheet } from '../../tax';
import { centsOf, printedLine } from '../../tax/tables';
import type { BusinessPart, YearEndInput } from '../../year-end';
import { receiptPaths, type FilePaths } from '../archive';
import { countedLine } from '../deductions';
import type { Table } from '../table';

/** The most that the de minimis safe harbor lets a business without audited accounts expense. */
const DE_MINIMIS_CENTS = centsOf(2_500);
const DEPRECIATION_LINE = '13';
/** Where a large purchase is likely to be equipment too. */
const GOODS = [CATEGORY_IDS.office, CATEGORY_IDS.supplies];

const costOf = ({ row, part }: BusinessPart) =>
  row.refund ? -part.amount_cents : part.amount_cents;

/** Gives a part's note and items, unless its row has a private part that they may be about. */
function wordsFinder(parts: BusinessPart[]) {
  const shared = groupBy(
    parts.filter(({ row }) => row.splits?.length),
    ({ row }) => row,
  );
  return ({ row }: BusinessPart) =>
    (shared.get(row)?.length ?? 1) < partsOf(row).length
      ? ''
      : [row.items, row.note].filter(Boolean).join('. ');
}

export function ledgerTable(
  { books, tables, year }: YearEndInput,
  { to_date }: Worksheet,
  parts: BusinessPart[],
  paths: FilePaths,
): Table {
  const [categories, clients] = [byId(books.categories), byId(books.clients)];
  const [receipts, wordsOf] = [receiptPaths(books, paths), wordsFinder(parts)];
  const leftOut = leftOutCategoryIds(books, to_date.car.method);
  const deducted = (each: BusinessPart) =>
    leftOut.has(each.part.category_id) ? 0 : each.deductible_cents;
  const total = (figure: keyof Totals) => sumOf(parts, (each) => each[figure]);
  const text = (...labels: string[]) => labels.map((label) => ({ label }));
  const money = (...labels: string[]) => labels.map((label) => ({ label, kind: 'money' as const }));

  function cellsFor(each: BusinessPart) {
    const { row, part } = each;
    const category = categories.get(part.category_id);
    const isIncome = row.type === 'income';
    return [
      row.date,
      clients.get(row.client_id ?? '')?.name ?? row.vendor,
      category?.name ?? 'Uncategorized',
      printedLine(tables, year, countedLine(row.type, category?.schedule_line)),
      costOf(each),
      part.business_pct,
      isIncome ? each.income_cents : null,
      isIncome ? null : each.expense_cents,
      isIncome ? null : deducted(each),
      row.line?.account.name ?? PAYMENT_METHOD_LABELS[row.payment_method],
      wordsOf(each),
      row.line?.text,
      receipts.get(row.receipt_id ?? ''),
    ];
  }
  return {
    title: 'Business ledger',
    columns: [
      ...text('Date', 'Name', 'Category', 'Schedule C line'),
      ...money('Amount'),
      ...text('Business %'),
      ...money('Income', 'Expense', 'Deduction'),
      ...text('Account', 'Note', 'Statement text', 'Receipt'),
    ],
    rows: [
      ...parts.map(cellsFor),
      {
        strong: [
          'Total',
          '',
          '',
          '',
          '',
          '',
          total('income_cents'),
          total('expense_cents'),
          sumOf(parts, deducted),
        ],
      },
    ],
    notes: ['Refunds are negative. Mileage and the home office are deducted beside these rows.'],
  };
}

export function equipmentTable({ books }: YearEndInput, parts: BusinessPart[]): Table {
  const [categories, wordsOf] = [byId(books.categories), wordsFinder(parts)];
  const lineOf = ({ part }: BusinessPart) => categories.get(part.category_id)?.schedule_line;
  const isLarge = ({ part }: BusinessPart) => part.amount_cents > DE_MINIMIS_CENTS;
  const items = parts
    .filter(
      (each) =>
        lineOf(each) === DEPRECIATION_LINE ||
        (isLarge(each) && GOODS.includes(each.part.category_id)),
    )
    .sort((a, b) => Number(isLarge(b)) - Number(isLarge(a)));
  const limit = formatDollars(DE_MINIMIS_CENTS);

  return {
    title: 'Equipment',
    columns: [
      { label: 'Bought', width: 15, kind: 'day' },
      { label: 'Item', width: 23 },
      { label: 'Treatment', width: 14 },
      { label: 'Line', width: 7 },
      { label: 'Cost', width: 14, kind: 'money' },
      { label: 'Business %', width: 13, kind: 'number' },
      { label: 'Deducted', width: 14, kind: 'money' },
    ],
    rows: [
      ...items.map((item) => [
        item.row.date,
        [item.row.vendor, wordsOf(item)].filter(Boolean).join(': '),
        item.row.refund ? 'Refund' : isLarge(item) ? 'Form 4562' : 'De minimis',
        ...[lineOf(item), costOf(item), item.part.business_pct, item.deductible_cents],
      ]),
      { strong: ['Total', '', '', '', '', '', sumOf(items, (item) => item.deductible_cents)] },
    ],
    notes: [
      `The books deduct each purchase in the year that it was made. An item over ${limit} goes on Form 4562, for section 179 or depreciation.`,
      `Expensing items of ${limit} or less takes the de minimis safe harbor election, which is attached to each year's return. They then go under other expenses, not on line 13.`,
    ],
  };
}
