import { formatDay, formatMoney, invoiceTotals, sumOf, type Invoice } from '../model';
import type { Deposit } from './deposits';
import { balanceOf, type BilledInvoice } from './status';

export const hasSalesTax = (invoice: Invoice) => invoiceTotals(invoice).tax_cents > 0;

export function describePayment(invoice: BilledInvoice, cents: number | null): string {
  const rest = balanceOf(invoice) - (cents ?? Infinity);
  const effect = rest > 0 ? `${formatMoney(rest)} stays open.` : 'Enter less for a part payment.';
  return hasSalesTax(invoice) ? `${effect} Its sales tax is not counted as income.` : effect;
}

export function describeDeposit(
  invoice: BilledInvoice,
  { row, pays_cents, others }: Deposit,
): string {
  const rest = row.amount_cents - pays_cents - sumOf(others, balanceOf);
  return [
    formatDay(row.date),
    pays_cents < balanceOf(invoice) && 'A part payment',
    rest < 0 && `After a ${formatMoney(-rest)} fee`,
    rest > 0 && `${formatMoney(rest)} of it is for something else`,
    others.length > 0 && `Also pays ${others.map(({ number }) => number).join(', ')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
