export * from './answers';
export { loadFormats, openMoneyFile } from './open';
export type * from './reading';
export type { Role } from './table/column-names';
