export * from './questions';
export * from './records';
