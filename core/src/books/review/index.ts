export * from './filing';
export * from './tax-payments';
