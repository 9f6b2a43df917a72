export * from './default-categories';
export * from './totals';
