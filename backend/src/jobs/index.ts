import { Cron } from 'croner';

import type { Context } from '../context';
import { eraseDeletedAccounts } from './erase-deleted-accounts';
import { freeFiles, weighLargeBooks } from './free-room';
import { priceTrips } from './price-trips';
import { removeExpiredSecrets } from './remove-expired-secrets';
import { removeOldVersions } from './remove-old-versions';
import { removeStaleDrafts } from './remove-stale-drafts';
import { mailInvoices, repeatInvoices } from './repeat-invoices';

/**
 * A job works out what is due from the data and the clock. So it catches up after downtime, and may
 * run twice, or on two backends at once. Once `stopping` fires, it starts nothing more.
 */
type Job = (context: Context, stopping: AbortSignal) => Promise<unknown>;

const JOBS: Record<string, Job> = {
  repeatInvoices,
  priceTrips,
  eraseDeletedAccounts,
  removeExpiredSecrets,
  removeOldVersions,
  removeStaleDrafts,
  freeFiles,
  weighLargeBooks,
  // Last, since a mail server can be slow.
  mailInvoices,
};

/** Runs every job, even if one fails, and gives the names of those that did. */
export async function runJobs(
  context: Context,
  stopping = new AbortController().signal,
): Promise<string[]> {
  const failed: string[] = [];
  for (const [name, job] of Object.entries(JOBS)) {
    if (stopping.aborted) break;
    await job(context, stopping).catch((err: unknown) => {
      context.log.error({ err, job: name }, 'Job failed');
      failed.push(name);
    });
  }
  return failed;
}

/** Runs the jobs now and then hourly, since each user's day begins at their own midnight. */
export function scheduleJobs(context: Context) {
  const stopping = new AbortController();
  let running = runJobs(context, stopping.signal);
  const cron = new Cron('1 * * * *', () => {
    running = running.then(() => runJobs(context, stopping.signal));
  });
  return {
    async stop() {
      cron.stop();
      stopping.abort();
      await running;
    },
  };
}
