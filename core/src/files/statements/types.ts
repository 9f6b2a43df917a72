import type { Day, Import, Work } from '../../model';
import type { Columns, ColumnSample } from '../tables';
import type { Role } from './column-names';
import type { SkippedRow } from './reading';

export interface Mapping extends Omit<Import['mapping'], 'columns'> {
  columns: Columns<Role>;
}

/** One movement of money. Amounts are signed: money out is negative. */
export interface StatementRow {
  line: number;
  date: Day;
  /** Before the fee. */
  amount_cents: number;
  fee_cents: number;
  /** What has since been given back, where a report notes that on the sale itself. */
  refunded_cents: number;
  description: string;
  memo: string;
  /** The bank's own word for this kind of row. */
  type: string;
  /** The bank's own category. */
  label: string;
  on_card: boolean;
  /** A card payment, or a move between the owner's accounts. */
  transfer: boolean;
}

export interface Statement {
  rows: StatementRow[];
  skipped: SkippedRow[];
}

/** Why a part of the mapping is a guess. Fit to show. */
export type Doubts = Partial<Record<'date_order' | 'flip_signs', string>>;

export interface StatementFile {
  /** What the user can choose from. OFX names its own fields, and so has none. */
  columns: ColumnSample[];
  /** The same for files with the same columns. */
  layout: string;
  /** The account, if the file names it. */
  account: string | null;
  /** The mapping that the file itself suggests. */
  mapping: Mapping;
  doubts: Doubts;
  read(mapping: Mapping): Work<Statement>;
}
