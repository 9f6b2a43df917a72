import { distance } from 'fastest-levenshtein';

import { repairWords } from './words';
import { wordsIn } from '../../books/names';
import type { Vendors } from '../../books/vendors';
import { remembering } from '../../model';

export interface KnownVendors {
  vendors?: Vendors;
  /** The vendors in the user's books, as the user spells them. */
  own?: readonly string[];
}

/** Finds the vendor that a printed name means. Clear print must spell a brand exactly. */
export type Recognize = (
  printed: string,
  isClear: boolean,
) => { name: string; isOwn: boolean } | undefined;

/** A name may have one misread letter in this many. */
const LETTERS_PER_SLIP = 6;
const MAX_SLIPS = 2;

const keyOf = (name: string) =>
  wordsIn(repairWords(name).replace(/^the |,? (inc|llc)\.?$/gi, ''))
    .join('')
    .replace(/s$/, '');

function matcherOf(names: readonly string[]) {
  const byKey = new Map(names.map((name) => [keyOf(name), name]));
  byKey.delete('');
  const keys = [...byKey.keys()];

  return (printed: string, isClear: boolean) => {
    const key = keyOf(printed);
    const slips = isClear ? 0 : Math.min(MAX_SLIPS, Math.floor(key.length / LETTERS_PER_SLIP));
    if (byKey.has(key) || slips === 0) return byKey.get(key);
    const isNear = (one: string) =>
      Math.abs(one.length - key.length) <= slips && distance(one, key) <= slips;
    return byKey.get(keys.find(isNear) ?? '');
  };
}

const brandMatcherOf = remembering((vendors?: Vendors) => matcherOf(vendors?.allNames() ?? []));

export function recognizerOf({ vendors, own = [] }: KnownVendors): Recognize {
  const [ownNamed, brandNamed] = [matcherOf(own), brandMatcherOf(vendors)];

  return (printed, isClear) => {
    const opening = vendors?.vendorNamed(wordsIn(printed));
    const brand = brandNamed(printed, isClear) ?? (opening?.isSure ? opening.name : undefined);
    const mine = ownNamed(printed, false) ?? (brand && ownNamed(brand, true));
    const name = mine ?? brand;
    return name ? { name, isOwn: !!mine } : undefined;
  };
}
