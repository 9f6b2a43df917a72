import * as z from 'zod';

/** With no `picks`, `values` has one value for each item, or one for them all. */
const column = (value: z.ZodType) =>
  z
    .object({ values: z.array(value), picks: z.array(z.number()).optional() })
    .refine(({ values, picks = [] }) => picks.every((at) => at === at >>> 0 && at < values.length));

/** Items laid out field by field, since most fields repeat a few values. */
export function packedSchema(shape: Record<string, z.ZodType>, count: z.ZodInt) {
  const columns = Object.entries(shape).map(([name, value]) => [name, column(value)] as const);
  return z
    .object({ count, columns: z.object(Object.fromEntries(columns)) })
    .refine(
      ({ count, columns }) =>
        Object.values(columns).every(({ values, picks }) =>
          picks ? picks.length === count : values.length === 1 || values.length === count,
        ),
      'Each column must have a value for every line',
    );
}
