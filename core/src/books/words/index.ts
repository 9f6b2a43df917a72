export * from './loose-ends';
export * from './questions';
export * from './records';
