export * from './amounts';
export * from './dates';
export * from './file';
export * from './open';
export { clipped, lineCounter, type Sheet, type TableRow } from './rows';
export * from './sampling';
export * from './table';
export * from './currency';
