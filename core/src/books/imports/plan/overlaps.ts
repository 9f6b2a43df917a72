// A row that several files list is one entry, which the first import holds. Each later import notes
// that it lists the row too, in itself: a note on the entry would conflict with edits made elsewhere.
import { live, SHORT_KEY_LENGTH, type Entry, type Import } from '../../../model';

export const shortKey = ({ import_key }: Entry) => (import_key ?? '').slice(-SHORT_KEY_LENGTH);

/** The entries that a file listed and that the books had from an earlier one. */
export function alsoListed({ also_lists }: Import, entries: readonly Entry[]): Entry[] {
  const keys = new Set(also_lists);
  return keys.size === 0 ? [] : entries.filter((entry) => keys.has(shortKey(entry)));
}

function heldBy({ id, account }: Import, entry: Entry): Entry {
  if (!entry.origin) return entry;
  const first_import_id = entry.origin.first_import_id ?? entry.origin.import_id;
  return { ...entry, account, origin: { ...entry.origin, import_id: id, first_import_id } };
}

/** Those of an undone import's entries that a live one lists too, each as that one will hold it. */
export const handOver = (entries: readonly Entry[], imports: readonly Import[]) =>
  new Map(
    live(imports).flatMap((heir) =>
      alsoListed(heir, entries).map((entry) => [entry, heldBy(heir, entry)] as const),
    ),
  );
