import { namesNobody, vendorName } from './vendor-name';
import { byId, foldText, live, type Books, type EntryType, type Rule } from '../../model';

/** A text's words, each between spaces, so that "Shell" is not found in "Shelley". */
export const wordsOf = (text: string): string =>
  ` ${foldText(text)
    .replace(/['’]/g, '')
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .trim()} `;

/** A wallet's name is one word, so that a rule for Apple leaves alone what Apple Pay paid for. */
const ruleWordsOf = (text: string) =>
  wordsOf(text).replace(/ (apple|google) (pay|cash) /, ' $1$2 ');

// An import tries every rule on every row.
const matchers = new WeakMap<Rule, (words: string, vendor: string) => boolean>();

function matcherOf(rule: Rule) {
  const own = ruleWordsOf(rule.contains);
  // A rule for "Deposit" is for deposits with no name, and must not file those of clients.
  if (namesNobody(own)) return (_words: string, vendor: string) => vendor === own;
  return (words: string, vendor: string) =>
    own.trim() !== '' && (words.includes(own) || vendor.includes(own));
}

/** The rule for a vendor's name or a bank's text. The longest wins: "Uber Eats" before "Uber". */
export function ruleFor(rules: readonly Rule[], text: string, vendor?: string): Rule | undefined {
  if (rules.length === 0) return undefined;
  const [words, name] = [ruleWordsOf(text), ruleWordsOf(vendor ?? vendorName(text))];
  return live(rules)
    .filter((rule) => {
      const matches = matchers.get(rule) ?? matcherOf(rule);
      matchers.set(rule, matches);
      return matches(words, name);
    })
    .sort((a, b) => b.contains.length - a.contains.length || a.id.localeCompare(b.id))[0];
}

/** The rules that can file money in, or money out. */
export function rulesOfKind(books: Books<'rules' | 'categories'>, kind: EntryType): Rule[] {
  const categories = byId(books.categories);
  return live(books.rules).filter((rule) => categories.get(rule.category_id)?.kind === kind);
}
