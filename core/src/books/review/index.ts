export * from './filing';
export * from './payers';
export * from './rules';
export * from './tax-guesses';
export * from './tax-payments';
