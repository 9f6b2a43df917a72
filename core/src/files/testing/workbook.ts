import { strToU8, zipSync } from 'fflate';

export const zipOf = (files, options) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
    options,
  );

const cellOf = (value, place) =>
  typeof value === 'number'
    ? `<c r="${place}"><v>${value}</v></c>`
    : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;

const rowOf = (values, at) =>
  `<row r="${at + 1}">${values.map((value, column) => cellOf(value, `${'ABCDEFGH'[column]}${at + 1}`)).join('')}</row>`;

/** An XLSX file. Each sheet is given by its name, as rows of values or as the XML of its rows. */
export function workbookOf(sheets) {
  const each = (write) =>
    Object.entries(sheets).map(([name, rows], at) => write(at + 1, name, rows));
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((id) => `<Relationship Id="r${id}" Type="${type}/worksheet" Target="worksheets/${id}.xml"/>`).join('')}</Relationships>`,
    ...Object.fromEntries(
      each((id, _name, rows) => [
        `xl/worksheets/${id}.xml`,
        `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(rowOf).join('')}</sheetData></worksheet>`,
      ]),
    ),
  });
}
