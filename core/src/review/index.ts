export { isExpenseWording } from './suggestions';
export * from './vendor-name';
