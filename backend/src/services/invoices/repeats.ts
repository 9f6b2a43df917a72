// What making and mailing repeats reads and writes in the books.
import {
  endWithoutMail,
  makeRepeats,
  type InvoiceDocument,
  type MailProblem,
  type MailRecord,
} from '@bookkeeping/core/invoices';
import { calendarOf, DEFAULT_TIME_ZONE, type Invoice } from '@bookkeeping/core/model';

import { mailRecords } from './mail-records';
import type { TaskContext } from '../../task-context';

const withRecord = (invoice: Invoice, { email_status, email_problem, pdf_key }: MailRecord) => ({
  ...invoice,
  email_status,
  email_problem,
  pdf_key: invoice.pdf_key ?? pdf_key,
});

export const readOwner = ({ db }: TaskContext, userId: string) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

export async function makeDueRepeats(context: TaskContext, userId: string) {
  const records = await mailRecords(context, userId).byInvoice();
  await context.books.update(userId, (books) => makeRepeats(books, records));
}

/**
 * Ends the wait of each repeat that was tried before or is never to be mailed. Gives the ids of the
 * rest, oldest first, and with a `reason` says on them why they wait.
 */
export async function reviewWaitingMail(
  context: TaskContext,
  userId: string,
  reason?: MailProblem | null,
): Promise<string[]> {
  const records = await mailRecords(context, userId).byInvoice();
  const { mail_known_since: knownSince } = await readOwner(context, userId);

  return context.books.update(userId, async (books) => {
    const dayAt = calendarOf(
      (await books.find('profiles', userId))?.time_zone ?? DEFAULT_TIME_ZONE,
    );
    const circumstances = {
      canMail: Boolean(context.config.smtpUrl),
      today: dayAt(Date.parse(books.now)),
      unknownThrough: knownSince && dayAt(Date.parse(knownSince)),
    };
    const waiting: Invoice[] = [];
    for (const invoice of await books.where('invoices', 'email_status', ['waiting'])) {
      const record = records.get(invoice.id);
      const client = await books.find('clients', invoice.client_id);
      const end = record
        ? withRecord(invoice, record)
        : endWithoutMail(invoice, { ...circumstances, client });
      if (end) await books.derive('invoices', { ...invoice, ...end });
      else waiting.push(invoice);
    }
    for (const invoice of reason === undefined ? [] : waiting) {
      if (invoice.email_problem === reason) continue;
      await books.derive('invoices', { ...invoice, email_problem: reason });
    }
    return waiting.sort((a, b) => (a.issue_date < b.issue_date ? -1 : 1)).map(({ id }) => id);
  });
}

/** The repeat as its client would get it, if it still waits. */
export const readWaitingRepeat = ({ books }: TaskContext, userId: string, id: string) =>
  books.look(userId, async (stored): Promise<InvoiceDocument | undefined> => {
    const invoice = await stored.find('invoices', id);
    const profile = await stored.find('profiles', userId);
    if (invoice?.email_status !== 'waiting' || !profile) return undefined;
    return { invoice, profile, client: await stored.find('clients', invoice.client_id) };
  });

export const noteMail = (context: TaskContext, userId: string, id: string, record: MailRecord) =>
  context.books.update(userId, async (books) => {
    const invoice = await books.find('invoices', id);
    if (invoice) await books.derive('invoices', withRecord(invoice, record));
  });
