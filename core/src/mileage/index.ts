export * from './log';
export * from './pricing';
