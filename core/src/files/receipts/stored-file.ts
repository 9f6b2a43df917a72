export const PDF_TYPE = 'application/pdf';

/** For a receipt, a logo or an invoice's PDF. */
export const MAX_STORED_MEGABYTES = 20;
