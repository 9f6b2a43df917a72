import { field, live, type Invoice } from '../model';

const FIRST_NUMBER = 'INV-0001';

/** The count is a number's last digits, unless those are its year, as in "001-2027" and "001/27". */
const COUNTED = [
  /^(|.*\D)(?!20[1-4]\d\D)(\d{1,15})(\D+20[1-4]\d\D*)$/s,
  /^(|.*\D)(\d{3})(\/[2-4]\d)$/s,
  /^(.*?)(\d{1,15})(\D*)$/s,
];

/** Numbers that differ only in letter case or outer spaces are the same number. */
export const numberKey = (number: string) => number.trim().toLowerCase();

/** "INV-0041/A" is count 41 in the series "INV-#/A". A number with no digits opens a series. */
function partsOf(number: string) {
  const [, prefix = `${number}-`, digits = '1', suffix = ''] =
    COUNTED.find((form) => form.test(number))?.exec(number) ?? [];
  const series = numberKey(`${prefix}#${suffix}`);
  return { prefix, suffix, series, width: digits.length, count: Number(digits) };
}

/** The numbers in use, from which new ones are handed out. */
export class NumberBook {
  private readonly taken = new Set<string>();
  private readonly highest = new Map<string, number>();

  constructor(invoices: readonly Pick<Invoice, 'number' | 'deleted_at'>[]) {
    for (const { number } of live(invoices)) this.take(number);
  }

  has(number: string): boolean {
    return this.taken.has(numberKey(number));
  }

  take(number: string): string {
    const { series, count } = partsOf(number);
    this.highest.set(series, Math.max(count, this.highest.get(series) ?? 0));
    this.taken.add(numberKey(number));
    return number;
  }

  /** Takes the number after the highest one that is written like `model`. */
  takeNextLike(model: string): string {
    const { prefix, suffix, series, width } = partsOf(model);
    const count = (this.highest.get(series) ?? 0) + 1;
    const next = `${prefix}${String(count).padStart(width, '0')}${suffix}`;
    const usable = next.length <= field.TEXT_LIMITS.name && !this.has(next);
    return usable ? this.take(next) : this.takeNextLike(FIRST_NUMBER);
  }
}

const madeAt = (invoice: Invoice) =>
  // The user's own series comes before an imported one, and that before a repeat's.
  `${invoice.imported || invoice.parent_id ? 0 : 1} ${invoice.issue_date} ${invoice.created_at ?? invoice.updated_at}`;

/** The next number in the series of the user's latest invoice. */
export function nextInvoiceNumber(invoices: readonly Invoice[]): string {
  const latest = live(invoices).reduce<Invoice | undefined>(
    (best, invoice) => (best && madeAt(best) > madeAt(invoice) ? best : invoice),
    undefined,
  );
  return new NumberBook(invoices).takeNextLike(latest?.number ?? FIRST_NUMBER);
}
