export type { TextFragment } from './lines';
export * from './parse';
export { keptSize } from './photo-size';
export * from './scanned-entry';
export * from './stored-file';
