export * from './plan';
export * from './statement';
export * from './table';
