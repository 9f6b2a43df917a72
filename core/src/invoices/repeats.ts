import { invoiceAllowance } from '../access';
import {
  addDays,
  ascending,
  batchesOf,
  byId,
  calendarOf,
  daysBetween,
  DEFAULT_TIME_ZONE,
  sizeOf,
  type Day,
  type Invoice,
  type ServerBooks,
} from '../model';
import { NumberBook } from './numbers';
import type { MailRecord } from './repeat-mail';
import { firstRunFrom, repeatId, scheduleOf } from './schedule';

/** One run makes this many for a user, and one batch in bytes. The next run makes the rest. */
const MAX_REPEATS_PER_RUN = 500;

const MAX_DAYS_TO_PAY = 3_650;

interface Run {
  source: Invoice;
  day: Day;
}

function dueRuns(invoices: readonly Invoice[], today: Day, limit: number) {
  const known = byId(invoices);
  const byDay = (a: Run, b: Run) => ascending(a.day, b.day);
  let runs: Run[] = [];
  let lastDay = today;

  for (const source of invoices) {
    const schedule = scheduleOf(source, (id) => known.has(id));
    if (!schedule) continue;
    let day = schedule.next;
    for (let count = 0; day <= lastDay && count < limit; count++) {
      if (!known.has(repeatId(source.id, day))) runs.push({ source, day });
      day = firstRunFrom(schedule.period, schedule.start, addDays(day, 1));
    }
    if (runs.length <= 2 * limit) continue;
    // With enough runs at hand, only earlier ones are worth working out.
    runs = runs.sort(byDay).slice(0, limit);
    lastDay = addDays(runs[limit - 1]!.day, -1);
  }
  return runs.sort(byDay).slice(0, limit);
}

function repeatOf(source: Invoice, day: Day) {
  const { client_id, lines, tax_pct, imported_tax_cents, total_cents, po_number, notes } = source;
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
    po_number,
    notes,
  };
}

/**
 * Makes one invoice for every run up to the owner's today that has none yet, the oldest first, as
 * far as the plan allows. After a restore, `records` tells by id which invoices went out since the
 * backup: those get their numbers again, and no second mail.
 */
export async function makeRepeats(
  books: ServerBooks,
  records: ReadonlyMap<string, MailRecord>,
): Promise<void> {
  const { now } = books;
  const profile = await books.find('profiles', books.userId);
  const invoices = await books.all('invoices');
  const today = calendarOf(profile?.time_zone ?? DEFAULT_TIME_ZONE)(Date.parse(now));
  const allowed = profile ? invoiceAllowance(profile, invoices).left(now) : Infinity;
  const numbers = new NumberBook(invoices);
  const known = byId(invoices);
  for (const [id, { number }] of records) if (!known.has(id)) numbers.take(number);

  const runs = dueRuns(invoices, today, Math.min(allowed, MAX_REPEATS_PER_RUN));
  const [batch] = batchesOf(runs, ({ source }) => sizeOf(source));
  for (const { source, day } of batch?.items ?? []) {
    const repeat = repeatOf(source, day);
    const record = records.get(repeat.id);
    await books.derive('invoices', {
      ...repeat,
      ...((source.auto_send || record) && {
        status: 'sent',
        sent_at: now,
        email_status: 'waiting',
      }),
      ...(record ?? { number: numbers.takeNextLike(source.number) }),
    });
  }
}
