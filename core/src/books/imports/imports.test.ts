import { beforeEach, expect, test } from 'vitest';

import {
  importChanges,
  pastImports,
  previewImport,
  rememberedMapping,
  readForImport,
  suggestedAccount,
} from '.';
import { csv, ofx } from '../../files/testing/files';
import { openWritten } from '../../files/testing/statements';
import { finish, importSchema, MAX_LINES_PER_IMPORT } from '../../model';
import { newId, NOW, openBookkeeper, typed } from '../testing';
import { lineKey } from './line-key';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

const MARCH = [
  '2026-03-02,Inkloom,-20.00',
  '2026-03-09,DEPOSIT FERN CO,900.00',
  '2026-03-16,Quarry,-42.10',
  '2026-03-20,Delta,-300.00',
];

function read(text, mapping = { kind: 'bank' }) {
  const file = openWritten(text);
  const [statement] = finish(readForImport(file, mapping)).statements;
  return { statement, mapping, layout: file.layout, file_name: 'a.csv' };
}
const suggested = (text, mapping) =>
  suggestedAccount(user.books().ledger, read(text, mapping).statement, read(text, mapping));
const preview = (text) =>
  previewImport(
    user.books(),
    importChanges(user.books(), { ...read(text), into: { name: 'Checking' } }, { now: NOW, newId }),
  );

test('a line’s key never changes, and like lines get unlike keys', () => {
  expect(lineKey('1 2026-03-02 -2000 inkloom')).toBe('3e9b-69e0b047cfed');
  const keys = Array.from({ length: 20_000 }, (_, at) =>
    lineKey(`${at % 7} 2026-03-02 -${at} inkloom`),
  );
  expect(new Set(keys).size).toBe(keys.length);
});

test('a preview tells what is new, what is known, and what the user had recorded', async () => {
  await user.take(typed('03-15', 'Quarry', -42.1));
  await user.add('Checking', csv(...MARCH.slice(0, 2)));
  expect(preview(csv(...MARCH))).toMatchObject({
    known: 2,
    isNews: true,
    matches: [{ left: { name: 'Quarry' } }],
  });
  expect(preview(csv(MARCH[0]))).toMatchObject({ rows: [], isNews: false });
});

test('an account is known again in another format, and a second one at its bank gets its own name', async () => {
  const second = [MARCH[0], '2026-03-05,Hostwren,-8.20', '2026-03-18,Cameras,-99.00'];
  for (const rows of [MARCH, second]) await user.add(suggested(csv(...rows)), csv(...rows));
  expect([suggested(ofx(...MARCH)), suggested(ofx(...second))]).toEqual(['Checking', 'Checking 2']);
  expect(
    [MARCH, second].map((rows) => suggested(csv(rows.at(-1), '2026-04-02,Inkloom,-20.00'))),
  ).toEqual(['Checking', 'Checking 2']);
  expect(rememberedMapping(user.books().ledger, read(csv(...MARCH)).layout, ' checking')).toEqual({
    kind: 'bank',
  });
});

const withBalances = (month, opening, [payer, shop]) =>
  `Date,Description,Amount,Balance\n2026-0${month}-03,DEPOSIT ${payer},900.00,${opening + 900}.00\n2026-0${month}-26,${shop},-100.00,${opening + 800}.00`;
const [USUAL, OTHERS] = [
  ['FERN CO', 'INKLOOM'],
  ['TARNWICK', 'QUARRY'],
];

test.each([
  ['its balance follows on', withBalances(4, 1800, OTHERS), 'export.csv', 'Checking'],
  ['its balance is another', withBalances(4, 5000, OTHERS), 'export.csv', 'Checking 2'],
  ['it ends on another balance', withBalances(2, 5000, OTHERS), 'export.csv', 'Checking 2'],
  ['only some days are missing', withBalances(4, 1750, USUAL), 'export.csv', 'Checking'],
  ['a month is missing', withBalances(5, 5000, OTHERS), 'export.csv', 'Checking'],
  ['its name has other digits', withBalances(6, 0, USUAL), 'Pellam9001_20260701.csv', 'Checking 2'],
  ['its name says savings', withBalances(6, 0, USUAL), 'Savings June.csv', 'Checking 2'],
  ['its name has a date', withBalances(6, 0, USUAL), 'checking_0630_2026.csv', 'Checking'],
])(
  'a nameless file of other days finds its account when %s',
  async (_when, text, file_name, name) => {
    await user.add('Checking', withBalances(3, 1000, USUAL), 'bank', {
      file_name: 'Checking4411_20260401.csv',
    });
    const { statement, layout } = read(text);
    expect(suggestedAccount(user.books().ledger, statement, { layout, file_name })).toBe(name);
  },
);

test('an unknown processor is left for the user to name, once', async () => {
  const file = 'Date,Client,Amount,Fee,Net\n2026-03-02,Fern Co,100.00,3.00,97.00';
  expect(suggested(file, {})).toBe('');
  await user.add('Gigharbor', file, 'processor');
  expect(suggested(file, {})).toBe('Gigharbor');
});

test('a file of two accounts makes two, and one of them can come again by itself', async () => {
  const section = (id, type, ...rows) =>
    `<STMTRS><BANKACCTFROM><ACCTID>${id}<ACCTTYPE>${type}</BANKACCTFROM><BANKTRANLIST>${ofx(...rows).replace(/^.*<OFX>|<\/OFX>/gs, '')}</BANKTRANLIST></STMTRS>`;
  const checking = section(
    '00004410',
    'CHECKING',
    '2026-03-02,FERN CO,1500.00',
    '2026-03-05,ACH WITHDRAWAL,-400.00',
  );
  const savings = section('00004411', 'SAVINGS', '2026-03-05,ACH DEPOSIT,400.00');
  for (const [name, text] of [
    ['Pellam Bank', checking + savings],
    ['Savings', savings],
  ]) {
    await user.add(name, `OFXHEADER:100\n<OFX>${text}</OFX>`);
    expect([user.money(), user.rows().length, user.year().accounts.length]).toEqual([
      [150_000, 0],
      3,
      2,
    ]);
  }
});

test('a long file takes several rows, and is listed and undone as one', async () => {
  const id = await user.add(
    'Checking',
    csv(...Array(MAX_LINES_PER_IMPORT + 1).fill('2026-03-02,METRO,-1.00')),
  );
  expect([
    user.books().imports.length,
    pastImports(user.books().ledger).length,
    user.money(),
  ]).toEqual([2, 1, [0, 500_100]]);
  await user.undo(id);
  expect([user.rows(), user.books().imports.map(({ lines }) => lines)]).toEqual([[], [null, null]]);
});

test.each([
  [{ values: [-1, -2] }],
  [{ values: [-1], picks: [0, 0, 0, 1] }],
  [{ values: [-1], picks: [0, 0, 0, 'length'] }],
  [{ values: [0.5] }],
])('lines whose amounts are %j are refused', async (cents) => {
  await user.add('Checking', csv(...MARCH));
  const [row] = user.books().imports;
  expect(
    importSchema.safeParse({
      ...row,
      lines: { ...row.lines, columns: { ...row.lines.columns, cents } },
    }).success,
  ).toBe(false);
});
