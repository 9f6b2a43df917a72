import { readFileSync } from 'node:fs';

import { openStatement } from '../statement';

export const bytesOf = (text) => new TextEncoder().encode(text.replace(/^\n|^ +/gm, ''));

export const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** Reads a file's text or bytes by the mapping that it suggests. */
export function read(content, timeZone = 'America/New_York') {
  const file = openStatement(typeof content === 'string' ? bytesOf(content) : content, timeZone);
  return { ...file, ...file.read(file.mapping) };
}

/** "2026-03-02 -1999 INKLOOM", with any fee and a mark for a transfer. */
export const brief = ({ date, amount_cents, description, fee_cents, transfer }) =>
  [date, amount_cents, description, fee_cents && `fee ${fee_cents}`, transfer && '(transfer)']
    .filter(Boolean)
    .join(' ');
