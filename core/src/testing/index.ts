export * from './devices';
export * from './rows';
