// A running balance proves a file's amounts, and shows where a row is missing.
import { movedCents } from './outcome';
import type { StatementLine } from './reading';

export interface Run {
  /** 1 if the balance rises with the amounts, and -1 if it falls. */
  sense: number;
  /** The shares of the steps that add up: from 0 to 1. */
  agreement: number;
  /** In the amounts' own sense. */
  opening_cents: number;
  closing_cents: number;
}

/**
 * Follows lines from the oldest. Within a day, banks list rows in any order, or give each the
 * day's last balance, so with `byDay` any of a day's balances may be the one that it ends on.
 */
function follow(lines: readonly StatementLine[], sense: number, byDay: boolean): Run {
  let sum = 0;
  let steps = 0;
  let breaks = 0;
  let balances: number[] = [];
  let openings: number[] | undefined;
  let opening: number | undefined;

  lines.forEach((line, at) => {
    sum += movedCents(line);
    if (line.balance_cents !== null) balances.push(sense * line.balance_cents);
    if (balances.length === 0 || (byDay && lines[at + 1]?.date === line.date)) return;

    const implied = balances.map((balance) => balance - sum);
    const earlier = new Set(openings);
    const agreed = implied.filter((cents) => earlier.has(cents));
    if (openings) steps++;
    if (openings && agreed.length === 0) {
      breaks++;
      opening ??= openings.pop();
    }
    openings = agreed.length > 0 ? agreed : implied;
    balances = [];
  });

  const last = openings?.pop() ?? 0;
  return {
    sense,
    agreement: steps === 0 ? 0 : 1 - breaks / steps,
    opening_cents: (opening ?? last) + 0,
    closing_cents: last + sum,
  };
}

/** How the lines' balances run, or null if there are none or most do not follow from the amounts. */
export function runOf(all: readonly StatementLine[]): Run | null {
  if (!all.some((line) => line.balance_cents !== null)) return null;
  const lines = all.filter((line) => !line.pending);
  const orders = [lines, [...lines].reverse()];
  if ((lines[0]?.date ?? '') > (lines[lines.length - 1]?.date ?? '')) orders.reverse();

  let best: Run | null = null;
  for (const order of orders) {
    for (const sense of [1, -1]) {
      for (const byDay of [false, true]) {
        const run = follow(order, sense, byDay);
        if (run.agreement === 1) return run;
        if (run.agreement >= 0.5 && run.agreement > (best?.agreement ?? 0)) best = run;
      }
    }
  }
  return best;
}
