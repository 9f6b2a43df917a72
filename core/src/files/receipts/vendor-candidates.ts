// The texts on a receipt that may be its vendor's name.
import { hasAmount } from './figures';
import type { Line } from './lines';
import { ADDRESSEE, COMPANY, introduces, isStreet, nameIn, TRADE } from './vendor-lines';
import { squash } from './words';

export const LEGIBLE = 0.75;
const HEADER_LINES = 12;
/** Plain type is at most this share of a logo's size. */
const PLAIN_TYPE = 0.85;

export interface Candidate {
  name: string;
  confidence: number;
  /** Its first line's. */
  index: number;
  /** As a multiple of the receipt's usual type. */
  size: number;
}

/** Where the vendor's street stands, or -1. */
export const addressIndex = (lines: readonly Line[]) =>
  lines
    .slice(0, HEADER_LINES)
    .findIndex(({ text, cells }) => !hasAmount(text) && cells.some((cell) => isStreet(cell.text)));

/** The header's names, and those that the rest of the receipt introduces or signs with. */
function namesIn(lines: readonly Line[]): Candidate[] {
  const usualHeight =
    lines.map(({ height }) => height).sort((a, b) => a - b)[lines.length >> 1] ?? 1;
  const addressAt = addressIndex(lines);
  const address = lines[addressAt];
  const pricesAt = lines.findIndex(
    ({ text }, at) => at > Math.max(1, addressAt) && hasAmount(text),
  );
  const headerEnd = pricesAt < 0 ? HEADER_LINES : Math.min(HEADER_LINES, pricesAt);

  return lines.flatMap((line, index) => {
    const { confidence, cells, height } = line;
    // In a photo, print that lies off to the side belongs to something else.
    const isAside = address && (line.right < address.left || line.left > address.right);
    if (confidence < LEGIBLE || (isAside && confidence < 1)) return [];

    const addressee = lines[index - 1]?.cells.find(({ text }) => ADDRESSEE.test(text));
    const inHeader = index < headerEnd && !hasAmount(line.text);
    return cells.flatMap(({ text, left }, column) => {
      const isBuyer =
        (addressee && Math.abs(addressee.left - left) < height) ||
        /(:|\bto|number)$/i.test(cells[column - 1]?.text ?? '');
      const name = !isBuyer && (inHeader || introduces(text) || COMPANY.test(text)) && nameIn(text);
      return name ? [{ name, confidence, index, size: height / usualHeight }] : [];
    });
  });
}

const wordCount = ({ name }: Candidate) => name.split(' ').length;

/** A name runs on to a line that begins with "&", names the trade, or is more of the same logo. */
function runsOn(start: Candidate, rest: Candidate, restText: string): boolean {
  if (restText.startsWith('&')) return true;
  if (start.size < rest.size * PLAIN_TYPE && !TRADE.test(start.name)) return false;
  if (squash(rest.name).includes(squash(start.name).slice(0, 4))) return false;
  if ([start, rest].every((one) => wordCount(one) === 1 && one.size * PLAIN_TYPE > 1)) return true;
  const hasOneTrade = TRADE.test(start.name) ? wordCount(start) === 1 : TRADE.test(rest.name);
  return hasOneTrade && wordCount(start) <= 2 && wordCount(rest) <= 2;
}

/** A logo is read badly, and the name often follows it in plain type. */
function spellsOut(plain: Candidate, logo: Candidate): boolean {
  const [letters, spelled] = [squash(logo.name), squash(plain.name)];
  const pairs = [...letters.slice(1)].map((_, index) => letters.slice(index, index + 2));
  const shared = pairs.filter((pair) => spelled.includes(pair));
  const extra = spelled.length - letters.length;
  const isAlike =
    plain.size < logo.size * PLAIN_TYPE
      ? shared.length > pairs.length / 2
      : spelled.includes(letters);
  return isAlike && spelled !== letters && extra >= -1 && extra <= 15;
}

export function candidatesIn(lines: readonly Line[]): Candidate[] {
  const whole: Candidate[] = [];
  namesIn(lines).forEach((one, at, all) => {
    const start = all[at - 1]?.index === one.index - 1 && whole[whole.length - 1];
    const text = lines[one.index]?.text ?? '';
    if (!start || !runsOn(start, one, text)) whole.push({ ...one });
    else start.name += `${text.startsWith('&') ? ' &' : ''} ${one.name}`;
  });
  return whole.map((one, at) => {
    const { name, confidence } = whole.slice(at + 1).find((plain) => spellsOut(plain, one)) ?? one;
    return { ...one, name, confidence };
  });
}
