export * from './as-filed';
export type { MonthPoint } from './build-up';
export * from './calendar';
export { dueDate, form1099DueDate, returnDueDate } from './due-dates';
export * from './file-year';
export { householdCostsOf, TAX_BOOKS, type EstimateInput, type TaxBooks } from './year-activity';
export * from './lower-tax';
export { answersToBorrow, householdCopy, newYearChanges } from './new-year';
export * from './own-answers-step';
export { leftOutCategoryIds, scheduleCOf, type NetProfit } from './net-profit';
export * from './next-payment';
export * from './payment-dates-step';
export * from './payment-form';
export { ownPartOf, paymentsOf, type QuarterLine, type QuarterStatus } from './quarters';
export * from './reminders';
export {
  settingsChanges,
  taxSettingsOf,
  withSettings,
  type CarMethod,
  type HomeOfficeMethod,
  type SettingsEdits,
} from './settings';
export * from './states/places';
export { stateDates } from './states/state-estimate';
export type { KnownStates } from './states/tables/schema';
export * from './words/answer';
export * from './words/breakdown';
export * from './words/household';
export * from './words/left-out';
export { STEP_SIGNS, type BreakdownLine, type BreakdownSection } from './words/lines';
export * from './words/payment';
export { homeOfficeNotes } from './words/profit-lines';
export { stateCaveats, stateTerms } from './words/state-lines';
export * from './words/ways-to-pay';
export * from './worksheet';
