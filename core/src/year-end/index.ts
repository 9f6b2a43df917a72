export * from './business-parts';
export * from './checklist';
export * from './contractors';
export * from './difference-words';
export * from './input';
export * from './payers';
export * from './received-forms';
