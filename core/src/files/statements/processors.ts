/** Each processor and platform, and how a bank's statement names it. The first match counts. */
const MENTIONS = {
  PayPal: /\bpaypal\b|^pp ?\*/i,
  Stripe: /\bstripe\b/i,
  Venmo: /\bvenmo\b/i,
  Square: /\bsquare inc\b|^square$|\bsq\d{6}\b|^sqc ?\*square/i,
  'Cash App': /\bcash ?app\b|\bsquare cash\b/i,
  Etsy: /\betsy\b/i,
  Upwork: /\bupwork/i,
  Wise: /\b(transferwise|wise (us )?(inc|ltd))\b|^wise$/i,
  eBay: /\bebay\b/i,
  Shopify: /\bshopify\b/i,
  Squarespace: /\bsquarespace pay/i,
  'Amazon orders': /\b(amzn|amazon) mkt|\bamazon\.com ?\*/i,
  Amazon: /\b(amazon|amzn)/i,
  Gumroad: /\bgumroad\b/i,
  Airbnb: /\bairbnb\b/i,
  Patreon: /\bpatreon\b/i,
  Fiverr: /\bfiverr/i,
  Payoneer: /\bpayoneer\b/i,
  Clover: /\bclover (app|network)\b|\b(bankcard|bankcd)\b.*\bdep/i,
  Poshmark: /\bposhmark\b/i,
  Mercari: /\bmercari\b/i,
  Depop: /\bdepop\b/i,
  Bandcamp: /\bbandcamp\b/i,
  AdSense: /\badsense|\bgoogle\b(?! ?\*| pl?ay)/i,
  'TikTok Shop': /\btik ?tok\b/i,
};

export type ProcessorName = keyof typeof MENTIONS;

const PROCESSOR_NAMES = Object.keys(MENTIONS) as ProcessorName[];

export const mentionOf = (name: string): RegExp | undefined =>
  Object.hasOwn(MENTIONS, name) ? MENTIONS[name as ProcessorName] : undefined;

export const processorMentionedIn = (description: string): string | undefined =>
  PROCESSOR_NAMES.find((name) => MENTIONS[name].test(description));
