export * from './import';
export * from './log';
export * from './miles';
export * from './pricing';
export * from './pricing-step';
export * from './shifts';
export * from './trip-form';
export * from './vehicles';
