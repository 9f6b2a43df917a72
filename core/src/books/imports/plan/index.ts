export * from './accounts';
export type { Match } from './matches';
export { isTransfer, signedCents, type Movement, type Reading } from './movements';
export * from './plan';
export * from './read-movements';
export * from './undo';
