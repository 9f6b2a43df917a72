// Turns the name field of a bank's text into the name that a person would write.
import type { NameField } from './name-field';
import { isBusinessWord, wordSet } from './words';

const STATES = wordSet(`
  AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM
  NV NY OH OK OR PA PR RI SC SD TN TX UT VA VT WA WI WV WY
`);
/** After any other word, "CO" is a company. */
const COLORADO = wordSet(`
  arvada aurora boulder broomfield centennial collins denver durango englewood golden greeley
  junction lakewood littleton longmont loveland parker pueblo springs sprin thornton westminster
`);
const TOWN_OPENERS = wordSet(`
  ann baton boca cedar chapel chula colorado corpus costa des east el fort ft grand la las little
  long los menlo mount mountain mt new north oklahoma palm palo port rancho round saint salt san
  santa sioux south st west
`);
const TOWN_ENDINGS = wordSet(`
  bay beach city creek falls grove harbor heights hill hills island lake oaks park point prairie
  rapids ridge spring springs valley village
`);

/** What an ACH entry or a card's descriptor says after the name. */
const PURPOSES = wordSet(`
  ach achpayment annual ap autopay bill billing billpay cashout ccd dep deposit dir direct directpay
  ebill edi eft epay epayment invoice monthly online pay payables payment payments payout payouts
  payroll pmt pmts ppd prem pymnt pymnts pymt receivable recurring refund renewal return subscr
  sigonfile subscription transfer vendor web xfer
`);
const LEGAL_FORMS = wordSet('corp corporation gmbh inc incorporated llc llp ltd pbc pllc');
const JOINERS = wordSet('& - and at by for in of on the to');

const DOMAIN = /\b(?:www|help)\.|\.(?:com|net|org|io|co|us|ai|so|app|gov|edu)\b\S*/gi;
const JOINED_CODE = /(?:(?<=[a-z]{2})#|(?<=[a-z]{3})[-_/]?\d{4}).*/i;
const ORDER_CODE = /^(?=.*\d)(?=.*[a-z]).{5}/i;
const INITIALS = /^(?:[^aeiouy]+|.{1,2}|irs|usps|ups|aws|atm|usa|at&t|rei|amc)$/i;

const plain = (word = '') => word.toLowerCase().replace(/[.,]/g, '');

/** A town is cut only where a name is left, and a word of the trade is never taken for one. */
function withoutPlace(words: string[], hasTown: boolean): string[] {
  const state = words.length - (/^USA?$/.test(words[words.length - 1] ?? '') ? 2 : 1);
  if (state < 2 || !STATES.has(words[state] ?? '')) return words;

  let town = state - 1;
  if (words[state] === 'CO' && !COLORADO.has(plain(words[town]))) return words;
  if (!hasTown || isBusinessWord(plain(words[town]))) return words.slice(0, state);
  const isPartOfTown = (word: string, next: string) =>
    TOWN_OPENERS.has(word) || (TOWN_ENDINGS.has(next) && !isBusinessWord(word));
  while (town > 1 && isPartOfTown(plain(words[town - 1]), plain(words[town]))) town--;
  return words.slice(0, town);
}

const capitalized = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

function inTitleCase(name: string): string {
  if (/[a-z]/.test(name)) return name;
  return name.replace(/[^\s/-]+/g, (word, at: number) => {
    const lower = word.toLowerCase();
    if (at > 0 && JOINERS.has(lower)) return lower;
    const isWord = !INITIALS.test(word) || /^(co|el|la|le|de|my|so|go|st|dr|mr|in|on)$/.test(lower);
    return isWord
      ? lower
          .split(/^(mc|o')/)
          .map(capitalized)
          .join('')
      : word;
  });
}

/** `isCompany` says that the name came with a legal form, which is left out of it. */
export function cleanName({ text, layout }: NameField): { name: string; isCompany: boolean } {
  const printed = text
    .replace(JOINED_CODE, '')
    .split(/[\s*]+/)
    .filter(Boolean);
  const placed = layout === 'person' ? printed : withoutPlace(printed, layout === 'card');
  const end = placed.findIndex(
    (word, at) => at > 0 && (LEGAL_FORMS.has(plain(word)) || ORDER_CODE.test(word)),
  );
  const words = end === -1 ? placed : placed.slice(0, end);

  const isFiller = (word: string) =>
    JOINERS.has(word) || /^x{2,}$/.test(word) || (layout !== 'person' && PURPOSES.has(word));
  while (layout !== 'nameless' && words.length > 1 && isFiller(plain(words[words.length - 1]))) {
    words.pop();
  }
  const name = words
    .join(' ')
    .replace(DOMAIN, '')
    .replace(/[\s,.#:;/-]+$/, '');
  return { name: inTitleCase(name), isCompany: LEGAL_FORMS.has(plain(placed[end])) };
}
