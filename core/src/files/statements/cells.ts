import { decodeHTMLStrict } from 'entities';

import { cellOf, readAmount, type DecimalMark, type TableRow } from '../tables';

const NOTHING = /^(-{1,3}|[–—*]|\$ ?-|n\/a|null|none|unknown|no description)?$/i;
const MARKED = /^(.*\d\)?) ?(CR|DR|DB)\.?$/i;

/** Exports fill empty cells in many ways. */
export const isBlank = (cell: string) => NOTHING.test(cell);

const oneLine = (gap: string) => (/[\0\n]/.test(gap) ? ' ' : gap);

/** A cell's text on one line. Some banks leave HTML entities in it. */
export function textOf(row: TableRow, column: number | undefined): string {
  const cell = cellOf(row, column);
  if (isBlank(cell)) return '';
  return (cell.includes('&') ? decodeHTMLStrict(cell) : cell).replace(/[\s\0]+/g, oneLine);
}

/** Signed cents: 0 for a blank cell, and null for one that is no amount. */
export function centsOf(cell: string, mark: DecimalMark): number | null {
  const cents = readAmount(cell, mark);
  if (cents !== null) return cents;
  return isBlank(cell) ? 0 : readAmount(MARKED.exec(cell)?.[1] ?? cell.replace(/^--/, ''), mark);
}

/** 1 for an amount that is marked as a credit, -1 for a debit, and 0 for one with no mark. */
export function markOf(cell: string): number {
  const mark = MARKED.exec(cell)?.[2];
  return mark ? (/^c/i.test(mark) ? 1 : -1) : 0;
}
