export * from './answers';
export * from './credentials';
