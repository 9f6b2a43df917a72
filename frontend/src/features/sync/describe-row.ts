import type { Href } from 'expo-router';

import { vehicleName } from '@bookkeeping/core/mileage';
import { formatDay, formatMoney, type Row, type TableName } from '@bookkeeping/core/model';

interface RowDescription {
  title: string;
  /** Where the user edits the row. */
  href?: Href;
}

const DESCRIBERS: { [T in TableName]: (row: Row<T>) => RowDescription } = {
  profiles: () => ({ title: 'Your profile', href: '/settings/profile' }),
  categories: ({ name }) => ({ title: `Category “${name}”`, href: '/settings/categories' }),
  clients: ({ name }) => ({ title: `Client “${name}”`, href: '/clients' }),
  receipts: () => ({ title: 'A scanned receipt' }),
  invoices: ({ id, number }) => ({ title: `Invoice ${number}`, href: `/invoices/${id}` }),
  accounts: ({ name }) => ({ title: `Account “${name}”`, href: '/accounts' }),
  links: ({ left_id }) => ({
    title: 'Whether two records are the same money',
    href: `/entries/${left_id}`,
  }),
  imports: ({ file_name }) => ({ title: `Import of ${file_name}`, href: '/import' }),
  entries: ({ id, type, vendor, amount_cents, date }) => ({
    title: `${vendor || (type === 'income' ? 'Income' : 'Expense')}, ${formatMoney(amount_cents)} on ${formatDay(date)}`,
    href: `/entries/${id}`,
  }),
  trips: ({ id, miles, date }) => ({
    title: `${miles}-mile trip on ${formatDay(date)}`,
    href: `/trips/${id}`,
  }),
  shifts: ({ date }) => ({ title: `Shift on ${formatDay(date)}`, href: '/trips' }),
  vehicle_years: (row) => ({ title: `${vehicleName(row)} in ${row.year}`, href: '/trips' }),
  tax_payments: ({ amount_cents, date }) => ({
    title: `Tax payment, ${formatMoney(amount_cents)} on ${formatDay(date)}`,
    href: '/taxes',
  }),
  tax_years: ({ year }) => ({ title: `Tax settings for ${year}`, href: '/taxes' }),
  goals: ({ period, year }) => ({
    title: `${period === 'year' ? 'Yearly' : 'Monthly'} goal for ${year}`,
    href: '/planner',
  }),
  bucket_plans: () => ({ title: 'Your buckets', href: '/planner' }),
  rules: ({ contains }) => ({ title: `Rule for “${contains}”`, href: '/settings/rules' }),
  received_forms: ({ kind, payer, year }) => ({
    title: `${kind} from ${payer}`,
    href: `/finish/received?year=${year}`,
  }),
  contractors: ({ name }) => ({ title: `Contractor “${name}”`, href: '/finish/to-send' }),
  filed_years: ({ year }) => ({ title: `${year} as it was filed`, href: `/finish?year=${year}` }),
  conflicts: () => ({ title: 'A choice between two versions' }),
};

export const describeRow = <T extends TableName>(table: T, row: Row<T>) => DESCRIBERS[table](row);
