import { isSale } from './movements';
import { withdrawMoves } from './moves';
import { handOver } from './overlaps';
import { asFiled, withPayouts } from './payouts';
import { isProcessor } from '../../../files/statements';
import { isLive, type Books, type Changes, type Entry, type Import } from '../../../model';
import { undoCreation } from '../../../sync';

/**
 * Removes what an import added. An entry that it only matched stays, as does one that another import
 * lists too, and a deposit that has since paid an invoice.
 */
export function undoImport(
  books: Books<'entries' | 'imports'>,
  statement: Import,
  now: string,
): Changes {
  function undo(entry: Entry): Entry {
    const filed = asFiled(entry);
    // A sale or a payout that stays keeps its origin, by which it gives way to the other.
    const viaProcessor = isProcessor(statement.mapping.source) || entry.origin?.processor;
    const origin = viaProcessor && isSale(entry) ? filed.origin : null;
    if (entry.origin?.matched) return { ...filed, account: null, import_key: null, origin };
    const paysInvoice = entry.invoice_id && isLive(entry);
    return paysInvoice ? { ...filed, origin } : undoCreation(entry, now);
  }

  const undone = { ...statement, deleted_at: now };
  const imports = books.imports.map((other) => (other.id === undone.id ? undone : other));
  const own = books.entries.filter((entry) => entry.origin?.import_id === statement.id);
  const kept = handOver(own, imports);
  const changed = [
    ...own.map((entry) => kept.get(entry) ?? undo(entry)),
    ...withdrawMoves(books.entries, statement, [...kept.values()]),
  ];
  return { imports: [undone], entries: withPayouts(imports, books.entries, changed) };
}
