// What a bank's word for a kind of row says: 1 for money in, -1 for money out, 0 for neither.
import { wordsOf } from '../tables';

const EXPLICIT_IN = /^(credits?|cr|c|crdt|in|income|inflow|incoming|money in|from)$/;
const EXPLICIT_OUT = /^(debits?|dr|db|d|dbit|out|expenses?|outflow|outgoing|money out|to)$/;
const KIND_IN =
  /^(\w+ )?(credit|deposit|(direct)?dep|refund|return|div(idend)?|receive|received|reward)( \w+)?$/;
const KIND_OUT =
  /^(\w+ ){0,2}((direct)?debit|withdrawal|purchase|sale|charge|fee|srvchg|check|pos|atm|spend|sent|bill pay)( \w+)?$/;
const EITHER_WAY = /^credit card|^deposit return/;

export function explicitDirection(cell: string): number {
  const word = wordsOf(cell);
  return EXPLICIT_IN.test(word) ? 1 : EXPLICIT_OUT.test(word) ? -1 : 0;
}

export function usualDirection(cell: string): number {
  const word = wordsOf(cell);
  if (EITHER_WAY.test(word)) return 0;
  return explicitDirection(cell) || (KIND_IN.test(word) ? 1 : KIND_OUT.test(word) ? -1 : 0);
}
