export * from './page';
export * from './test';
