import {
  addDays,
  dateOf,
  makeDay,
  monthOf,
  QUARTERS,
  weekdayOf,
  yearOf,
  type Day,
  type Quarter,
} from '../model';

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];
const DUE_MONTHS = { 1: 4, 2: 6, 3: 9, 4: 1 };

/** The two District of Columbia holidays that can fall on a due date. */
function isHoliday(day: Day): boolean {
  const [month, date, weekday] = [monthOf(day), dateOf(day), weekdayOf(day)];
  const martinLutherKingDay = month === 1 && weekday === MONDAY && date >= 15 && date <= 21;
  // April 16, observed on the Friday before a Saturday and the Monday after a Sunday.
  const emancipationDay =
    month === 4 &&
    (date === 16 || (date === 15 && weekday === FRIDAY) || (date === 17 && weekday === MONDAY));
  return martinLutherKingDay || emancipationDay;
}

function onBusinessDay(day: Day): Day {
  const closed = [SATURDAY, SUNDAY].includes(weekdayOf(day)) || isHoliday(day);
  return closed ? onBusinessDay(addDays(day, 1)) : day;
}

/** The 15th that the law names, before weekends and holidays move it. */
export const statutoryDate = (year: number, quarter: Quarter) =>
  makeDay(quarter === 4 ? year + 1 : year, DUE_MONTHS[quarter], 15);

export const dueDate = (year: number, quarter: Quarter) =>
  onBusinessDay(statutoryDate(year, quarter));

/** A state's date, from its month and day: "04-30". */
export const stateDueDate = (year: number, quarter: Quarter, monthDay: string) =>
  onBusinessDay(`${yearOf(statutoryDate(year, quarter))}-${monthDay}`);

export const returnDueDate = (year: number) => dueDate(year + 1, 1);

/** A Form 1099-NEC is due to its recipient and to the IRS on the same day. */
export const form1099DueDate = (year: number) => onBusinessDay(makeDay(year + 1, 1, 31));

/** The first quarter whose due date has not passed, or the fourth once all have. */
export const quarterDueNext = (year: number, on: Day): Quarter =>
  QUARTERS.find((quarter) => on <= dueDate(year, quarter)) ?? 4;
