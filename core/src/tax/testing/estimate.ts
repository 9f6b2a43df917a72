import { CATEGORY_IDS } from '../../books';
import type { Day, Entry, Quarter, StateCode, TaxAuthority, TaxYear, Trip } from '../../model';
import { makeBooks, makeRow } from '../../testing';
import { BUNDLED_STATES, stateTablesFrom } from '../states/tables';
import type { KnownStates } from '../states/tables/schema';
import { BUNDLED_TABLES } from '../tables';
import { worksheetOf } from '../worksheet';
import type { EstimateInput } from '../year-activity';

export const income = (date: Day, amount_cents: number) =>
  makeRow('entries', { type: 'income', date, amount_cents, category_id: CATEGORY_IDS.clientWork });

export const expense = (date: Day, amount_cents: number, category_id = CATEGORY_IDS.office) =>
  makeRow('entries', { date, amount_cents, category_id });

export interface SampleYear {
  year?: number;
  on: Day;
  entries?: Entry[];
  trips?: Partial<Trip>[];
  payments?: [Quarter, Day, number, TaxAuthority?][];
  settings?: Partial<TaxYear>;
}

const states: KnownStates = {};

function withState(code?: StateCode | null) {
  const layers = code && BUNDLED_STATES[code];
  if (code && layers) states[code] ??= stateTablesFrom(layers);
  return states;
}

/** A single filer at 22%, in 2026 unless told otherwise. */
export function inputOf(sample: SampleYear): EstimateInput {
  const { year = 2026, on, entries = [], trips = [], payments = [], settings } = sample;
  const books = makeBooks({
    entries,
    trips: trips.map((trip) => makeRow('trips', trip)),
    tax_payments: payments.map(([quarter, date, amount_cents, authority]) =>
      makeRow('tax_payments', { tax_year: year, quarter, date, amount_cents, authority }),
    ),
    tax_years: settings ? [makeRow('tax_years', { year, ...settings })] : [],
  });
  return { books, tables: BUNDLED_TABLES, states: withState(settings?.state), year, on };
}

export const estimate = (sample: SampleYear) => worksheetOf(inputOf(sample));
