// Finds who was paid, or who paid, in the text that a bank prints.

const KIND_WORD =
  /pos|dbt|debit|credit|visa|recurring|ach|check ?card|chkcard|card|crd|dda( pur(chase)? ap)?|pur|purchase|withdrawal|deposit|payment|pmt|pmnt sent|transaction|(money )?transfer|return|refund|intl|external|electronic|digital|direct|merchant|mobile|online( banking)?|web|(with )?pin|preauthorized|authorized( on)?|point of sale|business to business/
    .source;
const NUMBER = /[\d*x#][\d*x#/-]{3,}/.source;

/** What banks and card readers put in front of the name. */
const LEAD = new RegExp(
  `^(${[
    // One such word can begin a name, as in "Credit Karma".
    new RegExp(`((${KIND_WORD}|${NUMBER})([-:,]*\\s[\\s/-]*|[-:](?=[a-z])|$)){2,}`),
    /(pos|ach|check ?card|(online )?bill pay(ment)?( to)?)\b/,
    /(zelle|quickpay with zelle|wire|online|mobile)?( ?(payment|transfer|deposit|withdrawal))? ?\b(to|from)\b/,
    /(sq|tst|sp|pp|py|pos|in|wpy|fs|dd|dnh|paddle\.net|paypal|cke|clv|bt|aplpay|gglpay) ?\*/,
    /(aplpay|(apple|google) pay|sp|paypal +(des:)?inst xfer( +id| \d{6})?|refund( from)?|purchase)\b/,
    // A wire names the other party in a field of its own.
    /orig co name:|(wire|wt|fedwire|chips|book|real time)\b.*?\b(b\/o:|orig:|org=|from:|bnf[:=])/,
    /deposit\b/,
    /\d\d?\/\d\d?(\/\d+)?\b/,
  ]
    .map(({ source }) => source)
    .join('|')})[\\s:-]*`,
  'i',
);
const BANK_WORDS = new RegExp(`^( (${KIND_WORD}))+ $`, 'i');

/** Whether words, each between spaces, say only how money moved, and name nobody. */
export const namesNobody = (words: string) => BANK_WORDS.test(words);

const REFERENCE = /^(id|ref|conf(irmation)?|made|no|at)[\s:#.]/i;

/** Names that are cut short, or that run on into an order's code, a ride's day or a branch. */
const KNOWN_VENDORS = Object.entries({
  Adobe: /^adobe( ?\*|\.com| inc| systems)/i,
  Airbnb: /^airbnb\b/i,
  Amazon: /^(amazon|amzn)(\.com| mktp| reta| mark)/i,
  'Card payment': /^((\w+ )?payment\W+)?thank( you\b|$)|^crd\b/i,
  'Checking account': /^chk\b/i,
  DoorDash: /^doordash\b/i,
  Dropbox: /^dropbox\b/i,
  Facebook: /^facebk\b/i,
  'Google Ads': /^google\W+ads(?![a-z])/i,
  'Google Workspace': /^google\W+(gsuite|workspace)/i,
  Grubhub: /^grubhub/i,
  Lyft: /^lyft\b/i,
  'Savings account': /^sav\b(?!-)/i,
  Spotify: /^spotify/i,
  Squarespace: /^sqsp\b/i,
  'Uber Eats': /^uber\W*eats/i,
  'Whole Foods': /^wholefds\b/i,
});

/** Where the name has ended, and the references begin. */
const TAIL =
  /\s{2,}|\s(des:|type:|id:|srf#|indn:|orig id|co entry|desc date|(ppd|ccd|web|tel|co) id|conf(irmation)? ?#|ref\b|transaction ?#|on \d|ending in|card \d{4}|for ["“]|- ).*/is;

const STATE =
  /\s(A[KLRZ]|C[AT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])( USA?)?$/;
const CITY =
  /\s((SAN|LOS|LAS|NEW|SANTA|ST|SAINT|FORT|EL|PALO|MOUNTAIN|SALT LAKE|\w+(?= CITY$)) )?\S+$/;
const LAST_WORDS =
  /([\s,]+(inc|llc|ltd|corp|ach|pay|payment|pmt|ppd|ccd|refund|return|credit|recurring|store|x+)\.?)+$|[\s,.#:/-]+$/i;
const JOINED_CODE = /(?<=[a-z]{3})(#|[-_/]?(?=\d{4}))/i;
const CHECK = /^(?:check|chk)\W*(?:no\W*)?(\d+)/i;
const KEPT_IN_CAPITALS = /^([^aeiouy]+|.{1,2}|irs|usps|ups|aws|atm|usa|at&t)$/i;

/** An imported entry's note starts with the bank's text. */
export const bankTextIn = (note: string) => note.replace(/\n.*/s, '');

function withoutLead(text: string): string {
  const rest = text.replace(LEAD, '');
  return rest !== text && /[a-z]{2}/i.test(rest) && !REFERENCE.test(rest)
    ? withoutLead(rest)
    : text;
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
    KEPT_IN_CAPITALS.test(word) && !/^(of|to|co|on|in|at|by|my)$/i.test(word)
      ? word
      : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** "CHECKCARD 0304 TST* FERN & LADLE PELLAM OR" is "Fern & Ladle". */
export function vendorName(description: string): string {
  const check = CHECK.exec(description);
  if (check) return `Check ${check[1]}`;

  const named = withoutLead(description.replace(/ +\*/, ' *'));
  const known = KNOWN_VENDORS.find(([, spelling]) => spelling.test(named));
  if (known) return known[0];

  const text = named
    .split(TAIL, 1)
    .join('')
    .replace(/\bwww\.|\.(com|net|org|io|co|us)\b\S*?(?=[\s*]|$)/gi, '')
    .replace(/\s*\*+\s*/g, ' ')
    .replace(JOINED_CODE, ' #')
    .trim();
  const uncoded = untilFirstCode(text);
  const name = STATE.test(uncoded) ? uncoded.replace(STATE, '').replace(CITY, '') : uncoded;
  return inTitleCase(name.replace(LAST_WORDS, '') || description);
}
