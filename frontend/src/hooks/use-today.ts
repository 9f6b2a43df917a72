import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDayOf } from '@/services/clock';
import type { Day } from '@bookkeeping/core/model';

const CHECK_EVERY_MS = 60_000;

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The day on this device's calendar. It moves on at midnight, also in an app left open. */
export const useToday = (): Day => useSyncExternalStore(watchClock, () => localDayOf(new Date()));
