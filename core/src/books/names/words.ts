import { foldText } from '../../model';

/** A name's words, without case, accents or punctuation. Some banks print "JOE S" for "Joe's". */
export const wordsIn = (text: string): string[] =>
  foldText(text)
    .replace(/['’`]|(?<=[a-z]{3}) (?=s\b)/g, '')
    .match(/[^\s!-/:-@[-`{-~]+/g) ?? [];

export const wordSet = (list: string): ReadonlySet<string> => new Set(list.trim().split(/\s+/));

/** Words that say only how money moved. A text of nothing else names nobody. */
export const BANK_WORDS = wordSet(`
  a account ach ap at aut authorized auto automatic autopay bank banking bill billpay branch business by
  card cash cashout ccd charge check checkcard checking chk chkcard corporate counter cr crd credit
  customer db dbt dda debit dep deposit deposited digital dir direct domestic echeck edeposit eft
  electronic external for from funds general id image in incoming instant international internet
  intl inv invoice item made merchant mobile money no nsf number of on online order outgoing paid
  payment payments payout pin pmnt pmt point pos ppd preauthorized pur purch purchase pymt rcvd received
  recur recurring ref refund remote ret return returned sale sent single standard store subscription
  teller to transaction transfer update visa web webrecur wire with withdrawal xfer
`);

/** Words that many businesses add to their name, and that people leave out or mix up. */
export const GENERIC_WORDS = wordSet(`
  agency associates company consulting creative design enterprises global group holdings industries
  labs partners services solutions studio studios systems technologies usa ventures worldwide
`);

/** Words that are part of a business's name, and so of no person's and no town's. */
const TRADE_WORDS = wordSet(`
  academy air airlines apps art arts association auto bakery bank bar beauty books brewing builders
  cafe camera capital care center church cleaning clinic cloud club co coffee college construction
  contracting council cross dental depot electric energy events farm farms films fitness foods
  foundation fuel gallery gas gift gifts grill hardware health homes hotel inn insurance kitchen
  landscaping law magazine management market marketing media medical mgmt mobile music office oil
  painting parking pharmacy photo photography pizza plan plumbing press print productions
  properties property publishing realty rentals repair restaurant roofing salon school shield shop
  software store supply tech therapy trust university water wellness wireless works yoga
`);

export const isTradeWord = (word: string) => TRADE_WORDS.has(word);

export const isBusinessWord = (word: string) => isTradeWord(word) || GENERIC_WORDS.has(word);
