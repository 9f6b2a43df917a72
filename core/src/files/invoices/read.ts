import { addDays, field, nameKey, type Client, type Day } from '../../model';
import type { SkippedRow } from '../statements';
import {
  FileError,
  findDateOrder,
  isForeign,
  MIN_COLUMNS,
  openTable,
  wordsOf,
  type Table,
  type TableRow,
} from '../tables';
import { cellsOf, RowProblem, type Cells, type InvoiceMapping, type InvoiceTable } from './cells';
import { COLUMN_NAMES, datesIn, guessColumns, missingFields, type InvoiceColumns } from './columns';
import { figuresOf, type Figures, type Rows } from './figures';
import { invoicesOfLedger } from './ledger-export';
import { standingOf, type Standing } from './standing';

export interface FileInvoice extends Figures, Standing {
  line: number;
  number: string | null;
  client: string;
  email: string | null;
  issue_date: Day;
  due_date: Day | null;
  /** A processor's invoices are paid through it, and it reports them in the client's place. */
  paid_via: Client['paid_via'];
}

export function invoiceTableOf({ header, rows }: Table): InvoiceTable {
  if (rows.length === 0) throw new FileError('This file has no rows below its header.');
  if (header) return invoicesOfLedger(header, rows) ?? { header, rows };

  const cells = rows[0]?.cells ?? [];
  if (cells.length < MIN_COLUMNS) {
    throw new FileError('This is not a table of invoices. It needs a client, a date and a total.');
  }
  return { header: cells.map(() => ''), rows };
}

/** Opens a CSV file or a workbook. Throws a `FileError`. */
export const openInvoiceFile = async (bytes: Uint8Array) =>
  invoiceTableOf(await openTable(bytes, COLUMN_NAMES));

export const dateOrderOf = ({ rows }: InvoiceTable, columns: InvoiceColumns) =>
  findDateOrder(datesIn(rows, columns));

export function guessMapping(table: InvoiceTable): InvoiceMapping {
  const columns = guessColumns(table.header, table.rows);
  return { columns, dateOrder: dateOrderOf(table, columns).order };
}

const SUM_ROW = /^(?:grand |sub ?)?totals?(?::| for .*)?$/i;
// Columns that only Stripe's, Square's and PayPal's lists have.
const OF_A_PROCESSOR = /^((finalized|paid) at utc|invoice token|pay ?pal invoice id)$/;
const NOT_AN_INVOICE = /credit|estimate|quote|payment|refund|receipt|\bbill\b|accpay|expense/i;

/** Gathers each invoice's rows. A row that leaves out the client and date continues the one above. */
function groupRows({ header, rows }: InvoiceTable, cells: Cells): Rows[] {
  const groups = new Map<string, [TableRow, ...TableRow[]]>();
  let above: [TableRow, ...TableRow[]] | undefined;

  for (const row of rows) {
    const number = cells.text(row, 'number');
    const client = cells.text(row, 'client');
    const date = cells.text(row, 'issue_date');
    const isSum = row.cells.some((cell) => SUM_ROW.test(cell)) && !/\d/.test(date);
    if (isSum || row.cells.every((cell, at) => cell === header[at])) continue;

    const hasLine = cells.text(row, 'item') || cells.text(row, 'description');
    const continues =
      above && !client && !date && (number ? number === cells.text(above[0], 'number') : hasLine);
    const key = JSON.stringify(number ? [number, nameKey(client), date] : row.line);
    const group = continues ? above : groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
    above = group ?? groups.get(key);
  }
  return [...groups.values()];
}

/** "On receipt", "Net 15", "2/10 net 30" or "30 days". */
function dueByTerms(terms: string, issued: Day): Day | null {
  if (/receipt|immediate|^(due )?now$/i.test(terms)) return issued;
  const [, net, days = net] = /\bnet ?-?(\d{1,3})$|^(?:\D+ )?(\d{1,3}) days$/i.exec(terms) ?? [];
  return days ? addDays(issued, Number(days)) : null;
}

function readInvoice(rows: Rows, cells: Cells, paid_via: Client['paid_via']): FileInvoice {
  const [row] = rows;
  const problem = (reason: string) => new RowProblem(row, reason);
  const type = cells.text(row, 'type');
  const currency = cells.text(row, 'currency');
  if (NOT_AN_INVOICE.test(type) && !/invoice/i.test(type))
    throw problem(`“${type}” is not an invoice.`);
  if (isForeign(currency)) throw problem(`It is in ${currency}, not US dollars.`);

  const address = cells.text(row, 'email');
  const email = address && field.email.safeParse(address).success ? address : null;
  const client = cells.text(row, 'client').replaceAll('\n', ' ') || email;
  // A spreadsheet may save the number 61 as 61.0.
  const number = cells.text(row, 'number').replace(/^(\d+)\.0$/, '$1') || null;
  const issue_date = cells.issueDate(row);
  if (!client) throw problem('It has no client.');
  if (!issue_date) throw problem('It has no issue date.');
  if (Math.max(client.length, number?.length ?? 0) > field.TEXT_LIMITS.name) {
    throw problem(`Its client or number is longer than ${field.TEXT_LIMITS.name} characters.`);
  }

  const figures = figuresOf(rows, cells);
  return {
    line: row.line,
    number,
    client,
    email,
    issue_date,
    due_date:
      cells.dueDate(row) ??
      dueByTerms(cells.text(row, 'due_date') || cells.text(row, 'terms'), issue_date),
    paid_via,
    ...figures,
    ...standingOf(row, figures.total_cents, cells),
  };
}

/** An invoice with an unreadable row is left out whole, since its total would be wrong. */
export function readInvoices(table: InvoiceTable, mapping: InvoiceMapping, timeZone: string) {
  const cells = cellsOf(table, mapping, timeZone);
  const invoices: FileInvoice[] = [];
  const skipped: SkippedRow[] = [];
  const ofProcessor = table.header.some((name) => OF_A_PROCESSOR.test(wordsOf(name)));
  const isMapped = missingFields(mapping.columns).length === 0;

  for (const rows of isMapped ? groupRows(table, cells) : []) {
    try {
      invoices.push(readInvoice(rows, cells, ofProcessor ? 'card_platform' : 'direct'));
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      skipped.push({ line: error.row.line, reason: error.message, unreadable: true });
    }
  }
  return { invoices, skipped };
}
