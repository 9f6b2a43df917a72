export * from './log';
export * from './pricing';
export * from './pricing-step';
