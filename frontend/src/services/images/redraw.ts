import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { readUri } from '../files';
import { JPEG_QUALITY, refuseFile, type Redraw } from './types';

const MAY_BE_TRANSPARENT = /\.(png|gif|webp)$/i;

/** On iOS the library cannot draw a 10-bit picture. The photo picker converts one, and Files does not. */
function refuse({ code }: { code?: string }): never {
  if (code !== 'ERR_IMAGE_CONTEXT_LOST') refuseFile();
  throw new Error('That is an HDR picture. Save it to Photos, and choose it from your library.');
}

export const redraw: Redraw = async (source, wanted, fit) => {
  // A JPEG would turn what is transparent black, and a phone cannot put white behind it first.
  const type = MAY_BE_TRANSPARENT.test(source) ? 'image/png' : wanted;
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync().catch(refuse);
  const scaled = await context.resize(fit(original)).renderAsync();
  const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await scaled.saveAsync({ format, compress: JPEG_QUALITY });
  // Each holds a whole bitmap, which would otherwise wait for the garbage collector.
  for (const holder of [context, original, scaled]) holder.release();
  return { uri, bytes: await readUri(uri), type };
};
