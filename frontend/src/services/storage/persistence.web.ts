/** Asks the browser not to evict the local copy when the disk runs low. It may say no. */
export async function requestPersistence(): Promise<void> {
  if (isSecureContext) await navigator.storage.persist();
}

/** Without the browser's promise, the local copy can go: Safari clears it after a week's absence. */
export const isPersistent = async () => isSecureContext && navigator.storage.persisted();
