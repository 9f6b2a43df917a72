import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { Work } from '@bookkeeping/core/imports';

/** How long work may hold the thread before the screen gets its turn. */
const TURN_MS = 80;

/** Takes the share that is done. Work awaits it between its steps. */
type Pace = (share: number) => Promise<void>;

/** `track` runs a task, and `share` says how far it is once it has proved to be long. */
export function useProgress() {
  const [share, setShare] = useState<number>();

  const track = useCallback(async <Result>(task: (pace: Pace) => Promise<Result>) => {
    let turnStart = performance.now();
    async function pace(done: number) {
      // A hidden tab has nothing to draw, and its timers wait a second each.
      if (performance.now() - turnStart < TURN_MS || AppState.currentState === 'background') return;
      setShare(done);
      await new Promise((resume) => setTimeout(resume));
      turnStart = performance.now();
    }
    try {
      return await task(pace);
    } finally {
      setShare(undefined);
    }
  }, []);

  return { share, track };
}

/** Does work at a pace. It gives up, with no result, once it is no longer wanted. */
export async function doWork<Result>(work: Work<Result>, pace: Pace, isWanted = () => true) {
  while (isWanted()) {
    const step = work.next();
    if (step.done) return step.value;
    await pace(step.value);
  }
  return undefined;
}
