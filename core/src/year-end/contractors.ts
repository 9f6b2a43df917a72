// Who must be sent a 1099-NEC.
import { totalsBy, type LedgerRow } from '../books';
import { partyOf } from '../books/names';
import {
  byId,
  contractorSchema,
  derivedId,
  formatDollars,
  groupBy,
  live,
  nameKey,
  NO_ROW_YET,
  sumOf,
  yearToDate,
  type Changes,
  type Contractor,
} from '../model';
import { asFiled, form1099DueDate } from '../tax';
import type { YearEndInput } from './input';
import { form1099ThresholdCents } from '../tax/tables';

/** Schedule C's lines for other people's work: contract labor, professional services and repairs. */
const SERVICE_LINES = ['11', '17', '21'];
/** These only move money between banks, and report none of it. */
const BANK_SERVICES = ['Zelle', 'Bill.com', 'Melio', 'Wise'];
/** How a bank words a debit card's purchase, or a payment through a platform that names the seller. */
const INDIRECT =
  /\b(che?c?k ?card|debit.card|card \d{4}|card purchase|pos|purchase authorized|paypal|fiverr)\b/i;

export const CONTRACTOR_KINDS: Record<Contractor['kind'], string> = {
  unincorporated: 'A person, partnership or plain LLC',
  corporation: 'A corporation, or an LLC taxed as one',
  attorney: 'An attorney or law firm',
  abroad: 'A foreigner who works abroad',
};

/** The card company or the platform reports the rest, on a 1099-K. */
function wasPaidDirectly({ line, payment_method, vendor }: LedgerRow): boolean {
  if (
    payment_method === 'card' ||
    line?.account.kind === 'card' ||
    line?.account.kind === 'processor'
  )
    return false;
  const { via } = partyOf(line?.text ?? vendor ?? '');
  return via ? BANK_SERVICES.includes(via) : !(line && INDIRECT.test(`${line.type} ${line.text}`));
}

export interface ContractorYear {
  contractor: Contractor;
  paid_cents: number;
  /** What goes in the form's box 1. */
  direct_cents: number;
  /** Why no form is needed, fit to show. Null if one is. */
  exemption: string | null;
  isSent: boolean;
}

function exemptionOf({ kind }: Contractor, paid: number, direct: number, threshold: number) {
  if (kind === 'corporation' || kind === 'abroad') return CONTRACTOR_KINDS[kind];
  if (direct >= threshold) return null;
  if (direct === 0) return 'Paid by card or platform';
  return `Paid under ${formatDollars(threshold)}${direct < paid ? ' directly' : ''}`;
}

/** Everyone who was paid for work in a year, those who were paid the most first. */
export function formsToSend(input: YearEndInput) {
  const { books, tables, year, on } = asFiled(input);
  const threshold_cents = form1099ThresholdCents(tables, year);
  const [categories, answers] = [byId(books.categories), byId(live(books.contractors))];
  const isService = (id: string) => SERVICE_LINES.includes(categories.get(id)?.schedule_line ?? '');
  const payments = [
    ...totalsBy(books, yearToDate(year, on), (row, id) => isService(id) && row),
  ].flatMap(([row, { expense_cents: cents }]) =>
    row && cents ? { row, cents, name: row.vendor ?? '' } : [],
  );
  const byName = groupBy(payments, ({ name }) =>
    partyOf(name).kind === 'nobody' ? '' : nameKey(name),
  );
  const unnamed = byName.get('')?.filter(({ row }) => wasPaidDirectly(row)) ?? [];
  byName.delete('');

  const all = [...byName]
    .map(([key, own]): ContractorYear => {
      const id = derivedId('contractor', key);
      const contractor =
        answers.get(id) ?? contractorSchema.parse({ ...NO_ROW_YET, id, name: own[0].name });
      const paid_cents = sumOf(own, ({ cents }) => cents);
      const direct_cents = sumOf(own, ({ row, cents }) => (wasPaidDirectly(row) ? cents : 0));
      const exemption = exemptionOf(contractor, paid_cents, direct_cents, threshold_cents);
      return {
        contractor,
        paid_cents,
        direct_cents,
        exemption,
        isSent: contractor.sent_years.includes(year),
      };
    })
    .sort((a, b) => b.paid_cents - a.paid_cents);
  const mostPaid = all.reduce((most, { direct_cents }) => Math.max(most, direct_cents), 0);

  return {
    threshold_cents,
    due_date: form1099DueDate(year),
    all,
    needed: all.filter(({ exemption }) => !exemption),
    /** Direct payments that name nobody, such as checks, if they could belong on someone's form. */
    unnamed: mostPaid + sumOf(unnamed, ({ cents }) => cents) >= threshold_cents ? unnamed : [],
  };
}

export function answerContractor(
  contractor: Contractor,
  year: number,
  { isSent, ...answers }: Partial<Pick<Contractor, 'kind' | 'has_w9'> & { isSent: boolean }>,
): Changes {
  const others = contractor.sent_years.filter((sent) => sent !== year);
  const sent = isSent === undefined ? {} : { sent_years: isSent ? [...others, year] : others };
  return { contractors: [{ ...contractor, ...answers, ...sent }] };
}
