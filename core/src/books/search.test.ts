import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldText } from '../model';
import { makeRow } from '../testing';
import { searchEntries } from './search';

const client = makeRow('clients', { name: 'Ørsted Société' });
const ENTRIES = {
  paper: makeRow('entries', { vendor: 'Paper Depot', items: 'Toner\nStaples', amount_cents: 4510 }),
  cafe: makeRow('entries', { vendor: 'CAFÉ Señor', note: "Joe's pitch", amount_cents: 1240 }),
  decomposed: makeRow('entries', { vendor: 'Re\u0301sume\u0301 Pros', amount_cents: 9900 }),
  signs: makeRow('entries', { vendor: 'A+B [x] (c.*) \\ ^-', amount_cents: 300 }),
  grocer: makeRow('entries', {
    vendor: 'Trader Joe’s',
    note: 'MACYS',
    amount_cents: 8000,
    splits: [5725, 2275].map((amount_cents) => ({ amount_cents, category_id: client.id })),
  }),
  fee: makeRow('entries', { type: 'income', client_id: client.id, amount_cents: 125_000 }),
};

function found(query) {
  const hits = searchEntries(Object.values(ENTRIES), [client], query);
  return Object.keys(ENTRIES).filter((name) => hits.includes(ENTRIES[name]));
}

test.each([
  ['paper', ['paper']],
  ['  DEPOT   pap ', ['paper']],
  ['staples', ['paper']],
  ['cafe senor', ['cafe']],
  ['café', ['cafe']],
  ['joe’s', ['cafe', 'grocer']],
  ['trader joes', ['grocer']],
  ["macy's", ['grocer']],
  ['22.75', ['grocer']],
  ['resume', ['decomposed']],
  ['RÉSUMÉ', ['decomposed']],
  ['ørsted societe', ['fee']],
  ['$1,250', ['fee']],
  ['1250.00', ['fee']],
  ['12', ['cafe', 'fee']],
  ['12.4', ['cafe']],
  ['-45.10', ['paper']],
  ['paper 45.1', ['paper']],
  ['paper 12.4', []],
  ['.*', ['signs']],
  ['[x] \\ ^-', ['signs']],
  [' ', Object.keys(ENTRIES)],
])('searching for %j', (query, names) => expect(found(query)).toEqual(names));

test('a word is found exactly when the text holds it, case and accents aside', () => {
  const letter = fc.constantFrom(...'aAáÀeÉnñÑzЖжйИ한글[]\\^-.*$😀');
  const text = (maxLength) => fc.string({ unit: letter, minLength: 1, maxLength });
  fc.assert(
    fc.property(text(12), text(2), (vendor, word) => {
      const hits = searchEntries([makeRow('entries', { vendor })], [], word);
      const folded = (value) => foldText(value).normalize();
      expect(hits.length === 1).toBe(folded(vendor).includes(folded(word)));
    }),
    { numRuns: 1000 },
  );
});
