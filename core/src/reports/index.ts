export { deductionsReport } from './deductions';
export * from './files';
export { mileageReport, type MileageReport } from './mileage';
export * from './profit-and-loss';
export { describeParts, isBlank, type Statement } from './statement';
