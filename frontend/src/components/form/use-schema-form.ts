import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Mode } from 'react-hook-form';
import type * as z from 'zod';

/** A form that holds what was typed, and submits what `schema` makes of it. */
export function useSchemaForm<Typed extends FieldValues, Output>(
  schema: z.ZodType<Output, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  mode: Mode = 'onSubmit',
) {
  return useForm<Typed, unknown, Output>({ resolver: zodResolver(schema), defaultValues, mode });
}
