// Whether the words on two rows of one amount, in two accounts, allow that they are one move.
// Taking a client's payment for a move would hide income, so each row must fit by itself.
import { processorMentionedIn } from './processors';
import {
  BANKING,
  FEE,
  isCardPaymentSent,
  isShop,
  PAYMENT_WORD,
  REFUND,
  THIRD_PARTY,
} from './wording';
import { isExpenseWording, isIrsPayment, vendorName } from '../../books/review';

export interface MoveSide {
  text: string;
  onCard: boolean;
  /** Known to be one, by its words or by the user's choice. */
  isTransfer: boolean;
}

const NAMELESS = /^((ach|online|electronic|external) )?(deposit|withdrawal|credit|debit)[^a-z]*$/i;
const NEVER_PAYS_A_CARD = /\b(zelle|payroll)\b|^check\W+\d+$/i;
const REWARD = /\b(rewards?|cash ?back|bonus|points)\b/i;

const readsAsBill = (text: string) => PAYMENT_WORD.test(text) || /\b(pay|ach)\b/i.test(text);

/** A payment's reference can look like a shop's number, so only a bill's words count. */
const readsAsPurchase = (text: string) =>
  !BANKING.test(text) && (readsAsBill(text) ? isExpenseWording(text, '') : isShop(text));

const isSomeoneElse = ({ text, isTransfer }: MoveSide) =>
  !isTransfer &&
  (FEE.test(text) ||
    REFUND.test(text) ||
    REWARD.test(text) ||
    isIrsPayment(text) ||
    processorMentionedIn(text) !== undefined ||
    readsAsPurchase(text));

const readsAsMove = ({ text, isTransfer }: MoveSide) =>
  isTransfer || NAMELESS.test(text) || (BANKING.test(text) && !THIRD_PARTY.test(text));

export function mayBeOneMove(out: MoveSide, into: MoveSide): boolean {
  if (out.onCard || isSomeoneElse(out) || isSomeoneElse(into)) return false;
  if (into.onCard) {
    if (NEVER_PAYS_A_CARD.test(out.text)) return false;
    return readsAsMove(out) || readsAsMove(into) || readsAsBill(out.text) || readsAsBill(into.text);
  }
  if (isCardPaymentSent(out.text)) return false;
  // Money that owners send to themselves has their name at both ends.
  return (readsAsMove(out) && readsAsMove(into)) || vendorName(out.text) === vendorName(into.text);
}
