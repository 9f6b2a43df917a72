export * from './bookkeeper';
export * from './money-cases';
export * from './steps';
