// What has gone out to clients. A restore takes the books back in time, but never these records.
import { sql } from 'kysely';

import { notMailed, type MailRecord } from '@bookkeeping/core/invoices';
import type { Invoice } from '@bookkeeping/core/model';

import { DAY_MS, instantIn } from '../../clock';
import type { Db } from '../../db/schema';
import type { TaskContext } from '../../task-context';

export function mailRecords({ db, clock }: TaskContext, user_id: string) {
  const ofUser = db.selectFrom('mail_records').where('user_id', '=', user_id);
  const isOf = (invoiceId: string) =>
    sql<boolean>`user_id = ${user_id} and invoice_id = ${invoiceId}`;

  return {
    async byInvoice(): Promise<Map<string, MailRecord>> {
      const records = await ofUser
        .select(['invoice_id', 'number', 'email_status', 'email_problem', 'pdf_key'])
        .execute();
      return new Map(records.map(({ invoice_id, ...record }) => [invoice_id, record]));
    },

    async triedInLastDay(): Promise<number> {
      const recent = ofUser.where('tried_at', '>', instantIn(clock, -DAY_MS)).select('invoice_id');
      return (await recent.execute()).length;
    },

    /** Gives true to one caller only. If the server stops now, the mail's fate stays unclear. */
    async begin({ id, number }: Invoice): Promise<boolean> {
      const tried_at = clock().toISOString();
      const { numInsertedOrUpdatedRows } = await db
        .insertInto('mail_records')
        .values({ user_id, invoice_id: id, number, tried_at, ...notMailed('unclear') })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
      return Boolean(numInsertedOrUpdatedRows);
    },

    end: (invoiceId: string, record: MailRecord) =>
      db.updateTable('mail_records').set(record).where(isOf(invoiceId)).execute(),

    /** For a mail that certainly did not leave. */
    forget: (invoiceId: string) => db.deleteFrom('mail_records').where(isOf(invoiceId)).execute(),
  };
}

/** Before a restore: these invoices need no mail, however they went out, and their numbers are used. */
export const recordIssuedInvoices = (db: Db, userId: string) =>
  sql`insert into mail_records (user_id, invoice_id, number, email_status, email_problem, pdf_key)
      select user_id, id, number, email_status, email_problem, pdf_key from invoices
      where user_id = ${userId} and status != 'draft' and coalesce(email_status, '') != 'waiting'
      on conflict do nothing`.execute(db);
