import {
  byId,
  isLive,
  sumOf,
  type Books,
  type Changes,
  type Entry,
  type Import,
} from '../../model';
import { undoCreation, wasUndone } from '../../sync';
import type { StatementRow } from '../statement';
import { findMatches, type Match } from './matches';
import { movementsOf, signedCents, type Movement } from './movements';
import { entryMaker, originOf } from './new-entry';
import { settlePayouts } from './payouts';

export interface ImportPlan {
  /** What the books do not have from this account yet, matches included. */
  fresh: Movement[];
  matches: Match[];
  alreadyHere: number;
  in_cents: number;
  out_cents: number;
}

export function planImport(
  { entries }: Books<'entries'>,
  rows: readonly StatementRow[],
  account: string,
  source: string,
): ImportPlan {
  // An entry that the user deleted stays known, so that the next file does not bring it back.
  const known = new Set(entries.filter((entry) => !wasUndone(entry)).map((e) => e.import_key));
  const movements = movementsOf(rows, account, source);
  const fresh = movements.filter(({ id }) => !known.has(id));
  return {
    fresh,
    matches: findMatches(entries, fresh),
    alreadyHere: movements.length - fresh.length,
    in_cents: sumOf(fresh, (movement) => Math.max(0, signedCents(movement))),
    out_cents: sumOf(fresh, (movement) => Math.max(0, -signedCents(movement))),
  };
}

/** The changed entries, with whatever else must change for payouts to count once. */
function withPayouts(imports: readonly Import[], entries: readonly Entry[], changed: Entry[]) {
  const after = [...byId([...entries, ...changed]).values()];
  return [...byId([...changed, ...settlePayouts(imports, after)]).values()];
}

export type NewImport = Omit<Import, 'updated_at' | 'deleted_at' | 'rev' | 'revs'>;

/** `plan.matches` holds the matches that the user accepted. */
export function importChanges(
  books: Books<'entries' | 'imports' | 'rules' | 'categories'>,
  plan: ImportPlan,
  draft: NewImport,
): Changes {
  const unsaved = { updated_at: draft.imported_at, deleted_at: null, rev: null, revs: [] };
  const statement = { ...draft, ...unsaved };
  const matched = new Set(plan.matches.map(({ movement }) => movement));
  const created = plan.fresh.filter((one) => !matched.has(one)).map(entryMaker(books, statement));
  const confirmed = plan.matches.map(({ movement, entry }) => ({
    ...entry,
    account: statement.account,
    import_key: movement.id,
    origin: { ...originOf(movement, statement), matched: true },
  }));

  const isCreated = byId(created);
  const imports = [...books.imports, statement];
  return {
    imports: [draft],
    entries: withPayouts(imports, books.entries, [...created, ...confirmed]).map((entry) =>
      isCreated.has(entry.id) ? { ...entry, create_only: true } : entry,
    ),
  };
}

function withoutStatement(entry: Entry): Entry {
  const category_id = entry.origin?.former_category_id ?? entry.category_id;
  return { ...entry, category_id, account: null, import_key: null, origin: null };
}

/**
 * Removes what an import added. An entry that it only matched stays, and so does a deposit that has
 * since paid an invoice.
 */
export function undoImport(
  books: Books<'entries' | 'imports'>,
  statement: Import,
  now: string,
): Changes {
  const undone = books.entries
    .filter((entry) => entry.origin?.import_id === statement.id)
    .map((entry) => {
      if (entry.origin?.matched) return withoutStatement(entry);
      const paysInvoice = entry.invoice_id && isLive(entry);
      return paysInvoice ? { ...entry, origin: null } : undoCreation(entry, now);
    });
  const others = books.imports.filter(({ id }) => id !== statement.id);
  return {
    imports: [{ ...statement, deleted_at: now }],
    entries: withPayouts(others, books.entries, undone),
  };
}
