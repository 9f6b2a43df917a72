import { sheetsOf } from './sheets';
import { withLedger, type LedgerBooks } from '../../books';
import { toCsv } from '../../documents';
import { live, type Books, type TableName } from '../../model';
import type { TaxTables } from '../../tax/tables';
import {
  distinctFiles,
  receiptsOf,
  slug,
  writeArchive,
  type ArchivePorts,
  type FilePaths,
  type OpenZip,
} from '../archive';

const openZip: OpenZip = async (ports) => (await import('./zip')).openZip(ports);

/** Every receipt, invoice PDF and logo that the books point to. */
function storedFiles(books: LedgerBooks<TableName>) {
  const file = (key: string | null, stem: string, description: string) =>
    key ? [{ key, stem, description }] : [];
  return distinctFiles([
    ...receiptsOf(books, [...books.ledger.rows, ...books.ledger.trash]),
    ...live(books.receipts).flatMap(({ image_key }) =>
      file(image_key, 'receipts/unattached', 'Receipt without an entry'),
    ),
    ...live(books.invoices).flatMap(({ pdf_key, number }) =>
      file(pdf_key, `invoices/${slug(`invoice ${number}`)}`, `PDF of invoice ${number}`),
    ),
    ...books.profiles.flatMap(({ logo_key }) => file(logo_key, 'logo', 'Your logo')),
  ]);
}

/** Everything the user has, as a ZIP. */
export function exportAllData(options: ArchivePorts & { books: Books; tables: TaxTables }) {
  const books = withLedger(options.books);
  const sheetsFor = (paths: FilePaths) =>
    sheetsOf(books, options.tables, paths).map(([name, cells]) => ({
      path: `${name}.csv`,
      content: toCsv(cells),
    }));
  return writeArchive(storedFiles(books), sheetsFor, openZip, options);
}
