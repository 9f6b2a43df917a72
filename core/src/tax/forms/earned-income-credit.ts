// The earned income credit, by the formula of section 32 that the IRS's table is made from.
import { percentOf } from '../../model';
import { filersAged, filesJointly, filesSeparately } from '../household';
import type { TaxSettings } from '../settings';
import { centsOf, type YearTables } from '../tables';
import { orZero } from './amounts';

/** Percentages for no child, one, two, and three or more. */
const RATES = [
  { phaseIn: 7.65, phaseOut: 7.65 },
  { phaseIn: 34, phaseOut: 15.98 },
  { phaseIn: 40, phaseOut: 21.06 },
  { phaseIn: 45, phaseOut: 21.06 },
];

export function earnedIncomeCredit(
  {
    earnedIncome,
    investmentIncome,
    agi,
  }: { earnedIncome: number; investmentIncome: number; agi: number },
  settings: TaxSettings,
  tables: YearTables,
): number {
  const children = Math.min(settings.children + settings.older_children, RATES.length - 1);
  if (filesSeparately(settings)) return 0;
  if (investmentIncome > centsOf(tables.earned_income_investment_limit)) return 0;
  if (children === 0 && filersAged(settings, 25, 64) === 0) return 0;

  const { phaseIn, phaseOut } = RATES[children]!;
  const figures = tables.earned_income_credit[children]!;
  const start = filesJointly(settings) ? figures.joint_phase_out_over : figures.phase_out_over;
  const excess = orZero(Math.max(earnedIncome, agi) - centsOf(start));
  const most = centsOf(figures.maximum) - percentOf(excess, phaseOut);
  return orZero(Math.min(percentOf(earnedIncome, phaseIn), most));
}
