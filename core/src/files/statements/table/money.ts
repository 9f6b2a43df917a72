// How a table's rows give their amounts: signed, in two columns, as a sum, or with a word for the direction.
import { sumOf } from '../../../model';
import {
  cellOf,
  findDecimalMark,
  mostly,
  sampleOf,
  valuesOf,
  wordsOf,
  type Table,
  type TableRow,
} from '../../tables';
import { undirected, unreadable } from '../outcome';
import type { SkippedRow } from '../reading';
import { agreementOf } from '../signs';
import { centsOf, isBlank } from './cells';
import { byWord, directionReader } from './directions';
import { columnNamed, marksReader, type Plan } from './plan';

export interface Money {
  /** With any sales tax. */
  gross_cents: number;
  fee_cents: number;
  /** These two have no sign. */
  tax_cents: number;
  refunded_cents: number;
  balance_cents: number | null;
  /** Whether the figures make the net, if the row has one. */
  addsUp: boolean | null;
}

type Cents = (row: TableRow, column?: number) => number | null;

/** A column that does not show its decimal mark has the one of the others. */
function centsReader(
  header: Table['header'],
  rows: readonly TableRow[],
  columns: (number | undefined)[],
): Cents {
  const common = findDecimalMark(valuesOf(rows, ...columns));
  const marks: (typeof common | undefined)[] = [];
  const isInCents = (header ?? []).map((name) => /\bcents$/.test(wordsOf(name)));
  return (row, at) => {
    if (at === undefined) return 0;
    const cell = cellOf(row, at);
    if (isInCents[at] && /^-?\d{1,14}$/.test(cell)) return Number(cell) + 0;
    return centsOf(cell, (marks[at] ??= findDecimalMark(valuesOf(rows, at), common)));
  };
}

/** The sign that most of a column's amounts have. One with the other sign reverses a row. */
function usualSign(
  rows: readonly TableRow[],
  date: number | undefined,
  centsIn: (row: TableRow) => number,
) {
  const amounts: number[] = [];
  for (const row of rows) {
    // A row of totals has no date, and may have other signs.
    const amount = /\d/.test(cellOf(row, date)) ? centsIn(row) : 0;
    if (amount !== 0 && amounts.push(amount) === 200) break;
  }
  return mostly(amounts, (amount) => amount < 0) ? -1 : 1;
}

export interface MoneyReader {
  /** Whether the file's words for the direction agree with the amounts as read (1), or reverse them (-1). */
  types: number;
  read(row: TableRow): Money | SkippedRow;
  /** Whether a row has no amount at all, as against an amount of zero. */
  isMissing(row: TableRow): boolean;
}

/** Reads money as the file writes it, before any flipping. */
export function moneyReader({
  table,
  layout,
  columns,
  isProcessor,
  isTaxAdded,
}: Plan): MoneyReader {
  const { amount, fee, net, tax, refunded, balance, out, in: credit } = columns;
  const { rows } = table;
  const sample = sampleOf(rows, 300);
  const cents = centsReader(table.header, sample, [amount, out, credit, fee, net]);
  const of = (row: TableRow, column?: number) => cents(row, column) ?? 0;
  const inTwoColumns = amount === undefined && (out ?? credit) !== undefined;
  const amountColumns = inTwoColumns ? [out, credit] : [amount ?? net];

  function sumReader(sums: string[]) {
    const alternatives = sums.map((sum) =>
      sum.split(/ (?=[-+] )/).map((term) => ({
        sign: term.startsWith('-') ? -1 : 1,
        column: columnNamed(table, term.replace(/^[-+] /, '')),
      })),
    );
    amountColumns.push(...alternatives.flat().map(({ column }) => column));
    return (row: TableRow) =>
      alternatives
        .map((terms) => sumOf(terms, ({ sign, column }) => sign * of(row, column)))
        .find(Boolean) ?? 0;
  }

  function pairReader() {
    const outSign = usualSign(rows, columns.date, (row) => of(row, out));
    const inSign = usualSign(rows, columns.date, (row) => of(row, credit));
    return (row: TableRow) => inSign * of(row, credit) - outSign * of(row, out);
  }

  const grossOf = layout.amount
    ? sumReader(layout.amount)
    : inTwoColumns
      ? pairReader()
      : (row: TableRow) => of(row, amount);
  const feeOf = layout.fee ? sumReader(layout.fee) : (row: TableRow) => of(row, fee);
  const hasFees = (layout.fee ?? fee) !== undefined;
  const feeSign = hasFees ? -usualSign(rows, columns.date, feeOf) : 0;
  const reversals = marksReader(table, layout.out);

  const isKnown = (layout.processor ?? layout.tool) !== undefined;
  const unsigned = !isKnown && amount !== undefined && rows.every((row) => of(row, amount) >= 0);
  const directionOf = unsigned
    ? directionReader(table, { amount, balance, cents, onlyExplicit: isProcessor })
    : null;
  const stated = isKnown || unsigned ? null : byWord(table, true);

  function read(row: TableRow): Money | SkippedRow {
    for (const column of amountColumns) {
      if (cents(row, column) === null) return unreadable(row.line, 'amount', cellOf(row, column));
    }
    if (cents(row, fee) === null) return unreadable(row.line, 'fee', cellOf(row, fee));

    let fee_cents = feeSign * feeOf(row) + 0;
    let tax_cents = Math.abs(of(row, tax));
    let gross = reversals(row).length % 2 ? 0 - grossOf(row) : grossOf(row);
    if (directionOf && gross !== 0) {
      const direction = directionOf(row);
      if (!direction) return undirected(row.line);
      gross *= direction;
    }

    // Where the file gives the net as well, it shows what the other figures include.
    const left = directionOf && gross < 0 ? -Math.abs(of(row, net)) : of(row, net);
    const taxed = Math.sign(gross) * tax_cents;
    if (isTaxAdded && left === 0) gross += taxed;
    // A tax that is in neither the amount nor the net is the platform's to pass on.
    else if (isTaxAdded && gross + taxed + fee_cents !== left) tax_cents = 0;
    if (left !== 0) {
      if (amount === undefined || left === gross) gross = left - fee_cents;
      else if (Math.abs(left - gross) === Math.abs(fee_cents)) fee_cents = left - gross;
      else if (gross + taxed + fee_cents === left) gross += taxed;
      else if (gross - taxed + fee_cents === left) [gross, tax_cents] = [gross - taxed, 0];
      // Fees may stand in several columns, or in none. But none adds to an unknown report's sale.
      else if (!hasFees && gross !== 0 && (isKnown || gross < 0 || left < gross))
        fee_cents = left - gross;
    }
    if (gross === 0) [gross, fee_cents, tax_cents] = [left || fee_cents, 0, 0];
    return {
      gross_cents: gross,
      fee_cents,
      tax_cents,
      refunded_cents: Math.abs(of(row, refunded)),
      balance_cents: isBlank(cellOf(row, balance)) ? null : cents(row, balance),
      addsUp: left === 0 || amount === undefined ? null : gross + fee_cents === left,
    };
  }

  return {
    read,
    isMissing: (row) => amountColumns.every((at) => isBlank(cellOf(row, at))),
    types: directionOf
      ? 1
      : agreementOf(stated ? sample.map((row) => stated(row) * grossOf(row)) : []),
  };
}
