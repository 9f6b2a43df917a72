// A ZIP archive: an XLSX workbook, or an export that holds a CSV file.
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { checkRowCount, FileError, SPLIT_IT, textOfFile } from './file';
import { cleanCell, MAX_TITLE_ROWS, readRows, type Sheet } from './rows';
import { countOf, MB } from '../../model';

const MAX_UNPACKED_MEGABYTES = 100;
const MAX_CELLS = 10_000_000;

const WORKBOOK_PART = /\.xml(\.rels)?$/;
/** The tables of money in this app's export of all data, and in Wave's. */
const BOOKS = /(^|\/)(entries|entry_splits|accounting)\.csv$/;
const FILLED_CELL =
  /<(?:\w+:)?c [^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*>(?=\s*<(?:\w+:)?(?:v|is|f)\b)/g;

/** The sizes that an archive declares are binding: no part is unpacked past its own. */
function unpack(bytes: Uint8Array, isWanted: (name: string) => boolean): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!isWanted(name)) return false;
      total += Math.max(size, originalSize);
      if (total <= MAX_UNPACKED_MEGABYTES * MB) return true;
      throw new FileError(
        `This file unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. ${SPLIT_IT}`,
      );
    },
  });
}

/** One far cell makes a sheet a huge grid, however small its file is. */
function checkGrids(parts: Unzipped): void {
  let cells = 0;
  for (const part of Object.values(parts)) {
    const xml = strFromU8(part);
    let height = /row [^<>]*\br=["']\d{8}/.test(xml) ? Infinity : 0;
    let last = '';
    for (const [, column = '', row] of xml.matchAll(FILLED_CELL)) {
      height = Math.max(height, Number(row));
      if (column.length > last.length || (column.length === last.length && column > last))
        last = column;
    }
    checkRowCount(height - MAX_TITLE_ROWS);
    cells += height * [...last].reduce((width, letter) => width * 26 + parseInt(letter, 36) - 9, 0);
  }
  if (cells > MAX_CELLS) {
    throw new FileError(`This workbook has more than ${countOf(MAX_CELLS, 'cell')}. ${SPLIT_IT}`);
  }
}

/** A workbook's dates have no zone, and the library gives them as if they were in UTC. */
function textOfCell(value: unknown): string {
  if (typeof value === 'string') return cleanCell(value);
  if (!(value instanceof Date)) return typeof value === 'boolean' ? String(value) : '';
  const toTheSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return toTheSecond
    .toISOString()
    .replace(/(T00:00:00)?\.000Z$/, '')
    .replace(/^1899-12-3\dT/, '');
}

async function readWorkbook(parts: Unzipped): Promise<Sheet[]> {
  checkGrids(parts);
  // The library would inflate a large part in a worker, which phones lack, so it gets them stored.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }), { parseNumber: (text) => text });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, at) => ({ line: at + 1, cells: values.map(textOfCell) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
}

function readPackedTables(bytes: Uint8Array, names: string[]): Sheet[] {
  const tables = names.filter((name) => /\.csv$/i.test(name) && !name.startsWith('__MACOSX/'));
  const wanted = tables.length === 1 ? tables : tables.filter((name) => BOOKS.test(name));
  if (!wanted[0]) throw new FileError('This is an archive. Unpack it, and choose a file from it.');
  return Object.entries(unpack(bytes, (name) => wanted.includes(name))).map(([name, content]) => ({
    name,
    rows: readRows(textOfFile(content)),
  }));
}

export async function readArchive(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const names: string[] = [];
    const parts = unpack(bytes, (name) => {
      names.push(name);
      return WORKBOOK_PART.test(name);
    });
    return parts['xl/workbook.xml'] ? await readWorkbook(parts) : readPackedTables(bytes, names);
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(
      'This workbook or archive is damaged. Download it again, or save it as CSV.',
      {
        cause: error,
      },
    );
  }
}

// A year's package is written with these. Loaded apart, fflate would move into the first download.
export { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
