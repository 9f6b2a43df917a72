import { dateOf, formatDay, makeDay, monthOf, yearOf, type Day } from '@bookkeeping/core/model';
import type { SyncClock } from '@bookkeeping/core/sync';

export const nowInstant = () => new Date().toISOString();

export const localDayOf = (date: Date): Day =>
  makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

export const localTimeOn = (day: Day, hour: number) =>
  new Date(yearOf(day), monthOf(day) - 1, dateOf(day), hour);

/** The day on which an instant fell here, as screens show it. */
export const formatLocalDay = (instant: string) => formatDay(localDayOf(new Date(instant)));

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const systemClock: SyncClock = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
