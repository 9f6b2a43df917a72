import { areOfOneCompany, isSameOrNickname, isSlipFor } from './other-names';
import type { Party } from './party';
import { GENERIC_WORDS, isTradeWord, wordSet } from './words';

const SMALL_WORDS = wordSet('and co dr jr mr mrs ms of sr the');
/** Banks cut a name at 15 characters or more, of which some are spaces. */
const CLIPPED_LENGTH = 12;
const MAX_INITIALS = 5;

type Likeness = 'same' | 'different' | 'unknown';
type SameWord = (one: string, other: string) => boolean;

/** Initials are left out, as in "IDA M VANTERPOOL". */
const tellingWords = ({ words }: Party) =>
  words.filter((word) => word.length > 1 && !SMALL_WORDS.has(word));

const byLength = <T extends { length: number }>(one: T, other: T): [T, T] =>
  one.length <= other.length ? [one, other] : [other, one];

/** "air" is short for "airlines", and "mkt" for "market". */
const isShortFor: SameWord = (one, other) => {
  const [short, long] = byLength(one, other);
  if (short.length < 3 || short[0] !== long[0]) return short === long;
  if (long.startsWith(short)) return true;
  let at = 0;
  return (
    !/.[aeiou]/.test(short) && [...short].every((letter) => (at = long.indexOf(letter, at) + 1))
  );
};

/** Whether one name is within the other, in any order. A single word must open the longer name. */
function oneHoldsOther(one: string[], other: string[], isSame: SameWord): boolean {
  const [short, long] = byLength(one, other);
  const within = short.length === 1 ? long.slice(0, 1) : long;
  return short.length > 0 && short.every((word) => within.some((its) => isSame(word, its)));
}

/** Whether two names are one party's on their own evidence. */
export function isSameName(one: Party, other: Party): boolean {
  const [short, long] = byLength(one.key, other.key);
  return (
    (short.length >= CLIPPED_LENGTH && long.startsWith(short)) ||
    oneHoldsOther(tellingWords(one), tellingWords(other), (a, b) => a === b)
  );
}

/** "BKL" can stand for Brandt Keller Lowe. Two letters would agree too often by chance. */
function isInitialsOf({ key }: Party, party: Party): boolean {
  const initials = tellingWords(party).map((word) => word[0]);
  return initials.length > 2 && key === initials.join('');
}

const hasOtherTrade = (one: Party, other: Party) =>
  one.words.some((word) => isTradeWord(word) && !other.words.some((its) => isShortFor(word, its)));

/** Summit Design may be Summit Studio, but it is not Summit Roofing. */
function hasLikeWords(one: Party, other: Party): boolean {
  const distinctive = (party: Party) => tellingWords(party).filter((it) => !GENERIC_WORDS.has(it));
  return (
    oneHoldsOther(distinctive(one), distinctive(other), isShortFor) &&
    (!(hasOtherTrade(one, other) || hasOtherTrade(other, one)) ||
      oneHoldsOther(tellingWords(one), tellingWords(other), isShortFor))
  );
}

const isMistyped = (one: Party, other: Party) =>
  oneHoldsOther(tellingWords(one), tellingWords(other), (a, b) => a === b || isSlipFor(a, b));

function givenAndLast({
  words,
}: Party): [initial: string | undefined, surname: string | undefined] {
  const names = words.filter((word) => !SMALL_WORDS.has(word));
  const surname = names.pop();
  return [names[0]?.[0], surname];
}

/** Banks shorten a shop's words but not a person's, so Dan Lee is not Dana Leeds, and may not be Dana Lee. */
function comparePeople(one: Party, other: Party, isAlike: boolean): Likeness {
  const [short, long] = byLength(tellingWords(one), tellingWords(other));
  if (oneHoldsOther(short, long, isSameOrNickname)) return 'same';

  const [[initial, surname], [otherInitial, otherSurname]] = [
    givenAndLast(one),
    givenAndLast(other),
  ];
  if (surname === otherSurname && !(initial && otherInitial)) return 'same';
  const mayBeOne =
    isMistyped(one, other) ||
    (surname === otherSurname && initial === otherInitial) ||
    (isAlike && (short.length === 1 || short.some((word) => long.includes(word))));
  return mayBeOne ? 'unknown' : 'different';
}

/** Compares more loosely than `isSameName`, for two records whose amounts already agree. */
export function compareNames(one: Party, other: Party): Likeness {
  if (!one.key || !other.key) return 'unknown';
  if (one.key === other.key) return 'same';
  if (one.kind === 'processor' || other.kind === 'processor') return 'unknown';
  if (isSameName(one, other)) return 'same';

  const [short, long] = byLength(one.key, other.key);
  const isAlike =
    (short.length >= CLIPPED_LENGTH / 2 && long.startsWith(short)) ||
    hasLikeWords(one, other) ||
    (short.length <= MAX_INITIALS && (isInitialsOf(one, other) || isInitialsOf(other, one)));
  const arePeople =
    one.mayBePerson && other.mayBePerson && (one.kind === 'person' || other.kind === 'person');
  if (arePeople) return comparePeople(one, other, isAlike);
  if (isAlike) return 'same';
  const mayBeOne = areOfOneCompany(one, other) || (short[0] === long[0] && isMistyped(one, other));
  return mayBeOne ? 'unknown' : 'different';
}
