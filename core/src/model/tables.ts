import type * as z from 'zod';

import { accountSchema } from './rows/account';
import { bucketPlanSchema } from './rows/bucket-plan';
import { categorySchema } from './rows/category';
import { clientSchema } from './rows/client';
import { conflictSchema } from './rows/conflict';
import { entrySchema } from './rows/entry';
import { filedYearSchema } from './rows/filed-year';
import { contractorSchema, receivedFormSchema } from './rows/form-1099';
import { goalSchema } from './rows/goal';
import { importSchema } from './rows/import';
import { invoiceSchema } from './rows/invoice';
import { linkSchema } from './rows/link';
import { profileSchema, type Profile } from './rows/profile';
import { receiptSchema } from './rows/receipt';
import type { RowOf } from './rows/row';
import { ruleSchema } from './rows/rule';
import { shiftSchema } from './rows/shift';
import { taxPaymentSchema } from './rows/tax-payment';
import { taxYearSchema } from './rows/tax-year';
import { tripSchema } from './rows/trip';
import { vehicleYearSchema } from './rows/vehicle-year';

/** Every table that syncs. A table comes after those that its rows point to. */
export const TABLE_SCHEMAS = {
  profiles: profileSchema,
  categories: categorySchema,
  clients: clientSchema,
  receipts: receiptSchema,
  invoices: invoiceSchema,
  accounts: accountSchema,
  imports: importSchema,
  entries: entrySchema,
  trips: tripSchema,
  shifts: shiftSchema,
  vehicle_years: vehicleYearSchema,
  tax_payments: taxPaymentSchema,
  links: linkSchema,
  tax_years: taxYearSchema,
  goals: goalSchema,
  bucket_plans: bucketPlanSchema,
  rules: ruleSchema,
  received_forms: receivedFormSchema,
  contractors: contractorSchema,
  filed_years: filedYearSchema,
  conflicts: conflictSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

type Rows = {
  [T in TableName]: T extends 'profiles' ? Profile : RowOf<(typeof TABLE_SCHEMAS)[T]>;
};
export type Row<T extends TableName = TableName> = Rows[T];

/** Some tables of one user's books. Deleted rows are included: pass a table through `live`. */
export type Books<T extends TableName = TableName> = { readonly [Name in T]: readonly Row<Name>[] };

/**
 * A row to save. An edit spreads the row as it was opened, `{ ...opened, note }`, so it carries the
 * `rev` that it was made against. A `create_only` row never replaces one that exists.
 */
export type Draft<T extends TableName> = Omit<z.input<(typeof TABLE_SCHEMAS)[T]>, 'updated_at'> & {
  create_only?: boolean;
};

/** Rows that are saved together or not at all. Rules return these, and never save by themselves. */
export type Changes = { [T in TableName]?: readonly Draft<T>[] };

export const isLive = (row: { deleted_at?: string | null }) => !row.deleted_at;

export const live = <R extends { deleted_at?: string | null }>(rows: readonly R[]): R[] =>
  rows.filter(isLive);

export const byId = <R extends { id: string }>(rows: readonly R[]): Map<string, R> =>
  new Map(rows.map((row) => [row.id, row]));

/** As `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

export function combineChanges(...all: Changes[]): Changes {
  const tables = TABLE_NAMES.filter((table) => all.some((changes) => changes[table]?.length));
  return Object.fromEntries(
    tables.map((table) => [table, all.flatMap<unknown>((changes) => changes[table] ?? [])]),
  );
}
