import { byId, foldText, isLive, live, type Books, type EntryType, type Rule } from '../model';
import { vendorName } from './vendor-name';

/** A text's words, each between spaces, so that "Shell" is not found in "Shelley". */
export const wordsOf = (text: string): string =>
  ` ${foldText(text)
    .replace(/['’]/g, '')
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .trim()} `;

// An import tries every rule on every row.
const ruleWords = new WeakMap<Rule, string>();

function wordsOfRule(rule: Rule): string {
  const words = ruleWords.get(rule) ?? wordsOf(rule.contains);
  ruleWords.set(rule, words);
  return words;
}

/** The rule for a vendor's name or a bank's text. The longest wins: "Uber Eats" before "Uber". */
export function ruleFor(rules: readonly Rule[], text: string): Rule | undefined {
  if (rules.length === 0) return undefined;
  const words = `${wordsOf(text)}|${wordsOf(vendorName(text))}`;
  return rules
    .filter((rule) => isLive(rule) && wordsOfRule(rule).trim() && words.includes(wordsOfRule(rule)))
    .sort((a, b) => b.contains.length - a.contains.length || a.id.localeCompare(b.id))[0];
}

/** The rules that can file money in, or money out. */
export function rulesOfKind(books: Books<'rules' | 'categories'>, kind: EntryType): Rule[] {
  const categories = byId(books.categories);
  return live(books.rules).filter((rule) => categories.get(rule.category_id)?.kind === kind);
}
