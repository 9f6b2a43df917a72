export const MB = 1024 * 1024;

export const MAX_ROW_BYTES = 4 * MB;
export const MAX_PUSH_BYTES = 16 * MB;

/** What the app sends in one push, and the server in one page, unless a single row is larger. */
export const BATCH_BYTES = 2 * MB;

/** A character counts as one byte, which it nearly always is. */
export const sizeOf = (value: object) => JSON.stringify(value).length;

export interface Batch<Item> {
  items: Item[];
  bytes: number;
}

/** Cuts a list, in its order, into batches of `BATCH_BYTES`. A larger item is a batch by itself. */
export function* batchesOf<Item>(
  items: Iterable<Item>,
  bytesOf: (item: Item) => number,
): Generator<Batch<Item>, void> {
  let batch: Batch<Item> = { items: [], bytes: 0 };
  for (const item of items) {
    const bytes = bytesOf(item);
    if (batch.items.length > 0 && batch.bytes + bytes > BATCH_BYTES) {
      yield batch;
      batch = { items: [], bytes: 0 };
    }
    batch.items.push(item);
    batch.bytes += bytes;
  }
  if (batch.items.length > 0) yield batch;
}
