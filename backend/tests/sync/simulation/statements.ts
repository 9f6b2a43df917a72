// The real importer's part in a history: three files that all list one sale.
import { expect } from 'vitest';

import { CATEGORY_IDS, editRow, LEDGER_TABLES, ledgerOf } from '@bookkeeping/core/books';
import { importUnattended, undoImport } from '@bookkeeping/core/books/imports';
import { checking, quicken, stripe, uploadOf } from '@bookkeeping/core/books/testing';
import { live, signedCents, sumOf } from '@bookkeeping/core/model';
import { tablesIn } from '@bookkeeping/core/sync';

const UPLOADS = [
  stripe(['02-09', 'Cover art', 345, 12]),
  checking(['02-12', 'STRIPE DES:TRANSFER', 333]),
  quicken(['02-12', 'STRIPE', 333]),
].map((step) => uploadOf(step.import));

/** Imports one of the files, undoes an import, or files the sale. */
export function statementChanges(store, pick, stamps) {
  const books = tablesIn(store, LEDGER_TABLES);
  const imported = pick(live(books.imports));
  const sale = ledgerOf(books).rows.find(
    ({ line, transfer, type }) => line && !transfer && type === 'income',
  );
  const action = sale ? pick(['import', 'import', 'undo', 'file']) : 'import';

  if (action === 'undo') return undoImport(books, imported.id, stamps.now);
  if (action === 'file')
    return editRow(sale, { category_id: CATEGORY_IDS.productSales, reviewed: true });
  return importUnattended(books, pick(UPLOADS), stamps).changes;
}

export function expectSaleOnce(books) {
  const counted = ledgerOf(books).rows.filter(({ line, transfer }) => line && !transfer);
  expect(sumOf(counted, signedCents)).toBe(live(books.imports).length > 0 ? 33_300 : 0);
}
