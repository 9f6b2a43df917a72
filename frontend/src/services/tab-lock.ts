import type { SyncLock } from '@bookkeeping/core/sync';

/** A phone runs one copy of the app, so there is nobody to wait for. */
export const tabLock =
  (_name: string): SyncLock =>
  (work) =>
    work();

export const strictTabLock = tabLock;
