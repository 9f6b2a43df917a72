import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import {
  invoiceFileName,
  invoiceMail,
  invoicePage,
  isMailed,
  LOGO_TYPES,
  type InvoiceDocument,
} from '@bookkeeping/core/invoices';
import { byId, live, type Invoice } from '@bookkeeping/core/model';

import type { Context } from '../../context';
import { openFile, storeFile } from '../media';

/** For one owner in one run. The rest wait for the next. */
const MAX_MAILS = 100;
const MAX_FAILURES = 3;

const isWaiting = (invoice: Invoice) =>
  invoice.email_status === 'waiting' && invoice.status === 'sent' && !!invoice.parent_id;

async function readLogo(context: Context, userId: string, key: string | null) {
  const file = key ? await openFile(context, userId, key) : undefined;
  if (!file) return undefined;
  const bytes = await buffer(file.content);
  return LOGO_TYPES.includes(file.type)
    ? `data:${file.type};base64,${bytes.toString('base64')}`
    : undefined;
}

/** Gives null for a page with letters that the font lacks, since they would print as boxes. */
async function pdfOf({ number }: Invoice, page: string) {
  const [{ drawPdf, fitsPdfFont }, { DOMParser }] = await Promise.all([
    import('@bookkeeping/core/documents/pdf'),
    import('linkedom'),
  ]);
  if (!fitsPdfFont(page)) return null;
  return Buffer.from(await drawPdf(`Invoice ${number}`, page, { DOMParser }));
}

async function keepCopy(context: Context, userId: string, id: string, pdf: Buffer) {
  const pdf_key = await storeFile(context, userId, Readable.from([pdf]));
  await context.books.update(userId, async (serverBooks) => {
    const invoice = await serverBooks.find('invoices', id);
    if (invoice && !invoice.pdf_key) await serverBooks.derive('invoices', { ...invoice, pdf_key });
  });
}

/** Tells whether this call made the change, which only one of several at once can. */
const moveStatus = (
  { books }: Context,
  userId: string,
  id: string,
  [from, to]: Invoice['email_status'][],
) =>
  books.update(userId, async (serverBooks) => {
    const invoice = await serverBooks.find('invoices', id);
    if (!invoice || invoice.email_status !== from) return false;
    await serverBooks.derive('invoices', { ...invoice, email_status: to });
    return true;
  });

/** Marks the mail as sent first, so that no client gets a bill twice, and takes that back on failure. */
async function mailOnce(context: Context, owner: Owner, document: InvoiceDocument) {
  const { invoice, client, profile } = document;
  if (!client?.email || !isMailed(client, context.mailer.configured)) {
    await moveStatus(context, owner.id, invoice.id, ['waiting', null]);
    return;
  }

  const page = invoicePage(document);
  const pdf = await pdfOf(invoice, page);
  const filename = invoiceFileName(invoice, pdf ? 'pdf' : 'html');
  if (!(await moveStatus(context, owner.id, invoice.id, ['waiting', 'sent']))) return;
  try {
    await context.mailer.send({
      ...invoiceMail(document),
      to: client.email,
      senderName: profile.business_name,
      replyTo: owner.email,
      attachments: [{ filename, content: pdf ?? Buffer.from(page) }],
    });
  } catch (error) {
    await moveStatus(context, owner.id, invoice.id, ['sent', 'waiting']);
    throw error;
  }
  if (!pdf) return;
  await keepCopy(context, owner.id, invoice.id, pdf).catch((err: unknown) =>
    context.log.warn({ err, invoiceId: invoice.id }, 'A mailed invoice’s PDF could not be kept'),
  );
}

export interface Owner {
  id: string;
  email: string;
}

export async function mailRepeats(context: Context, owner: Owner): Promise<void> {
  const books = await context.books.read(owner.id, ['profiles', 'clients', 'invoices']);
  const [profile] = books.profiles;
  const waiting = live(books.invoices).filter(isWaiting).slice(0, MAX_MAILS);
  if (!profile || waiting.length === 0) return;

  const clients = byId(books.clients);
  const logo = await readLogo(context, owner.id, profile.logo_key);
  let failures = 0;
  for (const invoice of waiting) {
    const client = clients.get(invoice.client_id);
    await mailOnce(context, owner, { invoice, client, profile, logo }).catch((err: unknown) => {
      context.log.warn({ err, invoiceId: invoice.id }, 'An invoice could not be mailed');
      failures++;
    });
    if (failures >= MAX_FAILURES) return;
  }
}
