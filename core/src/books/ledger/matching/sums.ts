// One deposit for several invoices, and one invoice or order that the bank shows in several lines.
import type { Claim, Line, Side } from '../types';
import { citesInvoice, isShortByFee, POSTING_DAYS } from './clues';
import type { Matcher } from './matcher';
import { namesAgree, namesAllow, stemOf } from './names';
import { inOrOut, nearestFits, type Evidence } from './pair-up';

/** Among more parts than this, some would add up to the whole by chance. */
export const MAX_PARTS = 8;

/** Finds the smallest set of two or more parts whose total is accepted. Earlier parts come first. */
export function partsAddingUp<Part extends Side>(
  parts: readonly Part[],
  accepts: (cents: number) => boolean,
) {
  let sets = parts.map((part, index) => ({ parts: [part], cents: part.cents, last: index }));
  while (sets.length > 0) {
    sets = sets.flatMap((set) =>
      parts.slice(set.last + 1).map((part, offset) => ({
        parts: [...set.parts, part],
        cents: set.cents + part.cents,
        last: set.last + 1 + offset,
      })),
    );
    const found = sets.find(({ cents }) => accepts(cents));
    if (found) return found.parts;
  }
  return undefined;
}

const isPartOf = (whole: Side, part: Side) =>
  part.cents / whole.cents > 0 && part.cents / whole.cents < 1;

/** An invoice is paid after it is issued. Anything else is looked for only nearby. */
const isTimely = ({ invoice, day, cents }: Claim, line: Line) =>
  invoice
    ? line.date >= invoice.issue_date
    : Math.abs(line.day - day) <= POSTING_DAYS * (cents > 0 ? 4 : 2);

const ofOneParty = (claim: Claim, line: Line) =>
  claim.entry.payment_method !== 'cash' && isTimely(claim, line) && namesAgree(claim, line);

const CLAIMS_IN_A_LINE: Record<'named' | 'nameless', Evidence<Line, Claim>> = {
  named: {
    key: stemOf,
    days: [-45, 90],
    fits: (line, claim) => isPartOf(line, claim) && ofOneParty(claim, line),
  },
  // Checks are taken to the bank together, and a processor pays out several sales at once.
  nameless: {
    key: inOrOut,
    days: [-14, 14],
    fits: (line, claim) =>
      isPartOf(line, claim) &&
      isTimely(claim, line) &&
      ((claim.invoice && citesInvoice(line, claim.invoice)) ||
        (line.account.kind === 'bank' && namesAllow(claim, line))),
  },
};

const LINES_IN_A_CLAIM: Evidence<Claim, Line> = {
  key: stemOf,
  days: [-120, 45],
  fits: (claim, line) => isPartOf(claim, line) && ofOneParty(claim, line),
};

export function matchSums(
  matcher: Matcher<Claim, Line>,
  claims: readonly Claim[],
  lines: readonly Line[],
  evidence: keyof typeof CLAIMS_IN_A_LINE,
): void {
  const free = <S extends Side>(sides: readonly S[]) => sides.filter(matcher.isFree);
  const openTo = <S extends Side>(whole: Side, parts: readonly S[]) =>
    free(parts).filter((part) => matcher.allows(whole, part));

  for (const [line, near] of nearestFits(
    claims.length > 1 ? free(lines) : [],
    free(claims),
    CLAIMS_IN_A_LINE[evidence],
    MAX_PARTS,
  )) {
    const parts = openTo(line, near);
    const found =
      partsAddingUp(parts, (cents) => cents === line.cents) ??
      partsAddingUp(parts, (cents) => isShortByFee(line, cents));
    for (const claim of found ?? []) matcher.join(claim, line, 'sum');
  }
  if (evidence === 'nameless') return;

  for (const [claim, near] of nearestFits(free(claims), free(lines), LINES_IN_A_CLAIM, MAX_PARTS)) {
    const found = partsAddingUp(openTo(claim, near), (cents) => cents === claim.cents);
    for (const line of found ?? []) matcher.join(claim, line, 'sum');
  }
}
