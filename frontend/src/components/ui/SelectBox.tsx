import { useState } from 'react';

import { ChoiceBox } from './ChoiceBox';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import type { BoxState } from './TextBox';

export interface SelectBoxProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'>, BoxState {
  placeholder?: string;
}

export function SelectBox<Value>({
  placeholder,
  invalid,
  doubtful,
  ...choice
}: SelectBoxProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ChoiceBox
        label={choice.label}
        chosen={chosen?.label}
        placeholder={placeholder}
        invalid={invalid}
        doubtful={doubtful}
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
