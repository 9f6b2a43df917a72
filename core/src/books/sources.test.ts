import { beforeEach, expect, test } from 'vitest';

import { joinCandidates, joinRows, partedFrom, partRow, sourcesOf } from '.';
import { card, checking, openBookkeeper, savings, stripe, typed } from './testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

test.each([
  [['Card', 'Typed by you'], typed('03-02', 'Inkloom', -20), card(['03-03', 'INKLOOM 41', -20])],
  [
    ['Card', 'Card, pending'],
    card(['03-02', 'FERN CAFE', -40, 'Pending']),
    card(['03-04', 'TST* FERN CAFE', -40]),
  ],
  [
    ['Checking', 'Savings'],
    checking(['03-02', 'TRANSFER TO SAVINGS', -75]),
    savings(['03-02', 'TRANSFER FROM CHECKING', 75]),
  ],
  [
    ['Checking', 'Stripe'],
    stripe(['03-02', 'Logo', 1000, 30]),
    checking(['03-04', 'STRIPE TRANSFER', 970]),
  ],
])('a row from %j can be parted, and joined again from either half', async (names, ...steps) => {
  for (const step of steps) await user.take(step);
  const joined = () => user.rows().filter((row) => sourcesOf(row).length > 1);
  const row = joined().find(({ line }) => line.account.name === names[0]);
  const sources = sourcesOf(row);
  expect(sources.map(({ record }) => record.source)).toEqual(names);
  const before = user.money();

  await user.save(partRow(row, [sources[1].tie.match]));
  expect(joined()).toEqual([]);
  const [one, other, ...more] = user.rows().flatMap((half) => partedFrom(user.books(), half));
  expect([other.rejoin, ...more]).toEqual([one.rejoin]);

  await user.save(one.rejoin);
  expect(joined()).not.toEqual([]);
  expect(user.money()).toEqual(before);
});

test('the nearest rows that can be joined are offered, and a search finds the others too', async () => {
  await user.take(
    card(['03-03', 'BLM HOLDINGS', -90], ['03-03', 'GROCER', -80], ['09-03', 'BLM HOLDINGS', -90]),
  );
  await user.take(typed('03-02', 'Florist', -90));
  const offered = (words, query = '') => joinCandidates(user.books(), user.row(words), query);

  expect(offered('GROCER')).toEqual([user.row('Florist')]);
  expect(offered('GROCER', 'blm')).toHaveLength(2);
  await user.save(joinRows(user.row('Florist'), offered('Florist')[0]));
  expect(user.row('Florist').line).toMatchObject({ date: '2026-03-03', cents: -9000 });
});
