export type * from './books-store';
