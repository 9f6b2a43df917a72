// Schedule SE, Self-Employment Tax.
import { orZero, roundedCents } from './amounts';
import { centsOf, type YearTables } from '../tables';

// Lines 4 to 11 are held in ten-thousandths of a cent, so that the tax is rounded only once.
const SCALE = 10_000n;
const PER_MILLE = 1_000n;
const LEAST_TAXED_EARNINGS = centsOf(400);

const scaled = (cents: number) => BigInt(cents) * SCALE;
const netEarnings = (profit: number) => BigInt(orZero(profit)) * 9_235n; // 92.35%
const smaller = (a: bigint, b: bigint) => (a < b ? a : b);

export interface ScheduleSE {
  net_earnings_cents: number;
  se_tax_cents: number;
}

export interface SelfEmployment {
  profit: number;
  /** The profit that the $400 floor tests, where `profit` is for another length of time. */
  profitForFloor?: number;
  /** The owner's own W-2 wages, which use up the Social Security wage base first. */
  wages: number;
}

export function scheduleSE(
  { profit, profitForFloor = profit, wages }: SelfEmployment,
  tables: YearTables,
): ScheduleSE {
  const line4c = netEarnings(profitForFloor);
  if (line4c < scaled(LEAST_TAXED_EARNINGS)) return { net_earnings_cents: 0, se_tax_cents: 0 };

  const line6 = netEarnings(profit);
  const line7 = centsOf(tables.social_security_wage_base);
  const line9 = scaled(orZero(line7 - wages));
  const line10 = smaller(line6, line9) * 124n; // Social Security, 12.4%
  const line11 = line6 * 29n; // Medicare, 2.9%
  const line12 = roundedCents(line10 + line11, SCALE * PER_MILLE);

  return { net_earnings_cents: roundedCents(line6, SCALE), se_tax_cents: line12 };
}
