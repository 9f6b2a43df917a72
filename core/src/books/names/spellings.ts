// Names that banks spell in a code of their own. Each line is a name, and then the words that its
// spellings begin with, run together. The longest spelling wins.
import { wordSet } from './words';

/** These take or pay money for someone else, whom their name does not tell. */
const PROCESSORS = `
  Amazon: amazon amzn
  Airbnb: airbnb
  Apple Cash: applecash
  Bill.com: billcom
  Cash App: cashapp squarecash
  Clover: cloverapp clovernetwork
  eBay: ebay
  Etsy: etsy
  Gumroad: gumroad
  HoneyBook: honeybook
  Melio: melio
  Payoneer: payoneer
  PayPal: paypal
  QuickBooks Payments: intuitpymt intuitpmts intuitdeposit
  Shopify: shopify
  Square: squareinc squareup
  Stripe: stripe
  Upwork: upwork
  Venmo: venmo
  Wave: wavesv9t wavefinancial wavepayments
  Wise: wiseinc wiseus wiseltd transferwise
`;

const VENDORS = `
  Adobe: adobe
  Amazon Ads: amazonads amazonadvertising amznadvertising
  Amazon Fresh: amazonfresh amazongroce amazongrocery
  Amazon Prime: amazonprime amznprime primevideo
  Amazon Web Services: amazonweb amazonwebservices aws
  American Airlines: americanair americanairlines
  Apple: applecombill itunes
  Apple Store: applestore applecomus appleonlinestore
  AT&T: att
  B&H Photo: bhphoto
  Booking.com: bookingcom
  Card payment: paymentthank autopaypaymentthank onlinepaymentthank mobilepaymentthank thankyou
  Care.com: carecom
  Costco: costcowhse costcowholesale costcocom
  Delta Air Lines: deltaair deltaairlines deltacom
  DoorDash: doordash dddoordash
  Facebook: facebk facebook metaads metaplatforms
  FedEx: fedex
  Google Ads: googleads googleadwords
  Google Workspace: googlegsuite googleworkspace googlesvcs
  Grubhub: grubhub
  Hotels.com: hotelscom
  IRS: irs
  Lyft: lyft
  Monday.com: mondaycom
  Microsoft: msft
  Namecheap: namecheap
  PG&E: pgande pacificgas
  QuickBooks: intuitqbooks intuitquickbooks
  Shell: shelloil shellservice
  Southwest Airlines: southwes southwestair southwestairlines
  Spotify: spotify
  Squarespace: sqsp squarespace
  Stamps.com: stampscom
  Starbucks: starbucks
  T-Mobile: tmobile
  Trader Joe's: traderjoes traderjoe
  Uber: uber
  Uber Eats: ubereats
  USPS: usps uspostal uspostoffice postoffice postalservice
  Verizon: vzwrlss vzw verizon
  Walmart: walmart wmsupercenter wmsuperc
  Whole Foods: wholefds wholefoods
`;

export interface Spelling {
  name: string;
  isProcessor: boolean;
}

const entriesOf = (list: string, isProcessor: boolean) =>
  list
    .trim()
    .split(/\n\s*/)
    .flatMap((line) => {
      const [name = '', spellings = ''] = line.split(': ');
      return spellings.split(' ').map((words) => [words, { name, isProcessor }] as const);
    });

const SPELLINGS = new Map([...entriesOf(PROCESSORS, true), ...entriesOf(VENDORS, false)]);
const BY_NAME = new Map([...SPELLINGS.values()].map((known) => [known.name.toLowerCase(), known]));

/** "Adobe Grill" is not Adobe. */
const LOCAL_TRADES = wordSet('bakery cafe dental grill inn kitchen realty restaurant salon studio');

export function knownSpelling(words: readonly string[]): Spelling | undefined {
  if (LOCAL_TRADES.has(words[1] ?? '')) return undefined;
  let known = BY_NAME.get(words.join(' '));
  let start = '';
  for (const word of words) {
    start += word.replace(/\d{3,}.*/, '');
    known = SPELLINGS.get(start) ?? known;
  }
  return known;
}
