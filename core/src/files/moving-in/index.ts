export * from './categories';
export * from './totals';
