import clsx from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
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

/** A choice among a few short options. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-field bg-sunken p-0.5">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-auto items-center justify-center rounded-[11px] border px-2.5',
              chosen ? 'border-line bg-card' : 'border-transparent',
            )}
          >
            <Text variant="label" color={chosen ? 'ink' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
