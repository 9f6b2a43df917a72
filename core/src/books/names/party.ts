import { cleanName } from './clean-name';
import { nameFieldOf, type NameField } from './name-field';
import { knownSpelling } from './spellings';
import { BANK_WORDS, isBusinessWord, wordSet, wordsIn } from './words';
import { remembering } from '../../model';

/** Who was paid, or who paid. */
export interface Party {
  /** Fit to show. Where nobody is named, it says how the money moved: "Check 1042". */
  name: string;
  /** The same for one party's rows, and empty where nobody is named. */
  key: string;
  words: readonly string[];
  /** A `person` was paid, or paid, through a service for that, such as Zelle. */
  kind: 'nobody' | 'processor' | 'person' | 'business';
  /** Whether the name alone could be a person's. */
  mayBePerson: boolean;
  /** The processor or card reader that the text names, alone or beside the party. */
  via?: string;
}

/** What stands before the star in "SQ *FERN & LADLE". */
const GO_BETWEENS = new Map(
  Object.entries({
    sq: 'Square',
    tst: 'Toast',
    sp: 'Shopify',
    pp: 'PayPal',
    paypal: 'PayPal',
    venmo: 'Venmo',
    cashapp: 'Cash App',
    paddlenet: 'Paddle',
  }),
);
const WALLETS = ['Venmo', 'Cash App'];
/** Any other code of up to three letters before a star is a card reader's. */
const SHORT_NAMES = wordSet('aaa adt amc att aws cox cvs ezp fpl heb mta moo nyt pge rei ups wix');
const WALLET_MARK = /^(?:aplpay|gglpay|(?:apple|google) pay|sp)[\s-]+(?=\w)/i;
const OWN_ACCOUNTS = new Map(Object.entries({ SAV: 'Savings account', CHK: 'Checking account' }));

const MAX_TEXT = 400;

/** These move money between friends as readily as from clients. */
export const isWallet = (name: string) => /\b(venmo|cash app|apple cash|paypal)\b/i.test(name);

function named(name: string, kind: Party['kind'], via?: string, mayBePerson = false): Party {
  const words = wordsIn(name).filter((word, at) => at > 0 || word !== 'the');
  return { name, key: kind === 'nobody' ? '' : words.join(''), words, kind, mayBePerson, via };
}

/** "INKLOOM *MONTHLY PLAN" names the seller first, and "SQ *FERN & LADLE" last. */
function seller(text: string): { text: string; via?: string } {
  const star = text.indexOf('*');
  if (star < 1) return { text };

  const [first, rest] = [text.slice(0, star), text.slice(star + 1)];
  const code = wordsIn(first).join('');
  const via = GO_BETWEENS.get(code);
  if (!/[a-z]{2}/i.test(rest) || /^ ?(cash ?out|add cash|transfer)\b/i.test(rest))
    return { text: via ?? first };
  if (via || (code.length <= 3 && !SHORT_NAMES.has(code))) return { text: rest, via };
  const sellsManyThings = /^(google|intuit|microsoft|uber)$/.test(code);
  return { text: sellsManyThings ? text : first };
}

const isBankWording = (text: string) =>
  wordsIn(text).every((word, at) => BANK_WORDS.has(word) || (at > 0 && /^\d+$/.test(word)));

function partyIn(field: NameField): Party {
  if (field.layout === 'nameless' || isBankWording(field.text)) {
    const text = field.text.replace(/^charge$/i, 'Payment').replace(/ (for|\d)$/i, '');
    return named(cleanName({ text, layout: 'nameless' }).name, 'nobody');
  }

  const { text, via } = seller(OWN_ACCOUNTS.get(field.text) ?? field.text.replace(WALLET_MARK, ''));
  const known = field.layout !== 'person' && knownSpelling(wordsIn(text.replace(/^www\W/i, '')));
  if (known) {
    const { name, isProcessor } = known;
    return isProcessor ? named(name, 'processor', via ?? name) : named(name, 'business', via);
  }

  const { name, isCompany } = cleanName({ ...field, text: text.replace(/ visa direct.*/i, '') });
  const words = wordsIn(name);
  const mayBePerson = !isCompany && words.length <= 5 && !words.some(isBusinessWord);
  const service = field.layout === 'person' ? 'Zelle' : WALLETS.find((wallet) => wallet === via);
  return named(name, service && mayBePerson ? 'person' : 'business', service ?? via, mayBePerson);
}

const partiesLaidOut = remembering((layout: NameField['layout']) =>
  remembering((text: string) => partyIn({ text, layout })),
);

/** Reads a bank's text or a typed name: "CHECKCARD 0304 TST* FERN & LADLE PELLAM OR" is "Fern & Ladle". */
export function partyOf(text: string): Party {
  const field = nameFieldOf(text.slice(0, MAX_TEXT).trim());
  return partiesLaidOut(field.layout)(field.text);
}
