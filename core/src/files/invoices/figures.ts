// An invoice's lines, tax and total, from a row for the invoice or a row for each of its lines.
import {
  field,
  formatMoney,
  INVOICE_TOO_LARGE,
  lineCents,
  MAX_CENTS,
  MAX_INVOICE_LINES,
  MAX_QUANTITY,
  sumOf,
  type InvoiceLine,
} from '../../model';
import type { TableRow } from '../tables';
import { RowProblem, type Cells } from './cells';

export type Rows = readonly [TableRow, ...TableRow[]];

export interface Figures {
  lines: InvoiceLine[];
  tax_cents: number;
  total_cents: number;
}

const UNDESCRIBED = 'Services';

const isLine = ({ qty, unit_cents }: InvoiceLine) =>
  qty > 0 && Math.abs(unit_cents) * Math.max(qty, 1) <= MAX_CENTS;
const distinct = <Value>(values: Value[]) => [...new Set(values)];

function readRow(row: TableRow, cells: Cells) {
  const total = cells.cents(row, 'total');
  const cents = cells.has('total') ? cells.centsIfReadable : cells.cents;
  const description = distinct([cells.text(row, 'item'), cells.text(row, 'description')])
    .filter(Boolean)
    .join(': ');
  const qty = cells.quantity(row);
  const unit_cents = cents(row, 'unit_price');
  const computed =
    unit_cents !== null && Math.abs(qty) <= MAX_QUANTITY ? lineCents({ qty, unit_cents }) : null;
  const amount = cents(row, 'line_amount') ?? computed;
  if (amount === null && unit_cents !== null && !cells.has('total')) {
    throw new RowProblem(row, `Quantity “${cells.text(row, 'quantity')}” is not a number.`);
  }
  const tax = (cells.cents(row, 'tax') ?? 0) + (cells.cents(row, 'second_tax') ?? 0);
  const payment = `${cells.text(row, 'paid')} ${cells.text(row, 'paid_date')}`;
  return { description, qty, unit_cents, computed, amount, tax, total, payment };
}
type ReadRow = ReturnType<typeof readRow>;

/** Some tools repeat the invoice's total on each of its rows, and others give each row its own. */
function hasTotalsByRow(rows: readonly ReadRow[], columnName: string): boolean {
  const stated = rows.filter(({ total }) => total !== null);
  if (stated.length < 2) return false;
  if (distinct(stated.map(({ total }) => total)).length > 1 || /^line/i.test(columnName))
    return true;
  if (rows.some(({ amount }) => amount !== null)) {
    return stated.every(
      ({ total, amount, tax }) => amount && [amount, amount + tax].includes(total ?? 0),
    );
  }
  if (/invoice|grand/i.test(columnName)) return false;
  // Rows that differ only in what was paid, and when, are one invoice's payments.
  return (
    distinct(rows.map((row) => row.description)).length > 1 ||
    distinct(rows.map((row) => row.payment)).length === 1
  );
}

function lineOf({ description: text, qty, unit_cents, computed }: ReadRow, amount: number) {
  const description = text.slice(0, field.TEXT_LIMITS.note) || UNDESCRIBED;
  // Some tools write a credit as a negative quantity.
  const itemized = {
    description,
    qty: Math.abs(qty),
    unit_cents: Math.sign(qty) * (unit_cents ?? 0),
  };
  return computed === amount && isLine(itemized)
    ? itemized
    : { description, qty: 1, unit_cents: amount };
}

export function figuresOf(tableRows: Rows, cells: Cells): Figures {
  const rows = tableRows.map((row) => readRow(row, cells));
  const byRow = hasTotalsByRow(rows, cells.nameOf('total'));
  const lines = rows
    .map((row) => lineOf(row, row.amount ?? (byRow ? (row.total ?? 0) - row.tax : 0)))
    .filter((line) => line.unit_cents !== 0);
  const subtotal = sumOf(lines, lineCents);

  const stated = rows.flatMap(({ total }) => total ?? []);
  const statedTotal = byRow ? sumOf(stated, Number) : stated[0];
  const taxes = distinct(rows.map(({ tax }) => tax));
  const summedTax = sumOf(rows, ({ tax }) => tax);
  const isTaxRepeated =
    taxes.length === 1 &&
    statedTotal !== undefined &&
    !byRow &&
    subtotal + summedTax !== statedTotal;
  const tax_cents = isTaxRepeated ? summedTax / rows.length : summedTax;
  const total_cents = statedTotal ?? subtotal + tax_cents;

  const problem = (reason: string) => new RowProblem(tableRows[0], reason);
  if (total_cents <= 0)
    throw problem(`The total is ${formatMoney(total_cents)}, not more than $0.`);
  if (total_cents > MAX_CENTS) throw problem(`${INVOICE_TOO_LARGE}.`);
  if (tax_cents < 0 || tax_cents >= total_cents)
    throw problem('The sales tax does not fit the total.');

  const addsUp = subtotal + tax_cents === total_cents && lines.length <= MAX_INVOICE_LINES;
  if (addsUp && lines.every(isLine)) return { lines, tax_cents, total_cents };

  // With no prices, or a discount or shipping that is no line, one line carries what the client was asked for.
  const description = distinct(rows.map((row) => row.description))
    .join('\n')
    .trim();
  const whole = {
    description: description.slice(0, field.TEXT_LIMITS.note) || UNDESCRIBED,
    qty: 1,
    unit_cents: total_cents - tax_cents,
  };
  return { lines: [whole], tax_cents, total_cents };
}
