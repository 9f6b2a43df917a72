import { makeDay, type Day } from '@bookkeeping/core/model';

export const nowInstant = () => new Date().toISOString();

export const localDayOf = (date: Date): Day =>
  makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
