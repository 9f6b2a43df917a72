// How a table's rows give their amounts: signed, in two columns, or with a word for the direction.
import { cellOf, findDecimalMark, mostly, sampleOf, valuesOf, type TableRow } from '../tables';
import { centsOf, isBlank } from './cells';
import { directionReader } from './directions';
import { leftOut, unreadable } from './outcome';
import { isProcessor } from './processors';
import type { SkippedRow } from './reading';
import type { Mapping, StatementRow } from './types';

export type Money = Pick<StatementRow, 'amount_cents' | 'fee_cents' | 'refunded_cents'>;

type Cents = (row: TableRow, column?: number) => number | null;

/** A column that does not show its decimal mark has the one of the others. */
function centsReader(rows: readonly TableRow[], columns: (number | undefined)[]): Cents {
  const common = findDecimalMark(valuesOf(rows, ...columns));
  const marks = new Map(columns.map((at) => [at, findDecimalMark(valuesOf(rows, at), common)]));
  return (row, at) => (at === undefined ? 0 : centsOf(cellOf(row, at), marks.get(at) ?? common));
}

/** The sign that most of a column's amounts have. One with the other sign reverses a row. */
function usualSign(rows: readonly TableRow[], column: number | undefined, cents: Cents) {
  const amounts = rows.map((row) => cents(row, column) ?? 0).filter(Boolean);
  return mostly(amounts, (amount) => amount < 0) ? -1 : 1;
}

export interface MoneyReader {
  /** False where the file itself says which way each row's money goes. */
  reliesOnSigns: boolean;
  read(row: TableRow): Money | SkippedRow;
  /** Whether a row has no amount at all, as against an amount of zero. */
  isMissing(row: TableRow): boolean;
}

/** Reads money as the file writes it, before any flipping. */
export function moneyReader(rows: readonly TableRow[], { columns, source }: Mapping): MoneyReader {
  const { amount, fee, net, refunded, out, in: credit } = columns;
  const sample = sampleOf(rows, 5000);
  const cents = centsReader(sample, [amount, out, credit, fee, net]);
  const outSign = usualSign(sample, out, cents);
  const inSign = usualSign(sample, credit, cents);
  const feeSign = -usualSign(sample, fee, cents);
  const inTwoColumns = amount === undefined && (out ?? credit) !== undefined;
  const amountColumns = inTwoColumns ? [out, credit] : [amount ?? net];

  const unsigned = amount !== undefined && rows.every((row) => (cents(row, amount) ?? 0) >= 0);
  const directionOf = unsigned
    ? directionReader(rows, {
        amount,
        balance: columns.balance,
        cents,
        onlyExplicit: isProcessor(source),
      })
    : null;

  function read(row: TableRow): Money | SkippedRow {
    for (const column of amountColumns) {
      if (cents(row, column) === null) return unreadable(row.line, 'amount', cellOf(row, column));
    }
    const writtenFee = cents(row, fee);
    if (writtenFee === null) return unreadable(row.line, 'fee', cellOf(row, fee));

    const of = (column?: number) => cents(row, column) ?? 0;
    let fee_cents = feeSign * writtenFee + 0;
    let gross = inTwoColumns ? inSign * of(credit) - outSign * of(out) : of(amount);
    if (directionOf && gross !== 0) {
      const direction = directionOf(row);
      if (!direction) return leftOut(row.line, 'Nothing says whether this is money in or out');
      gross *= direction;
    }

    // Where the file gives the net as well, the three figures must agree.
    if (cellOf(row, net) && of(net) !== 0) {
      if (amount === undefined || of(net) === gross) gross = of(net) - fee_cents;
      else if (Math.abs(of(net) - gross) === Math.abs(fee_cents)) fee_cents = of(net) - gross;
      // Fees may stand in several columns, or in none.
      else if (fee === undefined && gross !== 0) fee_cents = of(net) - gross;
    }
    if (gross !== 0) {
      return { amount_cents: gross, fee_cents, refunded_cents: Math.abs(of(refunded)) };
    }
    return { amount_cents: of(net) || fee_cents, fee_cents: 0, refunded_cents: 0 };
  }

  const isMissing = (row: TableRow) => amountColumns.every((at) => isBlank(cellOf(row, at)));
  return { read, isMissing, reliesOnSigns: !inTwoColumns && !directionOf };
}
