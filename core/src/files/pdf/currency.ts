import { FileError, FOREIGN_CODES } from '../tables';
import { holdsMoney } from './header';
import type { Contents } from './sections';

const FOREIGN = new RegExp(
  `[£€₹¥]|\\b(?:S|HK|NZ|AU?|CA?)\\$|\\b(?:${FOREIGN_CODES.toUpperCase()}|MYR|Rs)\\b|(?<=\\()RM(?=\\))`,
);
const STATED = /\b(?:Currency:|CURRENCY:|[Aa]mounts (?:are )?in) (?!USD)([A-Z]{3})\b/;
const FOREIGN_BANK = /\b(sort code|IFSC|BSB|chequing)\b/i;
const DOLLARS = /(?<![A-Z])\$|\bUS\$|\bUSD\b/;

/** A purchase abroad names its currency too, so only the figures and their labels count. */
export function checkCurrency({ sections, balances, labels }: Contents): void {
  const rows = sections.flatMap((section) => section.rows);
  const figures = [
    ...rows.map(({ money }) => money.amount.text),
    ...sections
      .flatMap(({ rows: [first] }) => first?.columns.filter(holdsMoney) ?? [])
      .map(({ name }) => name.toUpperCase()),
    ...balances.map(({ line }) => line.text),
  ].join('\n');
  const all = `${figures}\n${labels.map(({ text }) => text).join('\n')}`;
  const currency = STATED.exec(all)?.[1] ?? FOREIGN.exec(DOLLARS.test(all) ? figures : all)?.[0];
  const isAbroad = FOREIGN_BANK.test(all) || (/\bcheques?\b/i.test(all) && !DOLLARS.test(all));
  if (currency || (isAbroad && !/\bUSD\b|\bU\.?S\.? dollar|\bFDIC\b/i.test(all))) {
    const what = currency ? `is in ${currency}` : 'is from a bank outside the US';
    throw new FileError(`This statement ${what}. The books are kept in US dollars.`);
  }
}
