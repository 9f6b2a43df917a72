import type { RowBooks } from '../../books';
import { foldText, formatDay, live, type TableName } from '../../model';

export interface StoredFile {
  key: string;
  /** Its place in the archive, without an extension. */
  stem: string;
  /** How the user would know it. */
  description: string;
}

const slug = (text: string) =>
  foldText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 60)
    .replace(/^-|-$/g, '');

/** Every receipt image, invoice PDF and logo that the books point to, each with a name of its own. */
export function storedFiles(books: RowBooks<TableName>): StoredFile[] {
  const entries = new Map(books.ledger.rows.map((entry) => [entry.receipt_id, entry]));
  const files = new Map<string, StoredFile>();
  const uses = new Map<string, number>();

  function add(key: string | null, stem: string, description: string) {
    if (!key || files.has(key)) return;
    const use = (uses.get(stem) ?? 0) + 1;
    uses.set(stem, use);
    files.set(key, { key, stem: use > 1 ? `${stem}_${use}` : stem, description });
  }

  for (const { id, image_key } of live(books.receipts)) {
    const entry = entries.get(id);
    const vendor = entry?.vendor ?? '';
    const name = entry ? slug(`${entry.date} ${vendor}`) : 'unattached';
    const about = entry
      ? `of ${formatDay(entry.date)}${vendor && ` from ${vendor}`}`
      : 'without an entry';
    add(image_key, `receipts/${name}`, `Receipt ${about}`);
  }
  for (const { pdf_key, number } of live(books.invoices)) {
    add(pdf_key, `invoices/${slug(`invoice ${number}`)}`, `PDF of invoice ${number}`);
  }
  add(books.profiles[0]?.logo_key ?? null, 'logo', 'Your logo');
  return [...files.values()];
}
