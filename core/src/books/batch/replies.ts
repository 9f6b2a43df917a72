// One answer serves every file of a batch that raises the same question.
import { dequal } from 'dequal/lite';

import type { Answers, FileQuestion, FileReading, MoneyFile } from '../../files/statements';

interface Asking {
  content: MoneyFile;
  /** Its first question is the one that is asked. */
  read: FileReading;
}

export interface Reply {
  to: Asking;
  option: FileQuestion['options'][number];
}

/** One account's files follow one another. Two that list the same days are likely two accounts. */
function mayShareAccount({ statements: [one] }: FileReading, { statements: [other] }: FileReading) {
  if (!one || !other || one.account.last_digits !== other.account.last_digits) return false;
  return one.period.to <= other.period.from || other.period.to <= one.period.from;
}

function settles({ to, option }: Reply, { content, read }: Asking): boolean {
  const [question] = read.questions;
  if (!question || question.about !== to.read.questions[0]?.about) return false;
  if (to.content === content) return true;

  const offered = question.options.find(({ answer }) => dequal(answer, option.answer));
  if (!offered || to.content.layout !== content.layout) return false;
  // A bank and a card can have the same columns, and mean the opposite by a sign.
  if (question.about === 'flip_signs' || question.about === 'kind')
    return offered.label === option.label && mayShareAccount(to.read, read);
  return question.about !== 'accept_gap';
}

/** The reply, among those not yet used, that answers a file's first question. */
export function takeReply(unused: Set<Reply>, file: Asking): Answers | undefined {
  const fitting = [...unused].filter((reply) => settles(reply, file));
  const reply = fitting.find(({ to }) => to.content === file.content) ?? fitting[0];
  if (reply) unused.delete(reply);
  return reply?.option.answer;
}
