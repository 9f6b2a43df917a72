export * from './plan';
export * from './statement';
export * from './table';
export { finish, partOf, type Work } from './work';
