// OFX, QFX and QBO, in both their spellings: SGML, whose value tags are never closed, and XML.
import { decodeHTMLStrict } from 'entities';

import type { Day } from '../../model';
import {
  isForeign,
  checkRowCount,
  clipped,
  dayReader,
  FileError,
  lineCounter,
  roundedAmount,
} from '../tables';
import { readAccounts, type ListedAccount } from './accounts';
import {
  foreign,
  lineOf,
  noMoney,
  undirected,
  unreadable,
  type Calendar,
  type ReadRow,
} from './outcome';
import type { MoneyFile, StatementAccount } from './reading';
import { agreementOf } from './signs';
import { CARD_PAYMENT_RECEIVED, describedBy, directionOfText } from './wording';

type Fields = Partial<Record<string, string>>;

interface Transaction {
  line: number;
  pending: boolean;
  fields: Fields;
}

interface Section {
  isCard: boolean;
  fields: Fields;
  transactions: Transaction[];
}

const TAG = /<(\/?[A-Z][\w.]*)>\s*(?:<!\[CDATA\[([^\]]{0,500})\]\]>|([^<]*))/gi;
/** Tags whose own tags mean something else than they do outside. */
const ASIDES = /^(ORIGCURRENCY|LEDGERBAL|BANKACCTTO|CCACCTTO)$/;

function scan(text: string): { file: Fields; sections: Section[] } {
  const file: Fields = {};
  let section: Section = { isCard: false, fields: file, transactions: [] };
  const sections = [section];
  const lineAt = lineCounter(text);
  let fields = file;
  let aside = '';
  let count = 0;

  for (const { 1: name = '', 2: literal, 3: value = '', index } of text.matchAll(TAG)) {
    const tag = name.toUpperCase();
    if (tag === 'STMTTRN' || tag === 'STMTTRNP') {
      section.transactions.push({
        line: lineAt(index),
        pending: tag !== 'STMTTRN',
        fields: (fields = {}),
      });
      aside = '';
      checkRowCount(++count);
    } else if (tag === '/STMTTRN' || tag === '/STMTTRNP') {
      fields = section.fields;
    } else if (tag === '/BANKTRANLIST' || tag === '/OFX') {
      fields = section.fields;
      section.fields.ENDED = tag;
    } else if (tag === 'STMTRS' || tag === 'CCSTMTRS' || tag === 'INVSTMTRS') {
      sections.push(
        (section = { isCard: tag === 'CCSTMTRS', fields: (fields = {}), transactions: [] }),
      );
      aside = '';
    } else if (ASIDES.test(tag)) aside = `${tag} `;
    else if (tag.startsWith('/')) aside = ASIDES.test(tag.slice(1)) ? '' : aside;
    else {
      const written =
        literal ?? (value.includes('&') ? decodeHTMLStrict(clipped(value)) : clipped(value));
      fields[aside + tag] ||= written.replace(/[\0-\x1f]/g, ' ').trim();
    }
  }
  if (!section.fields.ENDED)
    throw new FileError('This file stops before its end. Download it again.');
  return { file, sections };
}

function accountOf({ ORG }: Fields, { isCard, fields }: Section): StatementAccount {
  const { ACCTTYPE = isCard ? 'card' : 'account', ACCTID } = fields;
  const last_digits = ACCTID?.slice(-4) || null;
  const name = [ORG?.slice(0, 70), ACCTTYPE.toLowerCase().slice(0, 20), last_digits]
    .filter(Boolean)
    .join(' ');
  return {
    name: last_digits && name.charAt(0).toUpperCase() + name.slice(1),
    last_digits,
    kind: isCard || /^credit/i.test(ACCTTYPE) ? 'card' : 'bank',
    processor: null,
  };
}

const sureDirection = (type: string) =>
  /^(DEBIT|CHECK|FEE|SRVCHG|DIRECTDEBIT)$/i.test(type)
    ? -1
    : Number(/^(CREDIT|DEP|DIRECTDEP|DIV)$/i.test(type));

