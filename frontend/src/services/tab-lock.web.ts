import type { SyncLock } from '@bookkeeping/core/sync';

/** Plain http has no locks. Tabs may then repeat each other's calls, which the server tolerates. */
export const tabLock =
  (name: string): SyncLock =>
  async (work) =>
    isSecureContext ? navigator.locks.request(name, work) : work();
