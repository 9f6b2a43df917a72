import type { TextElement, TextLine } from 'expo-mlkit-ocr';

import type { TextFragment } from '@bookkeeping/core/receipts';

import { ENGINE_FAILED, type RecognizeText } from './types';

/** ML Kit on Android and Vision on iOS. Neither reports progress or confidence here. */
export const recognizeText: RecognizeText = async ({ uri }) => {
  try {
    // Importing it throws where its native half is missing, as in Expo Go.
    const engine = await import('expo-mlkit-ocr');
    const { blocks } = await engine.recognizeText(uri);
    return blocks.flatMap((block) => block.lines.map(toFragment));
  } catch (cause) {
    throw new Error(ENGINE_FAILED, { cause });
  }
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
