// Which way the money goes, where a file says so apart from its amounts' signs.
import { remembering } from '../../../model';
import {
  cellOf,
  mostly,
  sampleOf,
  widthOf,
  wordsOf,
  type Table,
  type TableRow,
} from '../../tables';
import { explicitDirection, usualDirection } from '../type-words';
import { directionOfText, isShop, PAYMENT_TYPE } from '../wording';
import { markOf } from './cells';

/** 1 for money in, -1 for money out, and 0 if the row does not say. */
export type Direction = (row: TableRow) => number;

/** In these columns "credit" and "debit" are kinds of card, and "C" is cleared. */
const OF_SOMETHING_ELSE = /method|funding|\bcard\b|tender|paid|payment type|clear|status|account/;

/** The column whose words give a direction for the most rows, if they do for most. */
export function byWord(table: Table, onlyExplicit: boolean): Direction | null {
  const sample = sampleOf(table.rows, 100);
  const explicitly = remembering(explicitDirection);
  const directionOf = onlyExplicit ? explicitly : remembering(usualDirection);
  const scores = Array.from({ length: widthOf(table) }, (_unused, column) => {
    if (OF_SOMETHING_ELSE.test(wordsOf(table.header?.[column] ?? ''))) return 0;
    const cells = sample.map((row) => cellOf(row, column)).filter((cell) => cell.length < 30);
    const known = cells.map(directionOf).filter(Boolean);
    const explicit = cells.filter(explicitly).length;
    // A sheet of income can say "Sale" or "Design fee" on every row.
    const tellsApart =
      explicit > 0 ||
      cells.some(
        (cell) =>
          PAYMENT_TYPE.test(cell) || (directionOf(cell) > 0 && !/refund|return/i.test(cell)),
      );
    // Payers' names with "Deposit" among them tell nothing of the rows that they leave out.
    const covers = known.includes(-1)
      ? known.length * 2 > sample.length
      : known.length === sample.length;
    return tellsApart && covers ? known.length + explicit : 0;
  });
  const column = scores.indexOf(Math.max(1, ...scores));
  if (column === -1) return null;

  // Beside purchases, a payment is what pays off the card. Beside deposits, it pays a bill.
  const onCard = !sample.some((row) => /deposit/i.test(cellOf(row, column)));
  return (row) => {
    const cell = cellOf(row, column);
    if (onlyExplicit || directionOf(cell)) return directionOf(cell);
    if (PAYMENT_TYPE.test(cell)) return onCard ? 1 : -1;
    return /^interest\.?$/i.test(cell) ? (onCard ? -1 : 1) : directionOfText(row.cells.join(' '));
  };
}

function byMark(rows: readonly TableRow[], amount: number): Direction | null {
  const marks = new Set(rows.map((row) => markOf(cellOf(row, amount))));
  if (!marks.has(1) && !marks.has(-1)) return null;
  return (row) => markOf(cellOf(row, amount)) || (marks.has(1) ? -1 : 1);
}

interface Clues {
  amount: number;
  balance: number | undefined;
  cents: (row: TableRow, column?: number) => number | null;
  /** A processor's "Sale" is money in, so only words such as "Debit" count there. */
  onlyExplicit: boolean;
}

function byBalance(rows: readonly TableRow[], { amount, balance, cents }: Clues): Direction | null {
  if (balance === undefined) return null;
  const stepsFrom = (previous: number) =>
    rows.map((row, index) => {
      const before = rows[index + previous];
      const step = before ? (cents(row, balance) ?? 0) - (cents(before, balance) ?? 0) : 0;
      return Math.abs(step) === cents(row, amount) ? Math.sign(step) : 0;
    });
  const steps = [stepsFrom(-1), stepsFrom(1)].find((signs) => mostly(signs, Boolean));
  if (!steps?.includes(-1)) return null;

  const directions = new Map(rows.map((row, index) => [row, steps[index]]));
  // The oldest row has no balance before it.
  const byText = (text: string) => directionOfText(text) || -Number(isShop(text));
  return (row) => directions.get(row) || byText(row.cells.join(' '));
}

export const directionReader = (table: Table, clues: Clues): Direction | null =>
  byMark(table.rows, clues.amount) ??
  byWord(table, clues.onlyExplicit) ??
  byBalance(table.rows, clues);
