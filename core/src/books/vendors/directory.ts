import { BANK_WORDS, GENERIC_WORDS, wordsIn, type Party } from '../names';
import brands from './data/brands.json';
import { BUSINESS_VENDORS } from './data/business-vendors';
import { HOUSEHOLD_VENDORS } from './data/household-vendors';
import { TRADE_WORDS } from './data/trade-words';
import type { VendorKind, VendorList } from './kinds';

export interface Vendor {
  kind: VendorKind;
  /** As the vendor writes it. It is missing where only the trade is known. */
  name?: string;
}

/** Banks clip names, so only this many letters are compared. */
const KEY_LENGTH = 14;
/** A shorter name is also an ordinary word, or the start of other names. */
const DISTINCT_LENGTH = 7;
const MAX_NAME_WORDS = 5;

function indexOf(...lists: VendorList[]): Map<string, Required<Vendor>> {
  const index = new Map<string, Required<Vendor>>();
  for (const [kind, names] of lists.flatMap(Object.entries) as [VendorKind, string][]) {
    for (const name of names.trim().split(/\s*[,\n]\s*/)) {
      const key = wordsIn(name.replace(/^the /i, '')).join('');
      index.set(key.slice(0, KEY_LENGTH), { kind, name });
    }
  }
  return index;
}

const CHAINS = indexOf(brands.names);
const NAMES = indexOf(HOUSEHOLD_VENDORS, BUSINESS_VENDORS);
const WORDS = indexOf(TRADE_WORDS);

export const allNames = () => [...CHAINS.values(), ...NAMES.values()].map(({ name }) => name);

const lookUp = (index: typeof NAMES, key: string) =>
  index.get(key.slice(0, KEY_LENGTH)) ??
  (key.length > 3 && key.endsWith('s') ? index.get(key.slice(0, -1)) : undefined);

/** The known vendor whose name these words begin with, and the words that are left. */
export function vendorNamed(words: readonly string[]) {
  for (let count = Math.min(words.length, MAX_NAME_WORDS); count > 0; count--) {
    const key = words.slice(0, count).join('');
    const listed = lookUp(NAMES, key);
    const vendor = listed ?? lookUp(CHAINS, key);
    if (!vendor) continue;

    // Many chains bear a surname or a place's name, with which other businesses begin too.
    const isDistinct = key.length >= DISTINCT_LENGTH && (count > 1 || !!listed);
    const rest = words.slice(count).filter((word) => !GENERIC_WORDS.has(word));
    return { ...vendor, rest, isChain: !listed, isSure: isDistinct || rest.length === 0 };
  }
  return undefined;
}

/** A pair of words tells more than one, and a name ends in its trade: "Camera Cafe" sells coffee. */
function tradeIn(words: readonly string[]): VendorKind | undefined {
  const pairs = words.slice(1).map((word, at) => words[at] + word);
  const found = [...words, ...pairs].flatMap((key) => lookUp(WORDS, key) ?? []);
  return found.pop()?.kind;
}

/** These categories hold too many trades to tell one. */
const VAGUE_LABEL =
  /^bills.*|merchandise & supplies|internet (purchase|services)|^internet$|travel\W+entertainment/gi;
/** What a shop's sign says of it outweighs a known name at its start: "Kroger Fuel", "Zoom Cafe". */
const SIGNS: readonly (VendorKind | undefined)[] = [
  'meals',
  'fuel',
  'leisure',
  'family',
  'parking',
];
const INSURERS: readonly VendorKind[] = ['healthInsurance', 'businessInsurance'];

/** What is known of a party: from its name, else the bank's category, else the rest of its text. */
export function identify(party: Party, text = '', label = ''): Vendor | undefined {
  const { words } = party;
  const byNote = () =>
    tradeIn(wordsIn(text).filter((word) => !words.includes(word) && !BANK_WORDS.has(word)));
  // A note to a person is about that one payment, unless it is the rent.
  if (party.kind === 'person') return byNote() === 'rent' ? { kind: 'rent' } : undefined;

  const named = vendorNamed(words);
  const byReader = party.via === 'Toast' ? 'meals' : undefined;
  const byLabel = byReader ?? tradeIn(wordsIn(label.replace(VAGUE_LABEL, '')));

  if (named) {
    const { kind, name, rest, isSure } = named;
    const sign =
      tradeIn(rest) ?? (byLabel === 'meals' && kind !== 'groceries' ? byLabel : undefined);
    if (sign && sign !== kind && SIGNS.includes(sign) && !INSURERS.includes(kind)) {
      return { kind: sign };
    }
    if (isSure) return { kind, name };
  }
  const likely = named?.isChain ? (byLabel ?? named.kind) : (named?.kind ?? byLabel);
  const kind = byReader ?? tradeIn(words) ?? likely ?? byNote();
  return kind && { kind };
}
