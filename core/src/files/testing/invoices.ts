import { COLUMN_NAMES } from '../invoices/columns';
import { invoiceTableOf } from '../invoices/read';
import { textOfFile } from '../tables';
import { readTable } from './files';

/** Opens a text file of invoices, which needs no waiting. */
export const openInvoiceText = (bytes) =>
  invoiceTableOf(readTable(textOfFile(bytes), COLUMN_NAMES));
