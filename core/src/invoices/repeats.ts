import {
  addDays,
  byId,
  daysBetween,
  invoiceSchema,
  isLive,
  type Books,
  type Client,
  type Day,
  type Invoice,
} from '../model';
import { NumberBook } from './numbers';
import { firstRunFrom, repeatId, scheduleOf } from './schedule';

/** What one run makes for one user. Anything more is made by the next run. */
const MAX_REPEATS_PER_RUN = 500;

const MAX_DAYS_TO_PAY = 3_650;

export interface RepeatRun {
  today: Day;
  now: string;
  /** Whether the server can send mail. */
  canMail: boolean;
  /** How many more invoices the user's plan allows. */
  allowance: number;
}

/** Whether auto-send mails a repeat, or only files it under Sent. */
export const isMailed = (client: Client | undefined, canMail: boolean) =>
  canMail && !!client?.email && isLive(client);

function dueRuns(invoices: readonly Invoice[], today: Day, limit: number) {
  const known = byId(invoices);
  const runs: { source: Invoice; day: Day }[] = [];

  for (const source of invoices) {
    const schedule = scheduleOf(source, (id) => known.has(id));
    if (!schedule) continue;
    let day = schedule.next;
    for (let count = 0; day <= today && count < limit; count++) {
      if (!known.has(repeatId(source.id, day))) runs.push({ source, day });
      day = firstRunFrom(schedule.period, schedule.start, addDays(day, 1));
    }
  }
  return runs.sort((a, b) => a.day.localeCompare(b.day)).slice(0, limit);
}

/** One new invoice for every run up to today that has none yet, the oldest first. */
export function dueRepeats(books: Books<'invoices' | 'clients'>, run: RepeatRun): Invoice[] {
  const runs = dueRuns(books.invoices, run.today, Math.min(run.allowance, MAX_REPEATS_PER_RUN));
  const numbers = new NumberBook(books.invoices);
  const clients = byId(books.clients);

  return runs.map(({ source, day }) => {
    const { client_id, lines, tax_pct, imported_tax_cents, total_cents, notes } = source;
    const daysToPay = Math.max(0, daysBetween(source.issue_date, source.due_date));
    return invoiceSchema.parse({
      ...{ client_id, lines, tax_pct, imported_tax_cents, total_cents, notes },
      id: repeatId(source.id, day),
      updated_at: run.now,
      parent_id: source.id,
      number: numbers.takeNextLike(source.number),
      issue_date: day,
      due_date: addDays(day, Math.min(daysToPay, MAX_DAYS_TO_PAY)),
      ...(source.auto_send && {
        status: 'sent',
        sent_at: run.now,
        email_status: isMailed(clients.get(client_id), run.canMail) ? 'waiting' : null,
      }),
    });
  });
}
