import { derivedId, live, NO_ROW_YET, type Changes, type Goal } from '../model';

export type GoalPeriod = Goal['period'];

/** A monthly goal without a month holds for every month of its year that has none of its own. */
export function goalFor(goals: readonly Goal[], year: number, month?: number): Goal | undefined {
  const period = month === undefined ? 'year' : 'month';
  const candidates = live(goals).filter((goal) => goal.year === year && goal.period === period);
  return (
    candidates.find((goal) => goal.month === month) ??
    candidates.find((goal) => goal.month === null)
  );
}

/** Sets a goal, or removes it when there is no amount. */
export function setGoal(
  { period, year, opened }: { period: GoalPeriod; year: number; opened: Goal | undefined },
  amount_cents: number | null,
  now: string,
): Changes {
  if (amount_cents === (opened?.amount_cents ?? null)) return {};
  if (amount_cents === null) return { goals: opened ? [{ ...opened, deleted_at: now }] : [] };
  return {
    goals: [
      {
        id: derivedId('goal', period, year),
        period,
        year,
        ...(opened ?? NO_ROW_YET),
        amount_cents,
      },
    ],
  };
}
