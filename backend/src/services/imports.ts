import { randomUUID } from 'node:crypto';

import {
  importUnattended,
  undoImport,
  type UnattendedImport,
} from '@bookkeeping/core/books/imports';
import { openMoneyFile } from '@bookkeeping/core/files/statements';
import { FileError } from '@bookkeeping/core/files/tables';
import { field, ORIGIN_REV, type Changes } from '@bookkeeping/core/model';
import { ancestorList, lineageOf, type SyncRow } from '@bookkeeping/core/sync';

import { timeZoneOf, todayIn } from './ledger';
import { ApiError } from '../errors';
import type { TaskContext } from '../task-context';

/** Saves changes as a device would: each row is a new version of the one that it was made from. */
async function save({ books, clock }: TaskContext, userId: string, changes: Changes) {
  const version = (draft: Partial<SyncRow>) => ({
    ...draft,
    updated_at: clock().toISOString(),
    rev: draft.create_only ? ORIGIN_REV : randomUUID(),
    revs: draft.revs ? ancestorList(lineageOf(draft as SyncRow)) : [],
  });
  const tables = Object.entries(changes).map(([table, drafts]) => [table, drafts.map(version)]);
  const { results } = await books.push(userId, { changes: Object.fromEntries(tables) });
  const reason = results.find(({ status }) => status === 'rejected')?.reason;
  if (reason) throw new ApiError(422, 'not_stored', reason);
}

export async function importFile(
  context: TaskContext,
  userId: string,
  bytes: Uint8Array,
  request: Omit<UnattendedImport, 'file'>,
) {
  const books = await context.books.read(userId, ['profiles', 'accounts', 'imports']);
  const stamps = { now: context.clock().toISOString(), newId: randomUUID };
  const file_name = request.file_name.replaceAll('\0', '').slice(0, field.TEXT_LIMITS.line);
  try {
    const file = await openMoneyFile(bytes, timeZoneOf(books), todayIn(context, books));
    const { changes, ...answer } = importUnattended(books, { ...request, file, file_name }, stamps);
    await save(context, userId, changes);
    return answer;
  } catch (error) {
    throw error instanceof FileError ? new ApiError(422, 'unreadable_file', error.message) : error;
  }
}

/** Undoing an import twice is no error, so that the call can be tried again. */
export async function removeImport(
  context: TaskContext,
  userId: string,
  id: string,
): Promise<void> {
  const { imports } = await context.books.read(userId, ['imports']);
  const undone = imports.find((row) => row.id === id && !row.part_of);
  if (!undone) throw new ApiError(404, 'not_found', 'There is no such import.');

  const { entries } = undone.converted
    ? await context.books.read(userId, ['entries'])
    : { entries: [] };
  await save(context, userId, undoImport({ imports, entries }, id, context.clock().toISOString()));
}
