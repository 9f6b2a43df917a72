// Money from people that a whole statement shows to be private. Any doubt leaves it to be asked about.
import { groupBy, type StoredLine } from '../../model';
import { isWallet, partyOf, privateNoteIn, readsAsWork, SMALL_CENTS } from '../names';

/** Fewer payments make no pattern: money that goes both ways may be a sale and a part given back. */
const LEAST_PAYMENTS = 4;
/** Someone whom so many billers name holds the account. */
const LEAST_BILLERS = 4;
/** Each person is looked for in each bill, which a huge statement would make slow. */
const MAX_BILLS = 500;

type Lines = readonly StoredLine[];

const isIn = ({ cents }: StoredLine) => cents > 0;
const isSmall = ({ cents }: StoredLine) => cents < SMALL_CENTS;
const noteOf = ({ text, memo }: StoredLine) => privateNoteIn(`${text} ${memo}`, partyOf(text));
const amountCount = (lines: Lines) => new Set(lines.map(({ cents }) => Math.abs(cents))).size;

const isShareOfBill = ({ cents, text, memo }: StoredLine) =>
  cents % 25 !== 0 && !readsAsWork(`${text} ${memo}`);

function privateOf(own: Lines, received: Lines): Lines {
  const ofHousehold = received.filter((line) => noteOf(line) === 'household');
  // A client's one "Merry Christmas" is a tip.
  if (ofHousehold.length > received.length / 2 || ofHousehold.length >= LEAST_PAYMENTS) {
    const amounts = new Set(ofHousehold.map(({ cents }) => cents));
    return received.filter(({ cents }) => amounts.has(cents));
  }

  // Friends who split bills pay each other small, odd amounts. A client pays a price, and is not paid back.
  if (received.length === own.length || amountCount(own) < LEAST_PAYMENTS) return [];
  const splitsBills = amountCount(received) === received.length && received.every(isSmall);
  return received.filter(
    (line) => isSmall(line) && (noteOf(line) || (splitsBills && isShareOfBill(line))),
  );
}

/** The lines in which a friend, a relative or one of the account's own holders sends money. */
export function sentPrivately(lines: Lines, processor: string): StoredLine[] {
  const parties = [...groupBy(lines, ({ name }) => name.toLowerCase())];
  const bills = parties
    .flatMap(([, [line]]) => (isIn(line) ? [] : line.text.toLowerCase()))
    .slice(0, MAX_BILLS);
  const isHolder = (name: string) =>
    name.includes(' ') && bills.filter((text) => text.includes(name)).length >= LEAST_BILLERS;
  // A wallet takes a fee only from a sale.
  const isFromPerson = ({ text, fee_cents }: StoredLine) => {
    const { kind, mayBePerson } = partyOf(text);
    return kind === 'person' || (mayBePerson && !fee_cents && isWallet(processor));
  };

  return parties
    .flatMap(([name, own]) => {
      const received = own.filter(isIn);
      if (received.length === 0 || !received.every(isFromPerson)) return [];
      return isHolder(name) ? received : privateOf(own, received);
    })
    .filter(({ reads_as }) => !reads_as);
}
