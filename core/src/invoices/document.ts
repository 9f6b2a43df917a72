// The invoice as its recipient sees it.
import { html, multiline, type HtmlValue } from '../documents/html';
import { pdfPage, pdfTable, type TableContent } from '../documents/page';
import {
  daysBetween,
  formatDay,
  formatMoney,
  invoiceTotals,
  lineCents,
  type Client,
  type Invoice,
  type Profile,
} from '../model';
import {
  balanceOf,
  depositDue,
  isOpen,
  isPartPaid,
  nextPaymentOf,
  paidSoFar,
  type BilledInvoice,
} from './status';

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
  if (isPartPaid(invoice)) {
    rows.push(['Paid to date', -paidSoFar(invoice)], ['Balance due', balance]);
  }
  const deposit = depositDue(invoice);
  if (deposit > 0 && deposit < balance)
    rows.push([`Due ${formatDay(invoice.due_date)}`, balance - deposit]);
  if (deposit > 0) rows.push(['Deposit due now', deposit]);
  return rows;
}

/** A party's address and contacts, each on its line. */
function details(...lines: (string | null | undefined)[]) {
  const text = lines.filter(Boolean).join('\n');
  return text && html`<p class="muted">${multiline(text)}</p>`;
}

const fact = (name: string, value: HtmlValue, look = '') =>
  value &&
  html`<h3>${name}</h3>
    <p class="${look}">${typeof value === 'string' ? multiline(value) : value}</p>`;

function heading({ invoice, profile, logo }: InvoiceDocument) {
  const fit = JSON.stringify({ fit: [160, 56], margin: [0, 0, 0, 8] });
  const business = html`${logo && html`<img src="${logo}" alt="" data-pdfmake="${fit}" />`}
    <p class="large">${profile.business_name}</p>
    ${details(profile.address, profile.contact_email, profile.phone)}`;
  const title = html`<h1>Invoice</h1>
    <p class="strong">${invoice.number}</p>`;
  return pdfTable({
    plain: true,
    columns: [{ width: 60 }, { width: 40, align: 'right' }],
    rows: [[business, title]],
  });
}

function amountDue(invoice: BilledInvoice) {
  if (!isOpen(invoice)) return fact('STATUS', invoice.status === 'paid' ? 'Paid' : 'Void', 'large');
  const label = depositDue(invoice) > 0 ? 'DEPOSIT DUE NOW' : 'AMOUNT DUE';
  return fact(`${label} (USD)`, formatMoney(nextPaymentOf(invoice)), 'large');
}

function terms({ invoice, client }: InvoiceDocument) {
  const days = daysBetween(invoice.issue_date, invoice.due_date);
  const attention = client?.contact && `Attn: ${client.contact}`;
  return pdfTable({
    plain: true,
    columns: [
      { width: 40 },
      { width: 3 },
      { width: 15 },
      { width: 20 },
      { width: 22, align: 'right' },
    ],
    rows: [
      [
        [
          fact('BILL TO', client?.name, 'strong'),
          details(attention, client?.address, client?.email),
        ],
        null,
        [
          fact('ISSUED', formatDay(invoice.issue_date)),
          fact('TERMS', days > 0 ? `Net ${days}` : 'On receipt'),
        ],
        [fact('DUE', formatDay(invoice.due_date)), fact('PO NUMBER', invoice.po_number)],
        amountDue(invoice),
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

const waysToPay = ({ payment_link: link, payment_instructions }: Profile) => [
  fact('PAY ONLINE', link && html`<a href="${link}" target="_blank">${link}</a>`),
  fact('HOW TO PAY', payment_instructions),
];

export function invoicePage(document: InvoiceDocument): string {
  const { invoice, profile } = document;
  return pdfPage({
    title: `Invoice ${invoice.number}`,
    body: [
      heading(document),
      terms(document),
      charges(invoice),
      isOpen(invoice) && waysToPay(profile),
      fact('NOTES', invoice.notes),
      fact('TERMS AND CONDITIONS', profile.invoice_terms),
    ],
  });
}

export const invoiceFileName = ({ number }: Invoice, extension = 'pdf') =>
  `Invoice-${number.replace(/[^\w-]+/g, '-').slice(0, 60)}.${extension}`;
