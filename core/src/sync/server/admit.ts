// The first half of a push: which of the rows are fit to be merged.
import type { OpenBooks } from './open-books';
import {
  checkRow,
  field,
  isTableName,
  MAX_ROW_BYTES,
  MB,
  ORIGIN_REV,
  sizeOf,
  TABLE_NAMES,
  type Books,
  type PushStep,
  type TableName,
} from '../../model';
import { upgradeRow } from '../upgrade';
import { stampOf, toInstant } from '../version';
import { showsHistory, type PushRequest, type PushResult, type SyncRow } from '../wire';

export interface Arrival {
  table: TableName;
  /** As it came, perhaps with fields left out. */
  sent: Record<string, unknown>;
  /** Checked and complete. */
  row: SyncRow;
  createOnly: boolean;
  /** The server made this row, lost it in a restore, and has made it again. The first one stands. */
  wasRemade: boolean;
}

const ONE_ROW_TABLES: readonly TableName[] = ['profiles', 'bucket_plans'];
const UTC_INSTANT = /^.{19}(\.\d{1,6})?Z$/;
const ROW_TOO_LARGE = `A record can be at most ${MAX_ROW_BYTES / MB} MB. Shorten its text.`;

export const deviceName = field.text('name');

const asObject = (value: unknown) => Object(value) as Record<string, unknown>;
const hasValidId = (sent: Record<string, unknown>): sent is { id: string } =>
  field.id.safeParse(sent.id).success;

const isAsTheServerMadeIt = (row: Record<string, unknown> | undefined) =>
  row?.rev === ORIGIN_REV && row.updated_at === row.created_at;

const rejection = (table: string, id: unknown, reason: string): PushResult => ({
  table,
  id: typeof id === 'string' ? id : '',
  status: 'rejected',
  reason,
});

export async function admit(books: OpenBooks, request: PushRequest, steps: readonly PushStep[]) {
  const arrivals: Arrival[] = [];
  const rejections: PushResult[] = [];

  for (const [table, rows] of Object.entries(request.changes)) {
    const sentRows = rows.map(asObject);
    if (!isTableName(table)) {
      const reason = 'This server does not keep this kind of record. It may need an update.';
      for (const sent of sentRows) rejections.push(rejection(table, sent.id, reason));
      continue;
    }
    const ids = sentRows.filter(hasValidId).map(({ id }) => id);
    await books.load(table, ids);
    const earlier = new Map<unknown, SyncRow>();
    for (const sent of sentRows) {
      const base = earlier.get(sent.id) ?? books.peek(table, sent.id as string);
      const arrival = complete(books, table, sent, base, request);
      if (typeof arrival === 'string') {
        rejections.push(rejection(table, sent.id, arrival));
      } else {
        arrivals.push(arrival);
        earlier.set(sent.id, arrival.row);
      }
    }
  }

  const refused = request.refill ? [] : await refusals(books, arrivals, steps);
  const refusedKeys = new Map(refused.map((refusal) => [refusal.table + refusal.id, refusal]));
  for (const { table, id, reason } of refusedKeys.values()) {
    rejections.push(rejection(table, id, reason));
  }
  const isAllowed = ({ table, row }: Arrival) => !refusedKeys.has(table + row.id);
  return { arrivals: refused.length > 0 ? arrivals.filter(isAllowed) : arrivals, rejections };
}

/** A field that is left out stays as it is in `base`, or takes its default. */
function complete(
  books: OpenBooks,
  table: TableName,
  sent: Record<string, unknown>,
  base: SyncRow | undefined,
  { refill, device }: PushRequest,
): Arrival | string {
  const { updated_at, rev, revs } = sent;
  const whole = base ? { ...base, ...sent, updated_at, rev, revs } : sent;
  const checked = checkRow(table, upgradeRow(table, whole));
  if (typeof checked === 'string') return checked;
  if (sizeOf(checked) > MAX_ROW_BYTES) return ROW_TOO_LARGE;
  if (ONE_ROW_TABLES.includes(table) && checked.id !== books.userId) {
    return 'The id of this record must be the id of its user.';
  }
  if (table === 'conflicts' && !base && !refill) return 'Only the server makes conflicts.';

  const row = base ? { ...base, ...checked } : Object.assign(checked, books.serverFields(table));
  if (!UTC_INSTANT.test(row.updated_at)) row.updated_at = toInstant(Math.max(0, stampOf(row)));
  if (showsHistory(table)) {
    row.device = (refill ? deviceName.safeParse(sent.device).data : device) ?? null;
  }
  const createOnly = sent.create_only === true;
  // A script that edits an untouched row and sends it back whole has made no rev of its own.
  if (row.rev === ORIGIN_REV && !createOnly) row.rev = null;
  const wasRemade =
    Boolean(refill) && [sent, base].every(isAsTheServerMadeIt) && stampOf(row) < stampOf(base!);
  return { table, sent, row, createOnly, wasRemade };
}

async function refusals(books: OpenBooks, arrivals: Arrival[], steps: readonly PushStep[]) {
  const rowsWhere = (isStored: boolean) => {
    const rows = Object.fromEntries(TABLE_NAMES.map((table) => [table, [] as SyncRow[]]));
    for (const { table, row } of arrivals) {
      if (Boolean(books.peek(table, row.id)) === isStored) rows[table]?.push(row);
    }
    return rows as unknown as Books;
  };
  const [created, edited] = [rowsWhere(false), rowsWhere(true)];

  const refused = [];
  for (const step of steps) refused.push(await step.refuse?.(created, books, edited));
  return refused.flatMap((list) => list ?? []);
}
