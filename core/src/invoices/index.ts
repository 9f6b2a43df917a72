export * from './actions';
export * from './clients';
export * from './document';
export * from './form';
export * from './numbers';
export * from './payment';
export * from './repeats';
export { RECURRENCE_LABELS, type Recurrence } from './schedule';
export * from './status';
