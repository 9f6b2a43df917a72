export * from './api-client';
export * from './test-server';
export * from './test-storage';
export * from './uploads';
export * from './sample-account';
