import { sql } from 'kysely';

import { forEachAccount } from './for-each-account';
import { DAY_MS, instantIn } from '../clock';
import type { Context } from '../context';
import { ownersOf } from '../db/books/owners';
import { mailRepeats } from '../services/invoices/mail-repeats';

export async function repeatInvoices(context: Context, stopping: AbortSignal) {
  // No time zone is a whole day ahead of UTC.
  const tomorrow = instantIn(context.clock, DAY_MS).slice(0, 10);
  await forEachAccount(context, stopping, {
    name: 'repeatInvoices',
    userIds: await ownersOf(context.db, 'invoices', sql`next_run <= ${tomorrow}`),
    run: (userId) => context.workers.runHereIfLight(userId, 'makeDueRepeats'),
  });
}

export async function mailInvoices(context: Context, stopping: AbortSignal) {
  await forEachAccount(context, stopping, {
    name: 'mailInvoices',
    userIds: await ownersOf(context.db, 'invoices', sql`email_status = 'waiting'`),
    run: (userId) => mailRepeats(context, userId, stopping),
  });
}
