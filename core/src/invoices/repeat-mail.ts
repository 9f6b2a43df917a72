// Whether the server mails a repeat, and what the invoice says when it has not.
import { daysBetween, isLive, type Client, type Day, type Invoice } from '../model';

export type MailProblem = NonNullable<Invoice['email_problem']>;
export type MailState = Pick<Invoice, 'email_status' | 'email_problem'>;

/** What the server keeps of an invoice that has gone out, apart from the books and their restores. */
export type MailRecord = MailState & Pick<Invoice, 'number' | 'pdf_key'>;

/** A client should not get a pile of old bills because mail has begun to work. */
const MAX_DAYS_LATE = 120;

export const notMailed = (email_problem: MailProblem | null): MailState => ({
  email_status: null,
  email_problem,
});

/** Whether auto-send mails a repeat, or only files it under Sent. */
export const isMailed = (client: Client | undefined, canMail: boolean) =>
  canMail && !!client?.email && isLive(client);

/** The user has sent it by hand, or it is owed no longer. */
export const needsNoMail = (invoice: Invoice) =>
  !!invoice.pdf_key || invoice.status !== 'sent' || !isLive(invoice);

interface Circumstances {
  client: Client | undefined;
  canMail: boolean;
  today: Day;
  /** Up to this day, a server whose records were lost may have mailed repeats. */
  unknownThrough: Day | null;
}

/** The state in which a waiting repeat ends with no mail, unless it is still to be mailed. */
export function endWithoutMail(
  invoice: Invoice,
  { client, canMail, today, unknownThrough }: Circumstances,
): MailState | undefined {
  if (needsNoMail(invoice) || !invoice.parent_id) return notMailed(null);
  if (!isMailed(client, true)) return notMailed('no_address');
  if (unknownThrough && invoice.issue_date <= unknownThrough) return notMailed('restored');
  if (!canMail) return notMailed('no_mail_server');
  return daysBetween(invoice.issue_date, today) > MAX_DAYS_LATE ? notMailed('too_old') : undefined;
}

const ASK_THE_CLIENT = 'It will not be emailed again. Ask your client, or send it yourself.';

const REASONS: Record<MailProblem, string> = {
  unconfirmed: 'Confirm your own email address on Home, and it goes out within the hour.',
  daily_limit: 'Your account has sent all the emails that it may in a day. It goes out after that.',
  mail_server: 'The mail server did not take it. It is tried again every hour.',
  no_mail_server: 'Your server does not send mail. Send it yourself.',
  no_address: 'The client had no email address, or was deleted. Send it yourself.',
  refused: 'The mail server refused it. Check the client’s address, and send it yourself.',
  too_old: `It was dated over ${MAX_DAYS_LATE} days before it could go out. Send it yourself.`,
  unclear: `The mail server did not say whether it took this invoice. ${ASK_THE_CLIENT}`,
  restored: `The server was restored from a backup, and cannot tell. ${ASK_THE_CLIENT}`,
};

/** Why the client may not have a repeat that is filed as Sent. */
export function mailNoticeOf(invoice: Invoice): { title: string; message: string } | undefined {
  const { email_status, email_problem: problem } = invoice;
  if (needsNoMail(invoice)) return undefined;
  if (email_status === 'waiting') {
    const message = problem ? REASONS[problem] : 'It is in line to be emailed.';
    return { title: 'Not emailed yet', message };
  }
  if (!problem) return undefined;
  const isUnsure = problem === 'unclear' || problem === 'restored';
  return { title: isUnsure ? 'Perhaps not emailed' : 'Not emailed', message: REASONS[problem] };
}
