import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { Pace } from '@bookkeeping/core/model';

/** How long work may hold the thread before the screen gets its turn. */
const TURN_MS = 100;

export interface Progress {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export type Track = <Result>(
  label: string,
  task: (pace: Pace) => Promise<Result>,
) => Promise<Result>;

/** `track` runs a task, and `progress` says how far it is once it has proved to be long. */
export function useProgress() {
  const [progress, setProgress] = useState<Progress>();

  const track = useCallback<Track>(async (label, task) => {
    let turnStart = performance.now();
    let shown: Progress | undefined;
    async function pace(share: number) {
      // A hidden tab has nothing to draw, and its timers wait a second each.
      if (performance.now() - turnStart < TURN_MS || AppState.currentState === 'background') return;
      setProgress((shown = { label, share }));
      await new Promise((resume) => setTimeout(resume));
      turnStart = performance.now();
    }
    try {
      return await task(pace);
    } finally {
      if (shown) setProgress((current) => (current === shown ? undefined : current));
    }
  }, []);

  return { progress, track };
}
