// How a table's rows give their amounts: signed, in two columns, or with a word for the direction.
import { cellOf, findDecimalMark, valuesOf, type DecimalMark, type TableRow } from '../table';
import { centsOf, mostly, sampleOf } from './cells';
import { directionReader } from './directions';
import { leftOut, unreadable } from './outcome';
import { isProcessor } from './processors';
import type { Mapping, SkippedRow, StatementRow } from './types';

export type Money = Pick<StatementRow, 'amount_cents' | 'fee_cents' | 'refunded_cents'>;

/** The sign that most of a column's amounts have. One with the other sign reverses a row. */
function usualSign(rows: readonly TableRow[], column: number | undefined, mark: DecimalMark) {
  const amounts = valuesOf(rows, column).map((cell) => centsOf(cell, mark) ?? 0);
  return mostly(amounts.filter(Boolean), (cents) => cents < 0) ? -1 : 1;
}

export interface MoneyReader {
  /** False where the file itself says which way each row's money goes. */
  reliesOnSigns: boolean;
  read(row: TableRow): Money | SkippedRow;
}

/** Reads money as the file writes it, before any flipping. */
export function moneyReader(rows: readonly TableRow[], { columns, source }: Mapping): MoneyReader {
  const { amount, fee, net, refunded, out, in: credit } = columns;
  const mark = findDecimalMark(valuesOf(rows, amount, out, credit, fee, net));
  const cents = (row: TableRow, column?: number) => centsOf(cellOf(row, column), mark);
  const sample = sampleOf(rows);
  const outSign = usualSign(rows, out, mark);
  const inSign = usualSign(rows, credit, mark);
  const feeSign = -usualSign(sample, fee, mark);
  const inTwoColumns = amount === undefined && (out ?? credit) !== undefined;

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
    for (const column of inTwoColumns ? [out, credit] : [amount ?? net]) {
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
    }
    if (gross !== 0) {
      return { amount_cents: gross, fee_cents, refunded_cents: Math.abs(of(refunded)) };
    }
    return { amount_cents: of(net) || fee_cents, fee_cents: 0, refunded_cents: 0 };
  }

  return { read, reliesOnSigns: !inTwoColumns && !directionOf };
}