/** Which way a row's money goes, in a statement whose amounts have no signs. */
function directionOf({ TRNTYPE = '', NAME = '', MEMO = '' }: Fields, isCard: boolean): number {
  const text = `${NAME} ${MEMO}`;
  const stated =
    sureDirection(TRNTYPE) || Number(CARD_PAYMENT_RECEIVED.test(text)) || directionOfText(text);
  if (stated) return stated;
  if (/^(PAYMENT|REPEATPMT)$/i.test(TRNTYPE)) return isCard ? 1 : -1;
  if (/^INT$/i.test(TRNTYPE)) return isCard ? -1 : 1;
  return /^(POS|ATM|CASH)$/i.test(TRNTYPE) || /\bto\b/i.test(text)
    ? -1
    : Number(/\bfrom\b/i.test(text));
}

function listed(
  file: Fields,
  section: Section,
  dayOf: (stamp?: string) => Day | undefined,
): ListedAccount<Transaction> {
  const { transactions, fields: own } = section;
  const account = accountOf(file, section);
  // The format signs every amount, but a few banks leave that to the type.
  const unsigned =
    transactions.every(({ fields }) => !fields.TRNAMT?.includes('-')) &&
    transactions.some(
      ({ fields: { TRNTYPE = '' } }) => sureDirection(TRNTYPE) < 0 || /^(POS|ATM)$/i.test(TRNTYPE),
    );
  const corrected = new Set(transactions.map(({ fields }) => fields.CORRECTFITID).filter(Boolean));

  function readRow({ line, pending, fields }: Transaction): ReadRow {
    const {
      DTPOSTED = fields.DTTRAN ?? '',
      TRNAMT = '',
      TRNTYPE = '',
      FITID = '',
      MEMO = '',
    } = fields;
    if (fields.CORRECTFITID ? /^delete$/i.test(fields.CORRECTACTION ?? '') : corrected.has(FITID)) {
      return noMoney(line, 'The bank took this row back');
    }
    const date = dayOf(fields.DTUSER) ?? dayOf(DTPOSTED);
    const cents = roundedAmount(TRNAMT) ?? roundedAmount(TRNAMT, ',');
    const currency = fields.CURSYM || own.CURDEF || '';
    const direction = unsigned ? directionOf(fields, account.kind === 'card') : 1;
    if (!date) return unreadable(line, 'date', DTPOSTED);
    if (cents === null) return unreadable(line, 'amount', TRNAMT);
    if (isForeign(currency)) return foreign(line, currency);
    if (!direction && cents) return undirected(line);

    const { description, memo } = describedBy(fields.NAME || MEMO || TRNTYPE, MEMO);
    return lineOf({
      line,
      date,
      amount_cents: direction * cents,
      description,
      memo,
      type: TRNTYPE,
      bank_id: FITID,
      check_number: fields.CHECKNUM?.replace(/^0+/, ''),
      pending,
    });
  }

  const period = { from: dayOf(own.DTSTART), to: dayOf(own.DTEND) };
  // The balance is of the day of the download, which may be long after the period.
  const isClosing = period.to !== undefined && dayOf(own['LEDGERBAL DTASOF']) === period.to;
  return {
    account,
    period,
    closing_cents: isClosing ? roundedAmount(own['LEDGERBAL BALAMT'] ?? '') : null,
    rows: transactions,
    readRow,
    cluesOf: (lines) => ({
      layout: 1,
      types: agreementOf(lines.map((line) => sureDirection(line.type) * line.amount_cents)),
    }),
  };
}

export function openOfx(text: string, calendar: Calendar): MoneyFile {
  const { file, sections } = scan(text);
  const readDay = dayReader({ name: '', values: [], order: 'month_first', ...calendar });
  // Banks pad a day with any time and zone, so the day written is the day meant.
  const dayOf = (stamp = '') =>
    (/^\d{8}/.test(stamp) ? readDay(stamp.slice(0, 8)) : null) ?? undefined;
  const accounts = sections.map((section) => listed(file, section, dayOf));
  return {
    columns: [],
    layout: 'ofx',
    read: (answers = {}) => readAccounts(accounts, calendar, answers),
  };
}
