import type { Claim, Line, Side } from './types';
import {
  ascending,
  byId,
  daysBetween,
  paysInvoice,
  remembering,
  signedCents,
  type Books,
  type Client,
  type Day,
  type Entry,
  type Invoice,
} from '../../model';

export const NONE: readonly never[] = [];

export const dayNumber = remembering((date: Day) => daysBetween('1970-01-01', date));

export const isLine = (side: Side): side is Line => side.account !== null;

/** Every id that a side goes by. */
export const idsOf = (side: Side) => [side.id, ...side.copies.map(({ id }) => id)];

/** Whether this is the line that a converted entry holds. */
export const holdsLine = (entry: Entry, line: Line) => idsOf(line).includes(entry.line?.id ?? '');

/** An order that is the same on every device. */
export const earliestFirst = (a: Side, b: Side) => a.day - b.day || ascending(a.id, b.id);

/** The side for something that the user recorded, other than an entry. */
export const recordedSide = (id: string, date: Day, cents: number, name: string): Side => ({
  id,
  date,
  day: dayNumber(date),
  cents,
  name,
  text: '',
  account: null,
  converted: false,
  copies: NONE,
});

const claimOf = (entry: Entry, client?: Client, invoice?: Invoice): Claim => ({
  id: entry.id,
  date: entry.date,
  day: dayNumber(entry.date),
  cents: signedCents(entry),
  name: (entry.type === 'income' ? client?.name : null) ?? entry.vendor ?? '',
  text: entry.note ?? '',
  account: null,
  converted: entry.converted,
  copies: NONE,
  entry,
  invoice: paysInvoice(entry) ? invoice : undefined,
});

export function claimMaker(books: Books<'clients' | 'invoices'>): (entry: Entry) => Claim {
  const [clients, invoices] = [byId(books.clients), byId(books.invoices)];
  return (entry) =>
    claimOf(entry, clients.get(entry.client_id ?? ''), invoices.get(entry.invoice_id ?? ''));
}

/** A fee's id is its line's with the last bit flipped, which is far quicker than a hash. */
const feeIdOf = ({ id }: Line) => id.slice(0, -1) + (parseInt(id.slice(-1), 16) ^ 1).toString(16);

/** The line for a fee that `name` kept out of another line's money. */
export const feeOn = (line: Line, cents: number, name: string): Line => ({
  ...line,
  id: feeIdOf(line),
  key: `${line.key} fee`,
  cents,
  fee_cents: 0,
  tax_cents: 0,
  name,
  text: `Fee on ${line.text}`,
  memo: '',
  customer: name,
  tool_business_pct: null,
  reads_as: 'fee',
  copies: NONE,
});
