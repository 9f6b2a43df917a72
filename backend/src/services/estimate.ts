import type { Day } from '@bookkeeping/core/model';
import { TAX_BOOKS, taxSettingsOf, worksheetOf, type Worksheet } from '@bookkeeping/core/tax';

import { readLedger, todayIn } from './ledger';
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
    readLedger(context, userId, TAX_BOOKS),
    readTaxTables(context),
  ]);
  const today = todayIn(context, books);
  const { state } = taxSettingsOf(books, year);
  const states = state ? { [state]: await readStateTables(context, state) } : {};
  return worksheetOf({ books, tables, states, year, on: day ?? today, today });
}
