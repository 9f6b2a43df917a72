import { FILING_TABLES, LEDGER_TABLES, withLedger, yearSummary } from '@bookkeeping/core/books';
import { reviewGroups, suggestionsByRow } from '@bookkeeping/core/books/suggestions';
import { loadVendors } from '@bookkeeping/core/books/vendors';
import { calendarOf, DEFAULT_TIME_ZONE, type Books, type TableName } from '@bookkeeping/core/model';

import type { TaskContext } from '../task-context';

export const ROWS_PER_PAGE = 20_000;

export const timeZoneOf = ({ profiles }: Books<'profiles'>) =>
  profiles[0]?.time_zone ?? DEFAULT_TIME_ZONE;

/** The day where the user lives. */
export const todayIn = ({ clock }: TaskContext, books: Books<'profiles'>) =>
  calendarOf(timeZoneOf(books))(clock().getTime());

/** The user's ledger, with some tables beside it. */
export const readLedger = async <T extends TableName>(
  { books }: TaskContext,
  userId: string,
  tables: readonly T[],
) => withLedger(await books.read(userId, [...new Set([...LEDGER_TABLES, ...tables])]));

/** As JSON, which leaves a worker thread far faster than thousands of objects do. */
export async function readYear(
  context: TaskContext,
  userId: string,
  year: number,
  page: { offset: number; limit: number },
): Promise<string> {
  const books = await readLedger(context, userId, ['profiles', ...FILING_TABLES]);
  const summary = yearSummary(books, year, todayIn(context, books), page);
  if (summary.rows.every(({ filed }) => filed)) return JSON.stringify(summary);

  // A suggestion rests on the rows of all years, as it does on the screens.
  const suggested = suggestionsByRow(reviewGroups(books, await loadVendors()));
  const rows = summary.rows.map((row) => ({ ...row, ...suggested.get(row.id) }));
  return JSON.stringify({ ...summary, rows });
}
