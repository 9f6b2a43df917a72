// Which of a receipt's text can be a vendor's name at all.
import { hasAmount } from './figures';
import { repairWords, squash } from './words';

const INTRODUCTION =
  /^.*?\b(.?e[l1i]co.e\s*to|thanks?\s*(you)?\s*for\s*(shopping|dining|choosing|visiting|staying|eating|coming)\s*(with\s*us)?\s*(at|with|to)?|(receipt|invoice|cheers|greetings)\s*from|sold\s*by|you\s*paid\s*\S+(\s*usd)?\s*to)[\s:]*/i;
const STORE_NUMBER = /\s*((store|restaurant|unit)?\s*(#|no\.)\s*\d[\d-]*|\s\d{4,}|\(\d+\))$/i;
const PHONE = /\s*(\b(phone|tel|ph)\b[.: ]*\(?\d{3}|\(?\d{3}\W{1,2}\d{3}-\d{4}).*/i;
const STREET =
  /^\d+[ a-z.-].*(st|street|ave|avenue|blvd|boulevard|rd|road|dr|drive|hwy|highway|way|lane|ln|pkwy|plaza)\b|^\d{3,}(-\d+)? ?[a-z]|\s(ave|blvd|rd|hwy|pkwy)\.?$|^(suite|ste|p\.? ?o\.? box)\W*\d/i;
const TOWN =
  /[,.] ?(A[KLRZ]|C[AT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])\.?$|[a-z]{2}\W{0,2}\d{5}(-\d{4})?$/i;
const CONTACT = /\d{3}\W{0,2}\d{3}\W\d{4}|[A-Z]{2}\W{0,2}\d{5}|www\.|https?:|\w@|\d[:/]\d\d/;
const BOILERPLATE =
  /^((sales?|your|guest|customer|merchant|store|duplicate|tax|payment|return|refund)?(receipt|copy|check|invoice|folio)|reprint|duplicate|us|dinein|eatin|walkin|pickup|togo|takeout|carryout|drivethru|paid|here|welcome|return|refund|sale|purchase|from|unitedstates)$|^(thank|order|table|tbl|server|cashier|(guests?|gst|chk|covers?|seat|party|station)$|guestcount|date|ticket|invoicen|page(of)?$|description|finaldetails)|survey|feedback|chancetowin|yourorder|receipt|dining(r(oo)?m)?$|chk.*gst/;
/** "Guests: 2" */
const LABELLED = /[a-z#] ?: ?\w/i;

export const TRADE =
  /\b(restaurants?|ristorante|caf[eé]|coffee|grille?|bar|bakery|bistro|brewery|cantina|deli|diner|kitchen|pizz(a|eria)|pub|tavern|steakhouse|house|sushi|(ham)?burgers|(sea)?food|market|wholesale|hardware|pharmacy|supply|hotel|inn|suites)(,? ?inc\.?)?$/i;
export const COMPANY = /\b(inc|llc|ltd|corp|corporation|gmbh|pbc)\.?$/i;
export const ADDRESSEE = /^(bill(ed)?|ship(ped)?|sold|invoiced?) ?to\b/i;

export const isStreet = (text: string) => STREET.test(repairWords(text));
export const isAddress = (text: string) => isStreet(text) || CONTACT.test(text) || TOWN.test(text);

/** "Thank you for dining at Fern & Ladle" */
export const introduces = (text: string) => INTRODUCTION.test(repairWords(text));

const PROMISE =
  /!|^["“]|\b(you|your|our|we|us|please|follow|since|est|home of|best in|open|hours|save|free|served|every|daily|authentic|finest|discover|visa|mastercard|american express)\b/i;

/** A slogan, or a sentence from a menu. */
export const isProse = (text: string) =>
  PROMISE.test(text) || (text.match(/(^| )[a-z]{3,}/g)?.length ?? 0) >= 3;

/** Engines part a word at a narrow letter: "Seaf ood". */
const SPLIT_WORD =
  /\b([A-Z][a-z]*) (?!(?:an?|and|at|by|da|del?|di|du|e|el|for|in|l[ae]|n|o[fn]|the|to|y)\b)(?=[a-z]{1,5}\b)/g;

export function nameIn(text: string): string | null {
  const name = repairWords(text)
    .replace(INTRODUCTION, '')
    .replace(PHONE, '')
    .replace(/^([^\wÀ-ÿ]|0 )+|[^\wÀ-ÿ.')]+$/g, '')
    .replace(/' s\b/i, (possessive) => possessive.replace(' ', ''))
    .replace(SPLIT_WORD, (whole, start: string) => (isProse(text) ? whole : start));
  const bare = name.replace(STORE_NUMBER, '');
  const letters = squash(bare);
  const isName =
    letters.length >= (/^[A-Z&]+$/.test(bare) ? 2 : 3) &&
    !BOILERPLATE.test(letters) &&
    ![LABELLED, ADDRESSEE].some((pattern) => pattern.test(bare)) &&
    !isAddress(/,.* \d{5}$|\b[A-Z]{2} \d{5}$/.test(name) ? name : bare) &&
    !hasAmount(bare);
  return isName ? bare : null;
}
