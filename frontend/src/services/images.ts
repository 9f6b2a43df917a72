import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { readUri } from './files';

interface ShrinkOptions {
  longestSide: number;
  format: 'jpeg' | 'png';
}

const QUALITY = 0.85;

/** Saves a picture again, upright, without its metadata, and no larger than asked. */
export async function shrinkImage(source: string, { longestSide, format }: ShrinkOptions) {
  const context = ImageManipulator.manipulate(source);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > longestSide) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await context.resize({ [side]: longestSide }).renderAsync();
  }
  const { uri, width, height } = await image.saveAsync({
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: QUALITY,
  });
  return { uri, width, height, type: `image/${format}`, bytes: await readUri(uri) };
}
