// OFX and QFX, in both their spellings: SGML, whose value tags are never closed, and XML.
import { decodeHTMLStrict } from 'entities';

import { checkRowCount, dayReader, FileError, readAmount } from '../tables';
import { statementOf, unreadable, type ReadRow } from './outcome';
import type { Mapping, StatementFile } from './types';
import { describedBy } from './wording';
import { clipped, countLineEnds } from '../tables/rows';

type Fields = Partial<Record<string, string>>;

interface Transaction {
  line: number;
  on_card: boolean;
  fields: Fields;
}

const TAG = /<(\/?[A-Z][\w.]*)>\s*(?:<!\[CDATA\[([^\]]{0,500})\]\]>|([^<]*))/gi;
const ALWAYS_OUT = /^(DEBIT|CHECK|FEE|SRVCHG|DIRECTDEBIT)$/i;

export const isOfx = (text: string) => /<OFX[\s>]/i.test(text.slice(0, 2000));

function scan(text: string): { file: Fields; transactions: Transaction[] } {
  const file: Fields = {};
  const transactions: Transaction[] = [];
  let fields = file;
  let on_card = false;
  let line = 1;
  let cursor = 0;

  for (const { 1: name = '', 2: literal, 3: value = '', index } of text.matchAll(TAG)) {
    const tag = name.toUpperCase();
    if (tag === 'STMTTRN') {
      line += countLineEnds(text, cursor, index);
      cursor = index;
      transactions.push({ line, on_card, fields: (fields = {}) });
      checkRowCount(transactions.length);
    } else if (tag === '/STMTTRN' || tag === '/BANKTRANLIST') fields = file;
    else if (tag === 'CCSTMTRS' || tag === 'STMTRS') on_card = tag === 'CCSTMTRS';
    else
      fields[tag] ??= (literal ?? decodeHTMLStrict(clipped(value)))
        .replace(/[\0-\x1f]/g, ' ')
        .trim();
  }
  return { file, transactions };
}

function accountName({ ORG, ACCTTYPE = 'card', ACCTID }: Fields): string | null {
  const name = [ORG, ACCTTYPE.toLowerCase(), ACCTID?.slice(-4)].filter(Boolean).join(' ');
  return ACCTID ? name.charAt(0).toUpperCase() + name.slice(1, 100) : null;
}

export function openOfx(text: string, timeZone: string): StatementFile {
  const { file, transactions } = scan(text);
  if (file['/OFX'] === undefined && file['/BANKTRANLIST'] === undefined) {
    throw new FileError('This file stops before its end. Download it again.');
  }
  if (file.CURDEF && file.CURDEF.toUpperCase() !== 'USD') {
    throw new FileError(`This statement is in ${file.CURDEF}. The books are kept in US dollars.`);
  }

  const readDay = dayReader({ name: '', values: [], order: 'month_first', timeZone });
  const amountOf = ({ TRNAMT = '' }: Fields) => readAmount(TRNAMT) ?? readAmount(TRNAMT, ',');
  // The format signs every amount, but a few banks leave that to the type.
  const unsigned = transactions.every(({ fields }) => !fields.TRNAMT?.startsWith('-'));
  const allCards = transactions.every(({ on_card }) => on_card);

  function readRow({ line, on_card, fields }: Transaction, mapping: Mapping): ReadRow {
    const { DTPOSTED = '', DTUSER = DTPOSTED, TRNAMT, TRNTYPE = '', NAME, MEMO = '' } = fields;
    // Banks pad a day with any time and zone, so the day written is the day meant.
    const date = readDay(DTUSER.slice(0, 8)) ?? readDay(DTPOSTED.slice(0, 8));
    const cents = amountOf(fields);
    if (!date) return unreadable(line, 'date', DTPOSTED);
    if (cents === null) return unreadable(line, 'amount', TRNAMT ?? '');

    const reversed = (unsigned && ALWAYS_OUT.test(TRNTYPE)) !== mapping.flip_signs;
    return {
      line,
      date,
      amount_cents: reversed ? -cents : cents,
      fee_cents: 0,
      refunded_cents: 0,
      ...describedBy(NAME || MEMO || TRNTYPE, MEMO),
      type: TRNTYPE,
      label: '',
      on_card: mapping.source === 'card' || (on_card && !allCards),
      transfer: false,
    };
  }

  return {
    columns: [],
    layout: 'ofx',
    account: accountName(file),
    mapping: {
      source: allCards ? 'card' : 'bank',
      columns: {},
      date_order: 'month_first',
      flip_signs: false,
    },
    doubts: {},
    read: (mapping) => statementOf(transactions, (row) => readRow(row, mapping), mapping.source),
  };
}
