// Sorts the entries by the part that each plays in the ledger.
import { byId, isUndone, type Books, type Entry, type HeldLine } from '../../model';
import type { Verdicts } from './matching/matcher';
import { idsOf, NONE } from './sides';
import type { Line } from './types';

export interface SortedEntries {
  /** The entries that count by themselves unless they are matched. Deleted ones are included. */
  standalone: Entry[];
  filings: Map<string, Entry>;
  filingsOf(line: Line): readonly Entry[];
  /** The lines that converted entries hold. */
  heldLines: HeldLine[];
  /** Format 1 had matched these entries to their lines, which is as good as a link. */
  heldLinks: Verdicts['links'][number][];
}

export function sortEntries(books: Books<'entries' | 'imports'>): SortedEntries {
  const imports = byId(books.imports);
  const filings = new Map<string, Entry>();
  const sorted: SortedEntries = {
    standalone: [],
    filings,
    heldLines: [],
    heldLinks: [],
    filingsOf(line) {
      if (line.copies.length > 0) {
        const own = idsOf(line).flatMap((id) => filings.get(id) ?? NONE);
        return own.sort((a, b) => Number(b.converted) - Number(a.converted));
      }
      const filing = filings.get(line.id);
      return filing ? [filing] : NONE;
    },
  };

  for (const entry of books.entries) {
    if (isUndone(entry)) continue;
    const { id, line } = entry;
    // In format 1 an entry could outlive its import, and it then went on counting.
    const isFiling = entry.kind === 'filing' && (!line || imports.get(line.import_id)?.converted);
    if (isFiling) filings.set(id, entry);
    else sorted.standalone.push(entry);

    if (line) sorted.heldLines.push(line);
    if (line && entry.kind !== 'filing') {
      sorted.heldLinks.push({ relation: 'entry', left_id: id, right_id: line.id, same: true });
    }
  }
  return sorted;
}
