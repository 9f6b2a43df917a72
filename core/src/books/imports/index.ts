export * from './changes';
export * from './earlier';
export * from './past-batches';
export * from './preview';
export * from './stored-lines';
export * from './unattended';
