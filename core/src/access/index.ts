export * from './access';
export * from './billing';
export * from './invoice-allowance';
export * from './plan-limits-step';
