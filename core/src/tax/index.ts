export { dueDate, returnDueDate } from './due-dates';
export { TAX_BOOKS, type EstimateInput, type TaxBooks } from './ledger';
export * from './matching-rate';
export { deductionsByCategory, scheduleCOf, type NetProfit } from './net-profit';
export * from './next-payment';
export { paymentsOf, type QuarterLine, type QuarterStatus } from './quarters';
export * from './settings';
export * from './worksheet';
