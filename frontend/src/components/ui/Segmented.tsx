import clsx from 'clsx';
import { View } from 'react-native';

import type { ChoiceProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A choice among a few short options. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-field bg-sunken p-0.5"
    >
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
              'min-h-11 max-w-full flex-auto flex-row items-center justify-center gap-1.5 rounded-[11px] border px-1',
              chosen ? 'border-line bg-thumb' : 'border-transparent',
            )}
          >
            <Text variant="label" color={chosen ? 'ink' : 'muted'} className="shrink text-center">
              {option.label}
            </Text>
            {option.count ? (
              <Text variant="caption" color={chosen ? 'brand-ink' : 'muted'} tabular>
                {option.count}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}
