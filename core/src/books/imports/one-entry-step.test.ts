import { expect, test } from 'vitest';

import { oneEntryPerRowStep } from './one-entry-step';
import { csv } from '../../files/testing/files';
import { live } from '../../model';
import { StandInServer } from '../../sync';
import { makeRow } from '../../testing';
import { NOW, openImporter } from './testing/importer';

async function entriesAfterImport(typed) {
  const { add, entries, save } = await openImporter();
  await save({ entries: typed });
  await add('Bank', csv('2026-03-02,Inkloom,-19.99', '2026-03-02,Inkloom,-19.99'));
  return entries();
}

test.each(['first', 'second'])(
  'a row that two devices import counts once, when the one that matched it syncs %s',
  async (order) => {
    const typed = makeRow('entries', { amount_cents: 1999, date: '2026-03-01' });
    const pushes = [await entriesAfterImport([typed]), await entriesAfterImport([])];
    const clock = { now: () => Date.parse(NOW) };
    const server = new StandInServer({
      userId: 'owner',
      clock,
      epoch: '1',
      steps: [oneEntryPerRowStep],
    });
    for (const entries of order === 'first' ? pushes : pushes.reverse()) {
      await server.push({ changes: { entries } });
    }

    const ids = live((await server.pull()).changes.entries).map(({ id }) => id);
    expect(ids).toHaveLength(2);
    expect(ids).toContain(typed.id);
  },
);
