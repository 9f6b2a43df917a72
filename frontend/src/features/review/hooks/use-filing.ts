import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { fileAnswers, type Answer } from '@bookkeeping/core/books/review';
import { combineChanges, countOf, sumOf, type Changes } from '@bookkeeping/core/model';

import { describeFiling } from '../words';

/** Gives a function that files rows as answered, with any changes that go with that, and says what it did. */
export function useFiling() {
  const books = useBooks('clients');
  const save = useSave();

  return (answers: readonly Answer[], also: Changes = {}) => {
    const changes = combineChanges(fileAnswers(books, answers), also);
    const rows = countOf(
      sumOf(answers, (answer) => answer.rows.length),
      'row',
    );
    const [filing, ...others] = new Set(answers.map((answer) => describeFiling(answer.filing)));
    const where = others.length === 0 ? ` as ${filing}` : '';
    const added = changes.clients ? `, and added ${countOf(changes.clients.length, 'client')}` : '';
    return save(changes, `Filed ${rows}${where}${added}`);
  };
}
