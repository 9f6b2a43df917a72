import { fromByteArray } from 'base64-js';

import type { FileContent } from '../files';

/** A file as an address that holds it, for a page that may load nothing. */
export const dataAddress = ({ type, bytes }: Pick<FileContent, 'type' | 'bytes'>) =>
  `data:${type};base64,${fromByteArray(bytes)}`;
