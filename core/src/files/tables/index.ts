export * from './amounts';
export * from './dates';
export * from './file';
export type { TableRow } from './rows';
export * from './sampling';
export * from './table';
