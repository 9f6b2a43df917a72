import { setImmediate as letCallsIn } from 'node:timers/promises';

import { KEPT_VERSION_DAYS } from '@bookkeeping/core/sync';

import { DAY_MS } from '../clock';
import type { Context } from '../context';

/** One push's versions go at a time, so that no statement holds the database for long. */
export async function removeOldVersions({ db, clock }: Context, stopping: AbortSignal) {
  const stamps = await db
    .selectFrom('row_versions')
    .select('stamp')
    .distinct()
    .where('stamp', '<', clock().getTime() - KEPT_VERSION_DAYS * DAY_MS)
    .execute();
  for (const { stamp } of stamps) {
    await letCallsIn();
    if (stopping.aborted) return;
    await db.deleteFrom('row_versions').where('stamp', '=', stamp).execute();
  }
}
