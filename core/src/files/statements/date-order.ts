// Whether 03/04 is in March or in April, where no number above 12 tells.
import { daysBetween, formatDay, type Day } from '../../model';
import { dayReader, findDateOrder, sampleOf, type DateOrder } from '../tables';
import type { Answers, FileQuestion } from './reading';
import { US_BANKING } from './wording';

const ENOUGH_DAYS = 5;

interface DateClues {
  /** In the file's order. */
  dates: readonly string[];
  /** The dates of other columns. */
  others?: readonly string[];
  texts: readonly string[];
  /** The order that the known layout has. */
  usual?: DateOrder;
}

const readerOf = (order: DateOrder) => dayReader({ name: '', values: [], order, timeZone: 'UTC' });
const opposite = (order: DateOrder) => (order === 'month_first' ? 'day_first' : 'month_first');

function shapeOf(dates: readonly string[], order: DateOrder) {
  const days = [...new Set(dates.map(readerOf(order)))].filter((day): day is Day => day !== null);
  const sorted = [...days].sort();
  const span = sorted[0] ? daysBetween(sorted[0], sorted[sorted.length - 1] ?? sorted[0]) : 0;
  const isSorted = [sorted.join(), sorted.reverse().join()].includes(days.join());
  return { count: days.length, span, isSorted };
}

/** A statement's rows are in order and close together, and the wrong reading scatters them. */
function fits(order: DateOrder, { dates, texts, usual }: DateClues): boolean {
  const own = shapeOf(dates, order);
  const other = shapeOf(dates, opposite(order));
  const isUs = sampleOf(texts, 300).some((text) => US_BANKING.test(text));
  const isCustom = order === (usual ?? (isUs ? 'month_first' : undefined));
  if (own.isSorted !== other.isSorted)
    return own.isSorted && (isCustom || own.count >= ENOUGH_DAYS);
  if (isCustom) return (usual !== undefined && own.count < 3) || own.span <= other.span;
  return order === 'month_first' && own.count >= ENOUGH_DAYS && own.span < 31;
}

export function settleDateOrder(
  clues: DateClues,
  answers: Answers,
): { order: DateOrder; questions: FileQuestion[] } {
  if (answers.date_order) return { order: answers.date_order, questions: [] };
  const dates = [...new Set([...clues.dates, ...(clues.others ?? [])])];
  const { order, doubt } = findDateOrder(dates);
  const orders = [order, opposite(order)] as const;
  const [likelier, other] = [readerOf(order), readerOf(opposite(order))];
  const example = doubt && dates.find((date) => likelier(date) !== other(date));
  if (!example) return { order, questions: [] };

  const isMixed = dates.some((date) => !likelier(date) && other(date));
  const fitting = isMixed ? undefined : orders.find((one) => fits(one, clues));
  if (fitting) return { order: fitting, questions: [] };

  const question: FileQuestion = {
    about: 'date_order',
    text: isMixed ? `${doubt} Which order is right?` : 'Which day is this?',
    example,
    options: orders.map((date_order) => {
      const day = readerOf(date_order)(example);
      const name = date_order === 'month_first' ? 'Month first' : 'Day first';
      return { label: day && !isMixed ? formatDay(day) : name, answer: { date_order } };
    }),
    presumed: isMixed ? undefined : { date_order: 'month_first' },
  };
  return { order, questions: [question] };
}
