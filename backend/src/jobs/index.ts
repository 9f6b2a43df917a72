import { Cron } from 'croner';

import type { Context } from '../context';
import { eraseDeletedAccounts } from './erase-deleted-accounts';
import { priceTrips } from './price-trips';
import { removeExpiredSecrets } from './remove-expired-secrets';
import { removeOldVersions } from './remove-old-versions';
import { removeStaleDrafts } from './remove-stale-drafts';
import { repeatInvoices } from './repeat-invoices';

/**
 * A job works out what is due from the data and the clock, and remembers nothing. So it catches up
 * after downtime, and may run twice, or on two backends at once.
 */
type Job = (context: Context) => Promise<unknown>;

const JOBS: Record<string, Job> = {
  repeatInvoices,
  priceTrips,
  eraseDeletedAccounts,
  removeExpiredSecrets,
  removeOldVersions,
  removeStaleDrafts,
};

/** Runs every job, even if one fails, and gives the names of those that did. */
export async function runJobs(context: Context): Promise<string[]> {
  const failed: string[] = [];
  for (const [name, job] of Object.entries(JOBS)) {
    await job(context).catch((err: unknown) => {
      context.log.error({ err, job: name }, 'Job failed');
      failed.push(name);
    });
  }
  return failed;
}

/** Runs the jobs now and then hourly, since each user's day begins at their own midnight. */
export function scheduleJobs(context: Context) {
  let running = runJobs(context);
  const cron = new Cron('1 * * * *', () => {
    running = running.then(() => runJobs(context));
  });
  return {
    async stop() {
      cron.stop();
      await running;
    },
  };
}
