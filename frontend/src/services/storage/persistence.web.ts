/** Asks the browser not to evict the local copy when the disk runs low. It may say no. */
export async function requestPersistence(): Promise<void> {
  if (isSecureContext) await navigator.storage.persist();
}
