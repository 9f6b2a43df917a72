// Money that passes through a processor is on two statements. The processor's counts it, so the
// bank's or the card's line is a transfer for as long as that statement covers it.
import { mentionOf, processorMentionedIn } from '../../../files/statements/processors';
import { groupBy, remembering, sumOf, type Account } from '../../../model';
import { compareNames, isBusinessWord, partyOf, wordsIn } from '../../names';
import { dayNumber, earliestFirst } from '../sides';
import type { Line, Match, OpenImport } from '../types';
import { hasOddCents, isShortByFee, POSTING_DAYS } from './clues';
import type { Matcher } from './matcher';
import { readsAsMove } from './moves';
import { isThroughOther, namesAgree, partyOfSide, spellingOf, TELLING_LENGTH } from './names';
import type { Evidence } from './pair-up';

/** How long after a processor's line its money usually reaches the bank. */
const PAYOUT_DAYS = 10;
/** Some platforms pay once a month, for the month before the last. */
const SLOWEST_PAYOUT_DAYS = 65;

const MOVES_MONEY = /\b(transfer|xfer|add (funds|cash|money|to balance)|top.?up|reversal)\b/i;
const BY_CARD = /\b(\w*card|pos|purchase)\b|\.com\b|\*/i;
/** What people add to a processor's name when they name its account. */
const ACCOUNT_WORDS = /\b(my|account|business|payments?|payouts?|sales|earnings|\d+)\b/gi;

interface Processor {
  /** The earliest first. */
  lines: Line[];
  imports: OpenImport[];
  isNamedBy(line: Line): boolean;
}

/** A client's name can hold a processor's, as Red Stripe Media does, and so can a note on Zelle. */
function isFromClient(line: Line, mention: RegExp): boolean {
  const { kind, name, via } = partyOfSide(line);
  if (via) return via === 'Zelle';
  const [nextWord = ''] = wordsIn(name.split(mention).pop() ?? '');
  return line.cents > 0 && kind === 'business' && mention.test(name) && isBusinessWord(nextWord);
}

/** A known processor is found anywhere in a bank's text, and any other by its account's name. */
function mentionTest(name: string): (line: Line) => boolean {
  const mention = mentionOf(name);
  if (mention) {
    return (line) =>
      line.name === name || (mention.test(line.text) && !isFromClient(line, mention));
  }

  const own = partyOf(name.replace(ACCOUNT_WORDS, ' ').trim());
  const isAlike = remembering((other: string) => compareNames(own, partyOf(other)) === 'same');
  // A long name is told even behind that of the bank which sends its payouts.
  const anywhere = own.key.length >= TELLING_LENGTH && new RegExp(own.words.join('\\W*'), 'i');
  return (line) =>
    (anywhere && anywhere.test(line.text)) ||
    (spellingOf(line)[0] === own.key[0] && isAlike(line.name));
}

/** Two accounts with one processor are taken together, since a bank's text does not tell them apart. */
export function processorsOf(
  imports: ReadonlyMap<Account, readonly OpenImport[]>,
  lines: readonly Line[],
) {
  const named = [...imports]
    .filter(([{ kind }]) => kind === 'processor')
    .map(([account, own]) => {
      const known =
        own.find(({ row }) => row.processor)?.row.processor ?? processorMentionedIn(account.name);
      return { account, own, known };
    });
  return [...groupBy(named, ({ known, account }) => known ?? account.name)].map(
    ([name, group]): Processor => ({
      lines: lines
        .filter((line) => group.some(({ account }) => account === line.account))
        .sort(earliestFirst),
      imports: group.flatMap(({ own }) => own),
      isNamedBy: mentionTest(name),
    }),
  );
}

const covers = ({ imports }: Processor, { day }: Line, graceDays = 0) =>
  imports.some(
    ({ period }) => day >= dayNumber(period.from) && day <= dayNumber(period.to) + graceDays,
  );

const isMoved = (line: Line) => line.reads_as === 'transfer';
const isRefundToClient = (line: Line) => line.cents < 0 && line.reads_as === 'refund';
const namesSeller = (line: Line) =>
  !isThroughOther(line) && processorMentionedIn(line.text) !== undefined;
const isDeposit = ({ cents, account, reads_as }: Line) =>
  cents > 0 && account.kind === 'bank' && reads_as === null;
