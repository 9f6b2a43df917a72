import { filingChanges, type FilingBooks } from '../books';
import type { Changes } from '../model';
import { taxSettingsOf } from './settings';
import { hasIncomeTax } from './states/places';
import { stateYearOf } from './states/state-estimate';
import { tablesFor } from './tables';
import type { EstimateInput } from './year-activity';

export const STATE_PENDING = 'Your state’s tax tables are still loading. Try again in a moment.';

/** Freezes a year as it stands. It throws an error that is fit to show if that cannot be done. */
export function fileYear(input: EstimateInput & { books: FilingBooks }): Changes {
  const { books, tables, states, year, on } = input;
  const { filing_status, income_tax_rate, state } = taxSettingsOf(books, year);
  const known = state && hasIncomeTax(state) ? states?.[state] : null;
  if (known === undefined) throw new Error(STATE_PENDING);

  // A year without a mileage rate takes the last one's, and a penalty runs on into the next.
  const used = new Set([year - 1, year, year + 1].map((each) => tablesFor(tables, each)));
  return filingChanges(books, year, on, {
    profile: { filing_status, income_tax_rate },
    tables: [...used],
    state_tables: known && [stateYearOf(known, year)],
  });
}
