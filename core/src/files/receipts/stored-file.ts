export const PDF_TYPE = 'application/pdf';

/** For a receipt, a logo or an invoice's PDF. */
export const MAX_STORED_MEGABYTES = 20;

/** By its first bytes, since a picker's name and type can be anything. */
export const isPdf = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-';