const netOf = (line: Line) => line.cents + line.fee_cents;

/** A processor lists a withdrawal the other way round, and a purchase as the bank does. */
const LISTED: Evidence<Line, Line>[] = [
  {
    days: [-PAYOUT_DAYS, 2],
    fits: (line, own) =>
      line.cents === own.cents &&
      !isMoved(own) &&
      (line.cents < 0 || line.account.kind === 'card' || own.reads_as === 'refund'),
  },
  { days: [-PAYOUT_DAYS, 5], fits: (line, own) => line.cents === -own.cents && isMoved(own) },
  // An instant payout arrives less its fee.
  {
    key: (line) => (line.account.kind === 'processor' && !isMoved(line) ? 'sale' : 'move'),
    days: [-3, 0],
    fits: (line, own) => isShortByFee(line, -own.cents),
  },
];

/** Some processors list a withdrawal as a payment to the owner, with its fee in it or beside it. */
const PAID_TO_OWNER = [({ cents }: Line) => cents, netOf].map((amountOf): Evidence<Line, Line> => ({
  key: (line) => Math.abs(amountOf(line)),
  days: [0, POSTING_DAYS],
  isFor: (own) => own.cents < 0 && own.reads_as === null,
  fits: (_own, line) => isDeposit(line) && !BY_CARD.test(line.text),
}));

/** A refund takes nothing from a payout that is already on its way. */
const effectiveDay = (line: Line) => line.day + (isRefundToClient(line) ? PAYOUT_DAYS : 0);

/** The processor's lines whose money a bank's line moved: one of them, or a run that adds up to it. */
function linesBehind(line: Line, { lines }: Processor): Line[] {
  const recent = lines.filter(
    (own) =>
      own.day <= line.day &&
      own.day >= line.day - SLOWEST_PAYOUT_DAYS &&
      !isMoved(own) &&
      own.reads_as !== 'fee',
  );
  const single = recent.filter((own) => netOf(own) === line.cents).pop();
  if (single) return [single];

  const startAt = new Map([[0, 0]]);
  let [total, run]: [number, Line[]] = [0, []];
  recent.forEach((own, index) => {
    total += netOf(own);
    const start = startAt.get(total - line.cents);
    if (start !== undefined) run = recent.slice(start, index + 1);
    startAt.set(total, index + 1);
  });
  return run;
}

/** Past a statement's last day a payout may be of later sales, so there the money must still be `held`. */
function judgePayout(
  payout: Line,
  held: number,
  processor: Processor,
): 'covered' | 'unexplained' | 'income' {
  const isMostlyHeld = held * 2 >= payout.cents;
  if (covers(processor, payout)) return isMostlyHeld ? 'covered' : 'unexplained';

  const isJustAfter = covers(processor, payout, PAYOUT_DAYS);
  if (payout.cents > held) return isJustAfter && isMostlyHeld ? 'unexplained' : 'income';
  if (isJustAfter) return 'covered';
  const isExact = payout.cents === held || linesBehind(payout, processor).length > 0;
  return isExact && covers(processor, payout, SLOWEST_PAYOUT_DAYS) ? 'covered' : 'income';
}

/** A purchase through a processor need not be on a seller's statement, so it stays an expense. */
function fundsProcessor(debit: Line, refunds: readonly Line[], processor: Processor): boolean {
  if (!covers(processor, debit, PAYOUT_DAYS) || BY_CARD.test(debit.text)) return false;
  const recent = refunds.filter(({ day }) => day <= debit.day && debit.day <= day + PAYOUT_DAYS);
  return (
    sumOf(recent, netOf) <= debit.cents || (MOVES_MONEY.test(debit.text) && !namesSeller(debit))
  );
}

