// A long file takes seconds. Its work comes in steps, so that a screen can draw between them.

/** Long work awaits this between its steps, with the share that is done, so that a screen can draw. */
export type Pace = (share: number) => Promise<void>;

/** Each step gives the share that is done, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 500;

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(convert(item)) % ITEMS_PER_STEP === 0) yield results.length / items.length;
  }
  return results;
}

/** Does all of the work at once. */
export function finish<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** Work that is one part of a whole, of which it takes the shares `from` to `to`. */
export function* partOf<Result>(work: Work<Result>, from: number, to: number): Work<Result> {
  let step = work.next();
  for (; !step.done; step = work.next()) yield from + (to - from) * step.value;
  return step.value;
}

/** Does work at a pace. It gives up, with no result, once it is no longer wanted. */
export async function atPace<Result>(work: Work<Result>, pace: Pace, isWanted = () => true) {
  while (isWanted()) {
    const step = work.next();
    if (step.done) return step.value;
    await pace(step.value);
  }
  return undefined;
}
