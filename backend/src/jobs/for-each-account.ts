import pLimit from 'p-limit';

import { DAY_MS, instantIn, MINUTE_MS } from '../clock';
import type { Context } from '../context';

const ACCOUNTS_AT_ONCE = 4;
const FIRST_RETRY_MS = 10 * MINUTE_MS;

interface AccountJob {
  name: string;
  userIds: readonly string[];
  /** What the outcome depends on. An account that is done is left alone until this changes. */
  basis?: string;
  run(userId: string): Promise<unknown>;
}

/**
 * Records the run as failed before it starts, so that even one that ends the process backs off.
 * Of several backends, only one gets true.
 */
async function recordStart({ db, clock }: Context, job: string, user_id: string, failures: number) {
  const retry_at = instantIn(clock, Math.min(FIRST_RETRY_MS * 3 ** failures, DAY_MS));
  const failed = { failures: failures + 1, retry_at, basis: null };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('job_runs')
    .values({ user_id, job, ...failed })
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'job'])
        .doUpdateSet(failed)
        .where('job_runs.retry_at', '<=', clock().toISOString()),
    )
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Runs a job for each account. One account's failure or slowness holds up no other. */
export async function forEachAccount(context: Context, stopping: AbortSignal, job: AccountJob) {
  const { db, log } = context;
  const runs = await db.selectFrom('job_runs').selectAll().where('job', '=', job.name).execute();
  const lastRuns = new Map(runs.map((run) => [run.user_id, run]));
  let failedAccounts = 0;

  async function runFor(userId: string) {
    const last = lastRuns.get(userId);
    if (stopping.aborted || (job.basis && last?.basis === job.basis)) return;
    if (!(await recordStart(context, job.name, userId, last?.failures ?? 0))) return;
    await job.run(userId);
    await db
      .updateTable('job_runs')
      .set({ failures: 0, retry_at: '', basis: job.basis ?? null })
      .where('user_id', '=', userId)
      .where('job', '=', job.name)
      .execute();
  }

  await pLimit(ACCOUNTS_AT_ONCE).map(job.userIds, (userId) =>
    runFor(userId).catch((err: unknown) => {
      log.warn({ err, job: job.name, userId }, 'A job failed for one account');
      failedAccounts++;
    }),
  );
  if (failedAccounts > 0) throw new Error(`It failed for ${failedAccounts} of the accounts`);
}
