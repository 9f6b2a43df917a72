export * from './statement';
export * from './table';
