// A filed year's estimate rests on its record: the books, the answers and the tables of that day.
import { booksAsFiled, filingChanges, filingOf, type FilingBooks } from '../books';
import type { Changes, FiledYear } from '../model';
import { taxSettingsOf } from './settings';
import { hasIncomeTax } from './states/places';
import { stateYearOf } from './states/state-estimate';
import { stateTablesSchema } from './states/tables/schema';
import { tablesFor, yearTablesSchema, type TaxTables } from './tables';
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

function readTables({ record }: FiledYear) {
  const [first, ...rest] = yearTablesSchema.required().array().safeParse(record.tables).data ?? [];
  return {
    federal: first && ([first, ...rest] satisfies TaxTables),
    state: stateTablesSchema.safeParse(record.state_tables).data,
  };
}

const tablesRead = new WeakMap<FiledYear, ReturnType<typeof readTables>>();

/** The input for one year alone. Once that is filed, all of it is as it was on that day. */
export function asFiled<Input extends EstimateInput>(input: Input): Input {
  const filing = filingOf(input.books, input.year);
  if (!filing) return input;
  const { year, filed_on, record } = filing;
  const kept = tablesRead.get(filing) ?? readTables(filing);
  tablesRead.set(filing, kept);

  const profiles = input.books.profiles.map((profile) => ({ ...profile, ...record.profile }));
  const books = { ...booksAsFiled(input.books, year), profiles };
  const { state } = taxSettingsOf(books, year);
  return {
    ...input,
    books,
    tables: kept.federal ?? input.tables,
    states: { ...input.states, ...(state && kept.state && { [state]: kept.state }) },
    on: input.on < filed_on ? input.on : filed_on,
    today: filed_on,
    filed_on,
  };
}
