// Finds the part of a bank's text that holds the other party's name. This runs on every line, so
// its patterns are anchored or guarded; the finer work is done once for each name.
import { BANK_WORDS, wordSet } from './words';

export interface NameField {
  text: string;
  /** A card's text ends in a place, and an ACH entry's in what the payment was for. */
  layout: 'card' | 'ach' | 'person' | 'nameless';
}

/** Bank words that begin no name. The others can, as in "Credit Karma" and "Direct Energy". */
const OPENS_NO_NAME = wordSet(`
  ach billpay checkcard chkcard dbt dda debit deposit eft pos purchase refund withdrawal
`);
/** After another bank word, these too are the bank's. */
const ENDS_A_PHRASE = wordSet(`
  ap card cr crd credit db dep from on payment pin pmt pur purch recur recurring ret return sale sent
  single to transaction transfer visa webrecur
`);

/** A day, a time, an amount or a code; or else a word. "BP#9512" and "1800FLOWERS" are no codes. */
const LEADING_WORD =
  /(?:(\d\d[/:-]\d\d(?:[/-]\d+|[ap])?|[x*#]*\d{4,}|\$ ?[\d.]+|(?:st-)?(?=\w{5})[a-z]{0,3}(?:\d[a-z]{0,3}){3,})|([a-z]+))(?:[\s:,/-]+|$)/iy;
/** A bank's opening phrases whose words, taken one by one, could begin a name. */
const OPENING_PHRASE =
  /^(?:debit card money received -|purchase with cash back.*? on \S+|(?:online )?bill pay(?:ment)?(?: to)?|pre-?auth|(?:incoming|outgoing) wire(?! (?:transfer|fee|from|to)\b)|(?:real.?time|rtp|fed(?:now)?)(?= (?:payment|credit|transfer|wire|from)\b)) /i;

const REFERENCES =
  /\s(?:\s(?!\s*(?:\*|eats\b))|[-(#:]|(?!\*?[a-z]{3,}\d{4,}\b)\S*\d\S*\d\S*\d|\d\d\/|des:|type:|id:|srf#|indn:|orig id|co entry|desc date|(?:ppd|ccd|web|tel|arc|co) id|conf(?:irmation)? ?#|ref\b|trn:|transaction ?#|(?:on|date) \d|ending in|card \d{4}|for ["“]|inv(?:oice)?\b|jpm\d)/i;
const ACH_ENTRY = /\b(?:ppd|ccd|web|tel|arc) id:/i;
const ACH_NAME_WIDTH = 16;
/** One card issuer prints the name and the town in 20 characters each, with nothing between. */
const FIXED_WIDTH = /^(.{20})\S.{17} {2}[A-Z]{2}$/;
const NAMED_FIELD = /^orig co name: ?|\b(?:b\/o|orig|org|bnf|from)[:=] ?(?:1\/)?/i;

const ZELLE =
  /^(?:(?:\w+ ){0,2}zelle|zel)\b(?:.*?(?:\b(?:from|to|zelle|name)\b|;)| (?:cr|db|credit|debit|payment|transfer)\b)?[\s:*-]*/i;
/** How one bank words a payment between two of its customers. */
const BETWEEN_CUSTOMERS = /^online banking transfer conf# \w+; /i;
const ZELLE_LAST = /^(.{1,60}?) payment id \w+ zelle/i;
/** The sender's note, or Zelle's confirmation code, which need not hold a digit. */
const AFTER_ZELLE_NAME = /\s(?:for .*;|\S*\d|(?:BAC|WFCT|COF|USB|PNCAA|CTI|CTZ|TDP)\w{8,}).*/;

const CHECK =
  /^(?:(?:check|chk|(?:share )?draft)(?: paid)?\W*(?:no\W*)?)?(\d{2,7})(?:$|\s\W*\d*$)/i;
const AT_THE_BANK =
  /^(?:\S+ ){0,2}atm\b|^\w+ mobile \S+ \S+ deposit|^e?deposit(?:ed item| by check| (?:made )?in )/i;

/** Services that pay a business's bills, and name it after the account's owner. */
const BILL_PAYER = /^(?:bill\.com|melio|ramp|tipalti|deel|routable|plooto)\b/i;
const ADDENDA = /(?:pmt info:|ind name:(?:\S.{0,20}?\s\s+|\S+ (?:\w )?\S+ ))\s*(?!trn:)(?=[a-z])/i;

const PAYPAL_SELLER =
  /paypal +(?:des:)?(?:inst xfer|purchase) +(?:id:|\d{6} )?(?!web id|id:)(?=[a-z])/i;

function afterBankWords(text: string): string {
  let start = 0;
  LEADING_WORD.lastIndex = 0;
  for (let match; (match = LEADING_WORD.exec(text));) {
    const word = match[2]?.toLowerCase();
    if (word && !BANK_WORDS.has(word)) break;
    if (!word || OPENS_NO_NAME.has(word) || (match.index > 0 && ENDS_A_PHRASE.has(word))) {
      start = LEADING_WORD.lastIndex;
    }
  }
  return text.slice(start);
}

function beforeReferences(text: string): string {
  const end = text.search(REFERENCES);
  return end === -1 ? text : text.slice(0, end);
}

const after = (text: string, match: RegExpExecArray) => text.slice(match.index + match[0].length);

function atTheBank(text: string): NameField {
  if (/\bfee\b/i.test(text)) return { text: 'ATM fee', layout: 'card' };
  if (/\breturn/i.test(text)) return { text: 'Returned deposit', layout: 'nameless' };
  return { text: /deposit/i.test(text) ? 'Deposit' : 'Cash withdrawal', layout: 'nameless' };
}

/** Some banks pad an ACH entry's fields to their width, so that a full one runs into the next. */
const achName = (text: string) =>
  text[ACH_NAME_WIDTH] === ' ' && text[ACH_NAME_WIDTH + 11] === ' '
    ? text.slice(0, ACH_NAME_WIDTH)
    : text;

function unlabelled(text: string): NameField {
  const rest = afterBankWords(text.replace(OPENING_PHRASE, '').replace(FIXED_WIDTH, '$1'));
  if (rest.includes(':') && ACH_ENTRY.test(rest)) {
    return { text: beforeReferences(achName(rest)), layout: 'ach' };
  }
  // One bank prints a clipped name, the day and a number, and only then the whole name.
  const again = rest.includes(' #') && /\d #\d{9} (?:purchase|refund) /i.exec(rest);
  const whole = again && after(rest, again);
  const name = beforeReferences(whole && rest.startsWith(whole.slice(0, 4)) ? whole : rest);
  const isName =
    /[a-z\u00c0-\uffff]|^\d\d$/i.test(name) && !/^(ref$|conf\w*#|for charge)/i.test(name);
  return isName
    ? { text: name, layout: / des:/i.test(rest) ? 'ach' : 'card' }
    : { text: beforeReferences(text), layout: 'nameless' };
}

export function nameFieldOf(text: string): NameField {
  const check = CHECK.exec(text);
  if (check) return { text: `Check ${check[1]}`, layout: 'nameless' };
  if (AT_THE_BANK.test(text)) return atTheBank(text);

  const payer = text.includes(' ID ') && ZELLE_LAST.exec(text)?.[1];
  if (payer) return { text: payer, layout: 'person' };
  const zelle = ZELLE.exec(text) ?? BETWEEN_CUSTOMERS.exec(text);
  if (zelle) {
    const name = beforeReferences(` ${after(text, zelle)}`)
      .replace(AFTER_ZELLE_NAME, '')
      .trim();
    return { text: name || 'Zelle', layout: name ? 'person' : 'nameless' };
  }

  const label = (text.includes(':') || text.includes('=')) && NAMED_FIELD.exec(text);
  const field: NameField = label
    ? { text: beforeReferences(after(text, label)), layout: 'ach' }
    : unlabelled(text);

  const behind = BILL_PAYER.test(field.text)
    ? ADDENDA.exec(text)
    : /^paypal\b/i.test(field.text) && PAYPAL_SELLER.exec(text);
  if (!behind) return field;
  return {
    text: beforeReferences(after(text, behind).replace(/ bill\.com.*/i, '')),
    layout: 'ach',
  };
}
