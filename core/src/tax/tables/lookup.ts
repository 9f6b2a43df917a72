import { yearTablesSchema, type StatedTables, type TaxTables, type YearTables } from './schema';
import tables2024 from './years/2024.json' with { type: 'json' };
import tables2025 from './years/2025.json' with { type: 'json' };
import tables2026 from './years/2026.json' with { type: 'json' };
import tables2027 from './years/2027.json' with { type: 'json' };

const wholeYear = (figures: unknown) => yearTablesSchema.required().parse(figures);

/** What ships with the app, so that a first start needs no server. */
export const BUNDLED_TABLES: TaxTables = [
  wholeYear(tables2024),
  wholeYear(tables2025),
  wholeYear(tables2026),
  wholeYear(tables2027),
];

/** The bundled tables, with the given years laid over them. What one lacks, the nearest lends it. */
export function withYears(stated: readonly StatedTables[]): TaxTables {
  const years = stated.map((figures) => ({
    ...tablesFor(BUNDLED_TABLES, figures.year),
    ...figures,
  }));
  const byYear = new Map([...BUNDLED_TABLES, ...years].map((tables) => [tables.year, tables]));
  const [first = BUNDLED_TABLES[0], ...rest] = [...byYear.values()].sort((a, b) => a.year - b.year);
  return [first, ...rest];
}

/** A year with no tables borrows the latest earlier ones, or else the oldest: compare `year`. */
export const tablesFor = (tables: TaxTables, year: number): YearTables =>
  tables.filter((known) => known.year <= year).pop() ?? tables[0];

export const centsOf = (dollars: number) => dollars * 100;

/** A client who paid at least this much in the year owes the user a Form 1099-NEC. */
export const form1099ThresholdCents = (tables: TaxTables, year: number) =>
  centsOf(tablesFor(tables, year).form_1099_nec_threshold);

/** A category's `schedule_line` follows the 2025 form. This is the line on `year`'s form. */
export function printedLine(tables: TaxTables, year: number, line: string): string {
  if (tablesFor(tables, year).other_expenses_line === '27b') return line;
  if (line === '27b') return '27a';
  return line === '27a' ? '27b' : line;
}
