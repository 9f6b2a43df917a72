import JSZip from 'jszip';

import { toCsv } from '../documents';
import type { Books } from '../model';
import type { TaxTables } from '../tax-tables';
import { sheetsOf } from './sheets';
import { storedFiles } from './stored-files';

export interface ExportProgress {
  stage: 'collecting' | 'packing';
  /** From 0 to 1, within the stage. */
  share: number;
}

interface ExportSources {
  books: Books;
  tables: TaxTables;
  readFile: (key: string) => Promise<{ bytes: Uint8Array; type: string }>;
  onProgress?: (progress: ExportProgress) => void;
}

const PARALLEL_READS = 6;

/** Everything the user has, as a ZIP. A file that cannot be had is named, and stops nothing. */
export async function exportAllData({ books, tables, readFile, onProgress }: ExportSources) {
  const zip = new JSZip();
  const files = storedFiles(books);
  const paths = new Map<string, string>();
  const waiting = [...files].reverse();
  let done = 0;
  let reported = '';

  // Once for each percent is all that a bar can show.
  function report(stage: ExportProgress['stage'], share: number) {
    const step = `${stage} ${Math.floor(share * 100)}`;
    if (step !== reported) onProgress?.({ stage, share });
    reported = step;
  }

  async function collect() {
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const file = await readFile(next.key).catch(() => null);
      if (file) {
        const path = `${next.stem}.${extensionOf(file.type)}`;
        paths.set(next.key, path);
        zip.file(path, file.bytes);
      }
      report('collecting', ++done / files.length);
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_READS }, collect));

  // Only text is compressed: photos would not shrink.
  for (const [name, cells] of sheetsOf(books, tables, paths)) {
    zip.file(`${name}.csv`, toCsv(cells), { compression: 'DEFLATE' });
  }
  const missing = files.filter(({ key }) => !paths.has(key)).map((file) => file.description);
  if (missing.length > 0) zip.file('missing-files.txt', missing.join('\r\n'));

  const bytes = await zip.generateAsync({ type: 'uint8array' }, ({ percent }) =>
    report('packing', percent / 100),
  );
  return { bytes, included: paths.size, missing };
}

const extensionOf = (type: string) => /\/(\w+)/.exec(type.replace('jpeg', 'jpg'))?.[1] ?? 'bin';
