import { repriceTrips } from '@bookkeeping/core/mileage';

import { readTaxTables } from './tax-tables';
import type { TaskContext } from '../task-context';

export async function priceStoredTrips(context: TaskContext, userId: string) {
  const tables = await readTaxTables(context);
  await context.books.update(userId, (books) => repriceTrips(books, tables));
}
