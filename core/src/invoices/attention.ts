// What the list and Home say of invoices that need the user.
import { INVOICE_LIMIT_REASON } from '../access';
import { countOf, formatDay, formatMoney, type Client, type Day, type Invoice } from '../model';
import { mailNoticeOf } from './repeat-mail';
import {
  balanceOf,
  describeStanding,
  invoicesByTab,
  owedCents,
  type BilledInvoice,
} from './status';

/** Who is overdue, in one line that names the client who has been for longest. */
export function overdueSummary(
  invoices: readonly BilledInvoice[],
  clients: readonly Client[],
  today: Day,
) {
  const overdue = invoicesByTab(invoices, today).overdue.filter(
    (invoice) => balanceOf(invoice) > 0,
  );
  const [longest] = overdue;
  if (!longest) return undefined;

  const name = clients.find(({ id }) => id === longest.client_id)?.name ?? 'A client';
  const others = new Set(overdue.map(({ client_id }) => client_id)).size - 1;
  const who = others > 0 ? `${name} and ${countOf(others, 'other')} owe` : `${name} owes`;
  const how =
    overdue.length > 1
      ? ` on ${overdue.length} overdue invoices`
      : `, ${describeStanding(longest, today)}`;
  return { overdue, text: `${who} ${formatMoney(owedCents(overdue))}${how}` };
}

/** Why an invoice's next repeat is due, and has not been made. */
export function holdNoticeOf({ next_run }: Invoice, today: Day, invoicesLeft: number) {
  if (!next_run || next_run > today || invoicesLeft > 0) return undefined;
  return {
    title: `The repeat for ${formatDay(next_run)} is waiting`,
    message: INVOICE_LIMIT_REASON,
  };
}

/** The invoices whose repeats have not reached their clients, with one line about the first. */
export function stuckRepeats(invoices: readonly Invoice[], today: Day, invoicesLeft: number) {
  const [first, ...others] = invoices.flatMap((invoice) => {
    const notice = holdNoticeOf(invoice, today, invoicesLeft) ?? mailNoticeOf(invoice);
    return notice ? { invoice, ...notice } : [];
  });
  if (!first) return undefined;
  const more =
    others.length > 0
      ? ` ${countOf(others.length, 'more repeat needs', 'more repeats need')} a look.`
      : '';
  return { first: first.invoice, text: `Invoice ${first.invoice.number}: ${first.title}.${more}` };
}
