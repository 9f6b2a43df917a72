// Any field of any table, in the words that the rest of the app uses.
import { formatLocalDay } from '@/services/clock';
import {
  field as rules,
  fieldLabel,
  FILING_STATUS_LABELS,
  formatDay,
  formatMoney,
  PAYMENT_METHOD_LABELS,
  STATE_NAMES,
  type InvoiceLine,
} from '@bookkeeping/core/model';
import type { BooksStore } from '@bookkeeping/core/sync';

type Names = Pick<BooksStore, 'find'>;

const MOST_ITEMS = 20;

/** For the fields whose own names do not read well. */
const LABELS: Record<string, string | undefined> = {
  deleted_at: 'Deleted',
  business_pct: 'Business share',
  splits: 'Split',
  reviewed: 'Filed',
  same: 'The same money',
  lines: 'Items',
  tax_pct: 'Sales tax',
  po_number: 'PO number',
  recurrence: 'Repeats',
  auto_send: 'Email each repeat',
  authority: 'Paid to',
  from_label: 'From',
  to_label: 'To',
  form_expected: 'Expect a 1099',
  schedule_line: 'Schedule C line',
  home_office_sqft: 'Home office, in square feet',
  spouse_wages_cents: 'Spouse’s wages',
  spouse_age: 'Spouse’s age',
  spouse_net_profit_cents: 'Spouse’s business profit',
  home_sqft: 'Whole home, in square feet',
  hsa_cents: 'HSA contributions',
  hsa_coverage: 'HSA coverage',
  employer_plan_months: 'Months with an employer’s health plan',
  job_deferrals_cents: 'Retirement contributions at a job',
  state_local_tax_cents: 'State and local taxes',
  prior_year_state_tax_cents: 'Last year’s state tax',
  itemized_cents: 'Itemized deductions',
  prior_year_tax_cents: 'Last year’s tax',
  prior_year_agi_cents: 'Last year’s adjusted gross income',
  ocr_text: 'Text on the receipt',
  parsed_json: 'What the scan read',
};

export const labelOf = (field: string) => LABELS[field] ?? fieldLabel(field).replace(/ %$/, '');

const CHOICE_LABELS: Record<string, Record<string, string> | undefined> = {
  filing_status: FILING_STATUS_LABELS,
  payment_method: PAYMENT_METHOD_LABELS,
  state: STATE_NAMES,
  authority: { ...STATE_NAMES, federal: 'IRS' },
};

const CHOICES =
  /^(type|kind|status|recurrence|paid_via|period|use|locality|(.*_)?(method|plan|coverage))$/;

function showText(field: string, text: string, names: Names): string | undefined {
  if (field === 'category_id') return names.find('categories', text)?.name;
  if (field === 'client_id') return names.find('clients', text)?.name;
  if (field === 'invoice_id') return names.find('invoices', text)?.number;
  if (/_(id|key)$/.test(field)) return 'Attached';
  if (field.endsWith('_at')) return formatLocalDay(text);
  if (CHOICES.test(field) || CHOICE_LABELS[field]) {
    return CHOICE_LABELS[field]?.[text] ?? fieldLabel(text);
  }
  return rules.day.safeParse(text).success ? formatDay(text) : text;
}

function showItems(field: string, items: unknown[], names: Names): string {
  const shown = items.slice(0, MOST_ITEMS).map((item) => showValue(field, item, names));
  if (items.length > MOST_ITEMS) shown.push(`and ${items.length - MOST_ITEMS} more`);
  return shown.join('\n') || 'None';
}

export function showValue(field: string, value: unknown, names: Names): string {
  if (field === 'deleted_at' || typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value === null || value === undefined || value === '') return 'None';
  if (typeof value === 'string') return showText(field, value, names) ?? 'Unknown';
  if (typeof value === 'number') {
    if (field.endsWith('_cents')) return formatMoney(value);
    return /_(pct|rate)$/.test(field) ? `${value}%` : String(value);
  }
  if (Array.isArray(value)) return showItems(field, value, names);
  const { description, qty, unit_cents } = value as Partial<InvoiceLine>;
  if (qty && unit_cents) return `${description}: ${qty} × ${formatMoney(unit_cents)}`;
  return Object.entries(value)
    .filter(([name]) => name !== 'id')
    .map(([name, part]) => showValue(name, part, names))
    .join(' · ');
}

/** The file that a value stands for, which says more than any words about it. */
export function fileKeyOf(field: string, value: unknown, names: Names): string | undefined {
  if (typeof value !== 'string') return undefined;
  if (field === 'receipt_id') return names.find('receipts', value)?.image_key;
  return field === 'logo_key' || field === 'image_key' ? value : undefined;
}

/** When a version was saved, and where, if that is known. */
export function whenAndWhere(
  { updated_at, device }: { updated_at: string; device?: unknown },
  separator = ' · ',
) {
  const time = new Date(updated_at).toLocaleTimeString('en-US', {
    hour: 'numeric',
    minute: '2-digit',
  });
  return [`${formatLocalDay(updated_at)}, ${time}`, device].filter(Boolean).join(separator);
}
