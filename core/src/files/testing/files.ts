import { readFileSync } from 'node:fs';

import { readRows } from '../tables/rows';
import { tableOf } from '../tables/table';

export const bytesOf = (text) => new TextEncoder().encode(text.replace(/^\n|^ +/gm, ''));

export const fixture = (name) =>
  readFileSync(new URL(`../statements/fixtures/${name}`, import.meta.url));

/** "2026-03-02 -1999 INKLOOM", with any fee and sales tax, and marks for a transfer and a pending line. */
export const brief = ({
  date,
  amount_cents,
  description,
  fee_cents,
  tax_cents,
  transfer,
  pending,
}) =>
  [
    date,
    amount_cents,
    description,
    fee_cents && `fee ${fee_cents}`,
    tax_cents && `tax ${tax_cents}`,
    transfer && '(transfer)',
    pending && '(pending)',
  ]
    .filter(Boolean)
    .join(' ');

/** Both take rows such as "2026-03-02,INKLOOM,-19.99". */
export const csv = (...rows) => ['Date,Description,Amount', ...rows].join('\n');

export function ofx(...rows) {
  const transactions = rows.map((row) => {
    const [date, name, amount] = row.split(',');
    return `<STMTTRN><DTPOSTED>${date.replaceAll('-', '')}<TRNAMT>${amount}<NAME>${name}</STMTTRN>`;
  });
  return `OFXHEADER:100\n<OFX>${transactions.join('\n')}</OFX>`;
}

export const readTable = (text, names) => tableOf(readRows(text), names);
