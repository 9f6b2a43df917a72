import { Readable } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';

import { invoiceMail, notMailed, type MailProblem } from '@bookkeeping/core/invoices';

import { attachmentOf } from './attachment';
import { mailRecords } from './mail-records';
import { readOwner } from './repeats';
import { MINUTE_MS } from '../../clock';
import type { Context } from '../../context';
import type { Delivery } from '../mail';
import { storeFile } from '../media';

/** After this long, one owner's run starts no more mail. The rest waits for the next run. */
const RUN_MS = MINUTE_MS;

/** A mail server may check a message for a while before it says that it took it. */
const ANSWER_WAIT_MS = 2 * MINUTE_MS;

const MAILED = { email_status: 'sent', email_problem: null } as const;

const keepCopy = (context: Context, userId: string, pdf: Buffer) =>
  storeFile(context, userId, Readable.from([pdf])).catch((err: unknown) => {
    context.log.warn({ err }, 'A mailed invoice’s PDF could not be kept');
    return null;
  });

/** Records the mail before sending it, and takes that back only if it certainly did not leave. */
async function mailOnce(
  context: Context,
  { id: userId, email: replyTo }: { id: string; email: string },
  invoiceId: string,
): Promise<Delivery | undefined> {
  const { workers, mailer } = context;
  const records = mailRecords(context, userId);
  const read = () => workers.runHereIfLight(userId, 'readWaitingRepeat', invoiceId);
  const document = await read();
  if (!document?.client?.email) return undefined;

  const { isPdf, ...attachment } = await attachmentOf(context, userId, document);
  // While it was drawn, the user may have changed it or sent it by hand.
  if (!isDeepStrictEqual(await read(), document)) return undefined;
  if (!(await records.begin(document.invoice))) return undefined;

  const mail = {
    ...invoiceMail(document),
    to: document.client.email,
    senderName: document.profile.business_name,
    replyTo,
    attachments: [attachment],
  };
  const delivery = await mailer.send(mail, ANSWER_WAIT_MS);
  if (delivery === 'deferred' || delivery === 'unreachable') {
    await records.forget(invoiceId);
    return delivery;
  }

  const isKept = delivery === 'sent' && isPdf;
  const record = {
    ...(delivery === 'sent' ? MAILED : notMailed(delivery)),
    number: document.invoice.number,
    pdf_key: isKept ? await keepCopy(context, userId, attachment.content) : null,
  };
  await records.end(invoiceId, record);
  await workers.runHereIfLight(userId, 'noteMail', invoiceId, record);
  return delivery;
}

/** Gives the reason why the rest wait, if there is one. */
async function mailAll(
  context: Context,
  userId: string,
  invoiceIds: string[],
  stopping: AbortSignal,
): Promise<MailProblem | null> {
  const { email, email_confirmed_at } = await readOwner(context, userId);
  if (!email || !email_confirmed_at) return 'unconfirmed';

  const deadline = performance.now() + RUN_MS;
  let reason: MailProblem | null = null;
  for (const invoiceId of invoiceIds) {
    if (stopping.aborted || performance.now() > deadline) break;
    const tried = await mailRecords(context, userId).triedInLastDay();
    if (tried >= context.config.dailyMailLimit) return 'daily_limit';

    const delivery = await mailOnce(context, { id: userId, email }, invoiceId);
    if (delivery === 'unreachable') return 'mail_server';
    if (delivery === 'deferred') reason = 'mail_server';
  }
  return reason;
}

export async function mailRepeats(context: Context, userId: string, stopping: AbortSignal) {
  const waiting = await context.workers.runHereIfLight(userId, 'reviewWaitingMail');
  if (waiting.length === 0) return;
  const reason = await mailAll(context, userId, waiting, stopping);
  await context.workers.runHereIfLight(userId, 'reviewWaitingMail', reason);
}
