/** How a line relates to those above it. A `result` is their sum, and starts the next sum. */
export type Step = 'start' | 'add' | 'subtract' | 'result' | 'note';

export interface BreakdownLine {
  step: Step;
  label: string;
  explanation: string;
  /** One figure for each of its section's columns. */
  cents: number[];
}

export interface BreakdownSection {
  title: string;
  /** Empty when the section has a single column. */
  columns: string[];
  lines: BreakdownLine[];
}

export const STEP_SIGNS: Record<Step, string> = {
  start: '',
  add: '+ ',
  subtract: '− ',
  result: '',
  note: '',
};

export const line = (
  step: Step,
  label: string,
  cents: number | number[],
  explanation: string,
): BreakdownLine => ({ step, label, cents: [cents].flat(), explanation });

/** Lines that only some people need, which are left out while they are zero. */
export const unlessZero = (...lines: BreakdownLine[]) =>
  lines.filter(({ cents }) => cents.some((figure) => figure !== 0));

export const section = (
  title: string,
  lines: BreakdownLine[],
  columns: string[] = [],
): BreakdownSection => ({ title, columns, lines });
