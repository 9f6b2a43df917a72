// The states' figures are too many for a first download, so the app loads this with `import()`.
export * from './bundled';
export * from './layers';
export { stateTablesSchema } from './schema';
