// A few rows of every table, with the kinds of value that a change of format could spoil.
import { randomUUID } from 'node:crypto';

import { CATEGORY_IDS, ledgerAfter } from '@bookkeeping/core/books';
import { importUnattended } from '@bookkeeping/core/books/imports';
import { openMoneyFile } from '@bookkeeping/core/files/statements';
import { fileYear } from '@bookkeeping/core/tax';
import { BUNDLED_TABLES } from '@bookkeeping/core/tax/tables';
import { makeBooks, makeRow } from '@bookkeeping/core/testing';

const [category, client, receipt, entry] = Array.from({ length: 4 }, () => randomUUID());

const part = (category_id, amount_cents) => ({ category_id, amount_cents, business_pct: 100 / 3 });

const STATEMENT = `Date,Description,Check Number,Amount,Balance,Status
2026-03-02,INKLOOM,,-19.99,980.01,Posted
2026-03-03,CHECK 1042,1042,-75.00,905.01,Posted
2026-03-03,ACH CREDIT TARNWICK BOOKS,,400.00,1305.01,Posted
2026-03-04,FERNLADLE CAFÉ,,-4.50,1300.51,Posted
2026-03-04,FERNLADLE CAFÉ,,-4.50,1296.01,Posted
2026-03-05,SKYLARROW AIR,,-212.60,,Pending`;

const file = await openMoneyFile(Buffer.from(STATEMENT), 'UTC', '2026-03-05');
const { changes: imported } = importUnattended(
  makeBooks(),
  { file, file_name: 'march.csv', into: { name: 'Checking', kind: 'bank' } },
  { now: '2026-03-05T09:00:00.000Z', newId: randomUUID },
);
const line = ledgerAfter(makeBooks(), imported).lines.find(({ text }) => text === 'INKLOOM');

const filedEntry = makeRow('entries', {
  date: '2025-11-03',
  vendor: 'Filed year',
  amount_cents: 4_200,
});
const { filed_years } = fileYear({
  books: makeBooks({ entries: [filedEntry] }),
  tables: BUNDLED_TABLES,
  year: 2025,
  on: '2026-03-05',
});

export const sampleBooks = (userId: string, imageKey: string) => ({
  categories: [{ id: category, name: 'Props', schedule_line: '22' }],
  clients: [{ id: client, name: 'Café Müller 東京', email: 'pay@example.com' }],
  receipts: [
    { id: receipt, image_key: imageKey, ocr_text: 'TOTAL\n12.34', parsed_json: { total: 1234 } },
  ],
  invoices: [
    {
      client_id: client,
      number: 'INV-007',
      tax_pct: 8.875,
      recurrence: 'monthly',
      lines: [
        { description: 'Logo “final” 🎨', qty: 1.5, unit_cents: 3_333 },
        { description: 'Words', qty: 200, unit_cents: 8.5 },
        { description: 'Discount', qty: 1, unit_cents: -1_700 },
      ],
    },
  ],
  ...imported,
  entries: [
    filedEntry,
    { vendor: 'Paper Depot', amount_cents: 1_234, receipt_id: receipt, note: 'Two\nlines' },
    {
      vendor: 'Hardware store',
      amount_cents: 900,
      splits: [part(category, 600), part(CATEGORY_IDS.office, 300)],
    },
    {
      type: 'income',
      amount_cents: 250_000,
      category_id: CATEGORY_IDS.clientWork,
      client_id: client,
    },
    { id: line.id, kind: 'filing', amount_cents: -line.cents, date: line.date },
    { vendor: 'Deleted', deleted_at: '2026-03-10T09:00:00.000Z' },
    // Two rival versions of one entry, of which the server makes a conflict.
    { id: entry, vendor: 'Changed twice', amount_cents: 5_000, rev: 'a' },
    { id: entry, vendor: 'Changed twice', amount_cents: 6_000, rev: 'b' },
  ],
  links: [{ relation: 'entry', left_id: entry, right_id: line.id, same: false }],
  trips: [{ miles: 12.4, purpose: 'Client visit', round_trip: true }],
  shifts: [{ start_odometer: 41_200.5, purpose: 'Deliveries' }],
  vehicle_years: [{ in_service_on: '2024-02-29', total_miles: 9_000, has_other_vehicle: false }],
  tax_payments: [{ amount_cents: 120_000 }, { authority: 'NY', amount_cents: 30_000 }],
  tax_years: [
    {
      method: 'brackets',
      state: 'NY',
      wages_cents: 9_999_999_999,
      long_term_gains_cents: -50_000,
      employer_plan_months: [1, 2],
    },
  ],
  goals: [{ amount_cents: 8_000_000 }],
  bucket_plans: [
    {
      id: userId,
      needs_pct: 45,
      wants_pct: 15,
      savings_pct: 10,
      investments_pct: 5,
      taxes_pct: 25,
    },
  ],
  received_forms: [{ client_id: client, payer: 'Café Müller 東京', amount_cents: 260_000 }],
  contractors: [{ has_w9: true, sent_years: [2025] }],
  filed_years,
  rules: [{ contains: 'paper' }],
});
