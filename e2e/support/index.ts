export * from './files';
export * from './page';
export * from './plain-http';
export * from './sync';
export * from './test';
