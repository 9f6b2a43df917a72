import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { guessMapping, invoiceImportChanges, planInvoiceImport, readInvoices } from '.';
import { makeBooks, openDevice } from '../../testing';
import { damaged, LONG_RUNS, quotedCell, unlessRefused } from '../testing/damage';
import { openInvoiceText } from '../testing/invoices';

function read(bytes) {
  const table = openInvoiceText(bytes);
  return readInvoices(table, guessMapping(table), 'UTC').invoices;
}

test.each(['freshbooks', 'invoice_ninja', 'quickbooks', 'stripe_invoices', 'xero'])(
  'a damaged file of %s gives invoices that can be saved, or a clear error',
  async (name) => {
    const file = readFileSync(new URL(`fixtures/${name}.csv`, import.meta.url));
    let saved = 0;
    for (const bytes of fc.sample(damaged(file), 25)) {
      const { books } = await openDevice({});
      const invoices = unlessRefused(() => read(bytes)) ?? [];
      const plan = planInvoiceImport(makeBooks(), invoices);
      await books.save(invoiceImportChanges(plan, true));
      saved += books.rows('invoices').length;
    }
    expect(saved).toBeGreaterThan(0);
  },
);

test.each(LONG_RUNS)('a cell of endless %j holds up no other invoice', (_unit, run) => {
  const cells = ['1', 'Fern Co', '2026-03-01', '50'];
  const bad = [1, 2, 3].map((at) => cells.with(0, `2${at}`).with(at, quotedCell(run)));
  const lines = [['Number', 'Client', 'Date', 'Total'], ...bad, cells];
  expect(read(Buffer.from(lines.join('\n'))).at(-1)).toMatchObject({
    number: '1',
    total_cents: 5000,
  });
});
