import { convertEntry, convertImport, convertInvoice } from './format-1';
import type { Row, TableName } from '../../model';

/** Rewrites a row whose meaning has changed. A field that is merely new needs only its default. */
export interface Conversion<T extends TableName> {
  /** The one field that tells an old row, so that a whole page is judged by one column. */
  telltale: string;
  /** Gets undefined for a field that the row lacks. The database gives null if null is allowed. */
  isOld(value: unknown): boolean;
  /**
   * Gets the row with today's defaults and all of its old fields. It uses nothing but the row, so
   * that the server and every device agree, and what it gives is no longer old.
   */
  convert(row: Row<T> & Record<string, unknown>): Row<T>;
}

const isMissing = (value: unknown) => value === undefined;

/** For each table, oldest first. */
export const CONVERSIONS: { [T in TableName]?: readonly Conversion<T>[] } = {
  entries: [{ telltale: 'kind', isOld: isMissing, convert: convertEntry }],
  imports: [{ telltale: 'account_id', isOld: isMissing, convert: convertImport }],
  invoices: [
    { telltale: 'income_entry_id', isOld: (id) => !isMissing(id), convert: convertInvoice },
  ],
};
