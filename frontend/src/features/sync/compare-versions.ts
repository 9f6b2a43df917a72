import { formatLocalDay } from '@/services/clock';
import {
  field as rules,
  FILING_STATUS_LABELS,
  formatDay,
  formatMoney,
  PAYMENT_METHOD_LABELS,
} from '@bookkeeping/core/model';
import { differences, fieldLabel, type BooksStore } from '@bookkeeping/core/sync';

type Names = Pick<BooksStore, 'find'>;

export interface ComparedField {
  label: string;
  current: string;
  lost: string;
  differs: boolean;
}

/** Shown even where the versions agree, so that the user can tell which row this is. */
const IDENTIFYING = [
  ...['name', 'business_name', 'number', 'vendor', 'client_id', 'purpose', 'year'],
  ...['date', 'amount_cents', 'total_cents', 'miles', 'category_id'],
];

/** The app's own notes on a row. They go with the version that is kept, and mean little to read. */
const INTERNAL = ['origin', 'paid_at', 'income_entry_id', 'pdf_key', 'repeats_from'];

const CHOICE_LABELS: Record<string, Record<string, string> | undefined> = {
  filing_status: FILING_STATUS_LABELS,
  payment_method: PAYMENT_METHOD_LABELS,
};

const CHOICES = [
  'type',
  'kind',
  'status',
  'recurrence',
  'paid_via',
  'period',
  'method',
  'car_method',
];

function showText(field: string, text: string, names: Names): string {
  if (field === 'category_id') return names.find('categories', text)?.name ?? 'Unknown';
  if (field === 'client_id') return names.find('clients', text)?.name ?? 'Unknown';
  if (/_(id|key)$/.test(field)) return 'Attached';
  if (field.endsWith('_at')) return formatLocalDay(text);
  if (CHOICES.includes(field)) return fieldLabel(text);
  if (rules.day.safeParse(text).success) return formatDay(text);
  return CHOICE_LABELS[field]?.[text] ?? text;
}

/** Any field of any table, in the words that the rest of the app uses. */
function show(field: string, value: unknown, names: Names): string {
  if (field === 'deleted_at' || typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value === null || value === undefined || value === '') return 'None';
  if (typeof value === 'string') return showText(field, value, names);
  if (typeof value === 'number') {
    if (field.endsWith('_cents')) return formatMoney(value);
    return /_(pct|rate)$/.test(field) ? `${value}%` : String(value);
  }
  if (Array.isArray(value))
    return value.map((item) => show(field, item, names)).join('\n') || 'None';
  return Object.entries(value)
    .filter(([name]) => name !== 'id')
    .map(([name, part]) => show(name, part, names))
    .join(' · ');
}

export function shownDifferences(current: object, lost: object) {
  const all = differences(current, lost);
  const telling = all.filter(({ field }) => !INTERNAL.includes(field));
  return telling.length > 0 ? telling : all;
}

export function compareVersions(current: object, lost: object, names: Names): ComparedField[] {
  const different = shownDifferences(current, lost);
  const same = IDENTIFYING.filter(
    (field) => Reflect.get(current, field) && !different.some((other) => other.field === field),
  );
  return [
    ...different.map(({ field, label, ...values }) => {
      const [one, other] = [show(field, values.current, names), show(field, values.lost, names)];
      return {
        label,
        current: one,
        lost: other === one ? `${other} (another)` : other,
        differs: true,
      };
    }),
    ...same.map((field) => {
      const text = show(field, Reflect.get(current, field), names);
      return { label: fieldLabel(field), current: text, lost: text, differs: false };
    }),
  ];
}
