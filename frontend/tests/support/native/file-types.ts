import path from 'node:path';

// A phone takes a file's type from its name, and knows none for QIF, OFX or QBO.
const TYPES = {
  '.csv': 'text/csv',
  '.heic': 'image/heic',
  '.jpg': 'image/jpeg',
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.zip': 'application/zip',
};

export const typeOf = (name: string) =>
  TYPES[path.extname(name).toLowerCase()] ?? 'application/octet-stream';
