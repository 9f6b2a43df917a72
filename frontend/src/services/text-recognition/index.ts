import { requireOptionalNativeModule } from 'expo';
import type { RecognitionResult, TextElement, TextLine } from 'expo-mlkit-ocr';

import type { TextFragment } from '@bookkeeping/core/files/receipts';

import { ENGINE_FAILED, type RecognizeText } from './types';

interface Engine {
  recognizeText(uri: string): Promise<RecognitionResult>;
}

/** ML Kit on Android and Vision on iOS. Neither reports progress or confidence here. */
export const recognizeText: RecognizeText = async ({ uri }) => {
  // Expo Go lacks it, and importing its package there is a fatal error that cannot be caught.
  const engine = requireOptionalNativeModule<Engine>('ExpoMlkitOcr');
  if (!engine) throw new Error('Expo Go has no text recognition.');

  const { blocks } = await engine.recognizeText(uri).catch((cause) => {
    throw new Error(ENGINE_FAILED, { cause });
  });
  return blocks.flatMap((block) => block.lines.map(toFragment));
};

const centreOf = ({ boundingBox: box }: TextElement) => ({
  x: box.x + box.width / 2,
  y: box.y + box.height / 2,
});

/** The boxes are upright, so a tilted line's slope and true height come from its words. */
function toFragment({ text, boundingBox: box, elements }: TextLine): TextFragment {
  const [first, last] = [elements[0], elements.at(-1)].map((word) => word && centreOf(word));
  if (!first || !last || last.x <= first.x) return { text, box };

  const height = Math.min(...elements.map((word) => word.boundingBox.height));
  return {
    text,
    slope: (last.y - first.y) / (last.x - first.x),
    box: { ...box, y: box.y + (box.height - height) / 2, height },
  };
}
