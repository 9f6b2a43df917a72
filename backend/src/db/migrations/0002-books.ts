import type { ColumnDataType, Kysely } from 'kysely';

const TEXT = 'text';
const JSON_TEXT = 'text';
const FLAG = 'integer';
const WHOLE = 'bigint';
const DECIMAL = 'double precision';

const TABLES: Record<string, Record<string, ColumnDataType>> = {
  profiles: {
    business_name: TEXT,
    filing_status: TEXT,
    income_tax_rate: DECIMAL,
    tax_year: WHOLE,
    payment_link: TEXT,
    logo_key: TEXT,
    time_zone: TEXT,
    trial_started_at: TEXT,
    pro_active: FLAG,
    pro_expires_at: TEXT,
  },
  categories: {
    name: TEXT,
    kind: TEXT,
    schedule_line: TEXT,
    deductible_pct: WHOLE,
    archived: FLAG,
    business: FLAG,
    car_cost: FLAG,
  },
  clients: { name: TEXT, email: TEXT, form_expected: FLAG, paid_via: TEXT },
  receipts: { image_key: TEXT, ocr_text: TEXT, parsed_json: JSON_TEXT, confidence: JSON_TEXT },
  invoices: {
    client_id: TEXT,
    number: TEXT,
    status: TEXT,
    issue_date: TEXT,
    due_date: TEXT,
    tax_pct: DECIMAL,
    lines: JSON_TEXT,
    total_cents: WHOLE,
    notes: TEXT,
    sent_at: TEXT,
    pdf_key: TEXT,
    renumbered_from: TEXT,
    paid_at: TEXT,
    paid_on: TEXT,
    income_entry_id: TEXT,
    recurrence: TEXT,
    auto_send: FLAG,
    next_run: TEXT,
    repeats_from: TEXT,
    parent_id: TEXT,
    email_status: TEXT,
    imported: FLAG,
    imported_tax_cents: WHOLE,
    prepaid_cents: WHOLE,
  },
  imports: {
    account: TEXT,
    file_name: TEXT,
    imported_at: TEXT,
    layout: TEXT,
    mapping: JSON_TEXT,
    also_lists: JSON_TEXT,
  },
  entries: {
    type: TEXT,
    category_id: TEXT,
    amount_cents: WHOLE,
    business_pct: DECIMAL,
    date: TEXT,
    client_id: TEXT,
    vendor: TEXT,
    items: TEXT,
    payment_method: TEXT,
    note: TEXT,
    receipt_id: TEXT,
    invoice_id: TEXT,
    refund: FLAG,
    splits: JSON_TEXT,
    reviewed: FLAG,
    account: TEXT,
    import_key: TEXT,
    origin: JSON_TEXT,
  },
  trips: {
    date: TEXT,
    from_label: TEXT,
    to_label: TEXT,
    miles: DECIMAL,
    purpose: TEXT,
    vehicle: TEXT,
    rate_cents_used: DECIMAL,
    deduction_cents: WHOLE,
  },
  tax_payments: { tax_year: WHOLE, quarter: WHOLE, date: TEXT, amount_cents: WHOLE },
  tax_years: {
    year: WHOLE,
    method: TEXT,
    filing_status: TEXT,
    income_tax_rate: DECIMAL,
    car_method: TEXT,
    home_office_sqft: DECIMAL,
    state_rate_pct: DECIMAL,
    wages_cents: WHOLE,
    spouse_wages_cents: WHOLE,
    other_income_cents: WHOLE,
    withholding_cents: WHOLE,
    health_insurance_cents: WHOLE,
    retirement_cents: WHOLE,
    itemized_cents: WHOLE,
    credits_cents: WHOLE,
    prior_year_tax_cents: WHOLE,
    prior_year_agi_cents: WHOLE,
    expected_profit_cents: WHOLE,
    specified_service: FLAG,
  },
  goals: { period: TEXT, amount_cents: WHOLE, year: WHOLE, month: WHOLE },
  bucket_plans: {
    needs_pct: WHOLE,
    wants_pct: WHOLE,
    savings_pct: WHOLE,
    investments_pct: WHOLE,
    taxes_pct: WHOLE,
  },
  rules: { contains: TEXT, category_id: TEXT, business_pct: DECIMAL },
  conflicts: { table: TEXT, row_id: TEXT, lost: JSON_TEXT },
};

const LOOKUPS = [
  ['entries', 'invoice_id'],
  ['invoices', 'parent_id'],
  ['invoices', 'number'],
  ['conflicts', 'row_id'],
] as const;

export async function up({ schema }: Kysely<unknown>) {
  const createUsersTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('user_id', TEXT, (column) =>
        column.notNull().references('users.id').onDelete('cascade'),
      )
      .addColumn('stamp', WHOLE, (column) => column.notNull());

  await createUsersTable('sync_clocks')
    .addColumn('row_count', WHOLE, (column) => column.notNull())
    .addPrimaryKeyConstraint('sync_clocks_pkey', ['user_id'])
    .execute();

  for (const [name, columns] of Object.entries(TABLES)) {
    const table = createUsersTable(name)
      .addColumn('id', TEXT, (column) => column.notNull())
      .addColumn('created_at', TEXT, (column) => column.notNull())
      .addColumn('updated_at', TEXT, (column) => column.notNull())
      .addColumn('deleted_at', TEXT)
      .addColumn('rev', TEXT)
      .addColumn('revs', JSON_TEXT, (column) => column.notNull())
      .addPrimaryKeyConstraint(`${name}_pkey`, ['user_id', 'id']);
    await Object.entries(columns)
      .reduce((built, [column, type]) => built.addColumn(column, type), table)
      .execute();
    await schema.createIndex(`${name}_by_stamp`).on(name).columns(['user_id', 'stamp']).execute();
  }

  for (const [name, column] of LOOKUPS) {
    await schema
      .createIndex(`${name}_by_${column}`)
      .on(name)
      .columns(['user_id', column])
      .where(column, 'is not', null)
      .execute();
  }
}
