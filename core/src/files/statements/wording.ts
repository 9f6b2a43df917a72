// What the words on a statement say about a row.
import { processorMentionedIn } from './processors';
import type { AccountKind, StatementLine } from './reading';
import { isExpenseWording } from './spending-words';

type Worded = Pick<StatementLine, 'description' | 'type' | 'label' | 'amount_cents'>;

/** Matches any of the patterns from the start of a word, in any letter case. */
const anyOf = (...patterns: RegExp[]) =>
  new RegExp(`\\b(?=\\w)(?:${patterns.map(({ source }) => source).join('|')})`, 'i');

/** How a card's own statement acknowledges a payment. */
export const CARD_PAYMENT_RECEIVED = anyOf(
  /\b(payment|pymt|pmt|autopay)\b.{0,30}\bthank/,
  /\bthank you\b.{0,20}\bpayment/,
  /^(directpay (full|minimum)|ach deposit internet transfer from account ending)/,
  /^(online|mobile) (banking )?payment from (chk|sav)\b/,
  /^capital one (mobile|online|autopay) pymt/,
);

const BY_DEBIT_CARD = /\b(check ?card|debit card|authorized on)\b|^(pos|card purchase)\b/i;

/** Words that a card's statement has no use for. */
export const BANK_ONLY = anyOf(
  BY_DEBIT_CARD,
  /\b(payroll|direct dep|mobile deposit|zelle|ppd|ccd|atm withdrawal|interest paid|wire)\b/,
  /^(check\W+\d|deposit\b)/,
);

export const US_BANKING =
  /\b(zelle|venmo|ppd|ccd|ach|checkcard|authorized on|usataxpymt|mobile deposit|dir(ect)? dep|checking|check\W+\d+)\b/i;

const MONEY_IN =
  /\b(deposit|dir(ect)? dep|refund|interest (paid|earned)|(payment|zelle|transfer) from|payment received|invoice)\b/i;
const MONEY_OUT =
  /\b(purchase(?! return)|withdrawal|fee|interest charged?|(payment|zelle|transfer) to)\b/i;

/** 1 if a text reads as money in, -1 if as money out, and 0 if it does not say. */
export const directionOfText = (text: string) =>
  Number(MONEY_IN.test(text)) - Number(MONEY_OUT.test(text));

const SHOP = /\w ?\*|#\d| 0\d{3}\b|\.com\b| [A-Z]{3,} +[A-Z]{2}$/;

export const isShop = (description: string, label = '') =>
  SHOP.test(description) || isExpenseWording(description, label);

const ONLY_A_KIND =
  /^((pos|point of sale|ach|external|electronic|preauthorized|recurring|card|debit|credit|purchase|withdrawal|deposit|transaction)\b\W*){2,}$/i;

/** Some banks describe a row only by its kind, as in "POS PURCHASE", and name the payee in the memo. */
export const describedBy = (text: string, memo: string) =>
  memo && ONLY_A_KIND.test(text)
    ? { description: `${text} ${memo}`, memo: '' }
    : { description: text, memo: memo === text ? '' : memo };

export const REFUND =
  /\b(refund(ed)?|return(ed)?|reversal|rfnd|chargeback|dispute|credit voucher)\b/i;

/** Whether money into a bank account comes back from a shop. A client's note can say "return" too. */
export const isShopRefund = ({ type, description, label }: Worded) =>
  REFUND.test(`${type} ${description}`) &&
  !/\b(zelle|wire|invoice)\b/i.test(description) &&
  (BY_DEBIT_CARD.test(description) || isShop(description, label));

/** A processor's row that charges the owner, and so is no refund to a client. */
export const FEE = /(\b|_)(fees?|marketing|membership|connects)\b/i;

export const PAYMENT_WORD = /\b(e-?pay(ment)?|auto ?pay|directpay|payments?|py?mts?|pymnt|pmnt)\b/i;

