export type * from './books-store';
export * from './ports';
export type * from './push-step';
export * from './wire';
