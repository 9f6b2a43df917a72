import type { SyncLock } from './ports';

/** Gives a function that runs each piece of work after the one before it has ended. */
export function serially(): SyncLock {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
