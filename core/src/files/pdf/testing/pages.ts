import { finish, plainAmount } from '../../../model';
import { openPages } from '../open';

export const CALENDAR = { timeZone: 'America/New_York', lastDay: '2028-12-31' };

const [LETTER, LINE, SIZE] = [5.4, 11, 9];

/** Text as a typewriter would set it. */
export const pagesOf = (text) =>
  text.split('---- page\n').map((page) =>
    page.split('\n').flatMap((line, row) =>
      [...line.matchAll(/\S+( \S+)*/g)].map((match) => ({
        text: match[0],
        left: match.index * LETTER,
        right: (match.index + match[0].length) * LETTER,
        baseline: row * LINE,
        size: SIZE,
      })),
    ),
  );

export const readPages = (pages, answers) => finish(openPages(pages, CALENDAR).read(answers));

const balanceOf = (cents) => (cents === null ? 'none' : plainAmount(cents));

/** A line for each account, and under it one for each row. */
export const summaryOf = ({ statements }) =>
  statements.flatMap(({ account, period, opening_cents, closing_cents, lines }) => [
    `${account.name}: ${period.from} to ${period.to}, ${balanceOf(opening_cents)} to ${balanceOf(closing_cents)}`,
    ...lines.map((line) => `${line.date} ${plainAmount(line.amount_cents)} ${line.description}`),
  ]);
