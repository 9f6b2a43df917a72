import { zlibSync } from 'fflate';

const bytesOf = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const textOf = (bytes) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

/** A PDF with these packed streams as its pages. Readers find its objects without a table of them. */
export function pdfOfStreams(streams, { filters = '/FlateDecode', page = '' } = {}) {
  const font = '<</Type/Font/Subtype/Type1/BaseFont/Courier>>';
  const kids = streams.map((_stream, at) => `${3 + at * 2} 0 R`);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${kids.length}/Kids[${kids.join(' ')}]/MediaBox[0 0 792 792]/Resources<</Font<</F ${font}>>>>>>`,
    ...streams.flatMap((stream, at) => [
      `<</Type/Page/Parent 2 0 R/Contents ${4 + at * 2} 0 R${page}>>`,
      `<</Length ${stream.length}/Filter[${filters}]>>stream\n${textOf(stream)}\nendstream`,
    ]),
  ];
  const body = objects.map((object, at) => `${at + 1} 0 obj\n${object}\nendobj\n`).join('');
  return bytesOf(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R>>\n%%EOF`);
}

export const packed = (text) => zlibSync(bytesOf(text));

export const drawn = (pieces) =>
  pieces
    .map(
      ({ text, left, baseline, size }) =>
        `BT /F ${size} Tf ${left + 20} ${760 - baseline} Td (${text}) Tj ET`,
    )
    .join('\n');
