import type { DateOrder } from '../../tables';
import type { ProcessorName } from '../processors';
import type { AccountKind } from '../reading';
import type { Role } from './column-names';

/** How one known export is read. */
export interface Layout {
  /** Patterns for names that together only this export has. */
  has: string[];
  /** Where its names are common ones, what one of its first rows says too. */
  says?: RegExp;
  processor?: ProcessorName;
  /** A processor's is "processor". */
  kind?: AccountKind;
  /** The bookkeeping tool whose filing the rows carry. */
  tool?: string;
  /** -1 where spending is positive. */
  signs?: 1 | -1;
  /** Month first, unless it is given. */
  dates?: DateOrder;
  /** The names of a role's column, best first, in place of the usual ones. */
  columns?: Partial<Record<Role, string[]>>;
  /** The amount with its sales tax, and the fee, as sums of columns. The first that is not 0 counts. */
  amount?: string[];
  fee?: string[];
  /** The columns that describe a row. The first that is filled counts. */
  text?: string[];
  /** By a column's name, the cells that mark a row as moving no money, as money out, and so on. */
  skip?: Record<string, RegExp>;
  out?: Record<string, RegExp>;
  transfer?: Record<string, RegExp>;
  /** Rows that take back the sales tax that a sale included, since the platform remits it. */
  remitted?: Record<string, RegExp>;
}
