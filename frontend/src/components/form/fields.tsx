// The controls of `ui`, each joined to one value of a form.
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useToday } from '@/hooks/use-today';
import { SIGNED_NUMBER_KEYS } from '@/services/keyboard';
import { formatDay, likelyPastDay } from '@bookkeeping/core/model';

import {
  Button,
  DateBox,
  Segmented,
  SelectBox,
  Text,
  TextBox,
  Toggle,
  type Option,
  type SelectBoxProps,
  type TextBoxProps,
} from '../ui';
import { Field, type FieldFrame } from './Field';

export interface BoundField<Values extends FieldValues, Output> extends FieldFrame {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Splits a field's properties into its value, those of its frame, and those of its control. */
function useBinding<Values extends FieldValues, Output, Rest>(
  props: BoundField<Values, Output> & Rest,
) {
  const { control, name, label, hint, doubtful, inRow, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const state = { label, doubtful: doubtful && !fieldState.isDirty };
  return {
    field,
    frame: { ...state, hint, inRow, error: fieldState.error?.message },
    box: { ...state, invalid: fieldState.invalid },
    rest,
  };
}

type TextFieldProps<Values extends FieldValues, Output> = BoundField<Values, Output> &
  Omit<TextBoxProps, 'value' | 'onChangeText'>;

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { field, frame, box, rest } = useBinding(props);
  return (
    <Field {...frame}>
      <TextBox
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        {...box}
        {...rest}
      />
    </Field>
  );
}

type NumericFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  /** For a value that can be under zero, such as a loss or a discount. */
  signed?: boolean;
};

const keysFor = (signed?: boolean) =>
  signed ? SIGNED_NUMBER_KEYS : ({ inputMode: 'decimal' } as const);

export function AmountField<Values extends FieldValues, Output>({
  signed,
  ...props
}: NumericFieldProps<Values, Output>) {
  const sign = (
    <Text variant={props.large ? 'metric' : 'value'} color="muted">
      $
    </Text>
  );
  return <TextField {...keysFor(signed)} placeholder="0.00" leading={sign} {...props} />;
}

export function NumberField<Values extends FieldValues, Output>({
  unit,
  signed,
  ...props
}: NumericFieldProps<Values, Output> & { unit?: string }) {
  const trailing = unit ? (
    <Text variant="value" color="muted">
      {unit}
    </Text>
  ) : null;
  return <TextField {...keysFor(signed)} trailing={trailing} {...props} />;
}

export function DateField<Values extends FieldValues, Output>({
  past,
  ...props
}: BoundField<Values, Output> & {
  /** For the day on which something happened. It offers the right year for a day that is still to come. */
  past?: boolean;
}) {
  const { field, frame, box } = useBinding(props);
  const today = useToday();
  const meant = past && likelyPastDay(field.value, today);
  return (
    <Field ref={field.ref} {...frame}>
      <DateBox value={field.value} onChange={field.onChange} {...box} />
      {meant ? (
        <Button
          small
          variant="tinted"
          label={`Use ${formatDay(meant)}`}
          onPress={() => field.onChange(meant)}
        />
      ) : null}
    </Field>
  );
}

export function SelectField<Values extends FieldValues, Output>(
  props: BoundField<Values, Output> &
    Pick<SelectBoxProps<unknown>, 'options' | 'placeholder' | 'footer'>,
) {
  const { field, frame, box, rest } = useBinding(props);
  return (
    <Field ref={field.ref} {...frame}>
      <SelectBox<unknown> value={field.value} onChange={field.onChange} {...box} {...rest} />
    </Field>
  );
}

export function SegmentedField<Values extends FieldValues, Output>(
  props: BoundField<Values, Output> & { options: readonly Option<unknown>[] },
) {
  const { field, frame } = useBinding(props);
  return (
    <Field ref={field.ref} {...frame}>
      <Segmented<unknown>
        label={props.label}
        options={props.options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function ToggleField<Values extends FieldValues, Output>(props: BoundField<Values, Output>) {
  const { field } = useBinding(props);
  return (
    <Toggle label={props.label} hint={props.hint} value={field.value} onChange={field.onChange} />
  );
}
