// The web's engine. It needs no browser, so that the `read` command runs the very same code.
import * as ort from 'onnxruntime-web';
import {
  DetectionService,
  normalizeInputToRgb,
  RecognitionService,
  type Box,
  type Image,
  type OrtInferenceSession,
  type OrtModule,
  type RecognitionResult,
} from 'paddleocr';

import type { TextFragment } from '@bookkeeping/core/files/receipts';
import { sumOf } from '@bookkeeping/core/model';

import { withSpaces } from './spaces';

export interface PaddleModels {
  detection: Uint8Array;
  recognition: Uint8Array;
  dictionary: Uint8Array;
}

export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array;
}

// Text is looked for in a copy of about this size, and then read from the photo itself.
const DETECTION_PIXELS = 750_000;
const MAX_LINES = 400;
const SAMPLE_LINES = 4;
const LEGIBLE_CONFIDENCE = 0.85;

export async function loadPaddle(models: PaddleModels) {
  // Threads need cross-origin isolation, which plain http on a home network cannot have.
  ort.env.wasm.numThreads = 1;
  const runtime = ort as OrtModule;
  const open = async (model: Uint8Array) =>
    (await ort.InferenceSession.create(model)) as OrtInferenceSession;

  const detector = new DetectionService(runtime, await open(models.detection), {
    limitType: 'resize_long',
    boxScoreThreshold: 0.5,
  });
  const dictionary = latinDictionary(models.dictionary);
  const session = withSpaces(await open(models.recognition), dictionary);
  const recognizer = new RecognitionService(runtime, session, {
    charactersDictionary: dictionary,
    imageWidth: 96,
  });

  function findLines(image: Image) {
    const scale = Math.sqrt(DETECTION_PIXELS / (image.width * image.height));
    return detector.run(image, { maxSideLength: Math.max(image.width, image.height) * scale });
  }

  // One line a call: given several, the library pads each to the widest, at three times the cost.
  async function readLines(image: Image, boxes: Box[], onProgress?: (share: number) => void) {
    const lines: RecognitionResult[] = [];
    for (const box of boxes) {
      lines.push(...(await recognizer.run(image, [box])));
      onProgress?.(lines.length / boxes.length);
    }
    return lines;
  }

  async function survey(image: Image) {
    const boxes = await findLines(image);
    const longest = [...boxes].sort((a, b) => b.width - a.width).slice(0, SAMPLE_LINES);
    const sample = await readLines(image, isSideways(boxes) ? [] : longest);
    return { image, boxes, legibility: sumOf(sample, (line) => line.confidence) / SAMPLE_LINES };
  }

  /** A phone held flat over a table cannot tell which way is up, so the text has to. */
  async function turnUpright(photo: Image) {
    let best = await survey(photo);
    const turns = isSideways(best.boxes)
      ? (['rotateClockwise', 'rotateCounterClockwise'] as const)
      : (['rotate180'] as const);
    for (const turn of turns) {
      if (best.legibility >= LEGIBLE_CONFIDENCE || !best.boxes.length) break;
      const turned = await survey(photo[turn]());
      if (turned.legibility > best.legibility) best = turned;
    }
    return best;
  }

  return async (pixels: Pixels, onProgress?: (share: number) => void) => {
    const { image, boxes } = await turnUpright(normalizeInputToRgb(pixels));
    return (await readLines(image, boxes.slice(0, MAX_LINES), onProgress)).map(toFragment);
  };
}

const isSideways = (boxes: Box[]) => sumOf(boxes, (box) => box.height - box.width) > 0;

/** The model also knows Chinese, which it sees in logos and smudges; those come out as spaces. */
function latinDictionary(file: Uint8Array): string[] {
  const characters = new TextDecoder().decode(file).split('\n');
  return [...characters, ' '].map((character) => {
    const narrow = character.normalize('NFKC').replace(/[‘’]/, "'");
    return /^[ -~À-ÿ]$/.test(narrow) ? narrow : ' ';
  });
}

function toFragment({ text, confidence, box }: RecognitionResult): TextFragment {
  if (!box.points) return { text, confidence, box };
  const [topLeft, topRight, bottomRight, bottomLeft] = box.points;
  const width = Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y);
  const height = Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
  const x = (topLeft.x + bottomRight.x - width) / 2;
  const y = (topLeft.y + bottomRight.y - height) / 2;
  const slope = (topRight.y - topLeft.y) / (topRight.x - topLeft.x || 1);
  return { text, confidence, slope, box: { x, y, width, height } };
}
