import { JPEG_QUALITY, refuseFile, type Redraw } from './types';

export const redraw: Redraw = async (source, type, fit) => {
  const file = await (await fetch(source)).blob();
  const original = await createImageBitmap(file).catch(refuseFile);
  const { width, height } = fit(original);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') ?? refuseFile();

  // A JPEG would turn what is transparent black, and hide black print on it.
  if (type === 'image/jpeg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();

  const saved = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  const bytes = new Uint8Array(await saved.arrayBuffer());
  return { uri: URL.createObjectURL(saved), bytes, type };
};
