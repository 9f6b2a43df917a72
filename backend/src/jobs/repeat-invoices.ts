import { makeRepeats } from '@bookkeeping/core/invoices';
import type { Invoice } from '@bookkeeping/core/model';

import { DAY_MS, instantIn } from '../clock';
import type { Context } from '../context';
import { mailRepeats, type Owner } from '../services/invoices/mail-repeats';

type ScheduleColumns = Pick<Invoice, 'deleted_at' | 'next_run' | 'email_status'> & {
  user_id: string;
};

/** Those who may have a run due, or a mail waiting. No time zone is a whole day ahead of UTC. */
function ownersWithWork({ db, clock }: Context): Promise<Owner[]> {
  const tomorrow = instantIn(clock, DAY_MS).slice(0, 10);
  const withWork = db
    .withTables<{ invoices: ScheduleColumns }>()
    .selectFrom('invoices')
    .select('user_id')
    .where('deleted_at', 'is', null)
    .where((row) => row('next_run', '<=', tomorrow).or('email_status', '=', 'waiting'));
  return db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', 'in', withWork)
    .where('email', 'is not', null)
    .$narrowType<{ email: string }>()
    .execute();
}

/** One owner's trouble holds up nobody else's invoices. */
export async function repeatInvoices(context: Context) {
  const failures: unknown[] = [];
  for (const owner of await ownersWithWork(context)) {
    try {
      await context.books.update(owner.id, (serverBooks) =>
        makeRepeats(serverBooks, context.mailer.configured),
      );
      await mailRepeats(context, owner);
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some invoices were not repeated');
}
