export * from './default-categories';
export * from './schedule-c';
export * from './totals';
