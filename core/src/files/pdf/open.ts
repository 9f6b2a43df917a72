import { mapInSteps, type Pace } from '../../model';
import { markMovesBetween } from '../statements/accounts';
import type { Calendar } from '../statements/outcome';
import type { AccountStatement, MoneyFile } from '../statements/reading';
import { FileError } from '../tables';
import { accountsOf, type Account } from './accounts';
import { checkCurrency } from './currency';
import { dateOrderOf, dateReader } from './dates';
import { isProved } from './proof';
import { areSignsInDoubt, gapQuestionOf, signsQuestionOf } from './questions';
import { contentsOf, type Contents } from './sections';
import { reversed } from './signs';
import { readAccount } from './statement';
import { readPdfText, type TextPiece } from './text';
import { statementLines, type Line } from './tokens';
import { cardLikeness } from './wording';

const SCANNED =
  'This PDF is a scan or a photo, and has no text to read. Download the statement from your bank instead.';
const NO_ROWS =
  'No transactions were found in this PDF. If it has some, download the same period as CSV instead.';

/** A scanner may stamp a line or two on each page. */
const MIN_LINES_A_PAGE = 3;

const negated = (cents: number | null) => cents && -cents;

/** A card's statement that was read as a bank's, or the other way round. */
const mirrored = (account: Account): Account => ({
  ...account,
  onCard: !account.onCard,
  movements: account.movements.map(reversed),
  opening: negated(account.opening),
  closing: negated(account.closing),
});

/** Two accounts of one file must not become one for want of a number. Its months may. */
function namedApart(statement: AccountStatement, at: number, all: readonly AccountStatement[]) {
  const { account, period } = statement;
  const { length } = all
    .slice(0, at)
    .filter((other) => other.account.name === account.name && other.period.to === period.to);
  const name = `${account.name ?? 'Account'} (${length + 1})`;
  return length > 0 ? { ...statement, account: { ...account, name } } : statement;
}

function readingOf(contents: Contents) {
  const likeness = cardLikeness(contents.labels);
  const found = accountsOf(contents, likeness > 0);
  return { contents, likeness, found, addsUp: found.length > 0 && found.every(isProved) };
}

/** Headers may not stand over their columns, so a file that does not add up is tried without them. */
function bestReadingOf(lines: readonly Line[]) {
  const byHeaders = readingOf(contentsOf(lines, true));
  const byPlaces = byHeaders.addsUp ? byHeaders : readingOf(contentsOf(lines, false));
  return byPlaces.addsUp || byHeaders.found.length === 0 ? byPlaces : byHeaders;
}

export function openPages(pages: readonly (readonly TextPiece[])[], calendar: Calendar): MoneyFile {
  const lines = statementLines(pages);
  const { contents, likeness, found } = bestReadingOf(lines);
  if (found.length === 0) {
    throw new FileError(lines.length < pages.length * MIN_LINES_A_PAGE ? SCANNED : NO_ROWS);
  }
  checkCurrency(contents);

  return {
    columns: [],
    layout: 'pdf',
    *read({
      kind,
      accept_gap,
      date_order = dateOrderOf(contents),
      flip_signs = kind && kind === 'card',
    } = {}) {
      const doubtful = found.filter((account) => areSignsInDoubt(account, likeness !== 0));
      const accounts = found.map((account) =>
        doubtful.includes(account) && flip_signs === !account.onCard ? mirrored(account) : account,
      );
      const dayOf = dateReader(date_order);
      const read = yield* mapInSteps(accounts, (account) =>
        readAccount(account, contents, dayOf, calendar),
      );
      const unanswered =
        flip_signs === undefined ? read.filter(({ account }) => doubtful.includes(account)) : [];

      const statements = read
        .map(({ statement }) => statement)
        .filter((each) => each.lines.length > 0)
        .map(namedApart);
      markMovesBetween(statements);

      return {
        statements,
        skipped: read.flatMap(({ skipped }) => skipped),
        questions: [
          ...unanswered.slice(0, 1).flatMap(signsQuestionOf),
          ...(accept_gap || statements.length === 0
            ? []
            : gapQuestionOf(read, contents, pages.length)),
        ],
        tool: null,
        used: { columns: {}, date_order, flip_signs: accounts.every(({ onCard }) => onCard) },
      };
    },
  };
}

/** Opens the text PDF of a bank's or a card's statement. Throws a `FileError`. */
export const openPdf = async (bytes: Uint8Array, calendar: Calendar, pace?: Pace) =>
  openPages(await readPdfText(bytes, pace), calendar);
