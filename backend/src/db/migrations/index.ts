import type { Migration } from 'kysely';

import * as accounts from './0001-accounts';
import * as books from './0002-books';
import * as importKeys from './0003-import-keys';
import * as history from './0004-history';
import * as bounds from './0005-bounds';
import * as household from './0006-household';
import * as ledger from './0008-ledger';
import * as driving from './0009-driving';
import * as yearEnd from './0011-year-end';
import * as invoiceDetails from './0012-invoice-details';
import { addColumns, JSON_TEXT, TEXT, type Columns } from './synced-tables';

const newColumns = (table: string, columns: Columns): Migration => ({
  up: (db) => addColumns(db, table, columns),
});

/** Run in the order of their names. One that has been released never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-books': books,
  '0003-import-keys': importKeys,
  '0004-history': history,
  '0005-bounds': bounds,
  '0006-household': household,
  '0007-payment-authority': newColumns('tax_payments', { authority: TEXT }),
  '0008-ledger': ledger,
  '0009-driving': driving,
  '0010-client-aliases': newColumns('clients', { aliases: JSON_TEXT }),
  '0011-year-end': yearEnd,
  '0012-invoice-details': invoiceDetails,
};
