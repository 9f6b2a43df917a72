import { byId, live, type Books, type EntryType, type Rule } from '../../model';
import { partyOf, wordsIn, type Party } from '../names';

export type RuleFinder = (kind: EntryType, text: string, party?: Party) => Rule | undefined;

/** Each word stands between spaces, so that "Shell" is not found in "Shelley". */
const spaced = (words: readonly string[]) => ` ${words.join(' ')} `;

/** The same for rules that match the same rows. */
export const ruleWords = (text: string) =>
  // A wallet's name is one word, so that a rule for Apple leaves alone what Apple Pay paid for.
  spaced(wordsIn(text)).replace(/ (apple|google) (pay|cash) /, ' $1$2 ');

/** Their other businesses sell other things: a rule for Amazon is none for Amazon Web Services. */
const HOUSES = [' amazon ', ' apple ', ' google ', ' uber ', ' costco '];

function matcherOf(words: string): (textWords: string, party: Party) => boolean {
  // A rule for "Deposit" is for deposits with no name, and must not file those of clients.
  if (partyOf(words).kind === 'nobody') {
    return (textWords, { kind }) => kind === 'nobody' && textWords.includes(words);
  }
  if (HOUSES.includes(words)) return (_, party) => spaced(party.words) === words;
  return (textWords, party) => textWords.includes(words) || spaced(party.words).includes(words);
}

/** The rules that can file money in, or money out. */
export function rulesOfKind(books: Books<'rules' | 'categories'>, kind: EntryType): Rule[] {
  const categories = byId(books.categories);
  return live(books.rules).filter((rule) => categories.get(rule.category_id)?.kind === kind);
}

const latestFirst = (a: Rule, b: Rule) =>
  Date.parse(b.updated_at) - Date.parse(a.updated_at) || (a.id < b.id ? -1 : 1);

/**
 * Finds the rule for a bank's text or a vendor's name. The longest wins, as "Fern Cafe" does over
 * "Fern", and of equal ones the last that was made. A rule rests while its category is archived.
 */
export function ruleFinder(books: Books<'rules' | 'categories'>): RuleFinder {
  const categories = byId(books.categories);
  const inOrder = (kind: EntryType) =>
    rulesOfKind(books, kind)
      .filter((rule) => !categories.get(rule.category_id)?.archived)
      .map((rule) => ({ rule, words: ruleWords(rule.contains) }))
      .filter(({ words }) => words.trim())
      .sort((a, b) => b.words.length - a.words.length || latestFirst(a.rule, b.rule))
      .map(({ rule, words }) => ({ rule, matches: matcherOf(words) }));
  const rules = { income: inOrder('income'), expense: inOrder('expense') };

  return (kind, text, party) => {
    if (rules[kind].length === 0) return undefined;
    const [textWords, named] = [ruleWords(text), party ?? partyOf(text)];
    return rules[kind].find(({ matches }) => matches(textWords, named))?.rule;
  };
}
