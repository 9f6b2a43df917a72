import { wordsOf, type Table } from '../tables';

interface Processor {
  name: string;
  /** Something that only its own statements say, in their header or their ids. */
  signature: RegExp;
  /** How a bank's statement names it. */
  mention: RegExp;
}

const PROCESSORS: Processor[] = [
  {
    name: 'PayPal',
    signature: /\|(from email address|balance impact|reference txn id)\||\|time ?zone\|name\|/,
    mention: /\bpaypal\b|^pp ?\*/i,
  },
  {
    name: 'Stripe',
    signature: /\|(balance transaction id|reporting category|amount refunded|(txn|ch|py) \w{14})/,
    mention: /\bstripe\b/i,
  },
  { name: 'Venmo', signature: /\|(amount total|funding source)\|/, mention: /\bvenmo\b/i },
  {
    name: 'Square',
    signature: /\|(total collected|pan suffix)\|/,
    mention: /\bsquare inc\b|^square$|\bsq\d{6}\b|^sqc ?\*square/i,
  },
  {
    name: 'Cash App',
    signature: /\|name of sender receiver\|/,
    mention: /\bcash ?app\b|\bsquare cash\b/i,
  },
  { name: 'Etsy', signature: /\|fees taxes\|/, mention: /\betsy\b/i },
  {
    name: 'Upwork',
    signature: /\|(freelancer|amount in local currency)\|/,
    mention: /\bupwork/i,
  },
  {
    name: 'Wise',
    signature: /\|(transfer ?wise id|source amount after fees)\|/,
    mention: /\b(transferwise|wise (us )?(inc|ltd))\b|^wise$/i,
  },
  { name: 'eBay', signature: /\|buyer username\|/, mention: /\bebay\b/i },
  { name: 'Shopify', signature: /\|payout status\|/, mention: /\bshopify\b/i },
  { name: 'Amazon', signature: /\|fba fees\|/, mention: /\b(amazon|amzn)/i },
  { name: 'Gumroad', signature: /\|purchase email\|/, mention: /\bgumroad\b/i },
  { name: 'Airbnb', signature: /\|cleaning fee\|/, mention: /\bairbnb\b/i },
];

export const PROCESSOR_NAMES = PROCESSORS.map(({ name }) => name);

/** The source of a statement that has fees but no known signature. */
export const OTHER_PROCESSOR = 'Other processor';

export const isProcessor = (source: string) => source !== 'bank' && source !== 'card';

export function processorOfTable({ header, rows }: Table): string | undefined {
  const ids = rows[0]?.cells.filter((cell) => cell.includes('_')) ?? [];
  const words = `|${[...(header ?? []).map(wordsOf), ...ids.map((id) => id.replace('_', ' '))].join('|')}|`;
  return PROCESSORS.find(({ signature }) => signature.test(words))?.name;
}

export const processorMentionedIn = (description: string): string | undefined =>
  PROCESSORS.find(({ mention }) => mention.test(description))?.name;
