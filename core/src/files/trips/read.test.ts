import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { tripSchema } from '../../model';
import { openMoneyFile } from '../statements';
import { FileError } from '../tables';
import { damaged, LONG_RUNS, quotedCell } from '../testing/damage';
import { bytesOf } from '../testing/files';
import expected from './fixtures/expected.json';
import { openLog } from './read';

const TODAY = '2027-01-09';
const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const read = async (file, answers = {}) =>
  (await openLog(typeof file === 'string' ? bytesOf(file) : file)).read(
    answers,
    'America/New_York',
    TODAY,
  );
const brief = ({ drives }) =>
  drives.map(({ date, miles, business }) => `${date} ${miles}${business ? '' : ' personal'}`);

test.each(Object.keys(expected))('reads %s, which is no statement', async (name) => {
  expect(await read(fixture(name))).toMatchObject({
    drives: expected[name],
    skipped: [],
    questions: [],
  });
  await expect(openMoneyFile(fixture(name), 'UTC', TODAY)).rejects.toThrow('mileage log');
});

test.each([
  [
    'by odometer',
    'Date,Start,End,Purpose\n3/16/26,"41,200",41318.5,Deliveries',
    '2026-03-16 118.5',
  ],
  [
    'with formulas for miles',
    'Date,Start Mileage,End Mileage,Total Miles\n3/16/26,100,112,=C2-B2',
    '2026-03-16 12',
  ],
  ['in kilometers', 'Date;Distance (km)\n16.03.2026;16,1', '2026-03-16 10'],
  [
    'with units in its cells',
    'Date,Distance\n3/16/26,16.1 km\n3/17/26,4.26mi',
    '2026-03-16 10',
    '2026-03-17 4.3',
  ],
  [
    'with the year in its title',
    'Mileage 2026\nDate,Where,Miles\nMarch\n3/16,Depot,5\nMarch total,,5',
    '2026-03-16 5',
  ],
  [
    'with round trips',
    'Date,One-way miles,Round trip?\n3/16/26,6,Yes\n3/17/26,6,No',
    '2026-03-16 12',
    '2026-03-17 6',
  ],
  [
    'with a tick for business',
    'Date,Miles,Business?\n3/16/26,6,Y\n3/17/26,7,N',
    '2026-03-16 6',
    '2026-03-17 7 personal',
  ],
  [
    'with a column for each use',
    'Date,Total miles,Business miles,Personal miles\n3/16/26,50,42,8\n3/17/26,9,,9',
    '2026-03-16 42',
    '2026-03-17 9 personal',
  ],
  [
    'with uses among its purposes',
    'Date,Miles,Purpose\n3/16/26,6,Personal training session\n3/17/26,7,Commute',
    '2026-03-16 6',
    '2026-03-17 7 personal',
  ],
])('reads a log %s', async (_name, text, ...drives) => {
  const reading = await read(text);
  expect([brief(reading), reading.skipped, reading.questions]).toEqual([drives, [], []]);
});

test.each([
  ['unit', 'kilometers', 'Date,Distance\n3/16/26,16.1', '2026-03-16 16.1', '2026-03-16 10'],
  ['one_way', true, 'Date,Miles,Round trip\n3/16/26,6,x', '2026-03-16 6', '2026-03-16 12'],
  [
    'unsorted',
    'business',
    'Date,Miles,Category\n3/16/26,6,Unclassified',
    '2026-03-16 6 personal',
    '2026-03-16 6',
  ],
])('asks about %s', async (about, value, text, before, after) => {
  const reading = await read(text);
  expect([reading.questions.map((question) => question.about), brief(reading)]).toEqual([
    [about],
    [before],
  ]);
  expect(brief(await read(text, { [about]: value }))).toEqual([after]);
});

test.each([
  [',10,20,10', 'date is missing'],
  ['3/16/26,20,10,', 'ends lower'],
  ['3/16/26,20,,', 'readings is missing'],
  ['3/16/26,10,20,100', 'odometer moved by 10'],
  ['3/16/26,,,ten', 'cannot be read'],
  ['3/16/26,,,41200', 'too far'],
  ['3/16/09,,,4', 'before 2010'],
  ['3/16/62,,,4', 'in the future'],
])('says why %s is no trip', async (row, reason) => {
  const reading = await read(`Date,Odometer start,Odometer end,Miles\n3/15/26,1,5,4\n${row}`);
  expect(reading).toMatchObject({
    drives: [{ miles: 4 }],
    skipped: [{ line: 3, reason: expect.stringContaining(reason) }],
  });
});

test.each(['Started At (EDT),Purpose,Distance (mi)', 'Date,Why,Miles this trip'])(
  'a log can be headed %s',
  async (header) => {
    expect(brief(await read(`${header}\n2026-03-16 10:02,Paper,4`))).toEqual(['2026-03-16 4']);
  },
);

test('a statement is no log', async () => {
  await expect(read('Date,Description,Amount\n3/16/26,Fuel,-40.00')).rejects.toThrow(
    'No column of miles',
  );
});

test.each(Object.keys(expected))(
  'a damaged %s gives valid trips or a clear error',
  async (name) => {
    const drive = tripSchema.omit({ id: true, updated_at: true });
    for (const bytes of fc.sample(damaged(fixture(name)), 30)) {
      const reading = await read(bytes).catch(
        (error) => void expect(error).toBeInstanceOf(FileError),
      );
      expect((reading?.drives ?? []).filter((each) => !drive.safeParse(each).success)).toEqual([]);
    }
  },
);

test.each(LONG_RUNS)('a cell of endless %j holds up no other trip', async (_unit, run) => {
  const cell = quotedCell(run);
  const reading = await read(
    `Date,Purpose,Miles\n3/16/26,${cell},4\n3/17/26,a,${cell}\n${cell},a,5`,
  );
  expect(brief(reading)).toEqual(['2026-03-16 4']);
});