const CARD_ISSUER = anyOf(
  /\b(amex|american express|discover|barclay(card|s)|synchrony|applecard|apple card|comenity)\b/,
  /\b(citi ?(card|autopay)|chase credit|cardmember serv|(bk|bank) of amer\w* (visa|mc))/,
  /\bcapital one(?! (auto(?!pay)|360))/,
  /\b(credit ?ca?rd|cr ?card|cc|bankcard|card srvc|credit one|elan web)\b|\w*storeca?rd/,
);

const CARD_PAYMENT_SENT = anyOf(
  /\b(crcardpmt|ccpymt|io autopay|barclaycard us)\b/,
  /^(best buy|home depot) +(des:)?(auto pymt|online pmt|payment)\b/,
  /\b(payment|pmt|transfer) to .{0,30}\b(card|crd|visa|mastercard|cred(it)?$)\b/,
  /(?<!(debit|check|recurring|gift) )(?<=\w )card (auto ?pay|payment|py?mt)\b(?! to)/,
);

export const isCardPaymentSent = (text: string) =>
  CARD_PAYMENT_SENT.test(text) ||
  (PAYMENT_WORD.test(text) && CARD_ISSUER.test(text) && !BY_DEBIT_CARD.test(text));

/** A client can be called "Pellam Savings Bank" or "Vault Media". */
const OWN_ACCOUNT =
  /(sav(ings?)?(?! bank)|sv|ck|chk|checking|dda|money market|mma|brokerage|way2save|share (draft|account)|(shares?|(\w+ )?vault)(?! [a-z]{2}))/
    .source;

const MOVE_BETWEEN_ACCOUNTS = anyOf(
  new RegExp(
    `\\b(transfer|xfer|trnsfr|tfr|trf|withdrawal|deposit)\\b.{0,20}\\b(to|from|fr)\\b.{0,40}\\b${OWN_ACCOUNT}\\b`,
  ),
  new RegExp(`^(\\w\\w )?(to|from) ${OWN_ACCOUNT}\\b|\\b${OWN_ACCOUNT} (transfer|xfer)\\b`),
  /\b(transfer(red)?|xfer) (to|from) .{0,20}(\bacc(oun)?t\b|[x*.•]{2}\d{3}|\bvs \w+-)/,
  /^((online|internet|mobile|web|usaa) )(banking |funds )?(transfer|xfer)( (to|from|deposit|withdrawal|cr|db))?[^a-z]*$/,
  /^(internal|account) transfer\b|^transfer between\b|\bowner'?s? (draw|contribution)/,
  /^(transfer funds (to|from) \w+ bank|(transferred|journal) (to|from) [\d.]{4}|transfer from loan)/,
  /^(top-?up by|save as you go|autosave|overdraft protection (xfer )?(from|to))\b/,
  // A bank sends these only between accounts that one owner has linked.
  /^(deposit from|withdrawal to) .{1,60} x{7}\d{4}$/,
  /^((ally|discover|synchrony) bank|goldman sachs ba|americanexpress|capital one|jpmorgan chase) +(des:)?([$e]?transfer|ext trnsfr)\b/,
);

const TRANSFER_LABEL =
  /^((acct|account|internal|spend|receive)[ _-])?(xfer|transfers?)\.?$|^credit card payments?$/i;

export const BANKING =
  /\b(transfer|xfer|trnsfr|tfr|p2p|moneyline|bank|bk|credit union|fcu|checking|savings)\b/i;

/** Banks call these transfers too, but the money comes from or goes to someone else. */
export const THIRD_PARTY =
  /\b(zelle|wire|llc|inc|corp|ltd|invoice|payroll|(payment|received) from)\b/i;

const PROCESSOR_TRANSFER = anyOf(
  /\b(payout|withdraw(al)?|cash ?(out|in)|add (cash|funds|money)|top(ped)?.?up|financing)\b/,
  /\b((standard|instant|bank|internal) transfer|(bank|card) deposit|to (your )?bank|hold|reserved?)\b/,
  /\b(payment release|payment funding|charge from \w+ card)\b|^credit card payment$/,
);

export const CONVERSION = /\bconver(sion|ted)\b/i;

