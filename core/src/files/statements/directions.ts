// Which way the money goes, in a file whose amounts have no sign.
import { cellOf, mostly, sampleOf, wordsOf, type TableRow } from '../tables';
import { markOf } from './cells';
import { MONEY_IN, MONEY_OUT, PAYMENT_TYPE } from './wording';

/** 1 for money in, -1 for money out, and 0 if the row does not say. */
type Direction = (row: TableRow) => number;

const EXPLICIT_IN = /^(credit|cr|c|crdt|in|income|inflow|incoming|money in)$/;
const EXPLICIT_OUT = /^(debit|dr|db|d|dbit|out|expense|outflow|outgoing|money out)$/;
const KIND_IN =
  /^(\w+ )?(credit|deposit|dep|refund|return|dividend|receive|received|reward)( \w+)?$/;
const KIND_OUT =
  /^(\w+ ){0,2}(debit|withdrawal|purchase|sale|charge|fee|check|pos|atm|spend|sent|bill pay)( \w+)?$/;

/** What a bank's word for a kind of row says about its direction. */
export function directionOfWord(cell: string, onlyExplicit = false): number {
  const word = wordsOf(cell);
  if (EXPLICIT_IN.test(word)) return 1;
  if (EXPLICIT_OUT.test(word)) return -1;
  if (onlyExplicit) return 0;
  return KIND_IN.test(word) ? 1 : KIND_OUT.test(word) ? -1 : 0;
}

/** The column whose words give a direction for the most rows, if they do for most. */
function byWord(rows: readonly TableRow[], onlyExplicit: boolean): Direction | null {
  const sample = sampleOf(rows, 200);
  const width = Math.max(0, ...sample.map(({ cells }) => cells.length));
  const scores = Array.from({ length: width }, (_unused, column) => {
    const cells = sample.map((row) => cellOf(row, column));
    const known = cells.map((cell) => directionOfWord(cell, onlyExplicit)).filter(Boolean);
    const explicit = cells.filter((cell) => directionOfWord(cell, true)).length;
    // A sheet of income can say "Sale" or "Design fee" on every row.
    const tellsApart =
      explicit > 0 || known.includes(1) || cells.some((cell) => PAYMENT_TYPE.test(cell));
    return tellsApart && known.length * 2 > sample.length ? known.length + explicit : 0;
  });
  const column = scores.indexOf(Math.max(1, ...scores));
  if (column === -1) return null;

  // Beside purchases, a payment is what pays off the card. Beside deposits, it pays a bill.
  const onCard = !sample.some((row) => /deposit/i.test(cellOf(row, column)));
  return (row) => {
    const cell = cellOf(row, column);
    if (PAYMENT_TYPE.test(cell)) return onCard ? 1 : -1;
    if (/^interest\.?$/i.test(cell)) return onCard ? -1 : 1;
    return directionOfWord(cell, onlyExplicit);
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
  const byText = (text: string) => Number(MONEY_IN.test(text)) - Number(MONEY_OUT.test(text));
  return (row) => directions.get(row) || byText(row.cells.join(' '));
}

export const directionReader = (rows: readonly TableRow[], clues: Clues): Direction | null =>
  byMark(rows, clues.amount) ?? byWord(rows, clues.onlyExplicit) ?? byBalance(rows, clues);
