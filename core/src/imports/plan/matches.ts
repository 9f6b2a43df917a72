import { isTransfer, signedCents, type Movement } from './movements';
import { daysBetween, isLive, type Entry } from '../../model';

const POSTING_DAYS = 5;
// An invoice is often marked paid well before or after its check clears.
const INVOICE_DAYS = 14;

/** A statement's row that seems to be an entry which the user typed, or an invoice's payment. */
export interface Match {
  movement: Movement;
  entry: Entry;
}

export function byAmount(entries: readonly Entry[]): Map<number, Entry[]> {
  const groups = new Map<number, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.amount_cents) ?? [];
    group.push(entry);
    groups.set(entry.amount_cents, group);
  }
  return groups;
}

/** Pairs equal amounts one to one, the nearest days first. */
export function findMatches(entries: readonly Entry[], movements: readonly Movement[]): Match[] {
  const typed = byAmount(
    entries.filter(
      (entry) => isLive(entry) && !entry.import_key && entry.payment_method !== 'cash',
    ),
  );
  const pairs = movements.flatMap((movement) =>
    (typed.get(movement.amount_cents) ?? [])
      .map((entry) => ({
        movement,
        entry,
        gap: Math.abs(daysBetween(entry.date, movement.row.date)),
      }))
      .filter(
        ({ entry, gap }) =>
          gap <= (entry.invoice_id ? INVOICE_DAYS : POSTING_DAYS) &&
          signedCents(entry) === signedCents(movement) &&
          isTransfer(entry) === isTransfer(movement),
      ),
  );

  const taken = new Set<Movement | Entry>();
  return pairs
    .sort((a, b) => a.gap - b.gap)
    .filter(
      ({ movement, entry }) =>
        !taken.has(movement) && !taken.has(entry) && taken.add(movement).add(entry),
    );
}
