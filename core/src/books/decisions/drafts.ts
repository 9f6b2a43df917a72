// For a form that is about to save money which the books may have already.
import { linkOf } from './answers';
import { editRow } from './edit';
import { combineChanges, signedCents, type Changes, type Entry } from '../../model';
import { joinedText, isFiled, scaledParts } from '../ledger/combine';
import { LONGEST_DAYS, matchClaims } from '../ledger/matching/claims';
import { indexLines } from '../ledger/matching/line-index';
import { Matcher } from '../ledger/matching/matcher';
import { namesAgree } from '../ledger/matching/names';
import { claimMaker, dayNumber } from '../ledger/sides';
import type { Claim, Doubt, LedgerBooks, LedgerRow, Line } from '../ledger/types';

export interface Lookalike {
  row: LedgerRow;
  /** Null if the ledger would take the two for one without asking. */
  doubt: Doubt | null;
}

/** The row that an unsaved entry seems to be, by the evidence that the ledger itself goes by. */
export function findLookalike(
  books: LedgerBooks<'clients' | 'invoices'>,
  draft: Entry,
): Lookalike | undefined {
  const asClaim = claimMaker(books);
  const claim = asClaim(draft);
  const rows = books.ledger.rows.filter(
    ({ id, date, transfer }) =>
      id !== draft.id && !transfer && Math.abs(dayNumber(date) - claim.day) <= LONGEST_DAYS,
  );
  const recordsOf = ({ entries }: LedgerRow) => entries.filter(({ kind }) => kind !== 'filing');

  const unclaimed = new Map(
    rows.flatMap((row) => (row.line && recordsOf(row).length === 0 ? [[row.line, row]] : [])),
  );
  const matcher = new Matcher<Claim, Line>(
    'entry',
    { links: [], filedYears: [] },
    () => undefined,
    () => undefined,
  );
  const none = indexLines([]);
  matchClaims(matcher, [claim], {
    counted: indexLines([...unclaimed.keys()]),
    payouts: none,
    transfers: none,
    salesBehind: () => [],
  });
  const [match] = matcher.matches;
  const onStatement = match && { row: unclaimed.get(match.right) as LedgerRow, doubt: match.doubt };
  if (onStatement?.doubt === null) return onStatement;

  const isTwin = (entry: Entry) =>
    entry.date === draft.date &&
    signedCents(entry) === claim.cents &&
    namesAgree(asClaim(entry), claim);
  const twin = rows.find((row) => recordsOf(row).some(isTwin));
  if (twin) return { row: twin, doubt: 'recorded_twice' };
  return onStatement?.doubt === 'sum' ? undefined : onStatement;
}

/** "It is the same": in place of saving the draft, gives the row what it lacks. */
export function addToRow(row: LedgerRow, draft: Entry): Changes {
  const { type, refund, category_id, business_pct } = draft;
  const takesFiling = row.filed_by !== 'user' && isFiled(draft);
  const splits = draft.splits && scaledParts(draft.splits, row.amount_cents);
  return editRow(row, {
    ...(takesFiling && { type, refund, category_id, business_pct, splits, reviewed: true }),
    receipt_id: row.receipt_id ?? draft.receipt_id,
    client_id: row.client_id ?? draft.client_id,
    note: joinedText([row.note, draft.note]),
    items: joinedText([row.items, draft.items]),
  });
}

/** "It is different": adds to the draft's own `changes` what keeps the ledger from joining the two. */
export function keptApart(changes: Changes, draftId: string, { row, doubt }: Lookalike): Changes {
  const link =
    row.line && doubt !== 'recorded_twice'
      ? linkOf('entry', draftId, row.line.id, false)
      : linkOf('twin', draftId, row.id, false);
  return combineChanges(changes, { links: [link] });
}
