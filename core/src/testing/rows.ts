import { CATEGORY_IDS, DEFAULT_CATEGORIES, withLedger, type LedgerBooks } from '../books';
import {
  filedRowSchema,
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Books,
  type Draft,
  type Row,
  type TableName,
} from '../model';

const NOBODY = '00000000-0000-4000-8000-000000000000';

const NO_FILED_ROWS = Object.fromEntries(
  Object.keys(filedRowSchema.shape).map((name) => [name, { values: [] }]),
);

const SAMPLES: { [T in TableName]?: Partial<Draft<T>> } = {
  profiles: {
    business_name: 'Sample Studio',
    filing_status: 'single',
    income_tax_rate: 22,
    tax_year: 2026,
  },
  categories: { name: 'Sample category', kind: 'expense' },
  clients: { name: 'Sample client' },
  receipts: { image_key: 'sample' },
  invoices: {
    client_id: NOBODY,
    number: '1',
    issue_date: '2026-03-01',
    due_date: '2026-03-31',
  },
  accounts: { name: 'Checking' },
  links: { relation: 'entry', left_id: NOBODY, right_id: NOBODY, same: true },
  entries: {
    type: 'expense',
    amount_cents: 100,
    date: '2026-03-01',
    category_id: CATEGORY_IDS.office,
  },
  trips: { date: '2026-03-01', miles: 10 },
  shifts: { date: '2026-03-01', start_odometer: 41_200 },
  vehicle_years: { year: 2026 },
  tax_payments: { tax_year: 2026, quarter: 1, date: '2026-01-01', amount_cents: 100 },
  tax_years: { year: 2026 },
  goals: { period: 'year', year: 2026, amount_cents: 100 },
  received_forms: { year: 2026, payer: 'Sample client', amount_cents: 100 },
  filed_years: {
    year: 2020,
    filed_on: '2021-04-15',
    record: {
      rows: { count: 0, columns: NO_FILED_ROWS },
      categories: [],
      rules: [],
      clients: [],
      trips: [],
      vehicle_years: [],
      tax_payments: [],
      tax_years: [],
      profile: { filing_status: 'single', income_tax_rate: 22 },
      tables: {},
    },
  },
  contractors: { name: 'Sample contractor' },
  rules: { contains: 'sample', category_id: CATEGORY_IDS.office },
};

let made = 0;

/** A valid row for a test, which names only the fields that it cares about. */
export function makeRow<T extends TableName>(
  table: T,
  fields: Partial<Row<T> | Draft<T>> = {},
): Row<T> {
  const id = `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;
  const row = { id, updated_at: '2026-01-01T00:00:00.000Z', ...SAMPLES[table], ...fields };
  return { ...row, ...TABLE_SCHEMAS[table].parse(row) } as Row<T>;
}

/** Books with a profile, the default categories and the given rows, and their ledger. */
export function makeBooks(rows: Partial<Books> = {}): LedgerBooks<TableName> {
  return withLedger({
    ...Object.fromEntries(TABLE_NAMES.map((table) => [table, []])),
    profiles: [makeRow('profiles')],
    categories: DEFAULT_CATEGORIES.map((category) => makeRow('categories', category)),
    ...rows,
  } as Books);
}
