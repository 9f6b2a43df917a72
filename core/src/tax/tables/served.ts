import * as z from 'zod';

import { tablesFor } from './lookup';
import { yearTablesSchema, type TaxTables } from './schema';
import { field } from '../../model';

/** The answer of `GET /tables/:year`. While `tables_pending`, its `year` says whose figures they are. */
export const servedTablesSchema = yearTablesSchema.safeExtend({
  tables_pending: z.boolean(),
  known_years: z.array(field.year),
});
export type ServedTables = z.output<typeof servedTablesSchema>;

export function servedTables(tables: TaxTables, year: number): ServedTables {
  const figures = tablesFor(tables, year);
  return {
    ...figures,
    tables_pending: figures.year !== year,
    known_years: tables.map((known) => known.year),
  };
}
