import { ensureString } from 'ensure-string';

import { MB } from '../../model';

const MAX_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_MEGABYTES * MB;
export const MAX_ROWS = 200_000;

export const SPLIT_IT = 'Download a shorter period, and import it in parts.';

/** A file that cannot be read. The message names the cause and is fit to show. */
export class FileError extends Error {}

/** A file that another of the app's importers reads, and that a screen can offer to that one. */
export class OtherImporterError extends FileError {
  readonly importer: 'invoices' | 'trips';

  constructor(importer: 'invoices' | 'trips') {
    super(
      importer === 'trips'
        ? 'This is a mileage log, not a statement. Import it under Trips.'
        : 'This is a list of invoices, not a statement. Import it under Invoices.',
    );
    this.importer = importer;
  }
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new FileError(`This file is larger than ${MAX_MEGABYTES} MB. ${SPLIT_IT}`);
  }
}

export function checkRowCount(rows: number): void {
  if (rows > MAX_ROWS) {
    throw new FileError(
      `This file has more than ${MAX_ROWS.toLocaleString('en-US')} rows. ${SPLIT_IT}`,
    );
  }
}

const WRONG_FORMATS: [start: RegExp, message: string][] = [
  [/^\s*$/, 'This file is empty.'],
  [/^%PDF/, 'This is a PDF. Download the same period as CSV or XLSX instead.'],
  [/^ÐÏ\x11à/, 'This workbook is locked or in an old format. Open it, and save it as XLSX or CSV.'],
  [/^\s*<(!doctype html|html)/i, 'This is a web page. Sign in, and download the file again.'],
  [/^[^\n]{0,20}[\0-\x08]/, 'This is not a text file. Download or save it as CSV.'],
];

export const startsWith = (bytes: Uint8Array, start: string) =>
  String.fromCharCode(...bytes.subarray(0, start.length)) === start;

/** The text of a file that a user picked, with one kind of line end. */
export function textOfFile(bytes: Uint8Array): string {
  checkFileSize(bytes.length);
  const text = ensureString(bytes);
  const wrongFormat = WRONG_FORMATS.find(([start]) => start.test(text));
  if (wrongFormat) throw new FileError(wrongFormat[1]);
  return text.includes('\r') ? text.replace(/\r+\n?/g, '\n') : text;
}