const TOP_UP = /^(top(ped)?.?up|add(ed)? (cash|funds|money))\b/i;

function isProcessorTransfer({ type, description, amount_cents }: Worded): boolean {
  const isTyped = !/^(credit|debit)?$/i.test(type);
  // A sale's own description can say "deposit" or "reserve".
  if (!isTyped && amount_cents > 0) return TOP_UP.test(description);
  const kind = (isTyped ? type : description).replaceAll('_', ' ');
  if (FEE.test(kind) || /\batm\b/i.test(kind)) return false;
  // Foreign money is outside the books, so it first counts when it becomes dollars.
  const isOnlyOut = CONVERSION.test(kind) || /^deposits?\.?$/i.test(kind);
  return isOnlyOut ? amount_cents < 0 : PROCESSOR_TRANSFER.test(kind);
}

function isBankTransfer({ description, type, label, amount_cents }: Worded): boolean {
  if (amount_cents > 0 && CARD_PAYMENT_RECEIVED.test(description)) return true;
  if (FEE.test(description) || /\bzelle\b/i.test(description)) return false;
  // A client's wire names the account that it came from, too.
  if (amount_cents > 0 && /\b(wire|invoice)\b/i.test(description)) return false;
  if (MOVE_BETWEEN_ACCOUNTS.test(description)) return true;
  if (amount_cents < 0 && isCardPaymentSent(description)) return true;
  // Budgeting apps file a person's payment under transfers, so money in must read like one too.
  const mayBeOwn = amount_cents < 0 || BANKING.test(description) || PAYMENT_WORD.test(label);
  return (
    (TRANSFER_LABEL.test(type) || (TRANSFER_LABEL.test(label) && mayBeOwn)) &&
    !THIRD_PARTY.test(description) &&
    !processorMentionedIn(description)
  );
}

export const NAMELESS =
  /^((ach|online|electronic|external) )?(deposit|withdrawal|credit|debit|transfer)[^a-z]*$/i;

export const PAYMENT_TYPE = /^payment\.?$/i;

/** A reward, or a shop with the word in its name, as in "ATT*BILL PAYMENT". */
const NO_CARD_PAYMENT = /\b(reward|cash ?back|mktplace)|\w ?\* ?[a-z]/i;

function isPaymentToThisCard({ description, type, label, amount_cents }: Worded): boolean {
  if (amount_cents < 0 || REFUND.test(`${type} ${description}`)) return false;
  return (
    PAYMENT_TYPE.test(type) ||
    CARD_PAYMENT_RECEIVED.test(description) ||
    (PAYMENT_WORD.test(description) && !NO_CARD_PAYMENT.test(description)) ||
    TRANSFER_LABEL.test(label) ||
    /\b(transfer|checking)\b/i.test(description)
  );
}

/** Money that is drawn on a card and goes to another of the owner's accounts. */
const isDrawnOnCard = (text: string) =>
  /\bbal(ance)? (transfer|xfer)\b|\bcash advance (to|transfer)\b/i.test(text) &&
  !/\b(fee|interest|charge)/i.test(text);

/** How budgeting apps write both sides of a move. */
const NAMED_AS_MOVE = /^transfer : /i;

/** Whether a line only moves the owner's money from one of their accounts to another. */
export function isTransfer(line: Worded & { memo: string }, kind: AccountKind): boolean {
  const { description, memo, label } = line;
  if (kind === 'processor') return isProcessorTransfer(line);
  if (NAMED_AS_MOVE.test(description) || /^\[.+\]$/.test(label)) return true;
  if (kind === 'card') return isPaymentToThisCard(line) || isDrawnOnCard(description);
  if (/^transfer between your /i.test(memo)) return true;
  const saysLittle =
    memo && /^(\w+ )?(transfer|xfer|payment|withdrawal|deposit)$/i.test(description);
  return saysLittle
    ? isBankTransfer({ ...line, description: memo }) ||
        isBankTransfer({ ...line, description: `${description} ${memo}` })
    : isBankTransfer(line);
}