/** Follows what the processor holds from day to day, to judge the bank's lines that it does not list. */
function matchUnlisted(
  matcher: Matcher<Line, Line>,
  processor: Processor,
  outside: readonly Line[],
) {
  const own = [...processor.lines].sort((a, b) => effectiveDay(a) - effectiveDay(b));
  const refunds = own.filter(isRefundToClient);
  const atBank = outside.filter(
    (line) => line.account.kind !== 'card' && !(line.cents > 0 && line.reads_as === 'refund'),
  );
  let held = Math.max(0, processor.imports[processor.imports.length - 1]?.row.opening_cents ?? 0);
  const add = (cents: number) => (held = Math.max(0, held + cents));
  let next = 0;

  for (const line of atBank.sort(earliestFirst)) {
    for (; next < own.length && effectiveDay(own[next] as Line) <= line.day; next++)
      add((own[next] as Line).cents);
    const latest = own[Math.max(0, next - 1)] as Line;

    if (line.cents < 0 && fundsProcessor(line, refunds, processor)) {
      if (matcher.isFree(line)) matcher.join(line, latest, null);
      if (refunds.length > 0) add(-line.cents);
    } else if (line.cents > 0 && matcher.isFree(line)) {
      const verdict = judgePayout(line, held, processor);
      if (verdict !== 'income') matcher.join(line, latest, verdict === 'covered' ? null : verdict);
      if (verdict === 'covered') add(-line.cents);
    }
  }
}

/** A bank can print the owner's business on a payout, or no name at all. */
const UNNAMED_WITHDRAWAL: Evidence<Line, Line> = {
  days: [-POSTING_DAYS, 0],
  fits: (deposit) =>
    !isThroughOther(deposit) &&
    (readsAsMove(deposit) || (hasOddCents(deposit) && MOVES_MONEY.test(deposit.text))),
  doubt: 'nameless',
};

/** What is exactly a sale less its fee can also carry the payer's name, or another for the processor. */
const NET_OF_A_SALE: Evidence<Line, Line> = {
  key: netOf,
  days: [-PAYOUT_DAYS, 0],
  fits: (deposit, sale) =>
    !(sale.import.processor && processorMentionedIn(deposit.text)) &&
    (readsAsMove(deposit) || isThroughOther(deposit) || namesAgree(deposit, sale)),
  doubt: 'nameless',
};

/** Gives the processor's lines whose money a payout moved. They take over what the user said of it. */
export type LinesBehind = (payout: Match<Line, Line>) => Line[];

const owns = ({ imports }: Processor, line: Line) =>
  imports.some(({ account }) => account === line.account);

/**
 * Matches the lines that name a processor, and gives the processors whose money no such line takes to a
 * bank. A payment to the owner goes to `moves`, because neither of its two lines counts.
 */
export function matchNamedPayouts(
  payouts: Matcher<Line, Line>,
  moves: Matcher<Line, Line>,
  processors: readonly Processor[],
  lines: readonly Line[],
): Processor[] {
  const unseen: Processor[] = [];
  for (const processor of processors) {
    const outside = lines.filter(
      (line) => processor.isNamedBy(line) && !owns(processor, line) && !payouts.hasRefusal(line),
    );
    payouts.pair(outside.filter(moves.isFree), processor.lines, LISTED);
    moves.pair(
      processor.lines.filter(payouts.isFree),
      outside.filter(payouts.isFree),
      PAID_TO_OWNER,
    );
    matchUnlisted(payouts, processor, outside.filter(moves.isFree));
    if (!outside.some(({ cents }) => cents > 0)) unseen.push(processor);
  }
  return unseen;
}

/** Looks for some processors' payouts by their amounts alone, among lines that name none of them. */
export function matchUnnamedPayouts(
  payouts: Matcher<Line, Line>,
  processors: readonly Processor[],
  lines: readonly Line[],
): void {
  for (const processor of processors) {
    const own = lines.filter((line) => owns(processor, line));
    const withdrawals = own.filter((line) => line.cents < 0 && isMoved(line));
    const sales = own.filter((line) => line.cents > 0 && line.fee_cents !== 0);
    const deposits = lines.filter(isDeposit);
    if (withdrawals.length > 0) payouts.pair(deposits, withdrawals, [UNNAMED_WITHDRAWAL]);
    else payouts.pair(deposits, sales, [NET_OF_A_SALE]);
  }
}

export const linesBehindAmong = (processors: readonly Processor[]): LinesBehind =>
  remembering(({ left, right, answered }: Match<Line, Line>) => {
    if (netOf(right) === left.cents && !isMoved(right)) return [right];
    const processor = processors.find((one) => owns(one, right));
    const found = processor ? linesBehind(left, processor) : [];
    // The user can join a payout to a sale whose amount does not explain it.
    return found.length === 0 && answered && !isMoved(right) ? [right] : found;
  });
