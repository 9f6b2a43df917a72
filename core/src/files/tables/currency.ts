/** The currencies that a column's name, or a column without a name, is taken to speak of. */
export const FOREIGN_CODES =
  'eur|gbp|cad|aud|nzd|mxn|jpy|cny|inr|chf|sek|nok|dkk|pln|czk|huf|brl|zar|sgd|hkd|ils|krw|thb|aed';

const DOLLARS = /\busd\b|^((u\.?s\.? ?|united states )?dollars?|(us ?)?\$|840)\.?$/i;

/** Whether a file's word for a currency names another than the US dollar. */
export const isForeign = (currency: string) =>
  currency !== '' && !DOLLARS.test(currency.normalize('NFKC'));
