// Parts a file's contents into its accounts, or its months.
import { mainBalances, pairsOf, type Balance } from './balances';
import { checkStatementCount } from './limits';
import { isProved, settle, type Settled } from './proof';
import type { Contents } from './sections';
import { cellsOf, isPlain, textOf, type Line } from './tokens';
import { cardLikeness } from './wording';
import { sumOf } from '../../model';

export type Account = Settled & Contents;

function within({ sections, balances, labels }: Contents, from: number, to: number): Contents {
  const holds = ({ number }: Line) => number >= from && number < to;
  return {
    sections: sections
      .map(({ heading, rows }) => ({ heading, rows: rows.filter(({ line }) => holds(line)) }))
      .filter(({ rows }) => rows.length > 0),
    balances: balances.filter(({ line }) => holds(line)),
    labels: labels.filter(holds),
  };
}

function accountOf(part: Contents, isFileOfCard: boolean): Account {
  const likeness = cardLikeness(part.labels);
  const isKindClear = Math.abs(likeness) > 1;
  const onCard = isKindClear ? likeness > 0 : isFileOfCard;
  const likely = settle(part, onCard);
  const other = isKindClear || isProved(likely) ? likely : settle(part, !onCard);
  return { ...part, ...(other.byTotals ? other : likely) };
}

/** An opening balance that follows another's rows starts the next account, with the title over it. */
function byOpeningBalances(contents: Contents): Contents[] {
  const rows = contents.sections.flatMap((section) => section.rows).filter(({ dates }) => dates[0]);
  const starts = [0];
  let opened: Balance | undefined;
  /** The last line of the open account's rows, or of the closing balance under them. */
  let end: Line | undefined;
  let isClosed = false;

  const inOrder = [...rows, ...contents.balances].sort((a, b) => a.line.number - b.line.number);
  for (const item of inOrder) {
    if (!('kind' in item)) [end, isClosed] = [opened && item.line, false];
    else if (item.kind === 'opening') {
      // A table may start with the balance that the summary opened with.
      const isRepeat =
        !isClosed && item.amount.cents === opened?.amount.cents && item.amount.cents !== 0;
      if (end && !isRepeat) starts.push(end.number + 1);
      [opened, end] = [item, undefined];
    } else if (end?.page === item.line.page && !isClosed) [end, isClosed] = [item.line, true];
  }
  checkStatementCount(starts.length);
  return starts.map((from, at) => within(contents, from, starts[at + 1] ?? Infinity));
}

const MOST_TO_SHARE_OUT = { accounts: 6, sections: 16 };

/** Where only an overview gives balances, each account takes the next sections that add up to its own. */
function byOverview(contents: Contents): Account[] {
  let pairs = pairsOf(contents.balances).slice(0, MOST_TO_SHARE_OUT.accounts);
  if (pairs.length < 2 || contents.sections.length > MOST_TO_SHARE_OUT.sections) return [];
  const accounts: Account[] = [];
  let from = 0;
  for (const { rows } of contents.sections) {
    const to = (rows.at(-1)?.line.number ?? 0) + 1;
    const part = within(contents, from, to);
    const settled = settle({ ...part, balances: pairs.flat() }, false);
    const pair = pairs.find(
      ([opening, closing]) =>
        opening.amount.cents === settled.opening && closing.amount.cents === settled.closing,
    );
    if (!settled.byTotals || !pair) continue;
    accounts.push({ ...part, ...settled, balances: pair });
    pairs = pairs.filter((other) => other !== pair);
    from = to;
  }
  const rest = { ...within(contents, from, Infinity), balances: [] };
  return settle(rest, false).movements.length === 0 ? accounts : [];
}

export function accountsOf(contents: Contents, isFileOfCard: boolean): Account[] {
  const parts = byOpeningBalances(contents);
  const parted = parts
    .map((part) => accountOf(part, isFileOfCard))
    .filter(({ movements }) => movements.some(({ cents }) => cents));
  if (parted.every(({ byTotals }) => byTotals)) return parted;

  // The opening balance of a card's rewards parts nothing.
  const asOne = parts.length > 1 ? accountOf(contents, isFileOfCard) : undefined;
  const count = sumOf(parted, ({ movements }) => movements.length);
  if (asOne?.byTotals && asOne.movements.length >= count) return [asOne];
  const shared = isFileOfCard ? [] : byOverview(contents);
  return shared.length > 0 ? shared : parted;
}

/** The balances of an account whose money moved, but for which no row was found. */
export function unreadAccount({ balances }: Contents, accounts: readonly Account[]) {
  const sizes = (of: (account: Account) => number | null) =>
    accounts.map((each) => Math.abs(of(each) ?? NaN));
  const changeOf = ({ opening, closing }: Account) => (closing ?? 0) - (opening ?? 0);
  const changes = [...sizes(changeOf), Math.abs(sumOf(accounts, changeOf))];
  const [openings, closings] = [sizes(({ opening }) => opening), sizes(({ closing }) => closing)];
  const isAmong = (figures: number[], { amount }: Balance) =>
    amount.cents !== 0 && figures.includes(Math.abs(amount.cents));

  return pairsOf(balances).find(([opening, closing]) => {
    if (changes.includes(Math.abs(closing.amount.cents - opening.amount.cents))) return false;
    const isAnotherMonth = isAmong(closings, opening) || isAmong(openings, closing);
    // A card's other balances are those of its rewards and plans.
    const isAnotherAccount =
      !isAmong(openings, opening) &&
      !isAmong(closings, closing) &&
      accounts.some(({ onCard }) => !onCard);
    return isAnotherMonth || isAnotherAccount;
  });
}

const NUMBER =
  /\b(?:account|acct|card|checking|savings|id|ending)\b(?: (?:number|no|ending|in|with))*[\s#:.(-]*((?:[\dx*•][ -]?){0,20}\d{4})(?![\d,/]|\.\d)/i;
const PRODUCT = /\b(Checking|Savings|Money Market|CHECKING|SAVINGS|MONEY MARKET)\b/;

/** What an account's title says of it. That stands nearest above its opening balance. */
export function titleOf({ labels, balances, onCard }: Account) {
  const opening = mainBalances(balances)[0]?.line;
  const isAbove = ({ number }: Line) => number <= (opening?.number ?? 0);
  const lines = [...(opening ? [opening] : []), ...labels.filter(isAbove).reverse(), ...labels];
  const find = (pattern: RegExp, textsOf: (line: Line) => string[]) => {
    for (const text of lines.flatMap(textsOf)) {
      const found = pattern.exec(text)?.[1];
      if (found) return found;
    }
    return null;
  };
  const titlesOf = ({ tokens }: Line) =>
    cellsOf(tokens)
      .filter(({ length }) => length <= 7)
      .map(textOf);
  const product = onCard ? 'Card' : (find(PRODUCT, titlesOf) ?? 'Account');
  return {
    product: product.charAt(0) + product.slice(1).toLowerCase(),
    last_digits: find(NUMBER, ({ tokens }) => [textOf(tokens.filter(isPlain))])?.slice(-4) ?? null,
  };
}
