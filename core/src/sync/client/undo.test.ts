import { expect, test } from 'vitest';

import { saveWithUndo } from '..';
import { CATEGORY_IDS } from '../../books';
import { derivedId, isUndone, NO_ROW_YET } from '../../model';
import { makeRow } from '../../testing';
import { twoDevices } from '../../testing/two-devices';

const YEAR = { id: derivedId('tax_year', 2026), year: 2026 };

/** The web saves, the phone then edits the same row, and the web undoes its save. */
async function undoAfter(table, rows, saved, editedSince) {
  const { phone, web, sync } = await twoDevices({ [table]: rows });
  const undo = await saveWithUndo(web.books, { [table]: [{ ...web.row(table), ...saved }] });
  await sync();
  if (editedSince) await phone.edit(table, editedSince);
  await sync();
  const { changes, isWhole } = undo();
  await web.books.save(changes);
  await sync();
  expect(phone.books.rows('conflicts')).toEqual([]);
  return { isWhole, row: phone.row(table), web };
}

const undoEntry = (saved, since?) => undoAfter('entries', [makeRow('entries')], saved, since);

test('Undo takes back the category, and leaves an amount that was changed elsewhere', async () => {
  expect(await undoEntry({ category_id: CATEGORY_IDS.travel }, { amount_cents: 7 })).toMatchObject({
    isWhole: true,
    row: { category_id: CATEGORY_IDS.office, amount_cents: 7 },
  });
});

test('a field that was changed again stays, and Undo says so', async () => {
  expect(await undoEntry({ note: 'Mine', vendor: 'Ink' }, { note: 'Theirs' })).toMatchObject({
    isWhole: false,
    row: { note: 'Theirs', vendor: null },
  });
});

test('an amount that has since been split stays with its parts', async () => {
  const splits = [{ category_id: CATEGORY_IDS.travel, amount_cents: 900 }];
  expect(await undoEntry({ amount_cents: 900 }, { splits })).toMatchObject({
    isWhole: false,
    row: { amount_cents: 900, splits },
  });
});

test('a delete is undone', async () => {
  const { row } = await undoEntry({ deleted_at: '2026-03-02T12:00:00.000Z' });
  expect(row.deleted_at).toBeNull();
});

test('a new row is taken away as if never made, unless somebody has built on it', async () => {
  const entry = makeRow('entries');
  expect(isUndone((await undoAfter('entries', [], entry)).row)).toBe(true);
  expect(await undoAfter('entries', [], entry, { note: 'Theirs' })).toMatchObject({
    isWhole: false,
    row: { deleted_at: null, note: 'Theirs' },
  });
});

test.each([[NO_ROW_YET], [{ create_only: true }]])(
  'making an undone row again starts from the defaults (%#)',
  async (how) => {
    const { web } = await undoAfter('tax_years', [], { ...YEAR, wages_cents: 100 });
    await web.books.save({ tax_years: [{ ...how, ...YEAR, credits_cents: 5 }] });
    expect(web.row('tax_years')).toMatchObject({
      deleted_at: null,
      wages_cents: 0,
      credits_cents: 5,
    });
  },
);

test.each(['before', 'after'])(
  'of a row that two devices made, Undo %s they sync takes out only its own share',
  async (when) => {
    const { phone, web, sync } = await twoDevices();
    await phone.edit('tax_years', { ...YEAR, credits_cents: 5 });
    const undo = await saveWithUndo(web.books, { tax_years: [{ ...YEAR, wages_cents: 100 }] });
    if (when === 'after') await sync();
    await web.books.save(undo().changes);
    await sync();
    expect(phone.row('tax_years')).toMatchObject({
      deleted_at: null,
      wages_cents: 0,
      credits_cents: 5,
    });
    expect(phone.books.rows('conflicts')).toEqual([]);
  },
);
