export * from './answers';
export { loadFormats, openMoneyFile } from './open';
export { PROCESSOR_NAMES } from './processors';
export type * from './reading';
export type { Role } from './table/column-names';
