import { parseAmount, parsePrice } from '../../model';

export type DecimalMark = '.' | ',';

const PLAIN = /^-?\d{1,12}\.\d\d$/;
const DOLLAR_WORDS = /\bUS(?:D|(?=\$))|USD$|^['=]/gi;
const SPACED_THOUSANDS = /(\d)[ '’](?=\d{3}(?!\d))/g;
const COMPUTED = /^[-+]?\d+(?:\.\d+)?e[-+]?\d{1,2}$|^-?\d+\.\d{9,}$/i;

/** A column uses decimal commas if more of its amounts end like "12,50" than like "12.50". */
export function findDecimalMark(
  amounts: readonly string[],
  otherwise: DecimalMark = '.',
): DecimalMark {
  let commasAhead = 0;
  for (const amount of amounts) {
    const mark = /([.,])(?:\d{1,2}|\d{4,})\D*$/.exec(amount)?.[1];
    if (mark) commasAhead += mark === ',' ? 1 : -1;
  }
  if (commasAhead === 0) return otherwise;
  return commasAhead > 0 ? ',' : '.';
}

/** A spreadsheet may write 19.99 as 1.999E+01 or 19.989999999999998. */
function centsOfComputed(text: string): number | null {
  const exact = Number(text) * 100;
  const cents = Math.round(exact) + 0;
  return Number.isSafeInteger(cents) && Math.abs(exact - cents) < 1e-4 ? cents : null;
}

/** A cell's figure as an American would type it. */
function figureIn(cell: string, mark: DecimalMark): string {
  const text = cell
    .normalize('NFKC')
    .replace(DOLLAR_WORDS, '')
    .replace(/(\d)\s*\$/, '$1')
    .replace(/[−–—]/, '-')
    .replace(SPACED_THOUSANDS, '$1')
    .replace(/^\$\s*\(/, '($')
    .trim();
  return mark === ',' ? text.replace(/[.,]/g, (found) => (found === ',' ? '.' : ',')) : text;
}

/** Signed cents, or null for a cell that is blank or is no amount in dollars. */
export function readAmount(cell: string, mark: DecimalMark = '.'): number | null {
  if (mark === '.' && PLAIN.test(cell)) return Number(cell.replace('.', '')) + 0;
  const text = figureIn(cell, mark);
  return COMPUTED.test(text) ? centsOfComputed(text) : parseAmount(text);
}

/** The same for a unit's price, whose cents can have two decimals. */
export function readPrice(cell: string, mark: DecimalMark): number | null {
  const text = figureIn(cell, mark);
  return parsePrice(COMPUTED.test(text) ? Number(text).toFixed(4) : text);
}

/** As `readAmount`, but what a formula or a rate left with four or more decimals is rounded. */
export function roundedAmount(cell: string, mark: DecimalMark = '.'): number | null {
  const cents = readAmount(cell, mark);
  if (cents !== null) return cents;
  const [, head = '', next = '', tail = ''] =
    /^(\D{0,3}\d{1,15}[.,]\d\d)(\d)\d+(\D?)$/.exec(cell) ?? [];
  const cut = readAmount(head + tail, mark);
  return cut === null ? null : cut + Math.sign(cut) * Number(next >= '5');
}
