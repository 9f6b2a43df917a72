import { reviewGroups, suggestedBusinessPct } from '..';
import { openMoneyFile } from '../../../files/statements';
import { groupBy, sumOf } from '../../../model';
import { makeBooks, makeRow } from '../../../testing';
import { importUnattended } from '../../imports';

const stamps = { now: '2027-01-09T12:00:00.000Z', newId: () => makeRow('clients').id };

export function saved(books, changes) {
  const tables = Object.entries(changes).map(([table, drafts]) => {
    const rows = [...books[table], ...drafts.map((draft) => makeRow(table, draft))];
    return [table, [...new Map(rows.map((row) => [row.id, row])).values()]];
  });
  return makeBooks({ ...books, ...Object.fromEntries(tables) });
}

export async function imported(accounts, earlier = makeBooks()) {
  let books = earlier;
  for (const { text, name, kind, use } of accounts) {
    const file = await openMoneyFile(new TextEncoder().encode(text), 'UTC', '2027-01-09');
    const into = { name, kind, use };
    books = saved(books, importUnattended(books, { file, file_name: name, into }, stamps).changes);
  }
  return books;
}

/** What accepting every suggestion unread would do to a year. */
export async function outcomeOf({ accounts, truth }, vendors) {
  const groups = reviewGroups(await imported(accounts), vendors);
  const keyOf = ({ cents, text }) => `${cents} ${text.toLowerCase().replace(/\s/g, '')}`;
  const truths = groupBy(truth, keyOf);
  const rows = groups.flatMap((group) =>
    group.rows.map(({ type, line }) => {
      const { share } = truths.get(keyOf(line)).pop();
      const pct = suggestedBusinessPct(group);
      const surplus = pct === null ? 0 : pct / 100 - share;
      return { type, surplus, cents: Math.abs(line.cents) };
    }),
  );

  const trueTotal = (isIncome) =>
    Math.abs(sumOf(truth, (row) => (row.isIncome === isIncome ? row.cents * row.share : 0)));
  const errorPct = (type, sign) =>
    (100 *
      sumOf(rows, (row) => (row.type === type ? Math.max(0, sign * row.surplus) * row.cents : 0))) /
    trueTotal(type === 'income');
  return {
    rows,
    privateDeducted: errorPct('expense', 1),
    businessMissed: errorPct('expense', -1),
    privateTaxed: errorPct('income', 1),
    incomeHidden: errorPct('income', -1),
    questions: groups.filter(({ suggestion }) => !suggestion).length,
  };
}
