// What a person's note says of their payment. One unknown word spoils it, since "birthday cake" and
// "booth rent" are sales.
import type { Party } from './party';
import { BANK_WORDS, wordSet, wordsIn } from './words';

const HOUSEHOLD = wordSet(`
  allowance bday bills birthday christmas dad electric electricity grandma grandpa groceries
  hanukkah mom mortgage rent utilities utils wifi xmas 🏠 🏡 💡
`);
/** Cooks, drivers and performers are paid under these words too. */
const OUTINGS = wordSet(`
  airbnb bar beer beers breakfast brunch cab coffee concert dinner drinks fantasy food gas lunch lyft
  movie movies pizza split sushi tacos takeout ticket tickets tix uber wine 🍕 🌮 🍣 🍔 🍺 🍻 🍷 ☕ ⛽
`);
const FILLER = wordSet(`
  and half happy i last love merry my night share thank thanks the thx you zelle
  jan january feb february mar march apr april may jun june jul july aug august sep sept september
  oct october nov november dec december
`);

const CODES = /\b(?:conf|ref) ?# ?\S+|\b[a-z]*\d\w*/gi;

export function privateNoteIn(text: string, sender: Party): 'household' | 'outing' | undefined {
  const words = wordsIn(text.replace(CODES, '')).filter(
    (word) => !sender.words.includes(word) && !BANK_WORDS.has(word) && !FILLER.has(word),
  );
  if (words.length === 0) return undefined;
  if (words.every((word) => HOUSEHOLD.has(word))) return 'household';
  return words.every((word) => HOUSEHOLD.has(word) || OUTINGS.has(word)) ? 'outing' : undefined;
}
