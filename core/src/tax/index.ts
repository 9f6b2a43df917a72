export type { MonthPoint } from './build-up';
export * from './calendar';
export { dueDate, returnDueDate } from './due-dates';
export * from './earlier-years-step';
export { TAX_BOOKS, type EstimateInput, type TaxBooks } from './year-activity';
export * from './matching-rate';
export { deductionsByCategory, scheduleCOf, type NetProfit } from './net-profit';
export * from './next-payment';
export * from './payment-form';
export { paymentsOf, type QuarterLine, type QuarterStatus } from './quarters';
export {
  profileChanges,
  settingsChanges,
  withSettings,
  type CarMethod,
  type SettingsEdits,
} from './settings';
export * from './settings-form';
export * from './states/places';
export * from './words/breakdown';
export { STEP_SIGNS, type BreakdownLine, type BreakdownSection } from './words/lines';
export * from './words/payment';
export * from './worksheet';
