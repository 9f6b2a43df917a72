export * from './deductions';
export * from './files';
export * from './mileage';
export * from './profit-and-loss';
export { describeParts, type Statement } from './statement';
