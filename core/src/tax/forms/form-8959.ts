// Form 8959, Additional Medicare Tax. Its thresholds are fixed in law, so they are in no table.
import { orZero } from './amounts';
import { percentOf, type FilingStatus } from '../../model';
import { centsOf } from '../tables';

export const ADDITIONAL_MEDICARE_THRESHOLDS: Record<FilingStatus, number> = {
  single: centsOf(200_000),
  married_joint: centsOf(250_000),
  married_separate: centsOf(125_000),
  head_of_household: centsOf(200_000),
};

export const additionalMedicareTax = (wages: number, netEarnings: number, status: FilingStatus) =>
  percentOf(orZero(wages + netEarnings - ADDITIONAL_MEDICARE_THRESHOLDS[status]), 0.9);
