export * from './buckets';
export * from './earned';
export * from './goals';
export * from './health';
export * from './forms';
export * from './years';
