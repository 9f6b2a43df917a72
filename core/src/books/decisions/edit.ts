// Changing a row of the ledger. The change is written to the entries behind it.
import { dequal } from 'dequal/lite';

import { linksFor } from './answers';
import {
  NO_ROW_YET,
  signedCents,
  type Changes,
  type Draft,
  type Entry,
  type EntryContent,
} from '../../model';
import { isTransferCategory, uncategorizedId } from '../default-categories';
import { scaledParts } from '../ledger/combine';
import { amountOf, makesTransfer } from '../ledger/row';
import type { LedgerRow, Line, Match } from '../ledger/types';

export type RowEdit = Partial<EntryContent>;

/** These fields are written together, so that a row which the user files stops following any rule. */
const FILING_FIELDS = [
  'type',
  'refund',
  'category_id',
  'business_pct',
  'splits',
  'reviewed',
] as const;

/** A new filing entry for a line, with no category yet. */
const blankFiling = ({ type, refund }: LedgerRow, line: Line): Entry => ({
  id: line.id,
  kind: 'filing',
  type,
  refund,
  amount_cents: Math.abs(line.cents),
  date: line.date,
  category_id: uncategorizedId(type),
  business_pct: 100,
  splits: null,
  reviewed: true,
  vendor: null,
  client_id: null,
  invoice_id: null,
  payment_method: 'other',
  note: null,
  items: null,
  receipt_id: null,
  account: line.import.account,
  import_key: null,
  own_amount: false,
  own_date: false,
  converted: false,
  line: null,
  ...NO_ROW_YET,
});

/** Each copy of a line is filed, so that the filing outlives the undoing of any one import. */
function missingFilings(row: LedgerRow): Entry[] {
  const { line, entries } = row;
  const isCovered = ({ id }: Line) =>
    entries.some((entry) => entry.id === id || entry.line?.id === id);
  return line
    ? [line, ...line.copies].filter((one) => !isCovered(one)).map((one) => blankFiling(row, one))
    : [];
}

const hasOwnRecord = ({ entries }: LedgerRow) => entries.some(({ kind }) => kind !== 'filing');

/** The matches that rest on what an entry says, and that an edit could therefore part. */
const restsOnEntries = ({ relation, answered }: Match) =>
  !answered && (relation === 'entry' || relation === 'twin');

/** The entry behind the rest of a line holds the whole line's amount, the shares included. */
function storedAmount(row: LedgerRow, next: EntryContent) {
  const shares =
    row.line && row.portion === 'rest' ? amountOf(row.line, row.entries) - row.amount_cents : 0;
  const amount_cents = next.amount_cents + shares;
  return { amount_cents, splits: next.splits && scaledParts(next.splits, amount_cents) };
}

/** The fields to write. The rest stay as each entry has them, so that parting the row restores both. */
function changedFields(row: LedgerRow, edit: RowEdit): Partial<Entry> {
  const next = { ...row, ...edit };
  const names = (Object.keys(edit) as (keyof RowEdit)[]).filter(
    (name) => !dequal(next[name], row[name]),
  );
  // Saving a row unchanged must not store what a match decided as the user's own filing.
  const isPresumed = row.filed_by !== 'user' && row.filed_by !== 'ledger';
  const isFiling =
    FILING_FIELDS.some((name) => names.includes(name)) || (edit.reviewed && isPresumed);
  if (isFiling) names.push(...FILING_FIELDS);
  const isResized = signedCents(next) !== signedCents(row);

  return {
    ...Object.fromEntries(names.map((name) => [name, next[name]])),
    ...((isResized || (isFiling && next.splits)) && storedAmount(row, next)),
    ...(row.line && isResized && row.portion !== 'share' && { own_amount: true }),
    ...(row.line && names.includes('date') && { own_date: true }),
  };
}

/** Filing a transfer as anything else, or a return as no refund, says that its match was wrong. */
function isOverruled(match: Match, { category_id, refund }: Partial<Entry>): boolean {
  if (match.relation === 'return') return refund === false;
  return makesTransfer(match) && category_id !== undefined && !isTransferCategory(category_id);
}

/** Edits rows. A matched row stays matched, whatever the edit does to its name, amount or day. */
export function editRows(rows: readonly LedgerRow[], editOf: (row: LedgerRow) => RowEdit): Changes {
  const entries: Draft<'entries'>[] = [];
  const links: Draft<'links'>[] = [];
  for (const row of rows) {
    const fields = changedFields(row, editOf(row));
    if (Object.keys(fields).length === 0) continue;
    const targets = hasOwnRecord(row) ? row.entries : [...row.entries, ...missingFilings(row)];
    for (const entry of targets) entries.push({ ...entry, ...fields });
    if (row.matches.length === 0) continue;
    links.push(
      ...linksFor(row.matches.filter(restsOnEntries), true),
      ...linksFor(
        row.matches.filter((match) => isOverruled(match, fields)),
        false,
      ),
    );
  }
  return { entries, links };
}

export const editRow = (row: LedgerRow, edit: RowEdit) => editRows([row], () => edit);

/** Moves rows to the trash. Their lines stop counting, in every file that lists them. */
export function deleteRows(rows: readonly LedgerRow[], now: string): Changes {
  // Deleting one share of a deposit keeps its line, because the money did arrive.
  const entriesOf = (row: LedgerRow) =>
    row.portion === 'share' ? row.entries : [...row.entries, ...missingFilings(row)];
  return {
    entries: rows.flatMap(entriesOf).map((entry) => ({ ...entry, deleted_at: now })),
    links: rows.flatMap(({ matches }) => linksFor(matches.filter(restsOnEntries), true)),
  };
}

export const restoreRows = (rows: readonly LedgerRow[]): Changes => ({
  entries: rows.flatMap(({ entries }) => entries).map((entry) => ({ ...entry, deleted_at: null })),
});
