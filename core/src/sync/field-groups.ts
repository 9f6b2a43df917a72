// Which fields move as one when versions are merged, chosen between, undone or restored.
import { BUCKETS, type Row, type TableName } from '../model';
import { differingFields, sameValue } from './version';
import type { SyncRow } from './wire';

export type Fields = readonly string[];

interface FieldRules<Field extends string = string> {
  /** Fields that must agree. With `when`, only between versions that differ in that field. */
  ties?: readonly { fields: readonly Field[]; when?: Field }[];
  /** What the app or the server works out or notes. These are never contested, and never shown. */
  followers?: readonly Field[];
  /** What restoring an earlier version leaves alone, because other rows or jobs depend on it. */
  notRestored?: readonly Field[];
}

const RULES: { [T in TableName]?: FieldRules<keyof Row<T> & string> } = {
  entries: {
    ties: [
      { fields: ['amount_cents', 'splits', 'own_amount'] },
      { fields: ['date', 'own_date'] },
      { fields: ['splits', 'category_id', 'business_pct'], when: 'splits' },
      { fields: ['type', 'refund', 'amount_cents', 'category_id'], when: 'type' },
    ],
    followers: ['import_key', 'kind', 'own_amount', 'own_date', 'converted', 'line'],
    notRestored: ['invoice_id', 'account'],
  },
  invoices: {
    ties: [
      { fields: ['lines', 'tax_pct', 'imported_tax_cents', 'total_cents'] },
      { fields: ['status', 'paid_on', 'paid_at', 'settled_cents', 'status_from_payments'] },
      { fields: ['recurrence', 'repeats_from', 'next_run'] },
      { fields: ['number', 'renumbered_from'] },
    ],
    followers: [
      'total_cents',
      'paid_at',
      'status_from_payments',
      'repeats_from',
      'next_run',
      'renumbered_from',
      'sent_at',
      'pdf_key',
      'email_status',
      'email_problem',
    ],
    notRestored: ['status', 'recurrence', 'auto_send'],
  },
  imports: { followers: ['imported_at', 'file_name'] },
  trips: {
    ties: [{ fields: ['miles', 'round_trip'] }],
    followers: ['rate_cents_used', 'deduction_cents'],
  },
  tax_payments: { ties: [{ fields: ['tax_year', 'quarter'], when: 'tax_year' }] },
  tax_years: { ties: [{ fields: ['state', 'locality'] }] },
  filed_years: { ties: [{ fields: ['filed_on', 'record'] }], followers: ['record'] },
  received_forms: { ties: [{ fields: ['payer', 'client_id', 'account_id'] }] },
  goals: { ties: [{ fields: ['period', 'year', 'month'] }] },
  bucket_plans: { ties: [{ fields: BUCKETS }] },
};

export const fieldRulesOf = (table: TableName): Required<FieldRules> => ({
  ties: [],
  followers: [],
  notRestored: [],
  ...RULES[table],
});

/** The fields in which two versions differ, each with those that move with it. */
export function differingGroups(table: TableName, a: SyncRow, b: SyncRow): Fields[] {
  const differing = differingFields(a, b);
  let groups: Fields[] = differing.map((field) => [field]);
  for (const { fields, when } of fieldRulesOf(table).ties) {
    const tied = groups.filter((group) => overlap(group, fields));
    if (tied.length === 0 || (when && !differing.includes(when))) continue;
    const others = groups.filter((group) => !tied.includes(group));
    groups = [...others, [...new Set([...tied.flat(), ...fields])]];
  }
  return groups;
}

export const overlap = (some: Fields, others: Fields) =>
  some.some((field) => others.includes(field));

export const differIn = (fields: Fields, a: SyncRow, b: SyncRow) =>
  fields.some((field) => !sameValue(field, a[field], b[field]));

/** The fields that a user would say differ between two versions. */
export function editedFields(table: TableName, a: SyncRow, b: SyncRow): string[] {
  const { followers } = fieldRulesOf(table);
  return differingFields(a, b).filter((field) => !followers.includes(field));
}

/** A row with some of its fields as another version has them. */
export const withFields = (row: SyncRow, fields: Fields, source: SyncRow): SyncRow => ({
  ...row,
  ...Object.fromEntries(fields.map((field) => [field, source[field]])),
});
