import { v5 } from 'uuid';

// Stored ids depend on this value, so it never changes.
const NAMESPACE = 'b6f1c0de-52a7-4e0b-9a54-7d1f3c8e2a90';

/** The id of a row that two devices could each create, so that they create the same row. */
export const derivedId = (...cause: (string | number)[]): string =>
  v5(JSON.stringify(cause), NAMESPACE);

/** Two devices that both mark an invoice paid, after the same earlier payments, make this entry. */
export const incomeEntryId = (invoiceId: string, ...earlierIds: string[]) =>
  derivedId('invoice income', invoiceId, ...earlierIds);
