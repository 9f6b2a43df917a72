export * from './plan';
export * from './statement';
export * from './table';
export { atPace, finish } from './work';
