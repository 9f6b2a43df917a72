// Finds who was paid, or who paid, in the text that a bank prints.

/** What banks and card readers put in front of the name. */
const LEAD = new RegExp(
  `^(${[
    /(recurring )?(purchase|payment|transfer)( return| intl)? authorized on [\d/]+/,
    /(check ?card|chkcard|mobile purchase|purchase|pmnt sent) \d{4}\b/,
    /(pos|dbt|debit|visa|recurring|ach|check ?card|external|electronic|preauthorized|point of sale)([ -]+(debit|credit|card|check|crd|dda|pur|purchase|withdrawal|deposit|payment|transaction|return|refund|pos|ach))+\b( [\d*x#/]{4,})*/,
    /(pos|ach|check ?card|direct (debit|deposit)|(online )?bill pay(ment)?( to)?)\b/,
    /(zelle|quickpay with zelle|wire|online|mobile)?( ?(payment|transfer|deposit|withdrawal))? ?\b(to|from)\b/,
    /(sq|tst|sp|pp|py|pos|in|wpy|fs|paddle\.net|paypal|cke|clv|bt|aplpay|gglpay) ?\*/,
    /(aplpay|sp|paypal +inst xfer|refund( from)?|purchase)\b|orig co name:/,
    /deposit\b(?! +(id|ref|made|no|at)\b)/,
    /\d\d?\/\d\d?(\/\d+)?\b/,
  ]
    .map(({ source }) => source)
    .join('|')})[\\s:-]*`,
  'i',
);

/** Where the name has ended, and the references begin. */
const TAIL =
  /\s{2,}|\s(des:|indn:|orig id|co entry|desc date|(ppd|ccd|web|tel|co) id|conf(irmation)? ?#|ref\b|transaction ?#|on \d|ending in|for ["“]|- ).*/is;

const STATE =
  /\s(A[KLRZ]|C[AT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])( USA?)?$/;
const CITY =
  /\s((SAN|LOS|LAS|NEW|SANTA|ST|SAINT|FORT|EL|PALO|MOUNTAIN|SALT LAKE|\w+(?= CITY$)) )?\S+$/;
const LAST_WORDS =
  /([\s,]+(inc|llc|ltd|corp|ach|pay|payment|pmt|ppd|ccd|refund|return|credit|recurring|store|x+)\.?)+$|[\s,.#:/-]+$/i;
const CHECK = /^(?:check|chk)\W*(?:no\W*)?(\d+)/i;
const KEPT_IN_CAPITALS = /^([^aeiouy]+|.{1,2}|irs|usps|ups|aws|atm|usa|at&t)$/i;

function withoutLead(text: string): string {
  const rest = text.replace(LEAD, '');
  return rest !== text && /[a-z]{2}/i.test(rest) ? withoutLead(rest) : text;
}

/** A store's number or an order's code ends the name. */
function untilFirstCode(text: string): string {
  const words = text.split(' ');
  const code = words.findIndex((word, at) => at > 0 && /#|\d.*\d|\d[a-z]|[a-z]\d/i.test(word));
  return code === -1 ? text : words.slice(0, code).join(' ');
}

function inTitleCase(name: string): string {
  if (/[a-z]/.test(name)) return name;
  return name.replace(/[^\s/-]+/g, (word) =>
    KEPT_IN_CAPITALS.test(word) && !/^(of|to|co|on|in|at|my)$/i.test(word)
      ? word
      : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** "CHECKCARD 0304 TST* FERN & LADLE PELLAM OR" is "Fern & Ladle". */
export function vendorName(description: string): string {
  const check = CHECK.exec(description);
  if (check) return `Check ${check[1]}`;

  const text = withoutLead(description)
    .split(TAIL, 1)
    .join('')
    .replace(/\bwww\.|\.(com|net|org|io|co|us)\b\S*?(?=[\s*]|$)/gi, '')
    .replace(/\s*\*+\s*/g, ' ')
    .trim();
  const uncoded = untilFirstCode(text);
  const name = STATE.test(uncoded) ? uncoded.replace(STATE, '').replace(CITY, '') : uncoded;
  return inTitleCase(name.replace(LAST_WORDS, '') || description);
}
