// Everything that is particular to one bank's, platform's or tool's export. Any other file is read
// by its columns' names and contents. Names are spelled as `wordsOf` gives them.
import { wordsOf, type Table } from '../../tables';
import type { ProcessorName } from '../processors';
import type { Layout } from './layout';

const YES = /^(1|true|yes)/i;
const ANY = /^/;

const OWN_TOOL = 'Self Employed Bookkeeping';

const amazonOrders = (has: string[], amount: string, text: string): Layout => ({
  has,
  processor: 'Amazon orders',
  columns: { amount: [amount], tax: [], net: [], status: ['order status'], refunded: ['refund'] },
  text: [text, 'order id'],
  out: { 'order id': ANY },
});

const shopOrders = (processor: ProcessorName, order: string): Layout => ({
  has: [order, 'financial status', 'total'],
  processor,
  columns: {
    date: ['paid at', 'created at'],
    posted: ['created at'],
    amount: ['total'],
    status: [],
  },
  text: ['billing name', order],
  // An order's further items have rows of their own, without a status.
  skip: { 'financial status': /^(pending|authorized|unpaid|voided|expired|)$/i },
});

const LAYOUTS: Layout[] = [
  {
    has: ['vendor', 'schedule c line', 'business amount'],
    tool: OWN_TOOL,
    columns: { amount: ['amount'], share: ['business'], customer: ['client'] },
    text: ['vendor', 'client', 'note', 'category'],
    out: { type: /^expense/i },
  },
  {
    has: ['category id', 'business pct', 'refund', 'date'],
    tool: OWN_TOOL,
    columns: {
      date: ['date'],
      amount: ['amount'],
      share: ['business pct'],
      customer: ['client'],
      type: ['type'],
    },
    text: ['vendor', 'client', 'note', 'category'],
    out: { type: /^expense/i, refund: YES },
  },
  {
    has: ['amount one column', 'account group'],
    tool: 'Wave',
    skip: { type: /^unpaid/i },
    columns: { share: ['business'], customer: ['client'] },
  },
  {
    has: ['bank', 'account', 'type', 'category', 'receipt|notes'],
    tool: 'QuickBooks Self-Employed',
  },

  {
    has: ['from email address|balance impact|reference txn id'],
    processor: 'PayPal',
  },
  { has: ['time ?zone', 'name', 'type', 'status'], processor: 'PayPal' },
  {
    has: ['purchase email', 'net total'],
    processor: 'Gumroad',
    columns: {
      tax: [],
      status: [],
      time: ['purchase time utc timezone'],
      refunded: ['partial refund'],
    },
    amount: ['net total + fees'],
    text: ['buyer name', 'item name'],
    skip: { 'fully refunded': YES },
  },
  shopOrders('Shopify', 'name'),
  shopOrders('Squarespace', 'order id'),
  {
    has: ['payout date', 'charges', 'refunds', 'fees'],
    processor: 'Shopify',
    columns: { date: ['payout date'], tax: [] },
    amount: ['charges + refunds + adjustments + marketplace sales tax'],
    text: [],
  },
  {
    has: ['order net', 'card processing fees'],
    processor: 'Etsy',
    amount: [
      'adjusted net order amount + adjusted card processing fees',
      'order net + card processing fees',
    ],
    fee: ['adjusted card processing fees', 'card processing fees'],
    text: ['full name', 'buyer', 'order id'],
    skip: { status: /^(fully )?refunded/i },
  },
  {
    has: ['item total', 'order shipping', 'listing id'],
    processor: 'Etsy',
    columns: { tax: ['order sales tax'] },
    amount: ['item total - discount amount + order shipping + order sales tax'],
    text: ['buyer', 'item name'],
  },
  {
    has: ['posted gross', 'net amount'],
    processor: 'Etsy',
    columns: { refunded: ['refund amount'] },
    amount: ['net amount + fees'],
  },
  {
    has: ['fees taxes'],
    processor: 'Etsy',
    remitted: { title: /sales tax paid by buyer|refund to buyer for sales tax/i },
  },
  { has: ['bank account ending digits'], processor: 'Etsy', text: [] },
  {
    has: ['total collected'],
    processor: 'Square',
    columns: { status: ['transaction status'] },
  },
  {
    has: ['gross sales', 'net sales', 'price point name|pan suffix'],
    processor: 'Square',
    amount: ['net sales + tax'],
    text: ['item'],
  },
  {
    has: ['collected', 'deposited', 'deposit id'],
    processor: 'Square',
    columns: { amount: ['collected'], net: ['deposited'] },
  },
  {
    has: [
      'balance transaction( id)?|reporting category|amount refunded|converted currency|(txn|ch|py|po) \\w{14,}',
    ],
    processor: 'Stripe',
    // Its "Tax" is tax on its own fee.
    columns: { tax: [] },
    transfer: { type: /^transfer$/i, 'reporting category': /^transfer$/i },
  },
  {
    has: ['amount total', 'funding source|destination'],
    processor: 'Venmo',
    // The total is what the balance moved by, unless a business profile gives the net too.
    columns: { net: ['amount net', 'amount total'], amount: ['amount total'] },
  },
  {
    has: ['name of sender receiver'],
    processor: 'Cash App',
    transfer: { 'transaction type': /stock|bitcoin|investing|^deposits?$/i },
  },
  {
    has: ['freelancer|amount in local currency', 'ref id'],
    processor: 'Upwork',
    // Its "Currency" is that of the amount in local currency.
    columns: { currency: [], customer: ['client team', 'team'] },
    text: ['description', 'transaction summary', 'description 1'],
  },
  {
    has: ['transfer ?wise id'],
    processor: 'Wise',
    dates: 'day_first',
    // Its Amount is what the balance changed by, so the fees are already in it.
    columns: { type: [], amount: [], net: ['amount'], fee: ['total fees'] },
    text: ['payee name', 'payer name', 'merchant', 'description'],
  },
  {
    has: ['source amount after fees'],
    processor: 'Wise',
    out: { direction: /^out/i },
    skip: { direction: /^neutral/i },
  },
  {
    has: ['buyer username', 'net amount'],
    processor: 'eBay',
    columns: { tax: ['seller collected tax'], fee: [], currency: ['payout currency'] },
  },
  {
    has: ['buyer username', 'sold for', 'total price'],
    processor: 'eBay',
    columns: { date: ['paid on date', 'sale date'], tax: ['seller collected tax'] },
    amount: ['total price - e bay collected tax - e bay collected charges'],
    // The items of a larger order have rows of their own, without a total.
    skip: { 'total price': /^$/ },
  },
  {
    has: ['tender', 'tip amount', 'result'],
    processor: 'Clover',
    columns: { date: ['payment date'], refunded: ['refund amount'] },
    amount: ['amount + tip amount'],
  },
  {
    has: ['order price', 'net earnings|your earnings'],
    processor: 'Poshmark',
    columns: { amount: ['order price'], net: ['net earnings', 'your earnings'], tax: [] },
    text: ['listing title'],
  },
  {
    has: ['item price', 'net seller proceeds'],
    processor: 'Mercari',
    columns: { date: ['sold date'], amount: ['item price'], net: ['net seller proceeds'], tax: [] },
    text: ['item title'],
  },
  {
    has: ['depop payments fee'],
    processor: 'Depop',
    columns: { date: ['date of sale'], status: [], refunded: ['refunded to buyer amount'] },
    amount: ['item price + buyer shipping cost'],
    fee: ['depop fee + depop payments fee + boosting fee + usps cost - fees refunded to seller'],
  },
  {
    has: ['assessed revenue share', 'net amount'],
    processor: 'Bandcamp',
    columns: { tax: ['seller tax'], type: ['item type'] },
    amount: ['net amount + transaction fee + assessed revenue share'],
    fee: ['transaction fee + assessed revenue share'],
    skip: { 'item type': /^payout/i },
  },
  {
    has: ['total settlement amount', 'net sales'],
    processor: 'TikTok Shop',
    columns: {
      date: ['statement date'],
      amount: ['net sales'],
      net: ['total settlement amount'],
      fee: [],
      tax: [],
    },
    text: ['product name'],
  },
  { has: ['payout status'], processor: 'Shopify' },
  {
    has: ['fba fees'],
    processor: 'Amazon',
    columns: { net: ['total'] },
    amount: ['product sales + shipping credits + gift wrap credits + promotional rebates'],
    transfer: { type: /^transfer$/i },
  },
  amazonOrders(['order id', 'order url', 'items'], 'total', 'items'),
  amazonOrders(['order id', 'asin isbn', 'item total'], 'item total', 'title'),
  amazonOrders(['order id', 'asin', 'item net total'], 'item net total', 'title'),
  amazonOrders(['order id', 'asin', 'total owed'], 'total owed', 'product name'),
  amazonOrders(['order id', 'payment instrument type', 'total charged'], 'total charged', 'title'),
  {
    has: ['cleaning fee', 'paid out'],
    processor: 'Airbnb',
    columns: { fee: ['service fee', 'host fee'] },
    amount: ['amount + service fee + host fee - paid out'],
    text: ['guest', 'details'],
  },
  {
    has: ['patreon fee', 'total gross revenue'],
    processor: 'Patreon',
    columns: { date: ['month'], net: ['your total earnings'], fee: [] },
    amount: ['total gross revenue + refunds'],
    text: [],
  },
  {
    has: ['activity', 'from', 'order', 'amount'],
    processor: 'Fiverr',
    columns: { type: ['activity'], customer: ['from'] },
  },
  { has: ['additional description', 'store name'], processor: 'Payoneer' },
  {
    has: ['date', 'description', 'amount \\w{3}'],
    says: /^earnings\W+(adsense|admob|youtube)/i,
    processor: 'AdSense',
    transfer: { description: /^(automatic |manual )?payment\b/i },
  },

  // Banks and cards: Chase, Bank of America, Capital One, Discover, American Express, Apple, Citi.
  { has: ['details', 'posting date', 'check or slip #'], kind: 'bank', signs: 1 },
  { has: ['date', 'description', 'running bal'], kind: 'bank', signs: 1 },
  {
    has: ['trans(action)? date', 'post date', 'type', 'category', 'amount'],
    kind: 'card',
    signs: 1,
  },
  { has: ['posted date', 'reference number', 'payee', 'address'], kind: 'card', signs: 1 },
  { has: ['posted date', 'card no', 'debit', 'credit'], kind: 'card', signs: 1 },
  { has: ['trans date', 'post date', 'amount', 'category'], kind: 'card', signs: -1 },
  { has: ['card member|appears on your statement as', 'amount'], kind: 'card', signs: -1 },
  { has: ['clearing date', 'merchant', 'amount usd'], kind: 'card', signs: -1 },
  { has: ['status', 'debit', 'credit', 'member name'], kind: 'card', signs: 1 },
  // In a QuickBooks register, a debit is money in.
  { has: ['num', 'split', 'debit', 'credit'], signs: -1 },
  { has: ['action', 'symbol', 'amount'], kind: 'bank', signs: 1 },
  {
    has: ['original (description|statement)|bank description|bank rtn|credit debit indicator'],
    signs: 1,
  },
  // Citi's and U.S. Bank's columns serve their cards and their bank accounts alike.
  { has: ['status', 'date', 'description', 'debit', 'credit'], signs: 1 },
  { has: ['date', 'transaction', 'name', 'memo', 'amount'], signs: 1 },
  // Copilot, Rocket Money and Plaid write money out as positive, whatever the account.
  { has: ['account mask|ignored from|payment channel', 'amount'], signs: -1, text: ['name'] },
];

/** The known layout of a table. Its first row's ids count as names, since Stripe's have prefixes. */
export function layoutOf({ header, rows }: Table): Layout | undefined {
  const ids = rows[0]?.cells.slice(0, 2).map((cell) => cell.replace('_', ' ')) ?? [];
  const names = `|${[...(header ?? []).map(wordsOf), ...(header ? ids : [])].join('|')}|`;
  const isSaid = (words: RegExp) =>
    rows.slice(0, 20).some(({ cells }) => cells.some((cell) => words.test(cell)));
  return LAYOUTS.find(
    ({ has, says }) =>
      has.every((name) => new RegExp(`\\|(${name})\\|`).test(names)) && (!says || isSaid(says)),
  );
}
