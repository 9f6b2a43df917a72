export { isPdf } from '../pdf';
export type { KnownVendors } from './known-vendors';
export * from './landing';
export type { TextFragment } from './lines';
export * from './parse';
export { fragmentsOfPdf } from './pdf';
export { keptSize } from './photo-size';
export * from './scanned-entry';
export * from './stored-file';
