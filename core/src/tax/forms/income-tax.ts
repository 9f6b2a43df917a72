// Form 1040, line 16: the rate schedules, and the Qualified Dividends and Capital Gain Tax Worksheet.
import { percentOf, sumOf, type FilingStatus } from '../../model';
import { centsOf, type YearTables } from '../tables';
import { orZero } from './amounts';

type Brackets = readonly { over: number; rate_pct: number }[];

function taxByBrackets(taxableIncome: number, brackets: Brackets): number {
  const bands = brackets.map(({ over, rate_pct }, index) => {
    const top = centsOf(brackets[index + 1]?.over ?? Infinity);
    return { rate_pct, cents: orZero(Math.min(taxableIncome, top) - centsOf(over)) };
  });
  return sumOf(bands, ({ cents, rate_pct }) => percentOf(cents, rate_pct));
}

/** Gains sit on top of other income, at their own rates, and never pay more than it would. */
export function incomeTax(
  taxableIncome: number,
  netCapitalGain: number,
  status: FilingStatus,
  tables: YearTables,
): number {
  const gainsBrackets = [
    { over: tables.gains_15_pct_over[status], rate_pct: 15 },
    { over: tables.gains_20_pct_over[status], rate_pct: 20 },
  ];
  const line5 = orZero(taxableIncome - netCapitalGain); // Ordinary income
  const onGains = taxByBrackets(taxableIncome, gainsBrackets) - taxByBrackets(line5, gainsBrackets);
  const line23 = taxByBrackets(line5, tables.brackets[status]) + onGains;
  const line24 = taxByBrackets(taxableIncome, tables.brackets[status]);
  return Math.min(line23, line24);
}
