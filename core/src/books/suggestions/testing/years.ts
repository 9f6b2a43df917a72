// Whole years in mixed accounts, as their banks' files, with the truth of each row.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');

const usDate = (day) => `${day.slice(5, 7)}/${day.slice(8)}/${day.slice(0, 4)}`;
const dollars = (cents) => (cents / 100).toFixed(2);

/** Each bank's columns, and its wording for each way that money moves. */
const BANKS = {
  'Bank of America': {
    kind: 'bank',
    columns: ({ date, text, cents }) => ({
      Date: usDate(date),
      Description: text,
      Amount: dollars(cents),
    }),
    ach: '{who} DES:{note} ID:{n}{n} INDN:ORLA SAMPLETON CO ID:{n}{n} PPD',
    card: 'CHECKCARD {mmdd} {who} 2469216{n}{n}{n}',
    zelle: 'Zelle payment {to} {who} Conf# {code}',
    deposit: 'BKOFAMERICA MOBILE {mm/dd} 37{n}{n} DEPOSIT *MOBILE TX',
    atm: 'BKOFAMERICA ATM {mm/dd} #00000{n} WITHDRWL EAST RIVERSIDE AUSTIN TX',
  },
  'Wells Fargo': {
    kind: 'bank',
    columns: ({ date, text, cents }) => ({
      DATE: usDate(date),
      DESCRIPTION: text.toUpperCase(),
      AMOUNT: dollars(cents),
      'CHECK #': '',
      STATUS: 'Posted',
    }),
    ach: '{who} {note} 26{mmdd} {code} ORLA SAMPLETON',
    card: 'PURCHASE AUTHORIZED ON {mm/dd} {who} S386{n}{n}{n} CARD 4417',
    return: 'PURCHASE RETURN AUTHORIZED ON {mm/dd} {who} S616{n}{n}{n} CARD 4417',
    zelle: 'ZELLE {to} {who} ON {mm/dd} REF # {code}',
    deposit: 'MOBILE DEPOSIT : REF NUMBER :{n}{n}{n}',
    check: 'CHECK # {n}',
    atm: 'ATM WITHDRAWAL AUTHORIZED ON {mm/dd} 2161 STRINGTOWN RD GROVE CITY OH 000{n} CARD 4417',
  },
  'U.S. Bank': {
    kind: 'bank',
    columns: ({ date, text, cents }) => ({
      Date: date,
      Transaction: cents > 0 ? 'CREDIT' : 'DEBIT',
      Name: text,
      Memo: 'Download from usbank.com.',
      Amount: dollars(cents),
    }),
    ach: 'ELECTRONIC {deposit} {who}',
    card: 'DEBIT PURCHASE -VISA {who}',
    zelle: 'ZELLE INSTANT PMT {to} {who} USB{code}',
    deposit: 'MOBILE CHECK DEPOSIT',
    check: 'CHECK',
  },
  'Credit union': {
    kind: 'bank',
    columns: ({ date, text, cents }) => ({
      'Posting Date': usDate(date),
      Description: text,
      Debit: cents < 0 ? dollars(-cents) : '',
      Credit: cents > 0 ? dollars(cents) : '',
    }),
    ach: '{deposit} ACH {who} TYPE: {note} ID: {n}{n}12 CO: {who}',
    card: 'Withdrawal Debit Card {who} Date {mm/dd}/26 {n}{n}{n} Card 8841',
    return: 'Withdrawal Adjustment Debit Card Credit Voucher {who} Date {mm/dd}/26 Card 8841',
    zelle: '{deposit} Zelle {to} {who}',
    deposit: 'Deposit by Check',
    check: 'Draft {n}',
  },
  'Capital One 360': {
    kind: 'bank',
    columns: ({ date, text, cents }) => ({
      'Account Number': '7730',
      'Transaction Description': text,
      'Transaction Date': usDate(date),
      'Transaction Type': cents > 0 ? 'Credit' : 'Debit',
      'Transaction Amount': dollars(Math.abs(cents)),
    }),
    ach: '{deposit} from {who} {note}',
    card: 'Debit Card Purchase - {who}',
    instant: 'Debit Card Money Received - {who}',
    zelle: 'Zelle money {received} {to} {who}',
    deposit: 'Check Deposit (Mobile)',
  },
  'American Express': {
    kind: 'card',
    columns: ({ date, text, cents, note }) => ({
      Date: usDate(date),
      Description: text,
      Amount: dollars(-cents),
      Category: note,
    }),
  },
  'Capital One card': {
    kind: 'card',
    columns: ({ date, text, cents, note }) => ({
      'Transaction Date': date,
      'Posted Date': date,
      'Card No.': '5512',
      Description: text,
      Category: note,
      Debit: dollars(-cents),
      Credit: '',
    }),
  },
  'Discover card': {
    kind: 'card',
    columns: ({ date, text, cents, note }) => ({
      'Trans. Date': usDate(date),
      'Post Date': usDate(date),
      Description: text,
      Amount: dollars(-cents),
      Category: note,
    }),
  },
};

