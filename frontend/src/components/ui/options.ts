export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  /** How many things it holds, for options that are tabs. */
  count?: number;
}

export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export interface ChoiceProps<Value> {
  /** The accessible name of the whole choice. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
