import { totalsOf, type CountedBooks } from '../books';
import { makeDay, monthOf, yearOf, yearToDate, type Day } from '../model';

/** A year's month that is nearest to today, with the income so far of that month and of the year. */
export function earnedSoFar(books: CountedBooks, year: number, today: Day) {
  const days = yearToDate(year, today);
  const month = year > yearOf(today) ? 1 : monthOf(days.to);
  const incomeFrom = (from: Day) => totalsOf(books, { ...days, from }).income_cents;
  return {
    month,
    income: { month: incomeFrom(makeDay(year, month, 1)), year: incomeFrom(days.from) },
  };
}
