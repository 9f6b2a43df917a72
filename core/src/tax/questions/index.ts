export * from './answers';
export * from './onboarding';
export type { Question, Step } from './question';
