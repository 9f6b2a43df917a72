import { keptSize } from '@bookkeeping/core/receipts';

import { JPEG_QUALITY, refuseFile, type Photo } from './types';

export async function scalePhoto(source: string): Promise<Photo> {
  const file = await (await fetch(source)).blob();
  const original = await createImageBitmap(file).catch(refuseFile);
  const { width, height } = keptSize(original);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') ?? refuseFile();

  // A JPEG would turn what is transparent black, and hide black print on it.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  const bytes = new Uint8Array(await jpeg.arrayBuffer());
  return { uri: URL.createObjectURL(jpeg), bytes, type: 'image/jpeg' };
}
