import type * as z from 'zod';

/** Gives the value itself when nothing is missing from it. */
export type Fill = (value: unknown) => unknown;

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** How to fill each field of an object that has a default, in itself or further in. */
export const fieldFills = (shape: z.core.$ZodShape): [string, Fill][] =>
  Object.entries(shape).flatMap<[string, Fill]>(([name, schema]) => {
    const fill = fillOf(schema);
    return fill ? [[name, fill]] : [];
  });

export function fillFields<R extends Record<string, unknown>>(fills: [string, Fill][], from: R): R {
  let filled: Record<string, unknown> | undefined;
  for (const [name, fill] of fills) {
    const value = fill(from[name]);
    if (value !== from[name]) (filled ??= {})[name] = value;
  }
  // Adding fields to a spread copy takes Node five times as long.
  return filled ? Object.assign({}, from, filled) : from;
}

/** Unlike parsing, this checks nothing and drops nothing, so what a newer release wrote is kept. */
function fillOf(schema: z.core.$ZodType): Fill | undefined {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  switch (def.type) {
    case 'default':
    case 'prefault': {
      const fill = fillOf(def.innerType) ?? ((value) => value);
      return (value) => fill(value === undefined ? def.defaultValue : value);
    }
    case 'object': {
      const fills = fieldFills(def.shape);
      if (fills.length === 0) return undefined;
      return (value) => (isRecord(value) ? fillFields(fills, value) : value);
    }
    case 'array': {
      const fill = fillOf(def.element);
      if (!fill) return undefined;
      return (list) =>
        Array.isArray(list) && list.some((item) => fill(item) !== item) ? list.map(fill) : list;
    }
    default:
      return 'innerType' in def ? fillOf(def.innerType) : undefined;
  }
}
