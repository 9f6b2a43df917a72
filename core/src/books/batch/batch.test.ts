import { beforeEach, expect, test } from 'vitest';

import {
  compareYears,
  describeDifference,
  moveOf,
  NOTHING_SAID,
  planBatch,
  proofNotes,
  readBatch,
  toolCategoriesOf,
  withAccountName,
  withCorrection,
} from '.';
import { CATEGORY_IDS } from '..';
import { openPages } from '../../files/pdf/open';
import { CALENDAR, pagesOf } from '../../files/pdf/testing/pages';
import { whyEmpty } from '../../files/statements';
import { csv } from '../../files/testing/files';
import { openWritten } from '../../files/testing/statements';
import { finish } from '../../model';
import { undoBatch } from '../imports';
import { newId, NOW, openBookkeeper } from '../testing';

const STAMPS = { now: NOW, newId };

let user, opened, said;
beforeEach(async () => {
  user = await openBookkeeper();
});

function pick(...contents) {
  said = NOTHING_SAID;
  opened = contents.map((content, at) => ({
    id: `file ${at}`,
    name: `file ${at + 1}`,
    content: typeof content === 'string' ? openWritten(content) : content,
  }));
}
const files = () => finish(readBatch(user.books(), opened, said, STAMPS));
const plan = (decided = {}) => planBatch(user.books(), files(), decided, STAMPS);
const accounts = () => plan().accounts.map(({ name, parts }) => `${name}: ${parts.length}`);
const asked = () => files().map(({ read }) => read.questions[0]?.about ?? null);
function reply(label) {
  const to = files().find(({ read }) => read.questions.length > 0);
  const option = to.read.questions[0].options.find((one) => one.label.startsWith(label));
  said = { ...said, replies: [...said.replies, { to, option }] };
}

const checking = (month, step = 0) =>
  csv(
    `2026-0${month}-02,DEBIT CARD PURCHASE INKLOOM,-${20 + step}.00`,
    `2026-0${month}-09,DEPOSIT FERN CO,${900 + step}.00`,
    `2026-0${month}-16,ATM WITHDRAWAL,-${40 + step}.00`,
  );
const doubtful = (month, who = 'Quarry') =>
  `Day,Who,Ours,Theirs\n0${month}/14/2026,${who},90.00,42.10\n0${month}/24/2026,${who},80.00,32.10`;
const pdf = (month, closing) =>
  openPages(
    pagesOf(`
Checking account 0417          0${month}/01/2026 through 0${month}/28/2026
Beginning Balance      $100.00
Ending Balance         $${closing}.00

Date     Description             Amount
0${month}/19    Inkloom                 -40.00
`),
    CALENDAR,
  );

test('an account’s months come together, and another account’s same days stay apart', async () => {
  pick(checking(1), checking(2), checking(3), checking(2, 7));
  expect(accounts()).toEqual(['Checking: 3', 'Checking 2: 1']);
  const { id } = plan().accounts[1];
  const { changes, accounts: planned } = plan({ uses: { [id]: 'business' } });
  expect(planned[0]).toMatchObject({ isNew: true, in_cents: 270_000, out_cents: 18_000 });
  expect(changes.accounts.map(({ use }) => use)).toEqual(['mixed', 'business']);

  await user.save(changes);
  pick(checking(3));
  expect(plan()).toMatchObject({ isNews: false, accounts: [{ name: 'Checking', isNew: false }] });
  await user.save(undoBatch(user.books(), changes.imports, NOW));
  expect(user.rows()).toEqual([]);
});

test('a file that is picked twice counts once', () => {
  pick(checking(1), checking(1));
  expect(plan().rows).toHaveLength(3);
});

