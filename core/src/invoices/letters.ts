// What is written to a client about an invoice.
import {
  countOf,
  daysBetween,
  formatDay,
  formatMoney,
  type Day,
  type Invoice,
  type Profile,
} from '../model';
import type { InvoiceDocument } from './document';
import { balanceOf, isPartPaid, paidSoFar } from './status';

export interface Letter {
  subject: string;
  text: string;
}

const paragraphs = (...all: (string | null | false)[]) => all.filter(Boolean).join('\n\n');

const reference = ({ number, po_number }: Invoice) =>
  `invoice ${number}${po_number ? ` (purchase order ${po_number})` : ''}`;

const waysToPay = ({ payment_link, payment_instructions }: Profile) =>
  paragraphs(payment_link && `Pay online: ${payment_link}`, payment_instructions);

/** The mail that carries a repeat. */
export function invoiceMail({ invoice, profile }: InvoiceDocument): Letter {
  const sender = profile.business_name;
  return {
    subject: `Invoice ${invoice.number} from ${sender}`,
    text: paragraphs(
      `${sender} sent you ${reference(invoice)} for ${formatMoney(balanceOf(invoice))}, due ${formatDay(invoice.due_date)}.`,
      waysToPay(profile),
      invoice.notes,
    ),
  };
}

/** For an overdue invoice. */
export function reminderLetter({ invoice, client, profile }: InvoiceDocument, today: Day): Letter {
  const balance = balanceOf(invoice);
  const name = client?.contact ?? client?.name;
  const lateness = countOf(daysBetween(invoice.due_date, today), 'day');
  const thanks = isPartPaid(invoice)
    ? `Thank you for the ${formatMoney(paidSoFar(invoice))} paid so far. `
    : '';
  return {
    subject: `Reminder: invoice ${invoice.number} from ${profile.business_name}`,
    text: paragraphs(
      name ? `Hello ${name},` : 'Hello,',
      `This is a reminder that ${reference(invoice)} was due on ${formatDay(invoice.due_date)}, ${lateness} ago. ${thanks}The balance is ${formatMoney(balance)}.`,
      'Could you tell me when I can expect it? If it is on its way, please ignore this note.',
      waysToPay(profile),
      `Thank you,\n${profile.business_name}`,
    ),
  };
}

/** The address that opens a letter in the user's mail app. */
export function mailtoLink(to: string | null | undefined, { subject, text }: Letter): string {
  const recipient = encodeURIComponent(to ?? '').replace('%40', '@');
  const body = encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject.replace(/\s+/g, ' '))}&body=${body}`;
}
