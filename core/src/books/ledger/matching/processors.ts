// A processor's statements: which lines at a bank name it, and which of its sales a payout holds.
import { mentionOf, processorMentionedIn } from '../../../files/statements/processors';
import { groupBy, remembering, type Account } from '../../../model';
import { compareNames, partyOf } from '../../names';
import { dayNumber, earliestFirst } from '../sides';
import type { Line, Match, OpenImport } from '../types';
import { isInsideName, partyOfSide, spellingOf, TELLING_LENGTH } from './names';

/** Some platforms pay once a month, for the month before the last. */
export const SLOWEST_PAYOUT_DAYS = 65;

/** What people add to a processor's name when they name its account. */
const ACCOUNT_WORDS = /\b(my|account|business|payments?|payouts?|sales|earnings|\d+)\b/gi;

export interface Processor {
  /** The earliest first. */
  lines: Line[];
  imports: OpenImport[];
  isNamedBy(line: Line): boolean;
}

/** A client's name can hold a processor's, as Red Stripe Media does, and so can a note on Zelle. */
function isFromClient(line: Line, mention: RegExp): boolean {
  const { kind, name, via } = partyOfSide(line);
  if (via) return via === 'Zelle';
  return line.cents > 0 && kind === 'business' && isInsideName(mention, name);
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
  // A long name is also found after the name of the bank that sends the payouts.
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

export const covers = ({ imports }: Processor, { day }: Line, graceDays = 0) =>
  imports.some(
    ({ period }) => day >= dayNumber(period.from) && day <= dayNumber(period.to) + graceDays,
  );

export const isMoved = (line: Line) => line.reads_as === 'transfer';
export const netOf = (line: Line) => line.cents + line.fee_cents;

/** The processor's lines whose money a bank's line moved: one of them, or a run that adds up to it. */
export function linesBehind(line: Line, { lines }: Processor): Line[] {
  const recent = lines.filter(
    (own) =>
      own.day <= line.day &&
      own.day >= line.day - SLOWEST_PAYOUT_DAYS &&
      !isMoved(own) &&
      own.reads_as !== 'fee',
  );
  const single = recent.filter((own) => netOf(own) === line.cents).pop();
  if (single) return [single];

  // A run adds up to the payout when the running totals at its two ends differ by that much.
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

/** Gives the processor's lines whose money a payout moved. They take over what the user said of it. */
export type LinesBehind = (payout: Match<Line, Line>) => Line[];

export const owns = ({ imports }: Processor, line: Line) =>
  imports.some(({ account }) => account === line.account);

export const linesBehindAmong = (processors: readonly Processor[]): LinesBehind =>
  remembering(({ left, right, answered }: Match<Line, Line>) => {
    if (netOf(right) === left.cents && !isMoved(right)) return [right];
    const processor = processors.find((one) => owns(one, right));
    const found = processor ? linesBehind(left, processor) : [];
    // The user can join a payout to a sale whose amount does not explain it.
    return found.length === 0 && answered && !isMoved(right) ? [right] : found;
  });
