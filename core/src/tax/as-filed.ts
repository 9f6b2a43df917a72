// A filed year's estimate rests on its record: the books, the answers and the tables of that day.
import { booksAsFiled, filingOf } from '../books';
import type { FiledYear } from '../model';
import { taxSettingsOf } from './settings';
import { stateTablesSchema } from './states/tables/schema';
import { yearTablesSchema, type TaxTables } from './tables';
import type { EstimateInput } from './year-activity';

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
