export * from './buckets';
export * from './goals';
export * from './health';
export * from './forms';
export * from './years';
