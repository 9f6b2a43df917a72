import type { SettingsEdits, TaxMethod } from '../settings';

export interface Question<Name extends string = string> {
  name: Name;
  kind:
    | 'amount'
    | 'signed-amount'
    | 'count'
    | 'area'
    | 'percent'
    | 'yes-no'
    | 'months'
    | 'segments'
    | 'list';
  label: string;
  /** What it means, and where to find the figure. */
  hint?: string;
  options?: { value: string; label: string }[];
  /** The yes-or-no question that must be yes for this one to be asked. */
  topic?: Question;
  /** False when other answers make it pointless. Its own answer is then cleared. */
  applies?: boolean;
  /** Who is asked: those on the brackets, unless it says otherwise. Others keep their answer. */
  method?: TaxMethod | 'either';
  /** Too rare to ask of a new user. */
  rare?: boolean;
  required?: boolean;
  /** Why its answer cannot stand beside the others. */
  error?: string | false;
}

export interface Step<Name extends string = string> {
  key: string;
  /** A word or two, for a list of the steps. */
  label: string;
  title: string;
  intro: string;
  questions: Question<Name>[];
}

export type SettingName = keyof SettingsEdits;
export type SettingQuestion = Question<SettingName>;

const ofKind =
  (kind: Question['kind']) =>
  (
    name: SettingName,
    label: string,
    hint?: string,
    more?: Partial<SettingQuestion>,
  ): SettingQuestion => ({ name, kind, label, hint, ...more });

export const ask = {
  amount: ofKind('amount'),
  signedAmount: ofKind('signed-amount'),
  count: ofKind('count'),
  area: ofKind('area'),
  percent: ofKind('percent'),
  yesNo: ofKind('yes-no'),
  months: ofKind('months'),
  segments: ofKind('segments'),
  list: ofKind('list'),
};

/** Questions that stay out of sight until the user says that they matter. */
export function topic(
  name: string,
  label: string,
  questions: SettingQuestion[],
): SettingQuestion[] {
  const opener: Question = { name: `has_${name}`, kind: 'yes-no', label };
  return questions.map((question) => ({ ...question, topic: opener }));
}

export const among = (labels: Record<string, string>) => ({
  options: Object.entries(labels).map(([value, label]) => ({ value, label })),
});
