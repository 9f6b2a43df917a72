import { FileError } from '@bookkeeping/core/files/tables';
import { openLog } from '@bookkeeping/core/files/trips';
import { calendarOf, DEFAULT_TIME_ZONE } from '@bookkeeping/core/model';

import type { Reader } from './reader';

export const read: Reader = async (bytes, warn) => {
  const today = calendarOf(DEFAULT_TIME_ZONE)(Date.now());
  const { drives, skipped, ...reading } = (await openLog(bytes)).read({}, DEFAULT_TIME_ZONE, today);
  const questions = reading.questions.map(({ text, example }) => `${text} ${example}`);

  for (const question of questions) warn(question);
  for (const { line, reason } of skipped) warn(`Skipped line ${line}. ${reason}.`);
  if (drives.length === 0) {
    throw new FileError(
      `No trip of this file can be imported. ${skipped[0]?.reason ?? 'It lists none'}.`,
    );
  }

  return {
    trips: drives.map(({ date, miles, purpose, from_label, to_label, business }) => ({
      date,
      miles,
      purpose,
      from_label,
      to_label,
      business,
    })),
    questions,
  };
};
