import { invoiceAllowance } from '../access';
import {
  addDays,
  byId,
  calendarOf,
  daysBetween,
  DEFAULT_TIME_ZONE,
  isLive,
  type Client,
  type Day,
  type Invoice,
} from '../model';
import type { ServerBooks } from '../sync';
import { NumberBook } from './numbers';
import { firstRunFrom, repeatId, scheduleOf } from './schedule';

/** What one run makes for one user. Anything more is made by the next run. */
const MAX_REPEATS_PER_RUN = 500;

const MAX_DAYS_TO_PAY = 3_650;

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

function repeatOf(source: Invoice, day: Day) {
  const { client_id, lines, tax_pct, imported_tax_cents, total_cents, notes } = source;
  const daysToPay = daysBetween(source.issue_date, source.due_date);
  return {
    id: repeatId(source.id, day),
    parent_id: source.id,
    issue_date: day,
    due_date: addDays(day, Math.min(Math.max(daysToPay, 0), MAX_DAYS_TO_PAY)),
    client_id,
    lines,
    tax_pct,
    imported_tax_cents,
    total_cents,
    notes,
  };
}

/**
 * Makes one invoice for every run up to the owner's today that has none yet, the oldest first, as
 * far as the plan allows. `canMail` tells whether the server can send mail.
 */
export async function makeRepeats(books: ServerBooks, canMail: boolean): Promise<void> {
  const { now } = books;
  const profile = await books.find('profiles', books.userId);
  const invoices = await books.all('invoices');
  const today = calendarOf(profile?.time_zone ?? DEFAULT_TIME_ZONE)(Date.parse(now));
  const allowed = profile ? invoiceAllowance(profile, invoices).left(now) : Infinity;
  const numbers = new NumberBook(invoices);

  for (const { source, day } of dueRuns(invoices, today, Math.min(allowed, MAX_REPEATS_PER_RUN))) {
    const client = await books.find('clients', source.client_id);
    await books.derive('invoices', {
      ...repeatOf(source, day),
      number: numbers.takeNextLike(source.number),
      ...(source.auto_send && {
        status: 'sent',
        sent_at: now,
        email_status: isMailed(client, canMail) ? 'waiting' : null,
      }),
    });
  }
}