/** The business's share of a row. Car costs have none, since the miles are deducted. */
const SHARES = { income: 1, business: 1, half: 0.5 };

function randomFrom(seed) {
  let state = seed;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const pick = (list) => list[Math.floor(random() * list.length)];
  const drawn = (length, signs) => Array.from({ length }, () => pick(signs)).join('');
  return { random, pick, drawn };
}

function rowsOf(recipe, bank, { random, pick, drawn }) {
  const [how, who, times, amounts, truth, note = ''] = recipe.split('|').map((cell) => cell.trim());
  const [low, high = low] = amounts.split('-').map(Number);
  const sign = amounts.startsWith('+') ? 1 : -1;
  const phase = random();

  return Array.from({ length: Number(times) }, (_, at) => {
    const day = Math.floor(((at + phase) * 365) / Number(times));
    const date = new Date(Date.UTC(2026, 0, 1 + day)).toISOString().slice(0, 10);
    const blanks = {
      n: () => drawn(4, '123456789'),
      code: () => drawn(9, 'ABCDEFGHJKLMNPQRSTUVWXYZ0123456789'),
      to: () => (sign > 0 ? 'from' : 'to'),
      received: () => (sign > 0 ? 'received' : 'sent'),
      deposit: () => (sign > 0 ? 'DEPOSIT' : 'WITHDRAWAL'),
      mmdd: () => date.slice(5).replace('-', ''),
      'mm/dd': () => date.slice(5).replace('-', '/'),
      person: () =>
        `${pick(['ALDER', 'BRAM', 'CORR', 'DUN', 'FENN', 'HAL', 'MARR', 'PELL'])}${pick(['WICK', 'MORE', 'GATE', 'SHAW', 'BY'])} ${pick(['IDA', 'NILS', 'TOVA', 'PIM'])}`,
    };
    const text = (bank[how] ?? '{who}')
      .replaceAll('{who}', who)
      .replace('{note}', note)
      .replace(/\{(.+?)\}/g, (_, blank) => blanks[blank]());
    // Small amounts are the commoner.
    const cents = sign * Math.round(100 * low * (high / low) ** random());
    return { date, text, cents, note, share: SHARES[truth] ?? 0, isIncome: truth === 'income' };
  });
}

/** A year made from the recipes in a fixture, the same on every run. */
export function generatedYear(trade, seed = 2026) {
  const chance = randomFrom(seed);
  const accounts = fixture(`${trade}.txt`)
    .split('\n@ ')
    .slice(1)
    .map((section) => {
      const [name, ...recipes] = section.trim().split('\n');
      const bank = BANKS[name];
      const rows = recipes
        .flatMap((recipe) => rowsOf(recipe, bank, chance))
        .sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
      return {
        name,
        kind: bank.kind,
        use: 'mixed',
        text: Papa.unparse(rows.map(bank.columns)),
        rows,
      };
    });
  return { accounts, truth: accounts.flatMap(({ rows }) => rows) };
}

export function designersYear() {
  const file = (name, kind) => ({
    name,
    kind,
    use: 'mixed',
    text: fixture(`designer/${name}.csv`),
  });
  const { data } = Papa.parse(fixture('designer/truth.csv'), {
    header: true,
    skipEmptyLines: true,
  });
  return {
    accounts: [file('checking', 'bank'), file('card', 'card')],
    truth: data.map(({ date, description, amount, truth }) => ({
      date,
      text: description,
      cents: Math.round(amount * 100),
      share: /^(biz|income)/.test(truth) ? 1 : truth.startsWith('mixed50') ? 0.5 : 0,
      isIncome: truth.startsWith('income'),
    })),
  };
}
