const FULL = /QuotaExceeded|disk is full|no space left|enough space|ENOSPC/i;

/** Runs a write, and turns its failure into one whose message is fit to show. */
export async function writing<T>(write: () => Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (cause) {
    const message = FULL.test(String(cause))
      ? 'This device’s storage is full. Free some space and save again.'
      : 'Couldn’t save on this device. Try again, or reopen the app.';
    throw new Error(message, { cause });
  }
}