test('a file that is refused as it is read does not stop the others', () => {
  const books = ['Cash,-20', 'Software,20', 'Cash,-30', 'Meals,30'].map(
    (cells) => `2026-03-14,Inkloom,${cells}`,
  );
  pick(['Date,Description,Account,Amount', ...books].join('\n'), checking(1));
  expect(whyEmpty(files()[0].read)).toContain('lists every amount twice');
  expect(accounts()).toEqual(['Checking: 1']);
});

test('moving one file to another account moves no other', () => {
  pick(checking(1), checking(2), checking(3));
  said = withAccountName(said, files(), [files()[1].parts[0].id], 'Savings');
  expect(accounts()).toEqual(['Checking: 2', 'Savings: 1']);
});

test('a question is asked once for an account’s files, and not again next time', async () => {
  pick(doubtful(1), doubtful(2), doubtful(3), checking(1));
  reply('Theirs');
  reply('Money out');
  expect(asked()).toEqual([null, null, null, null]);
  expect(plan().accounts[0]).toMatchObject({ in_cents: 0, out_cents: 3 * 7420 });

  await user.save(plan().changes);
  pick(doubtful(4), doubtful(5));
  expect(asked()).toEqual([null, null]);
  said = withCorrection(said, opened, { flip_signs: false });
  expect(plan().accounts[0]).toMatchObject({ in_cents: 2 * 7420, out_cents: 0 });
});

test('what one account means by a sign is not taken for another’s with the same columns', () => {
  pick(doubtful(1), doubtful(1, 'Moss'));
  reply('Theirs');
  reply('Money out');
  expect(asked()).toEqual([null, 'flip_signs']);
});

test('each statement that does not add up takes the user’s own word, and stays marked', () => {
  pick(pdf(1, 60), pdf(2, 75), pdf(3, 80), pdf(4, 60));
  reply('Import it anyway');
  expect(asked()).toEqual([null, null, 'accept_gap', null]);
  reply('Import it anyway');
  expect(proofNotes(plan().accounts[0].parts).map(({ text }) => text)).toEqual([
    '2 files: Adds up from the opening to the closing balance, to the cent.',
    'file 2: Off by $15.00 from its own balances. A row may be missing.',
    'file 3: Off by $20.00 from its own balances. A row may be missing.',
  ]);
});

test('another tool’s years are compared with what the ledger will count', () => {
  const row = (cells) => `03/14/2026,Chase,Checking 1182,${cells},,`;
  pick(
    [
      'Date,Bank,Account,Description,Amount,Type,Category,Receipt,Notes',
      row('FERN CO,900,Business,Business income'),
      row('INKLOOM,-20,Business,Apps/software/web services'),
      row('CON ED,-100,Business,Utilities (home office)'),
      row('QUARRY,-7,Business,Whatnots'),
      row('IRS USATAXPYMT,-500,Personal,Personal spending'),
      row('TAVERN,-50,Personal,Personal spending'),
    ].join('\n'),
  );
  function compared(chosen) {
    const move = moveOf(user.books(), files(), chosen);
    const [year] = compareYears(
      user.books(),
      move,
      plan({ tool_categories: toolCategoriesOf(move) }),
    );
    return [
      year.ours.expense_cents,
      describeDifference(year, 'income'),
      describeDifference(year, 'expense'),
    ];
  }

  expect(moveOf(user.books(), files()).categories).toHaveLength(4);
  // A payment of tax counts only once review has asked for its year and quarter.
  const { rows } = plan({ tool_categories: toolCategoriesOf(moveOf(user.books(), files())) });
  expect(rows.flatMap(({ reviewed, line }) => (reviewed ? [] : line.text)).sort()).toEqual([
    'IRS USATAXPYMT',
    'QUARRY',
  ]);
  expect(compared()).toEqual([
    2000,
    'The same as in the export.',
    'The export has $127.00. Utilities (home office), $100.00, has its own line in your tax. Whatnots, $7.00, waits for your review.',
  ]);
  expect(compared({ 'expense Whatnots': CATEGORY_IDS.supplies })[0]).toBe(2700);
});
