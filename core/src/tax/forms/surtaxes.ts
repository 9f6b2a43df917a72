// The two taxes on high incomes. Their thresholds are fixed in law, so they are in no table.
import { percentOf, type FilingStatus } from '../../model';
import { centsOf } from '../tables';
import { orZero } from './amounts';

export const SURTAX_THRESHOLDS: Record<FilingStatus, number> = {
  single: centsOf(200_000),
  married_joint: centsOf(250_000),
  married_separate: centsOf(125_000),
  head_of_household: centsOf(200_000),
};

/** Form 8959, on wages and net earnings from self-employment. */
export const additionalMedicareTax = (earnings: number, status: FilingStatus) =>
  percentOf(orZero(earnings - SURTAX_THRESHOLDS[status]), 0.9);

/** Form 8960. */
export const netInvestmentIncomeTax = (
  investmentIncome: number,
  agi: number,
  status: FilingStatus,
) => percentOf(orZero(Math.min(investmentIncome, agi - SURTAX_THRESHOLDS[status])), 3.8);
