export { readUri, shareFile } from './disk';
export { pickDocument, pickPhoto } from './pick';
export type { FileContent, PickedFile } from './types';
