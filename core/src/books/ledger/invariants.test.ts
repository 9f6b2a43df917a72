// Books in which nearly everything could be taken for something else: few names, amounts and days.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  answerQuestion,
  CATEGORY_IDS,
  deleteRows,
  editRow,
  findRow,
  joinRows,
  ledgerOf,
  LEDGER_TABLES,
  partRow,
  restoreRows,
} from '..';
import { addDays, ascending, live, signedCents, sumOf } from '../../model';
import {
  card,
  creditUnion,
  NOW,
  openBookkeeper,
  paid,
  quicken,
  rowsOfStep,
  savings,
  stripe,
  typed,
} from '../testing';
import { idsOf } from './sides';

const day = fc.nat(16).map((days) => addDays('2026-12-20', days));
const dollars = fc.constantFrom(50, 60, 97, 100, 150);
const party = fc.constantFrom('Fern Studio', 'Quarry Camera');
const text = fc.constantFrom(
  'FERN STUDIO',
  'QUARRY CAMERA #12',
  'DEPOSIT',
  'WITHDRAWAL',
  'STRIPE TRANSFER',
  'TRANSFER TO SAVINGS',
);
const signed = fc.tuple(dollars, fc.constantFrom(1, -1)).map(([amount, sign]) => amount * sign);
const fileOf = (layout, ...cells) =>
  fc.array(fc.tuple(day, ...cells), { minLength: 1, maxLength: 5 }).map((rows) => layout(...rows));

const statement = fc.oneof(
  fileOf(creditUnion, text, signed, fc.constantFrom('Posted', 'Posted', 'Pending')),
  fileOf(
    quicken,
    text.map((words) => `POS ${words}`),
    signed,
  ),
  fileOf(savings, text, signed),
  fileOf(card, party, signed),
  fileOf(stripe, party, fc.constantFrom(100, 63), fc.constant(3)),
);
const recorded = fc
  .oneof(
    fc
      .tuple(day, party, signed, fc.constantFrom('card', 'bank', 'check'))
      .map((all) => typed(...all)),
    fc
      .tuple(party, dollars, day)
      .map(([client, total, on]) => paid('1', client, total, '2026-12-01', on)),
  )
  .map((step) => ({ rows: rowsOfStep(step) }));
const facts = fc.array(fc.oneof(statement, recorded), { minLength: 4, maxLength: 9 });

const byId = (a, b) => ascending(a.id, b.id);
const pick = (items, index) => [...items].sort(byId)[index % items.length];
const filing = ({ type }) => ({
  category_id: type === 'income' ? CATEGORY_IDS.productSales : CATEGORY_IDS.travel,
  reviewed: true,
});

const DECISIONS = {
  file: ({ rows }, at) => rows.length > 0 && editRow(pick(rows, at), filing(pick(rows, at))),
  note: ({ rows }, at) => rows.length > 0 && editRow(pick(rows, at), { note: `Note ${at}` }),
  delete: ({ rows }, at) => rows.length > 0 && deleteRows([pick(rows, at)], NOW),
  restore: ({ trash }, at) => trash.length > 0 && restoreRows([pick(trash, at)]),
  part: ({ rows }, at) => rows.length > 0 && partRow(pick(rows, at)),
  join: ({ rows }, at) => rows.length > 1 && joinRows(pick(rows, at), pick(rows, at + 1)),
  answer: ({ questions }, at) =>
    questions.length > 0 && answerQuestion(pick(questions, at), at % 2 === 0),
};
const decisions = fc.array(
  fc.record({ decide: fc.constantFrom(...Object.keys(DECISIONS)), at: fc.nat(40) }),
  { maxLength: 6 },
);

async function take(user, steps) {
  const ids = [];
  for (const step of steps) {
    const changes = step.rows ?? DECISIONS[step.decide]?.(user.books().ledger, step.at);
    if (step.import) ids.push(await user.take(step, { flip_signs: false }));
    else if (typeof changes === 'object') await user.save(changes);
  }
  return ids;
}

async function booksAfter(...steps) {
  const user = await openBookkeeper();
  await take(user, steps.flat());
  return user;
}

/** A ledger, without when and in which import things were saved. */
const essence = ({ rows, trash, questions }) => ({
  rows: [...rows, ...trash].sort(byId).map(({ line, entries, matches, ...row }) => ({
    ...row,
    sources: [...(line ? idsOf(line) : []), ...entries.map(({ id }) => id)].sort(),
  })),
  questions: questions.map(({ id, doubt, holds }) => [id, doubt, holds]),
});
const essenceOf = (user) => essence(user.books().ledger);

const RUNS = { numRuns: 60 };
const holds = (...parts) => fc.assert(fc.asyncProperty(...parts), RUNS);

test('the same facts and decisions give the same ledger, in whatever order they came', () =>
  holds(facts, decisions, async (steps, decided) => {
    const [one, other] = [
      await booksAfter(steps, decided),
      await booksAfter([...steps].reverse(), decided),
    ];
    expect(essenceOf(other)).toEqual(essenceOf(one));

    const reversed = Object.fromEntries(
      LEDGER_TABLES.map((table) => [table, [...one.books()[table]].reverse()]),
    );
    expect(essence(ledgerOf(reversed))).toEqual(essenceOf(one));
  }));

