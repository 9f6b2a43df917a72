import { expect, test } from 'vitest';

import { describeQuestion } from '.';
import { card, checking, openBookkeeper, paid, savings, typed } from '../testing';

async function asked(...steps) {
  const keeper = await openBookkeeper();
  for (const step of steps) await keeper.take(step);
  expect(keeper.questions()).toHaveLength(1);
  return describeQuestion(keeper.questions()[0]);
}

test('a tip is named, with both records and what counts meanwhile', async () => {
  expect(
    await asked(typed('03-02', 'Fern Cafe', -40), card(['03-03', 'TST* FERN CAFE', -48])),
  ).toMatchObject({
    title: 'Is this the same money?',
    reason: 'The name agrees, but the amounts are $8.00 apart, as with a tip.',
    meanwhile: 'For now it counts once.',
    halves: [
      [{ source: 'Typed by you', name: 'Fern Cafe', cents: -4000 }],
      [{ source: 'Card', text: 'TST* FERN CAFE', cents: -4800 }],
    ],
  });
});

test('a short wire names its fee and its invoice', async () => {
  expect(
    await asked(
      paid('7', 'Tarn Books', 2000, '02-01', '03-02'),
      checking(['03-02', 'WIRE IN TARN BOOKS', 1975]),
    ),
  ).toMatchObject({
    meanwhile: 'For now it counts once, in full, with a fee of $25.00.',
    halves: [[{ source: 'Marked paid', text: 'Invoice 7' }], [{ source: 'Checking' }]],
  });
});

test('a move between accounts is asked about as one', async () => {
  expect(
    await asked(checking(['03-02', 'WITHDRAWAL', -750]), savings(['03-03', 'DEPOSIT', 750])),
  ).toMatchObject({
    title: 'Did you move this between your accounts?',
    meanwhile: 'For now it is neither income nor an expense.',
  });
});
