/** A phone never evicts an app's documents. */
export async function requestPersistence(): Promise<void> {}

export const isPersistent = async () => true;
