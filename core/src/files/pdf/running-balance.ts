import { reversed, signed, type Movement } from './signs';
import { sumOf } from '../../model';

const MAX_UNSIGNED_IN_A_STEP = 12;

/** The one way to turn unsigned amounts so that they make a step of the balance, if there is one. */
function fitted(run: readonly Movement[], step: number): readonly Movement[] | null {
  const missing = step - sumOf(run, ({ cents }) => cents);
  if (missing === 0) return run;
  const free = run.filter(
    ({ row: { money }, cents }) => cents && !money.side && !money.amount.hasSign,
  );
  if (free.length > MAX_UNSIGNED_IN_A_STEP) return null;

  // Each bit of a place in this list says whether one of the amounts is turned.
  const changes = free.reduce(
    (sums, { cents }) => sums.concat(sums.map((sum) => sum - 2 * cents)),
    [0],
  );
  const way = changes.indexOf(missing);
  if (way === -1 || way !== changes.lastIndexOf(missing)) return null;
  const turned = free.filter((_movement, at) => way & (1 << at));
  return run.map((movement) => (turned.includes(movement) ? reversed(movement) : movement));
}

function follow(oldestFirst: readonly Movement[], opening: number | null, onCard: boolean) {
  const hasSigns = oldestFirst.some(({ row }) => row.money.amount.hasSign);
  const runs: (readonly Movement[])[] = [];
  let run: Movement[] = [];
  let balance = opening;
  let steps = 0;
  let isWhole = true;

  for (const movement of oldestFirst) {
    run.push(movement);
    if (!movement.row.money.balance) continue;
    const next = signed(movement.row.money.balance, onCard);
    const fit = balance === null ? null : fitted(run, next - balance);
    if (fit) steps++;
    // Nothing comes before the oldest rows, so without an opening balance they must show their own sign.
    else isWhole &&= balance === null && run.every(({ said }) => said || hasSigns);
    runs.push(fit ?? run);
    run = [];
    balance = next;
  }
  isWhole &&= steps > 0 && run.length === 0;
  return { movements: [...runs, run].flat(), steps, isWhole, balance };
}

/** Lets each step of the running balance settle its rows' signs, from whichever end is the oldest. */
export function byRunningBalance(
  movements: readonly Movement[],
  opening: number | null,
  onCard: boolean,
) {
  const down = follow(movements, opening, onCard);
  if (down.isWhole) return down;
  const up = follow([...movements].reverse(), opening, onCard);
  return up.steps > down.steps ? { ...up, movements: up.movements.reverse() } : down;
}
