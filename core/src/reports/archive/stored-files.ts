import { byId, foldText, formatDay, type Books, type EntryContent } from '../../model';

export interface StoredFile {
  /** Absent while the row that holds it has not reached this device. */
  key: string | undefined;
  /** Its place in the archive, without an extension. */
  stem: string;
  /** How the user would know it. */
  description: string;
}

/** Any text as a part of a file's name. */
export const slug = (text: string) =>
  foldText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 60)
    .replace(/^-|-$/g, '');

/** A receipt counts for as long as a row points to it, even if another device has deleted it. */
export function receiptsOf(books: Books<'receipts'>, rows: readonly EntryContent[]): StoredFile[] {
  const receipts = byId(books.receipts);
  const owners = new Map(rows.filter((row) => row.receipt_id).map((row) => [row.receipt_id, row]));
  return [...owners].map(([id, { date, vendor }]) => ({
    key: receipts.get(id ?? '')?.image_key,
    stem: `receipts/${slug(`${date} ${vendor ?? ''}`)}`,
    description: `Receipt of ${formatDay(date)}${vendor ? ` from ${vendor}` : ''}`,
  }));
}

/** Each file once, under a name of its own. */
export function distinctFiles(files: readonly StoredFile[]): StoredFile[] {
  const keys = new Set<string | undefined>();
  const uses = new Map<string, number>();
  return files.flatMap((file) => {
    if (file.key && keys.has(file.key)) return [];
    const use = (uses.get(file.stem) ?? 0) + 1;
    keys.add(file.key);
    uses.set(file.stem, use);
    return use > 1 ? { ...file, stem: `${file.stem}_${use}` } : file;
  });
}

/** By a receipt's id, where its file lies. */
export const receiptPaths = ({ receipts }: Books<'receipts'>, paths: ReadonlyMap<string, string>) =>
  new Map(receipts.map(({ id, image_key }) => [id, paths.get(image_key)]));
