export * from './filing';
export { reviewList, type Filing, type VendorGroup } from './groups';
export { ruleFor, rulesOfKind } from './rules';
export { isExpenseWording } from './suggestions';
export * from './tax-payments';
export * from './vendor-name';
