export * from './accounts';
export type { Match } from './matches';
export { isTransfer, signedCents, type Movement } from './movements';
export * from './plan';
