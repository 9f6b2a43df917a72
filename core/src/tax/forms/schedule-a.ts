// Schedule A, Itemized Deductions, and the choice between it and the standard deduction.
import { percentOf, scaleCents, sumOf } from '../../model';
import { filersAged, filesSeparately, marriageOf, perFiler } from '../household';
import type { TaxSettings } from '../settings';
import { centsOf, type YearTables } from '../tables';
import { orZero } from './amounts';

/** From this year gifts have a floor and count without itemizing, and the top bracket gets less. */
const REFORM_YEAR = 2026;

/** A separate return gets half of the cap, which starts to fall at half of the income. */
function stateTaxCap(agi: number, settings: TaxSettings, tables: YearTables): number {
  const { cap, phase_out_over } = tables.state_tax_deduction;
  const parts = filesSeparately(settings) ? 2 : 1;
  const excess = phase_out_over ? orZero(agi - centsOf(phase_out_over) / parts) : 0;
  return scaleCents(Math.max(centsOf(cap) - percentOf(excess, 30), centsOf(10_000)), 1, parts);
}

function scheduleA(agi: number, settings: TaxSettings, tables: YearTables) {
  const isReformed = settings.year >= REFORM_YEAR;
  const giftFloor = isReformed ? percentOf(agi, 0.5) : 0;
  const parts = {
    medical_cents: orZero(settings.medical_cents - percentOf(agi, 7.5)),
    taxes_cents: Math.min(settings.state_local_tax_cents, stateTaxCap(agi, settings, tables)),
    mortgage_interest_cents: settings.mortgage_interest_cents,
    charity_cents: Math.min(orZero(settings.charity_cents - giftFloor), percentOf(agi, 60)),
    other_cents: settings.itemized_cents,
  };
  const sum = sumOf(Object.values(parts), (cents) => cents);

  // Section 68: in the 37% bracket, an itemized dollar saves only 35 cents.
  const topBracket = tables.brackets[settings.filing_status].at(-1)!;
  const inTopBracket = isReformed ? orZero(agi - centsOf(topBracket.over)) : 0;
  return { ...parts, total_cents: sum - scaleCents(Math.min(sum, inTopBracket), 2, 37) };
}

export function standardOrItemized(agi: number, settings: TaxSettings, tables: YearTables) {
  const forAge = filersAged(settings, 65) * tables.aged_deduction[marriageOf(settings)];
  const standard = centsOf(tables.standard_deduction[settings.filing_status] + forAge);
  const giftLimit = settings.year >= REFORM_YEAR ? perFiler(1_000, settings) : 0;
  const gifts = Math.min(settings.charity_cents, giftLimit);
  const itemized = scheduleA(orZero(agi), settings, tables);
  const itemizes = itemized.total_cents > standard + gifts;

  return {
    total: Math.max(itemized.total_cents, standard + gifts),
    lines: {
      standard_deduction_cents: standard,
      itemized,
      itemizes,
      deduction_cents: itemizes ? itemized.total_cents : standard,
      charity_deduction_cents: itemizes ? 0 : gifts,
    },
  };
}
