import { foldText, plainAmount, type Client, type EntryPart } from '../model';
import type { LedgerRow } from './ledger';

const AMOUNT_START = /^[-+]?\$?(\d[\d,]*\.?\d{0,2})$/;
// The Latin, Greek and Cyrillic blocks that hold letters with accents.
const ACCENTED_BLOCKS = [
  [0xc0, 0x24f],
  [0x370, 0x4ff],
  [0x1e00, 0x1fff],
] as const;

// Phones type a curly one, and banks print a straight one or none.
const APOSTROPHES = "'’";

/** The other ways to write each plain character, such as "àáâ…" for "a". */
const SPELLINGS = (() => {
  const spellings = new Map<string, string>();
  for (const [first, last] of ACCENTED_BLOCKS) {
    for (let code = first; code <= last; code++) {
      const letter = String.fromCharCode(code);
      const plain = foldText(letter);
      if (plain !== letter) spellings.set(plain, (spellings.get(plain) ?? '') + letter);
    }
  }
  return spellings;
})();

/**
 * Finds a word in any case, with any accents and apostrophes. Widening the word, instead of folding every
 * entry's text, needs no index: the first keystroke is as quick as the rest.
 */
function patternOf(word: string): RegExp {
  const letters = word
    .split('')
    .filter((letter) => !APOSTROPHES.includes(letter))
    .map((letter) => {
      const escaped = letter.replace(/[\\\]^-]/, '\\$&');
      return `[${escaped}${SPELLINGS.get(letter) ?? ''}]`;
    });
  return new RegExp(letters.join(`[\\u0300-\\u036f${APOSTROPHES}]*`), 'i');
}

function wordMatcher(word: string, clients: readonly Client[]) {
  const pattern = patternOf(word);
  const isIn = (text: string | null) => text !== null && pattern.test(text);
  const clientIds = new Set<string | null>(
    clients.filter((client) => isIn(client.name)).map((client) => client.id),
  );
  const amount = AMOUNT_START.exec(word)?.[1]?.replaceAll(',', '');
  const hasAmount = ({ amount_cents }: EntryPart) =>
    amount !== undefined && plainAmount(amount_cents).startsWith(amount);

  return (entry: LedgerRow) =>
    isIn(entry.vendor) ||
    isIn(entry.note) ||
    isIn(entry.items) ||
    (entry.line !== null && (isIn(entry.line.text) || isIn(entry.line.memo))) ||
    clientIds.has(entry.client_id) ||
    hasAmount(entry) ||
    Boolean(entry.splits?.some(hasAmount));
}

/** The rows that have every word in their vendor, client, note, items or bank's text, or as an amount. */
export function searchEntries(
  entries: readonly LedgerRow[],
  clients: readonly Client[],
  query: string,
): readonly LedgerRow[] {
  const words = new Set(foldText(query).normalize().match(/\S+/g));
  return [...words].reduce((found, word) => found.filter(wordMatcher(word, clients)), entries);
}
