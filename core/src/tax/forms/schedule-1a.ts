// Schedule 1-A, Additional Deductions. Its amounts are fixed in law, so they are in no table.
import { percentOf } from '../../model';
import { filersAged, filesSeparately, perFiler } from '../household';
import type { TaxSettings } from '../settings';
import { centsOf } from '../tables';
import { orZero } from './amounts';

/** The law grants these from 2025 to 2028, and never to a spouse who files separately. */
export const hasSchedule1A = (settings: Pick<TaxSettings, 'year' | 'filing_status'>) =>
  settings.year >= 2025 && settings.year <= 2028 && !filesSeparately(settings);

export function schedule1A(
  { agi, businessIncome, wages }: { agi: number; businessIncome: number; wages: number },
  settings: TaxSettings,
) {
  const allowed = (cents: number) => (hasSchedule1A(settings) ? orZero(cents) : 0);
  const agiOver = (dollars: number) => orZero(agi - perFiler(dollars, settings));
  const phaseOut = Math.floor(agiOver(150_000) / centsOf(1_000)) * centsOf(100);

  const line7 = Math.min(settings.tips_cents, businessIncome, centsOf(25_000));
  const line13 = allowed(line7 - phaseOut);
  const line15 = Math.min(settings.overtime_premium_cents, wages, perFiler(12_500, settings));
  const line21 = allowed(line15 - phaseOut);
  const line35 = allowed(centsOf(6_000) - percentOf(agiOver(75_000), 6));
  const line37 = line35 * filersAged(settings, 65);

  return {
    total: line13 + line21 + line37,
    lines: {
      tips_deduction_cents: line13,
      overtime_deduction_cents: line21,
      senior_deduction_cents: line37,
    },
  };
}
