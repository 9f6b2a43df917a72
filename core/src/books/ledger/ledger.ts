// The ledger: what counts, worked out from the facts and the decisions. It is never stored.
import { dequal } from 'dequal/lite';

import {
  isLive,
  live,
  yearOf,
  type Books,
  type Day,
  type FiledYear,
  type HeldLine,
} from '../../model';
import { isTransferCategory } from '../default-categories';
import { assembleRows } from './assemble';
import { isFiled } from './combine';
import { sortEntries, type SortedEntries } from './entries';
import { filedYearsOf, frozenYears } from './filed-years';
import { filerOf } from './filing';
import { matchLines, matchRecorded, type MatchedLines, type Recorded } from './matching';
import type { Verdicts } from './matching/matcher';
import { openImports } from './open-imports';
import { overpayments, questionsOf } from './questions';
import { rowMaker, type RowMaker } from './row';
import type { Ledger, LedgerBooks, LedgerSources } from './types';
import { weigh } from './weigh';

const BETWEEN_LINES = ['duplicate', 'payout', 'move', 'return'];

/** Works a step out again only when its input, which must be plain data, has changed. */
function step<Input, Result>(compute: (input: Input) => Result): (input: Input) => Result {
  let last: { input: Input; result: Result } | undefined;
  return (input) => {
    const result = last && dequal(last.input, input) ? last.result : compute(input);
    last = { input, result };
    return result;
  };
}

/** Keeps only what can change a match, so that filing a line does not run the matcher again. */
function recordedIn(
  books: LedgerSources,
  entries: SortedEntries,
  statements: MatchedLines,
): Recorded {
  const [deletedIds, overruledIds]: [string[], string[]] = [[], []];
  entries.filings.forEach((filing, id) => {
    const differs = isTransferCategory(filing.category_id) !== statements.transferIds.has(id);
    if (!isLive(filing)) deletedIds.push(id);
    else if (differs && isFiled(filing)) overruledIds.push(id);
  });
  const { clients, invoices } = books;
  const tax_payments = live(books.tax_payments);
  return { entries: entries.standalone, clients, invoices, tax_payments, deletedIds, overruledIds };
}

/** A filed year keeps the rules, categories and clients that it was filed with. */
function rowMakerByYear({
  filedYears,
  ...books
}: Books<'rules' | 'categories' | 'clients'> & { filedYears: FiledYear[] }): RowMaker {
  const open = rowMaker(filerOf(books));
  if (filedYears.length === 0) return open;
  const filed = new Map(filedYears.map(({ year, record }) => [year, rowMaker(filerOf(record))]));
  const makerFor = (source?: { date: Day }) => filed.get(yearOf(source?.date ?? '')) ?? open;
  return {
    of: (input) => makerFor(input.line ?? input.entries[0]).of(input),
    ofUnmatched: (line, entry) => makerFor(line ?? entry).ofUnmatched(line, entry),
  };
}

/** The steps for one set of imports. A step holds the later ones, which start afresh when it does. */
function stepsFor({
  accounts,
  imports: rows,
  heldLines,
}: Books<'accounts' | 'imports'> & { heldLines: HeldLine[] }) {
  const imports = openImports(accounts, rows, heldLines);
  return {
    imports,
    rowMaker: step(rowMakerByYear),
    matchLines: step((verdicts: Verdicts) => {
      const statements = matchLines(imports, verdicts);
      return {
        statements,
        matchRecorded: step((input: [Recorded, Verdicts]) => matchRecorded(statements, ...input)),
      };
    }),
  };
}

/**
 * Gives `ledgerOf` with a memory, for books that change a little at a time. It repeats only the steps
 * whose input has changed, and a row that a change did not touch stays the same object.
 */
export function ledgerKeeper(): (books: LedgerSources) => Ledger {
  const open = step(stepsFor);

  return (books) => {
    const { accounts, rules, categories, clients } = books;
    const filedYears = filedYearsOf(books);
    const entries = sortEntries(books);
    const links = [...entries.heldLinks, ...live(books.links)];
    const verdicts = (areOnLines: boolean): Verdicts => ({
      links: links.filter(({ relation }) => BETWEEN_LINES.includes(relation) === areOnLines),
      filedYears: filedYears.map(({ year }) => year),
    });

    const steps = open({ accounts, imports: books.imports, heldLines: entries.heldLines });
    const { statements, matchRecorded } = steps.matchLines(verdicts(true));
    const recorded = matchRecorded([recordedIn(books, entries, statements), verdicts(false)]);
    const matches = weigh([...statements.matches, ...recorded], entries.filingsOf);

    const { lines, lapsed, behind, payoutFees } = statements;
    const pieces = {
      ...entries,
      lines,
      behind,
      payoutFees,
      matches: matches.filter(({ holds }) => holds),
    };
    const all = assembleRows(pieces, steps.rowMaker({ rules, categories, clients, filedYears }));
    const rows = live(all);
    const trash = rows.length < all.length ? all.filter((row) => !isLive(row)) : [];
    const questions = questionsOf([...matches, ...overpayments(books, rows)]);
    const filed = frozenYears(filedYears, all);
    return { rows, trash, questions, imports: steps.imports, lines, lapsed, filed };
  };
}

export const ledgerOf = (books: LedgerSources): Ledger => ledgerKeeper()(books);

export const withLedger = <B extends LedgerSources>(books: B): B & LedgerBooks => ({
  ...books,
  ledger: ledgerOf(books),
});
