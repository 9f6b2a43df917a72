// A PDF's bytes to its text with positions. It knows nothing of statements.
import type { getDocumentProxy } from 'unpdf';

import { groupBy, sumOf, type Pace } from '../../model';
import { checkFileSize, FileError } from '../tables';
import { checkPageCount, checkUnpackedSize, readingAllowance } from './limits';

/** A run of text, in points from the top left corner of the page as it is read. */
export interface TextPiece {
  text: string;
  left: number;
  right: number;
  baseline: number;
  /** The height of its letters. */
  size: number;
}

type Page = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>>;

interface Item {
  str: string;
  width: number;
  transform: [number, number, number, number, number, number];
}

const LOCKED =
  'This PDF is locked with a password. Open it, save or print a copy without one, and choose that.';
const DAMAGED = 'This PDF is damaged, and cannot be opened. Download it again.';

/** Some servers send a line or two before a PDF's start. */
export const isPdf = (bytes: Uint8Array) =>
  /(^|[\n\xbf]) *%PDF-\d/.test(String.fromCharCode(...bytes.subarray(0, 1024)));

async function itemsOf(page: Page, spend: (characters: number) => void): Promise<Item[]> {
  const reader = page.streamTextContent().getReader();
  const all: Item[] = [];
  for (let step = await reader.read(); !step.done; step = await reader.read()) {
    const { items } = step.value as { items: Item[] };
    spend(sumOf(items, ({ str }) => str.length));
    all.push(...items.filter(({ str }) => str.trim()));
  }
  spend(0);
  return all;
}

/** Keeps the text that runs the way that most does, so no code in the margin and no watermark. */
function piecesOf(items: readonly Item[], page: Page): TextPiece[] {
  const eighthsOf = ({ transform: [a, b] }: Item) => Math.round(Math.atan2(b, a) / (Math.PI / 4));
  const lengthOf = (run: readonly Item[]) => sumOf(run, ({ str }) => str.length);
  const [eighths = 0, upright = []] =
    [...groupBy(items, (item) => (eighthsOf(item) + 8) % 8)]
      .filter(([turn]) => turn % 2 === 0)
      .sort(([, a], [, b]) => lengthOf(b) - lengthOf(a))[0] ?? [];

  const view = page.getViewport({ scale: 1, rotation: eighths * 45 });
  return upright.map(({ str, width, transform: [, , c, d, x, y] }) => {
    const [left, baseline] = view.convertToViewportPoint(x, y) as [number, number];
    return { text: str, left, right: left + width, baseline, size: Math.hypot(c, d) };
  });
}

export async function loadPdfLibrary() {
  const { getDocumentProxy, getResolvedPDFJS } = await import('unpdf');
  await getResolvedPDFJS();
  return getDocumentProxy;
}

/** The text of each page. A scanned page has none. Throws a `FileError`. */
export async function readPdfText(bytes: Uint8Array, pace?: Pace): Promise<TextPiece[][]> {
  checkFileSize(bytes.length);
  checkUnpackedSize(bytes);
  // Loaded first, so that a failure to load it is not blamed on the file.
  const getDocumentProxy = await loadPdfLibrary();
  const spend = readingAllowance();

  let document;
  try {
    // pdf.js takes over the bytes that it is given, so it gets a copy.
    document = await getDocumentProxy(new Uint8Array(bytes), {
      disableFontFace: true,
      verbosity: 0,
    });
    checkPageCount(document.numPages);
    const pages: TextPiece[][] = [];
    while (pages.length < document.numPages) {
      const page = await document.getPage(pages.length + 1);
      pages.push(piecesOf(await itemsOf(page, spend), page));
      await pace?.(pages.length / document.numPages);
    }
    return pages;
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError((error as Error).name === 'PasswordException' ? LOCKED : DAMAGED);
  } finally {
    void document?.destroy();
  }
}
