import { expect, test } from 'vitest';

import { listTrash } from '../books';
import { NOW, openImporter } from '../books/imports/testing/importer';
import { csv } from '../files/testing/files';
import { makeRow } from '../testing';
import { linkDeposit } from './deposits';
import { markPaid, markUnpaid } from './payment';

test('a deposit that was taken for the wrong invoice stays when that one is paid', async () => {
  const { add, books, entries, save, totals } = await openImporter();
  const lines = [{ description: 'Retainer', qty: 1, unit_cents: 100_000 }];
  const retainer = () => makeRow('invoices', { status: 'sent', lines, total_cents: 100_000 });
  const [march, april] = [retainer(), retainer()];

  await save(markPaid(books(), april, '2026-03-10'));
  await add('Bank', csv('2026-03-11,FERN CO,1000.00'));
  await save(markUnpaid(books(), april, NOW));
  await save(linkDeposit(books(), march, entries()[0]));
  await save(markPaid(books(), april, '2026-04-10'));
  expect(totals()).toEqual([200_000, 0]);

  await save(markUnpaid(books(), april, NOW));
  expect(entries()).toMatchObject([{ date: '2026-03-10', invoice_id: march.id }]);
  expect(listTrash(books())).toEqual([]);
});
