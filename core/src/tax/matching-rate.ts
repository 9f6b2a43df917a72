import type { FilingStatus } from '../model';
import { form1040ES } from './forms/form-1040-es';
import { taxSettingsOf } from './settings';
import { tablesFor, type TaxTables } from './tables';

export interface ExpectedYear {
  year: number;
  filing_status: FilingStatus;
  profit_cents: number;
}

/** The income tax rate, to a tenth, at which the flat-rate formula asks what the brackets do. */
export function matchingRate(
  { year, filing_status, profit_cents }: ExpectedYear,
  tables: TaxTables,
): { rate_pct: number; total_cents: number } {
  const settings = { ...taxSettingsOf({ profiles: [], tax_years: [] }, year), filing_status };
  const tax = form1040ES({ profit: profit_cents }, settings, tablesFor(tables, year));
  const base = profit_cents - tax.half_se_cents;
  const share = base > 0 ? (tax.total_cents - tax.se_tax_cents) / base : 0;
  return { rate_pct: Math.round(share * 1_000) / 10, total_cents: tax.total_cents };
}
