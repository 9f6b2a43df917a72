// What banks, cards and processors call their columns. A role's names are listed best first, and an
// earlier role has the first pick.
import { FOREIGN_CODES, type ColumnNames } from '../../tables';

/** Matches any of the names whole, with or without a unit or a time zone after it. */
export const named = (names: string) =>
  new RegExp(`^(${names})( in)?( (usd|us|cents|utc|gmt|et|pt|${FOREIGN_CODES}))?$`);

export const COLUMN_NAMES = {
  date: [
    named('(transaction|trans|tran|txn|purchase|activity) (creation )?(date|dt|time)( time)?'),
    named('date( ?time)?|date of transaction'),
    named('(date )?(created|started|initiated)( date| at| on| time)?'),
    named(
      '(date )?(post|posted|posting|booking|run|order|sale|payment|charge|paid)( date| at| on)?',
    ),
    /^(?!.*\b(due|available|statement|payout|deposit)\b).*\b(date|day|timestamp)\b/,
    /date|time|effective|completed|finished/,
  ],
  refunded_on: [named('refunded (date|at|on)')],
  posted: [/\b(post|posted|posting|clearing|completed|finished)\b/],
  time: [named('time')],
  zone: [named('time ?zone')],
  balance: [
    named('((running|current|cash|account|daily posted|ledger|ending|resulting) )?bal(ance)?'),
  ],
  out: [
    named('(amount )?(debits?|withdrawals?|dr)( amount| amt)?|withdrawals? debits?'),
    named('(money|paid|funds|cash) out|outflow|out|spent|given|charges?|expenses?|purchases'),
    /^(?!.*(credit|deposit|card|date))(.* )?(debits?|withdrawals?)\b/,
    named('payments?'),
  ],
  in: [
    named('(amount )?(credits?|deposits?|cr)( amount| amt)?|deposits? credits?'),
    named('(money|paid|funds|cash) in|inflow|in|received|income|payments?'),
    /^(?!.*(debit|withdrawal|card|date|\bid\b))(.* )?(credits?|deposits?)\b/,
  ],
  net: [named('net( amount| total)?|amount net'), named('(net|your) (earnings|payout|proceeds)')],
  refunded: [named('converted amount refunded'), named('amount refunded|refunded amount')],
  amount: [
    named('total collected|converted amount'),
    named('gross( transaction)?( amount| earnings)?|product sales|sale price'),
    named('((transaction|trans|txn) )?(amount|amt)( total)?'),
    /^(?!.*\b(fee|tax|tip|asset|local|foreign|original|instructed|discount|due)\b).*\bamount\b/,
    named('total'),
    named('value|sum|cost|price|royalty|earnings|debit credit|credit debit'),
  ],
  fee: [
    named('((processing|transaction|service|source|stripe|pay ?pal) )?fees?( amount| taxes)?'),
    named('amount fee'),
  ],
  tax: [named('(total )?(sales )?tax(es)?( amount| collected)?|amount tax')],
  currency: [named('converted currency'), named('((source|iso|account) )?(currency|ccy)( code)?')],
  status: [named('(transaction |payment |order )?status|result'), named('state|pending')],
  balance_impact: [named('balance impact')],
  description: [
    named('payee( name)?|counterparty( name)?|name of sender receiver'),
    named('name|buyer name|guest'),
    named('((transaction|trans|txn|full) )?(description|desc)'),
    named('(merchant|vendor)( name)?|title|action'),
    /description|payee|merchant(?! cat)/,
    named('(transaction )?(details?|summary|narrative|particulars)|transaction'),
    named('(customer|client|buyer)( name)?|recipient|paid to|to from|from to'),
  ],
  from: [named('from|source name|sender')],
  to: [named('to|target name|recipient')],
  type: [
    named('reporting category|(transaction|trans|txn|event|activity) type'),
    named('type'),
    named('description|transaction|details'),
  ],
  memo: [named('memo|notes?|action|(bank|extended) description|additional info|text|comments?')],
  label: [named('category( name)?'), /\bcategory$/],
  customer: [named('(customer|client|buyer) name'), named('customer description|client|card name')],
  account: [named('(source )?account( name)?')],
  account_type: [named('account type')],
  account_number: [named('account (number|no|mask)')],
  bank: [named('bank|institution( name)?')],
  id: [named('(balance )?(transaction|txn) id|fitid'), named('id|reference (number|no)|ref id')],
  check: [named('(check|cheque|chk) ?(or slip |serial )?(#|no|num|number)?')],
  asset: [named('symbol|ticker|fund|asset( type)?')],
  share: [],
} satisfies ColumnNames<string>;

export type Role = keyof typeof COLUMN_NAMES;
