import { separatePayout } from './invoice-payouts';
import { findMatches, type Match } from './matches';
import { signedCents, type Movement, type Reading } from './movements';
import { findMoves, proposeMove } from './moves';
import { entryMaker, originOf } from './new-entry';
import { shortKey } from './overlaps';
import { withPayouts } from './payouts';
import { findRepeats } from './repeats';
import {
  mapInSteps,
  sumOf,
  type Books,
  type Changes,
  type Entry,
  type Import,
  type Work,
} from '../../../model';
import { wasUndone } from '../../../sync';

export interface ImportPlan {
  /** What the books do not have from this account yet, matches included. */
  fresh: Movement[];
  matches: Match[];
  /** The other side of each movement that seems to be a move between the owner's accounts. */
  moves: Map<Movement, Entry>;
  alreadyHere: number;
  /** What earlier imports hold in other words or under another account's name. */
  repeated: { count: number; imports: Import[] };
  /** The entries that stand for the rows which are skipped. */
  overlap: Entry[];
  in_cents: number;
  out_cents: number;
}

/** `keepsRepeats` is the user's word that the file only looks like an earlier one. */
export function planImport(
  books: Books<'entries' | 'imports'>,
  movements: readonly Movement[],
  reading: Reading,
  keepsRepeats = false,
): ImportPlan {
  // An entry that the user deleted stays known, so that the next file does not bring it back.
  const held = books.entries.filter((entry) => entry.import_key && !wasUndone(entry));
  const known = new Set(held.map((entry) => entry.import_key));
  const unknown = movements.filter(({ id }) => !known.has(id));
  const listed = new Set(movements.flatMap(({ id }) => (known.has(id) ? id : [])));
  const isListed = (entry: Entry) => listed.has(entry.import_key ?? '');
  const relisted = held.filter(isListed);
  const unlisted = held.filter((entry) => !isListed(entry));

  const repeats = findRepeats({ ...books, entries: unlisted }, unknown, reading, relisted);
  const repeated = [...repeats.values()];
  const fresh = keepsRepeats ? unknown : unknown.filter(({ id }) => !repeats.has(id));
  const matches = findMatches(books, fresh, reading);
  const matched = new Set(matches.map(({ movement }) => movement));
  const unmatched = fresh.filter((movement) => !matched.has(movement));
  return {
    fresh,
    matches,
    moves: findMoves(books, unmatched, reading),
    alreadyHere: movements.length - unknown.length,
    repeated: { count: repeats.size, imports: [...new Set(repeated.map((one) => one.statement))] },
    overlap: [...relisted, ...(keepsRepeats ? [] : repeated.map((one) => one.entry))],
    in_cents: sumOf(fresh, (movement) => Math.max(0, signedCents(movement))),
    out_cents: sumOf(fresh, (movement) => Math.max(0, -signedCents(movement))),
  };
}

export type NewImport = Omit<Import, 'also_lists' | 'updated_at' | 'deleted_at' | 'rev' | 'revs'>;

/** `plan.matches` holds the matches that the user accepted. */
export function* importChanges(
  books: Books<'entries' | 'imports' | 'rules' | 'categories'>,
  { fresh, matches, moves, overlap }: ImportPlan,
  draft: NewImport,
): Work<Changes> {
  const unsaved = { updated_at: draft.imported_at, deleted_at: null, rev: null, revs: [] };
  const also_lists = overlap.map(shortKey);
  const statement = { ...draft, also_lists, ...unsaved };
  const makeEntry = entryMaker(books, statement);
  const matched = new Set(matches.map(({ movement }) => movement));
  const created = yield* mapInSteps(
    [
      ...fresh.filter((movement) => !matched.has(movement)),
      ...matches.flatMap(({ fee }) => fee ?? []),
    ],
    (movement) => proposeMove(makeEntry(movement), moves.get(movement)?.origin?.import_id),
  );
  const confirmed = matches.map(({ movement, entry, fee }) => ({
    ...entry,
    account: statement.account,
    import_key: movement.id,
    origin: {
      ...originOf(movement, statement),
      matched: true,
      day: movement.date,
      ...(fee && { fee_cents: fee.amount_cents }),
    },
  }));
  const otherSides = [...moves.values()]
    .map((entry) => proposeMove(entry, statement.id))
    .filter(({ origin }) => origin?.paired?.import_id === statement.id);
  const payouts = matches.flatMap(({ entry }) => separatePayout(books, entry, draft.imported_at));

  const changed = [...created, ...confirmed, ...payouts, ...otherSides];
  const entries = withPayouts([...books.imports, statement], books.entries, changed);
  return { imports: [{ ...draft, also_lists }], entries };
}
