import { buffer } from 'node:stream/consumers';

import {
  invoiceFileName,
  invoicePage,
  LOGO_TYPES,
  type InvoiceDocument,
} from '@bookkeeping/core/invoices';
import { MB } from '@bookkeeping/core/model';

import type { Context } from '../../context';
import { hasCode } from '../../errors';
import { openFile } from '../media';

// The app scales a logo to 600 pixels a side.
const MAX_LOGO_PIXELS = 2_000 ** 2;
const MAX_LOGO_BYTES = 4 * MB;

/** Laying a word out takes memory by the square of its length. */
const MAX_WORD_LENGTH = 1_000;

/** A PNG is unpacked to be drawn, and its header has its width and height. A JPEG goes in as it is. */
const pixelsToUnpack = (type: string, bytes: Buffer) =>
  type === 'image/png' && bytes.length >= 24 ? bytes.readUInt32BE(16) * bytes.readUInt32BE(20) : 0;

async function readLogo(context: Context, userId: string, key: string | null) {
  const file = key ? await openFile(context, userId, key) : undefined;
  if (!file || !LOGO_TYPES.includes(file.type) || file.size > MAX_LOGO_BYTES) return undefined;
  const bytes = await buffer(file.read());
  if (pixelsToUnpack(file.type, bytes) > MAX_LOGO_PIXELS) return undefined;
  return `data:${file.type};base64,${bytes.toString('base64')}`;
}

async function pdfOf({ workers, log }: Context, userId: string, document: InvoiceDocument) {
  const { id, number } = document.invoice;
  try {
    return await workers.run(userId, 'drawPage', `Invoice ${number}`, invoicePage(document));
  } catch (err) {
    if (hasCode(err, 'server_busy')) throw err;
    log.warn({ err, invoiceId: id }, 'An invoice could not be drawn');
    return null;
  }
}

/** The invoice as a PDF, without its logo if that cannot be drawn, and else as a web page. */
export async function attachmentOf(context: Context, userId: string, plain: InvoiceDocument) {
  const logo = await readLogo(context, userId, plain.profile.logo_key);
  const whole = { ...plain, logo };
  const words = invoicePage(plain).split(/\s/);

  if (words.every(({ length }) => length <= MAX_WORD_LENGTH)) {
    for (const document of logo ? [whole, plain] : [plain]) {
      const pdf = await pdfOf(context, userId, document);
      if (!pdf) continue;
      return { isPdf: true, filename: invoiceFileName(plain.invoice), content: Buffer.from(pdf) };
    }
  }
  const filename = invoiceFileName(plain.invoice, 'html');
  return { isPdf: false, filename, content: Buffer.from(invoicePage(whole)) };
}
