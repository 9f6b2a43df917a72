import { sumOf, type Changes } from '../../model';
import {
  ledgerAfter,
  type Ledger,
  type LedgerBooks,
  type LedgerRow,
  type LedgerSources,
  type Match,
} from '../ledger';
import { idsOf } from '../ledger/sides';

export interface ImportPreview {
  /** As it would be. */
  ledger: Ledger;
  /** The rows whose line the books do not have yet. */
  rows: LedgerRow[];
  /** How many of the new imports' lines the books have already. */
  known: number;
  /** Whether the imports would tell the books anything: a line, that one has posted, or more days. */
  isNews: boolean;
  /** The new lines that are money which the user had recorded. */
  matches: Match[];
}

/** What saving some imports would do. It is the ledger's own answer, so the two cannot differ. */
export function previewImport(books: LedgerSources & LedgerBooks, changes: Changes): ImportPreview {
  const { ledger: before } = books;
  const after = ledgerAfter(books, changes);
  const knownIds = new Set([...before.lines, ...before.lapsed].flatMap(idsOf));
  const fresh = new Set(
    after.lines.filter(
      (line) => knownIds.size === 0 || !idsOf(line).some((id) => knownIds.has(id)),
    ),
  );
  const rows = after.rows.filter(({ line }) => line && fresh.has(line));

  const ids = new Set(changes.imports?.map(({ id }) => id));
  const added = [...after.imports.values()].flat().filter(({ row }) => ids.has(row.id));
  const coversMore = added.some(({ account, period }) =>
    after.imports
      .get(account)
      ?.every(
        (one) => ids.has(one.row.id) || one.period.from > period.from || one.period.to < period.to,
      ),
  );
  const pendingIn = ({ lines }: Ledger) => lines.filter(({ pending }) => pending).length;
  return {
    ledger: after,
    rows,
    known: sumOf(added, ({ lines }) => lines.length) - fresh.size,
    isNews: fresh.size > 0 || coversMore || pendingIn(after) !== pendingIn(before),
    matches: [...new Set(rows.flatMap(({ matches }) => matches))].filter(
      ({ relation }) => relation === 'entry',
    ),
  };
}
