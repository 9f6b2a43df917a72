import { decodeHTMLStrict } from 'entities';

import { cellOf, readAmount, roundedAmount, type DecimalMark, type TableRow } from '../../tables';

const NOTHING = /^(-{1,3}|[–—*]|\$ ?-|n\/a|null|none|unknown|no description)$/i;
const NEEDS_MENDING = /[&\n']/;
const GUARDED_FORMULA = /^'(?=[-=+@])/;
const MARKED = /^(.*\d\)?) ?(CR|DR|DB)\.?$/i;

/** Exports fill empty cells in many ways. */
export const isBlank = (cell: string) => cell === '' || NOTHING.test(cell);

const oneLine = (gap: string) => (/[\0\n]/.test(gap) ? ' ' : gap);

/** A cell's text on one line. Some banks leave HTML entities in it. */
export function textOf(row: TableRow, column: number | undefined): string {
  const cell = cellOf(row, column);
  if (isBlank(cell)) return '';
  if (!NEEDS_MENDING.test(cell)) return cell;
  return decodeHTMLStrict(cell)
    .replace(/[\s\0]+/g, oneLine)
    .replace(GUARDED_FORMULA, '');
}

/** Signed cents: 0 for a blank cell, and null for one that is no amount. */
export function centsOf(cell: string, mark: DecimalMark): number | null {
  if (cell === '') return 0;
  const cents = roundedAmount(cell, mark);
  if (cents !== null) return cents;
  return isBlank(cell) ? 0 : readAmount(MARKED.exec(cell)?.[1] ?? cell.replace(/^--/, ''), mark);
}

export const anyCents = (cell: string) => centsOf(cell, '.') ?? centsOf(cell, ',');

/** 1 for an amount that is marked as a credit, -1 for a debit, and 0 for one with no mark. */
export function markOf(cell: string): number {
  const mark = MARKED.exec(cell)?.[2];
  return mark ? (/^c/i.test(mark) ? 1 : -1) : 0;
}