test('the ledger that is kept up save by save is the one worked out from cold', () =>
  holds(facts, decisions, facts, async (...steps) => {
    const user = await openBookkeeper();
    for (const step of steps.flat()) {
      await take(user, [step]);
      expect(essenceOf(user)).toEqual(essence(ledgerOf(user.books())));
    }
  }));

test('an import writes only facts, its undo leaves no trace, and its filing comes back with it', () =>
  holds(facts, statement, fc.nat(40), async (steps, step, at) => {
    const user = await booksAfter(steps);
    const [before, { entries, links }] = [essenceOf(user), user.books()];
    await user.undo(...(await take(user, [step])));
    expect([essenceOf(user), user.books().entries, user.books().links]).toEqual([
      before,
      entries,
      links,
    ]);

    const [id] = await take(user, [step, { decide: 'file', at }]);
    const filed = essenceOf(user);
    await user.undo(id);
    await take(user, [step]);
    expect(essenceOf(user)).toEqual(filed);
  }));

test('editing a matched row never parts it', () =>
  holds(facts, fc.nat(40), async (steps, at) => {
    const user = await booksAfter(steps);
    const row = pick(
      user.rows().filter(({ matches }) => matches.length > 0),
      at,
    );
    fc.pre(row !== undefined);

    const edit = { vendor: 'Someone else', amount_cents: 1234, date: '2025-06-01' };
    await user.save(editRow(row, edit));
    const edited = findRow(user.books().ledger, row.id);
    const pairsOf = ({ matches }) => matches.map(({ left, right }) => left.id + right.id).sort();
    expect(edited).toMatchObject(edit);
    expect(pairsOf(edited)).toEqual(pairsOf(row));
  }));

test('every line counts once, and so does everything that the user recorded', () =>
  holds(facts, decisions, async (steps, decided) => {
    const { ledger, entries } = (await booksAfter(steps, decided)).books();
    const rows = [...ledger.rows, ...ledger.trash];
    const listed = [...ledger.imports.values()]
      .flat()
      .flatMap(({ lines }) => lines.map(({ id }) => id));
    expect([...ledger.lines, ...ledger.lapsed].flatMap(idsOf).sort()).toEqual(
      [...new Set(listed)].sort(),
    );

    for (const { key, account, cents } of ledger.lines.filter((line) => line.fee_cents === 0)) {
      const own = rows.filter(
        ({ line }) => line?.account === account && [key, `${key} fee`].includes(line.key),
      );
      expect(sumOf(own, signedCents)).toBe(cents);
    }
    for (const entry of live(entries).filter(({ kind }) => kind !== 'filing')) {
      const isSpread =
        rows.filter(
          (row) =>
            row.matches.some(
              ({ relation, left }) => relation === 'entry' && left.id === entry.id,
            ) && !row.portion,
        ).length > 1;
      expect(ledger.rows.filter((row) => row.entries.includes(entry)).length).toBeLessThanOrEqual(
        isSpread ? 0 : 1,
      );
      expect(
        ledger.rows.some(
          (row) =>
            row.entries.includes(entry) ||
            row.matches.some(({ left, right }) => [left.id, right.id].includes(entry.id)),
        ),
      ).toBe(true);
    }
  }));

test('an answer stands whatever comes later', () =>
  holds(facts, fc.nat(40), facts, async (steps, at, later) => {
    const user = await booksAfter(steps);
    const question = pick(user.questions(), at);
    fc.pre(question !== undefined);

    const isSame = at % 2 === 0;
    await take(user, [{ decide: 'answer', at }, ...later]);
    const { rows, questions, lapsed } = user.books().ledger;
    for (const { left, right } of question.matches) {
      const isIt = (match) =>
        match.relation === question.relation &&
        [left, right].every(({ id }) => [match.left, match.right].flatMap(idsOf).includes(id));
      fc.pre(!lapsed.flatMap(idsOf).some((id) => id === left.id || id === right.id));
      expect(questions.flatMap(({ matches }) => matches).filter(isIt)).toEqual([]);
      expect(rows.some(({ matches }) => matches.some(isIt))).toBe(
        isSame && question.relation !== 'overpayment',
      );
    }
  }));

test('no guess overrules how a row was filed', () =>
  holds(facts, fc.nat(40), facts, async (steps, at, later) => {
    const user = await booksAfter(steps);
    const row = pick(user.rows(), at);
    await take(user, [{ decide: 'file', at }, ...later]);

    const now = findRow(user.books().ledger, row.id);
    const isGuess = ({ doubt }) => ['nameless', 'less_fee', 'sum', 'unexplained'].includes(doubt);
    fc.pre(now?.matches.every(isGuess) === true);
    expect(now.category_id).toBe(filing(row).category_id);
  }));
