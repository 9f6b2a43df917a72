export * from './moving-in';
export * from './plan';
export * from './proofs';
export * from './reading';
export type { Reply } from './replies';
