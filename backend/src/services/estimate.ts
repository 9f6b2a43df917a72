import { calendarOf, DEFAULT_TIME_ZONE, type Day } from '@bookkeeping/core/model';
import { TAX_BOOKS, taxSettingsOf, worksheetOf, type Worksheet } from '@bookkeeping/core/tax';

import { readStateTables, readTaxTables } from './tax-tables';
import type { TaskContext } from '../task-context';

/** With no day given, it is as of today where the user lives. */
export async function readEstimate(
  context: TaskContext,
  userId: string,
  year: number,
  day?: Day,
): Promise<Worksheet> {
  const [books, tables] = await Promise.all([
    context.books.read(userId, TAX_BOOKS, year),
    readTaxTables(context),
  ]);
  const timeZone = books.profiles[0]?.time_zone ?? DEFAULT_TIME_ZONE;
  const on = day ?? calendarOf(timeZone)(context.clock().getTime());
  const { state } = taxSettingsOf(books, year);
  const states = state ? { [state]: await readStateTables(context, state) } : {};
  return worksheetOf({ books, tables, states, year, on });
}
