import { stateYearSchema, type StateTables } from './schema';

/** A state's figures by year. Each year states only the fields that differ from the one before. */
export type StateLayers = Record<number, object>;

/** Whole, checked years, with a host's `corrections` laid over each. Throws if any is faulty. */
export function stateTablesFrom(bundled: StateLayers, corrections: StateLayers = {}): StateTables {
  const years: StateTables = [];
  for (const year of Object.keys({ ...bundled, ...corrections }).map(Number)) {
    const standing = { ...years.at(-1), basis: undefined, unverified: undefined };
    years.push(
      stateYearSchema.parse({ ...standing, ...bundled[year], ...corrections[year], year }),
    );
  }
  return years;
}
