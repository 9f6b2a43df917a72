export { isExpenseWording } from './suggestions';
export * from './vendor-name';
export { ruleFor } from './rules';
