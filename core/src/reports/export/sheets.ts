import type { LedgerBooks, LedgerRow } from '../../books';
import type { CsvCell } from '../../documents';
import {
  isLive,
  isUndone,
  lineCents,
  live,
  plainAmount,
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Row,
  type TableName,
} from '../../model';
import type { TaxTables } from '../../tax/tables';
import { receiptPaths, type FilePaths } from '../archive';

type Values = Record<string, unknown>;

// What only sync needs, and the lists that have sheets of their own.
const LEFT_OUT = new Set(['rev', 'revs', 'deleted_at', 'lines', 'splits', 'record']);

const MORE_COLUMNS: Partial<Record<TableName, string[]>> = {
  profiles: ['trial_started_at', 'pro_active', 'pro_expires_at'],
};

const words = (list: string) => list.trim().split(/\s+/);

/** The sheet of entries holds the ledger's rows, so that it adds up as the app does. */
const ROW_FIELDS = words(`
  id updated_at type category_id amount_cents business_pct date client_id vendor items payment_method
  note receipt_id invoice_id refund reviewed account line_id statement_text created_at
`);
const LINE_FIELDS = words(`
  id import_id account date amount_cents tax_cents text memo customer type label bank_id check_number
  balance_cents pending
`);

/** Every table as rows of cells, by its file's name. `paths` tells where each stored file lies. */
export function sheetsOf(books: LedgerBooks<TableName>, tables: TaxTables, paths: FilePaths) {
  const namesIn = (rows: readonly { id: string; name: string }[]) =>
    new Map(rows.map(({ id, name }) => [id, name]));
  // Beside a reference stands what it refers to, so that each sheet can be read alone.
  const references: Record<
    string,
    [heading: string, names: ReadonlyMap<string, string | undefined>]
  > = {
    category_id: ['category', namesIn(books.categories)],
    account_id: ['account', namesIn(books.accounts)],
    client_id: ['client', namesIn(books.clients)],
    invoice_id: ['invoice', new Map(books.invoices.map(({ id, number }) => [id, number]))],
    receipt_id: ['receipt_file', receiptPaths(books, paths)],
    image_key: ['file', paths],
  };

  function sheet(fields: string[], rows: readonly object[]): CsvCell[][] {
    const columns = fields.flatMap((name) => {
      const [heading, names] = references[name] ?? [];
      const own = {
        heading: name.replace(/_cents$/, ''),
        cell: (row: Values) => cellOf(name, row[name]),
      };
      return names
        ? [own, { heading, cell: (row: Values) => names.get(String(row[name])) }]
        : [own];
    });
    return [
      columns.map(({ heading }) => heading),
      ...rows.map((row) => columns.map(({ cell }) => cell(row as Values))),
    ];
  }

  /** Deleted rows stand apart, so that each sheet adds up as the app does. */
  function tableSheets(table: TableName) {
    const own = Object.keys(TABLE_SCHEMAS[table].shape).filter((name) => !LEFT_OUT.has(name));
    const fields = [...own, ...(MORE_COLUMNS[table] ?? []), 'created_at'];
    const rows: readonly Row[] = books[table];
    const deleted = rows.filter((row) => !isLive(row) && !isUndone(row));
    return {
      [table]: sheet(fields, live(rows)),
      ...(deleted.length > 0 && {
        [`deleted/${table}`]: sheet(
          [...fields, ...(table === 'invoices' ? ['lines'] : []), 'deleted_at'],
          deleted,
        ),
      }),
    };
  }

  const ledgerSheet = (rows: readonly LedgerRow[], ...more: string[]) =>
    sheet(
      [...ROW_FIELDS, ...more],
      rows.map(({ line, entries: [first], ...row }) => ({
        ...first,
        ...row,
        ...(line && { account: line.account.name, line_id: line.id, statement_text: line.text }),
      })),
    );

  return Object.entries({
    ...Object.fromEntries(
      TABLE_NAMES.filter((table) => table !== 'entries').flatMap((table) =>
        Object.entries(tableSheets(table)),
      ),
    ),
    entries: ledgerSheet(books.ledger.rows),
    trash: ledgerSheet(books.ledger.trash, 'splits', 'deleted_at'),
    filed_entries: ledgerSheet(
      [...books.ledger.filed.values()].flatMap(({ rows }) => rows()),
      'splits',
    ),
    statement_lines: sheet(
      LINE_FIELDS,
      [...books.ledger.imports.values()].flat().flatMap(({ row, account, lines }) =>
        lines.map((line) => ({
          ...line,
          import_id: row.id,
          account: account.name,
          amount_cents: line.cents,
        })),
      ),
    ),
    invoice_lines: sheet(
      ['invoice_id', 'description', 'qty', 'unit_price_cents', 'amount_cents'],
      live(books.invoices).flatMap(({ id, lines }) =>
        lines.map((line) => ({
          ...line,
          invoice_id: id,
          unit_price_cents: line.unit_cents,
          amount_cents: lineCents(line),
        })),
      ),
    ),
    entry_splits: sheet(
      ['entry_id', 'category_id', 'amount_cents', 'business_pct'],
      books.ledger.rows.flatMap(({ id, splits }) =>
        (splits ?? []).map((part) => ({ ...part, entry_id: id })),
      ),
    ),
    mileage_rates: sheet(
      ['from', 'cents_per_mile'],
      tables.flatMap((year) => year.mileage_rates),
    ),
  });
}

function cellOf(name: string, value: unknown): CsvCell {
  if (value === null || value === undefined) return null;
  if (typeof value === 'number' && name.endsWith('_cents')) return plainAmount(value);
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}
