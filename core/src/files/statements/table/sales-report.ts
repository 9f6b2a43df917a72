// What the figures in an unknown platform's report hold: which are fees, and where the sales tax is.
import { anyCents } from './cells';
import type { Role } from './column-names';
import { sumOf } from '../../../model';
import {
  cellOf,
  mostly,
  sampleOf,
  wordsOf,
  type Columns,
  type Table,
  type TableRow,
} from '../../tables';

/** No sales tax is higher. More than this is income tax that the owner sets aside. */
const HIGHEST_TAX_RATE = 0.14;
const A_FEE = /^(?!total).*\b(fees?|commission)\b/;
const WITH_TAX = /^(?!sub|item|line).*\b(total|paid|charged|collected|received)\b/;
const BEFORE_TAX = /\b(sub ?total|price|sales|(item|line) total|(pre|before) tax)\b/;

const sizeOf = (row: TableRow, column?: number) => Math.abs(anyCents(cellOf(row, column)) ?? 0);

export interface SalesReport {
  /** The names of the columns that add up to the fee, where the net bears that out. */
  fees: string[];
  hasSalesTax: boolean;
  /** Whether the amount proves to be another figure and the tax together. */
  addsUp?: boolean;
  /** Whether the amount includes the sales tax. Missing if the file does not show it. */
  tax_included?: boolean;
}

export function salesReportOf({ header, rows }: Table, columns: Columns<Role>): SalesReport {
  const { net, tax, amount = columns.in ?? net } = columns;
  if ((net ?? tax) === undefined) return { fees: [], hasSalesTax: false };
  const names = (header ?? []).map(wordsOf);
  const sampleWith = (column?: number) =>
    sampleOf(rows.filter((row) => /[1-9]/.test(cellOf(row, column))));

  /** By how much a row's amount, less some fees, is over its net. */
  const gapOf = (row: TableRow, fees: readonly (number | undefined)[]) =>
    sizeOf(row, amount) - sumOf([net, ...fees], (at) => sizeOf(row, at));
  const named = [...names.keys()].filter((at) => at !== amount && A_FEE.test(names[at] ?? ''));
  const makeNet = mostly(sampleWith(net), (row) =>
    [0, sizeOf(row, tax)].includes(Math.abs(gapOf(row, named))),
  );
  const fees = makeNet ? named : [columns.fee];

  const taxed = sampleWith(tax);
  /** Whether another column, or the net before fees, is the amount with its tax (1) or without (-1). */
  const isShown = (sign: number) =>
    mostly(taxed, (row) => gapOf(row, fees) === -sign * sizeOf(row, tax)) ||
    names.some((_name, at) =>
      mostly(taxed, (row) => sizeOf(row, at) === sizeOf(row, amount) + sign * sizeOf(row, tax)),
    );

  function includesTax(): boolean | undefined {
    if (isShown(1)) return false;
    const name = names[amount ?? -1] ?? '';
    if (isShown(-1) || WITH_TAX.test(name)) return true;
    if (BEFORE_TAX.test(name)) return false;
    // What a processor takes its fee from is the whole payment.
    return net === undefined || net === amount ? undefined : true;
  }

  const hasSalesTax = mostly(
    taxed,
    (row) => sizeOf(row, tax) <= sizeOf(row, amount) * HIGHEST_TAX_RATE,
  );
  return {
    fees: makeNet ? named.map((at) => names[at] as string) : [],
    hasSalesTax,
    addsUp: hasSalesTax && isShown(-1),
    tax_included: hasSalesTax ? includesTax() : undefined,
  };
}
