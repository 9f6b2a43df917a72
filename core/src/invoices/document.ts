// The invoice as its recipient sees it.
import { html, multiline } from '../documents/html';
import { pdfPage, pdfTable, type TableContent } from '../documents/page';
import {
  formatDay,
  formatMoney,
  invoiceTotals,
  lineCents,
  type Client,
  type Invoice,
  type Profile,
} from '../model';
import { balanceOf, isOpen, type BilledInvoice } from './status';

export interface InvoiceDocument {
  invoice: BilledInvoice;
  client: Client | undefined;
  profile: Profile;
  /** The logo as a data address. */
  logo?: string;
}

/** The pictures that every PDF engine can draw. */
export const LOGO_TYPES = ['image/png', 'image/jpeg'];

export const formatQuantity = (qty: number) =>
  qty.toLocaleString('en-US', { maximumFractionDigits: 6 });

/** The figures under the lines, by label. The last one is what matters to the client. */
export function invoiceSummary(invoice: BilledInvoice): [label: string, cents: number][] {
  const { subtotal_cents, tax_cents } = invoiceTotals(invoice);
  const rows: [string, number][] = [];
  if (tax_cents > 0) {
    const rate = invoice.tax_pct > 0 ? ` (${invoice.tax_pct}%)` : '';
    rows.push(['Subtotal', subtotal_cents], [`Sales tax${rate}`, tax_cents]);
  }
  rows.push(['Total', invoice.total_cents]);
  const balance = balanceOf(invoice);
  if (isOpen(invoice) && balance < invoice.total_cents) {
    rows.push(['Paid earlier', balance - invoice.total_cents], ['Balance', balance]);
  }
  return rows;
}

function heading({ invoice, profile, logo }: InvoiceDocument) {
  const fit = JSON.stringify({ fit: [160, 56], margin: [0, 0, 0, 8] });
  const business = html`${logo && html`<img src="${logo}" alt="" data-pdfmake="${fit}" />`}
    <p class="large">${profile.business_name}</p>`;
  const title = html`<h1>Invoice</h1>
    <p class="muted">${invoice.number}</p>`;
  return pdfTable({
    plain: true,
    columns: [{ width: 60 }, { width: 40, align: 'right' }],
    rows: [[business, title]],
  });
}

function terms({ invoice, client }: InvoiceDocument) {
  const [label, figure] = isOpen(invoice)
    ? ['AMOUNT DUE', formatMoney(balanceOf(invoice))]
    : ['STATUS', invoice.status === 'paid' ? 'Paid' : 'Void'];
  const recipient = html`<h3>BILL TO</h3>
    <p class="strong">${client?.name}</p>
    ${client?.email && html`<p class="muted">${client.email}</p>`}`;
  const fact = (name: string, value: string, look = '') =>
    html`<h3>${name}</h3>
      <p class="${look}">${value}</p>`;

  return pdfTable({
    plain: true,
    columns: [
      { width: 44 },
      { width: 4 },
      { width: 16 },
      { width: 16 },
      { width: 20, align: 'right' },
    ],
    rows: [
      [
        recipient,
        null,
        fact('ISSUED', formatDay(invoice.issue_date)),
        fact('DUE', formatDay(invoice.due_date)),
        fact(label, figure, 'large'),
      ],
    ],
  });
}

function charges(invoice: Invoice) {
  const lines = invoice.lines.map((line) => [
    multiline(line.description),
    formatQuantity(line.qty),
    formatMoney(line.unit_cents),
    formatMoney(lineCents(line)),
  ]);
  const summary: TableContent['rows'] = invoiceSummary(invoice).map(([label, cents], at, all) => {
    const cells = [null, null, label, formatMoney(cents)];
    return at === all.length - 1 ? { strong: cells } : cells;
  });
  return pdfTable({
    columns: [
      { label: 'Description', width: 50 },
      { label: 'Qty', width: 11, align: 'right' },
      { label: 'Unit price', width: 22, align: 'right' },
      { label: 'Amount', width: 17, align: 'right' },
    ],
    rows: [...lines, ...summary],
  });
}

export function invoicePage(document: InvoiceDocument): string {
  const { invoice, profile } = document;
  const link = isOpen(invoice) && profile.payment_link;
  return pdfPage({
    title: `Invoice ${invoice.number}`,
    body: [
      heading(document),
      terms(document),
      charges(invoice),
      link &&
        html`<h3>PAY ONLINE</h3>
          <p><a href="${link}" target="_blank">${link}</a></p>`,
      invoice.notes &&
        html`<h3>NOTES</h3>
          <p>${multiline(invoice.notes)}</p>`,
    ],
  });
}

export const invoiceFileName = ({ number }: Invoice, extension = 'pdf') =>
  `Invoice-${number.replace(/[^\w-]+/g, '-').slice(0, 60)}.${extension}`;

/** The mail that carries a repeat. */
export function invoiceMail({ invoice, profile }: InvoiceDocument) {
  const sender = profile.business_name;
  const paragraphs = [
    `${sender} sent you invoice ${invoice.number} for ${formatMoney(balanceOf(invoice))}, due ${formatDay(invoice.due_date)}.`,
    profile.payment_link && `Pay online: ${profile.payment_link}`,
    invoice.notes,
  ];
  return {
    subject: `Invoice ${invoice.number} from ${sender}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
