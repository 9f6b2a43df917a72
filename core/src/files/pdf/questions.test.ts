import { expect, test } from 'vitest';

import { whyEmpty } from '../statements';
import { LONG_RUNS } from '../testing/damage';
import { pagesOf, readPages, summaryOf } from './testing/pages';

const STATEMENT = `
Checking account 0417          March 1, 2026 through March 31, 2026
Beginning Balance      $100.00
Ending Balance         $560.00

Date     Description             Amount
03/04    Quillmere Studio        500.00
03/09    Inkloom                 -40.00
`;

const read = (text, answers) => readPages(pagesOf(text), answers);
const asked = (text) => read(text).questions.map((each) => `${each.text} ${each.example}`);
const without = (pattern, text = STATEMENT) =>
  text.replace(new RegExp(`.*(${pattern}).*\n`, 'g'), '');

test('a statement that does not add up says by how much, until its owner accepts that', () => {
  expect(asked(STATEMENT)).toEqual([]);
  expect(asked(without('Quillmere'))).toEqual([
    'The statement of Checking 0417 does not add up: it is off by $500.00. Import it anyway? It opens with $100.00 and closes with $560.00, but its 1 row would end on $60.00.',
  ]);
  expect(read(without('Quillmere'), { accept_gap: true })).toMatchObject({
    questions: [],
    statements: [{ proof: { off_cents: 50000 } }],
  });
});

test.each([
  ['has no balances that prove its rows', without('Balance')],
  ['The year of its dates is a guess', STATEMENT.replace(/March.*/, 'Opened April 2, 2019')],
  [
    'No rows were found for one of its accounts',
    `${STATEMENT}\nSavings\nBeginning Balance   $7.00\nEnding Balance      $9.00`,
  ],
  [
    'Some of its pages are missing',
    `Checking   Page 1 of 2\nDate        Description   Amount   Balance\n03/04/26    Inkloom       -40.00     60.00\n03/15/26    Inkloom       -10.00     50.00`,
  ],
])('asks with “%s”', (words, text) => {
  expect(asked(text)).toEqual([expect.stringContaining(words)]);
});

test('dates with no year anywhere are not given one', () => {
  expect(whyEmpty(read(without('March')))).toContain('has no year');
});

test('asks which way the money goes if nothing tells a card from a bank account', () => {
  const text = STATEMENT.replace('Checking', 'My')
    .replace('Beginning', 'Opening')
    .replace('Ending', 'Closing');
  const [question] = read(text).questions;
  expect(question).toMatchObject({ example: 'Mar 4, 2026 · Quillmere Studio · $500.00' });
  const { answer } = question.options.find(({ label }) => label === 'Money out');
  expect(summaryOf(read(text, answer))).toEqual([
    'Card 0417: 2026-03-01 to 2026-03-31, -100.00 to -560.00',
    '2026-03-04 -500.00 Quillmere Studio',
    '2026-03-09 40.00 Inkloom',
  ]);
});

test.each([
  ['£', STATEMENT.replaceAll('$', '£')],
  ['CAD', STATEMENT.replace('Amount', 'Amount (CAD)')],
  ['QAR', `Currency: QAR${STATEMENT}`],
])('a statement in %s is not read as dollars', (currency, text) => {
  expect(() => read(text)).toThrow(`is in ${currency}`);
});

// A pattern that backtracks would need minutes for these, past the time that a test may take.
test.each(LONG_RUNS)('a line of endless %j holds up no row', (_unit, run) => {
  expect(summaryOf(read(`${run}\n${STATEMENT}`))).toHaveLength(3);
});

test('where only money in has a sign, the other rows are money out', () => {
  const text = without('Balance').replace(' 500.00', '+500.00').replace('-40.00', ' 40.00');
  expect(read(text).statements[0].lines.map((line) => line.amount_cents)).toEqual([50_000, -4000]);
});
