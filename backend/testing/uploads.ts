import { randomBytes } from 'node:crypto';

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A PNG of the given size, unlike any other. */
export function pngOf(size = 200) {
  const pixel = Buffer.from(PIXEL, 'base64');
  return Buffer.concat([pixel, randomBytes(size - pixel.length)]);
}

export function formWith(content: Buffer<ArrayBuffer> | string, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([content], { type: 'image/png' }), 'receipt.png');
  return form;
}
