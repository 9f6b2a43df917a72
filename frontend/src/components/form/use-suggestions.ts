import { useEffect, useRef, useState } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Gives a function that fills fields in for the user. Each rests on the ones before it in `blank`, as
 * a share does on its category, so filling stops at the first that holds a choice of the user's.
 */
export function useSuggestions<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  form: UseFormReturn<Values, unknown, Output>,
  blank: { [Key in Name]: FieldPathValue<Values, Key> },
) {
  const filled = useRef({ ...blank });
  const [chosen] = useState(() => new Set<string | undefined>());
  useEffect(
    () =>
      form.watch((_values, { name, type }) => type === 'change' && chosen.add(name)).unsubscribe,
    [form, chosen],
  );

  return (suggested: typeof blank) => {
    for (const name of Object.keys(blank) as Name[]) {
      if (chosen.has(name) || form.getValues(name) !== filled.current[name]) return;
      form.setValue(name, suggested[name], { shouldValidate: form.formState.isSubmitted });
      filled.current[name] = suggested[name];
    }
  };
}
