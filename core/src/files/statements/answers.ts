import { finish } from '../../model';
import { FileError } from '../tables';
import type { Answers, FileReading, MoneyFile } from './reading';

export const withAnswer = (answers: Answers, answer: Answers): Answers => ({
  ...answers,
  ...answer,
  columns: { ...answers.columns, ...answer.columns },
});

/** Why a reading has no line to import, if it has none and no question is open. Fit to show. */
export function whyEmpty({ statements, skipped, questions }: FileReading): string | null {
  if (statements.length > 0 || questions.length > 0) return null;
  if (skipped.length === 0) return 'This file has no rows of a bank, a card or a processor.';
  const cause = skipped.find((row) => row.unreadable)?.reason ?? 'None of them moves any money';
  return `No row of this file can be imported. ${cause}.`;
}

/**
 * Reads a file with nobody there to ask, so a question that has a presumed answer gets it. Any other
 * question, and a file without a line, is a `FileError`.
 */
export function readUnattended(file: MoneyFile, hints: Answers): FileReading {
  let reading = finish(file.read(hints));
  const presumed = reading.questions.flatMap((question) => question.presumed ?? []);
  if (presumed.length > 0) reading = finish(file.read(presumed.reduce(withAnswer, hints)));
  const [question] = reading.questions;
  const problem = question ? `${question.text} ${question.example}` : whyEmpty(reading);
  if (problem) throw new FileError(problem);
  return reading;
}
