import { openDB } from 'idb';

import type { SyncLock } from '@bookkeeping/core/sync';

/** Plain http has no locks. Tabs may then repeat each other's calls, which the server tolerates. */
export const tabLock =
  (name: string): SyncLock =>
  async (work) =>
    isSecureContext ? navigator.locks.request(name, work) : work();

/** Tabs' write transactions take turns, and one stays open for as long as it is kept busy. */
const transactionLock =
  (name: string): SyncLock =>
  async (work) => {
    const db = await openDB(`lock-${name}`, 1, { upgrade: (made) => made.createObjectStore(name) });
    const { store } = db.transaction(name, 'readwrite');
    db.close();
    await store.count();

    let isHeld = true;
    const keepBusy = async () => {
      while (isHeld) await store.count();
    };
    const [result] = await Promise.all([work().finally(() => (isHeld = false)), keepBusy()]);
    return result;
  };

/** For brief work that must never overlap, on plain http too. */
export const strictTabLock = (name: string) => (isSecureContext ? tabLock : transactionLock)(name);
